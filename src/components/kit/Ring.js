import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { FILL } from '../../constants/theme';
import { useTheme } from '../../utils/theming';

const Ring = ({
  size,
  thickness,
  share,
  tone = 'accent',
  arcStyle,
  children,
  ...props
}) => {
  const { colors } = useTheme();
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    strokeWidth: thickness,
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]} {...props}>
      <Animated.View style={[FILL, arcStyle]}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={colors.card} stroke={colors.border} />
          {share > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={`${length * share} ${length}`}
              transform={`rotate(-90 ${circle.cx} ${circle.cy})`}
            />
          )}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

export default Ring;
