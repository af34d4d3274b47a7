import { makeStyles } from '../../utils/theming';
import { AppText, Icon, Row, Stack } from '../kit';

/** The label, box and inline error around any input. */
const FieldFrame = ({ label, icon, error, isFocused, half, children }) => {
  const styles = useStyles();
  return (
    <Stack gap={6} style={half && styles.half}>
      <AppText variant="label">{label}</AppText>
      <Row
        gap={10}
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone={error ? 'danger' : 'accent'} />}
        {children}
      </Row>
      {error && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </Stack>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  half: { flexGrow: 1, flexBasis: 120 },
  box: {
    minHeight: 56,
    paddingHorizontal: 12,
    borderWidth: 1.5,
    borderRadius: 14,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));

export default FieldFrame;
