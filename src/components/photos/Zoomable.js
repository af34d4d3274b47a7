import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../utils/clamp';

const MOST_ZOOM = 5;

export const toggledZoom = zoom => (zoom > 1 ? 1 : 2.5);

/** Pinch or double-tap to zoom, then drag to look around. */
const Zoomable = ({ width, height, zoom, onZoom, children }) => {
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  useEffect(
    () => scale.set(withTiming(zoom, { duration: 180 })),
    [scale, zoom],
  );

  const keepInView = ({ x, y }, byScale) => {
    'worklet';
    const spare = (byScale - 1) / 2;
    return {
      x: clamp(x, -width * spare, width * spare),
      y: clamp(y, -height * spare, height * spare),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: event => {
      scale.set(clamp(zoom * event.scale, 1, MOST_ZOOM));
    },
    onDeactivate: () => {
      scheduleOnRN(onZoom, scale.get());
    },
  });
  const pan = usePanGesture({
    enabled: zoom > 1,
    onUpdate: ({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set(keepInView({ x: x + changeX, y: y + changeY }, scale.get()));
    },
  });
  const nextZoom = toggledZoom(zoom);
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: ({ x, y }) => {
      // Keeps the tapped spot under the finger.
      if (nextZoom > 1)
        offset.set({
          x: (width / 2 - x) * (nextZoom - 1),
          y: (height / 2 - y) * (nextZoom - 1),
        });
      scheduleOnRN(onZoom, nextZoom);
    },
  });

  const magnified = useAnimatedStyle(() => {
    const { x, y } = keepInView(offset.get(), scale.get());
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <View style={styles.window}>
        <Animated.View style={[styles.window, magnified]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });

export default Zoomable;
