import { memo } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useSvgId, useTheme } from '../../utils/theming';
import ChartAxes from './ChartAxes';

const ValueChartDrawing = ({ chart, width, height, isEstimate }) => {
  const { colors } = useTheme();
  const id = useSvgId();
  const { home, points } = chart;
  const latest = points.at(-1);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop
            offset="0"
            stopColor={colors.accent}
            stopOpacity={isEstimate ? 0.16 : 0.32}
          />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <ChartAxes chart={chart} />
      <Path d={chart.areaPath} fill={`url(#${id})`} />
      <Path
        testID="value-line"
        d={chart.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={isEstimate ? '6 7' : undefined}
      />
      <Circle cx={latest.x} cy={latest.y} r={4} fill={colors.accent} />
      <Rect
        x={home.x - 5}
        y={home.highY}
        width={10}
        height={home.lowY - home.highY}
        rx={5}
        fill={colors.homeRange}
      />
      <Circle
        cx={home.x}
        cy={home.y}
        r={6}
        fill={colors.home}
        stroke={colors.card}
        strokeWidth={2}
      />
    </Svg>
  );
};

export default memo(ValueChartDrawing);
