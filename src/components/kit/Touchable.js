import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { isSecondTap } from '../../utils/secondTap';

/** Ignores a double tap's second half, which lands on whatever the first one revealed. */
const Touchable = ({
  label,
  role = 'button',
  isRepeatable = role !== 'button',
  style,
  onPress,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    onPress={event =>
      (!isSecondTap(event?.nativeEvent) || isRepeatable) && onPress()
    }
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
