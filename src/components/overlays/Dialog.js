import { ScrollView } from 'react-native';
import { makeStyles } from '../../utils/theming';
import { AppText, Button, FadeIn, Row } from '../kit';

/** `confirm` holds the props of the button beside Cancel. */
const Dialog = ({
  title,
  message,
  confirm,
  cancelTitle = 'Cancel',
  onClose,
  children,
}) => {
  const styles = useStyles();
  return (
    <FadeIn style={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <AppText role="heading" variant="figure">
          {title}
        </AppText>
        {message && <AppText tone="muted">{message}</AppText>}
        {children}
      </ScrollView>
      <Row gap={12} wrap style={styles.actions}>
        <Button
          compact
          grow
          kind="outline"
          title={cancelTitle}
          onPress={onClose}
        />
        <Button compact grow {...confirm} />
      </Row>
    </FadeIn>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    margin: 'auto',
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  body: { gap: 12, padding: 20 },
  actions: { padding: 20, paddingTop: 0 },
}));

export default Dialog;
