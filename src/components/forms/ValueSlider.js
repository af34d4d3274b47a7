import { useRef } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../../constants/theme';
import { clamp } from '../../utils/clamp';
import { makeStyles } from '../../utils/theming';

const THUMB = 22;
const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = Object.keys(STEPS).map(name => ({ name }));

/** Moves only on a tap or a sideways drag. The community slider also moves when iOS scrolls over it. */
const ValueSlider = ({ label, min, max, step, value, onDrag, onRelease }) => {
  const styles = useStyles();
  const width = useRef(0);
  const snap = position => clamp(Math.round(position / step) * step, min, max);
  const valueAt = ({ x }) =>
    snap(min + ((max - min) * (x - THUMB / 2)) / (width.current - THUMB));
  const release = event => onRelease(valueAt(event));

  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-5, 5],
    failOffsetY: [-10, 10],
    onUpdate: event => onDrag(valueAt(event)),
    onDeactivate: release,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 5,
    onActivate: release,
  });
  const share = (clamp(value, min, max) - min) / (max - min);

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
          (width.current = nativeEvent.layout.width)
        }
        onAccessibilityAction={({ nativeEvent }) =>
          onRelease(snap(value + STEPS[nativeEvent.actionName] * step))
        }
      >
        <View style={[styles.track, styles.filled, { flexGrow: share }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, styles.empty, { flexGrow: 1 - share }]} />
      </View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  slider: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TOUCH_TARGET,
    marginTop: -4,
    marginBottom: -6,
  },
  track: { height: 5, borderRadius: 3 },
  filled: { marginRight: -2, backgroundColor: colors.accent },
  empty: { marginLeft: -2, backgroundColor: colors.border },
  thumb: {
    zIndex: 1,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: colors.accent,
  },
}));

export default ValueSlider;
