import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../../constants/theme';
import { makeStyles } from '../../utils/theming';
import { AppText, FadeIn, IconButton, Row, Stack } from '../kit';

/** A bottom sheet. A tall one fills the screen and leaves scrolling to its children. */
const Sheet = ({ title, subtitle, isTall, onClose, children }) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <FadeIn
      style={[styles.sheet, isTall && styles.tall, { paddingBottom: bottom }]}
    >
      <Row style={styles.header}>
        <Stack grow>
          <AppText role="heading" variant="figure" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle && <AppText tone="muted">{subtitle}</AppText>}
        </Stack>
        <IconButton
          icon="close"
          label="Close"
          fill="page"
          size={36}
          onPress={onClose}
        />
      </Row>
      {isTall ? (
        <Stack grow style={styles.body}>
          {children}
        </Stack>
      ) : (
        <ScrollView contentContainerStyle={[styles.body, styles.scrolled]}>
          {children}
        </ScrollView>
      )}
    </FadeIn>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  header: { padding: 12, paddingTop: 16, paddingLeft: 20 },
  body: { gap: 12, paddingHorizontal: 20 },
  scrolled: { paddingBottom: 24 },
}));

export default Sheet;
