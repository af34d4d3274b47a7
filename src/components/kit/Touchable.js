import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

const Touchable = ({ label, role = 'button', style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
});

export default Touchable;
