import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../utils/clamp';

const FLING_SECONDS = 0.25;
const GLIDE = { duration: 200 };

/** Swipes between pages. Only the current one and its neighbors are drawn. */
const Pager = ({ width, count, index, isLocked, onChange, renderPage }) => {
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, GLIDE)), [position, index]);

  const swipe = usePanGesture({
    enabled: !isLocked,
    maxPointers: 1,
    activeOffsetX: [-10, 10],
    failOffsetY: [-20, 20],
    onUpdate: ({ translationX }) => {
      position.set(clamp(index - translationX / width, 0, count - 1));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const pages = Math.round(
        (translationX + velocityX * FLING_SECONDS) / width,
      );
      const target = clamp(index - clamp(pages, -1, 1), 0, count - 1);
      position.set(withTiming(target, GLIDE));
      scheduleOnRN(onChange, target);
    },
  });
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window}>
        <Animated.View style={[styles.strip, { width: width * count }, slide]}>
          {[index - 1, index, index + 1]
            .filter(page => page >= 0 && page < count)
            .map(page => (
              <View
                key={page}
                aria-hidden={page !== index}
                style={[styles.page, { left: page * width, width }]}
              >
                {renderPage(page)}
              </View>
            ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});

export default Pager;
