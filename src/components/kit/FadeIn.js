import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** A short fade and rise, which Reanimated skips when the system asks for less motion. */
const FadeIn = ({ style, ...props }) => {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: 220 })), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * 10 }],
  }));
  return <Animated.View style={[style, motion]} {...props} />;
};

export default FadeIn;
