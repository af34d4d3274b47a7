import { StyleSheet } from 'react-native';
import { ErrorState, Logo, Spinner } from '../components/kit';
import BrandPanel from '../components/layout/BrandPanel';

const StartupScreen = ({ isBlocked, onRetry }) =>
  isBlocked ? (
    <ErrorState
      title="Your saved reports could not be opened"
      message="Nothing has been changed or erased. If this keeps happening, free some space and restart the phone."
      onRetry={onRetry}
    />
  ) : (
    <BrandPanel hasSkyline style={styles.splash} contentStyle={styles.mark}>
      <Logo size={88} />
      <Spinner tone="white" />
    </BrandPanel>
  );

const styles = StyleSheet.create({
  splash: { flex: 1, justifyContent: 'center' },
  mark: { alignItems: 'center', gap: 20 },
});

export default StartupScreen;
