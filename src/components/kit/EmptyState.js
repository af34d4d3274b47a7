import { StyleSheet } from 'react-native';
import AppText from './AppText';
import IconDisc from './IconDisc';
import Spinner from './Spinner';
import Stack from './Stack';

/** What fills a screen that has nothing to show, or with no icon, nothing yet. */
const EmptyState = ({ icon, tone, title, message, children }) => (
  <Stack gap={20} align="center" style={styles.space}>
    {icon ? (
      <IconDisc icon={icon} tone={tone} size={84} />
    ) : (
      <Spinner size="large" />
    )}
    <Stack gap={8} style={styles.words}>
      <AppText
        role="heading"
        aria-level={2}
        variant={icon ? 'figure' : 'label'}
        align="center"
      >
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      )}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  space: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  words: { width: '100%', maxWidth: 320 },
});

export default EmptyState;
