import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL } from '../../constants/theme';
import { makeStyles } from '../../utils/theming';

/**
 * Dims the screen behind a Sheet or Dialog. To go from one to the next, swap
 * the children: iOS drops a modal that opens while another is closing.
 */
const Overlay = ({ label, onClose, children }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.scrim}
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + 24 }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors, isDark }) => ({
  scrim: {
    ...FILL,
    backgroundColor: colors.black,
    opacity: isDark ? 0.65 : 0.45,
  },
  stage: { flex: 1, pointerEvents: 'box-none' },
}));

export default Overlay;
