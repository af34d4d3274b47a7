import { G, Line, Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../utils/theming';

const ChartAxes = ({ chart: { plot, valueTicks, yearTicks } }) => {
  const { colors } = useTheme();
  const lettering = {
    fill: colors.muted,
    fontFamily: FONTS.regular,
    fontSize: 11,
  };
  return (
    <G>
      {valueTicks.map(({ y, label }) => (
        <G key={y}>
          <Line x1={plot.left} x2="100%" y1={y} y2={y} stroke={colors.border} />
          <Text {...lettering} x={plot.left - 7} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {yearTicks.map(({ x, label }) => (
        <Text
          key={label}
          {...lettering}
          x={x}
          y={plot.bottom + 20}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </G>
  );
};

export default ChartAxes;
