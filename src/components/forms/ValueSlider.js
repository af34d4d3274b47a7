import Slider from '@react-native-community/slider';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../utils/theming';

const ValueSlider = ({
  name,
  label,
  min,
  max,
  step,
  value,
  onDrag,
  onRelease,
}) => {
  const { colors } = useTheme();
  // A screen reader moves the slider without ever holding it.
  const isHeld = useRef(false);
  const shown = Math.min(value, max);
  // Native sliders hold 32-bit floats.
  const snap = position => Math.round(position / step) * step;

  const change = position => {
    if (isHeld.current) onDrag(name, snap(position));
    else if (snap(position) !== snap(shown)) onRelease(name, snap(position));
  };

  return (
    <Slider
      aria-label={`${label} slider`}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={Math.round(shown)}
      aria-valuetext={String(value)}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={shown}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={styles.slider}
      onSlidingStart={() => (isHeld.current = true)}
      onValueChange={change}
      onSlidingComplete={position => {
        isHeld.current = false;
        onRelease(name, snap(position));
      }}
    />
  );
};

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, marginTop: -4, marginBottom: -6 },
});

export default memo(ValueSlider);
