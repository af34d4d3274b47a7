import { useEffect } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { TOUCH_TARGET } from '../../constants/theme';
import { clamp } from '../../utils/clamp';
import { makeStyles } from '../../utils/theming';

const THUMB = 22;
const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map(name => ({ name }));

/** Moves only on a tap or a sideways drag. The community slider also moves when iOS scrolls over it. */
const ValueSlider = ({ label, min, max, step, value, onDrag, onRelease }) => {
  const styles = useStyles();
  const travel = useSharedValue(0);
  const snap = exact => clamp(Math.round(exact / step) * step, min, max);
  const valueAt = ({ x }) =>
    snap(min + ((max - min) * (x - THUMB / 2)) / travel.get());

  // The thumb follows the finger without a render or a layout.
  const position = useSharedValue(value);
  useEffect(() => position.set(value), [position, value]);
  const moveAndTell = listener => event => {
    position.set(valueAt(event));
    listener(valueAt(event));
  };
  const slid = useAnimatedStyle(() => {
    const share = (clamp(position.get(), min, max) - min) / (max - min);
    return { transform: [{ translateX: share * travel.get() }] };
  });

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-5, 5],
    failOffsetY: [-10, 10],
    onUpdate: moveAndTell(onDrag),
    onDeactivate: moveAndTell(onRelease),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 5,
    onActivate: moveAndTell(onRelease),
  });

  return (
    <GestureDetector
      gesture={useCompetingGestures(drag, tap)}
      touchAction="pan-y"
    >
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        aria-label={`${label} slider`}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(snap(value))}
        aria-valuetext={String(value)}
        style={styles.slider}
        onLayout={({ nativeEvent }) =>
          travel.set(nativeEvent.layout.width - THUMB)
        }
        onAccessibilityAction={({ nativeEvent }) =>
          onRelease(snap(value + STEPS[nativeEvent.actionName] * step))
        }
      >
        <View style={styles.track}>
          <Animated.View style={[styles.filled, slid]} />
        </View>
        <Animated.View style={[styles.thumb, slid]} />
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  slider: {
    justifyContent: 'center',
    height: TOUCH_TARGET,
    marginTop: -4,
    marginBottom: -6,
  },
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.border,
  },
  filled: {
    flex: 1,
    width: '100%',
    left: '-100%',
    marginLeft: THUMB / 2,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    top: (TOUCH_TARGET - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: colors.accent,
  },
}));

export default ValueSlider;
