import {
  RETURN_PART_LABELS,
  RETURN_PART_TONES,
} from '@gablewise/core/investmentText';
import { layOutReturnChart } from '@gablewise/core/returnChart';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../utils/theming';
import { Measured, Stack } from '../kit';
import ChartAxes from './ChartAxes';
import Legend from './Legend';

const PARTS = Object.entries(RETURN_PART_LABELS);
const LEGEND = PARTS.map(([part, label]) => ({
  label,
  tone: RETURN_PART_TONES[part],
}));

const ReturnChart = ({ years, display }) => {
  const { colors } = useTheme();
  const spoken = years.map(
    figures =>
      `Year ${figures.year}: ${PARTS.map(([part, label]) => `${label} ${display.money(figures[part])}`).join(', ')}.`,
  );

  const draw = ({ width, height }) => {
    const chart = layOutReturnChart({ years, display, width, height });
    return (
      <Svg width={width} height={height}>
        <ChartAxes chart={chart} />
        {chart.bars.map(({ part, year, ...box }) => (
          <Rect
            key={part + year}
            {...box}
            rx={3}
            fill={colors[RETURN_PART_TONES[part]]}
            stroke={colors.card}
          />
        ))}
        <Line
          x1={chart.plot.left}
          x2={width}
          y1={chart.zeroY}
          y2={chart.zeroY}
          stroke={colors.muted}
        />
      </Svg>
    );
  };

  return (
    <Stack gap={8}>
      <Measured
        accessible
        role="img"
        aria-label={spoken.join(' ')}
        style={styles.chart}
      >
        {draw}
      </Measured>
      <Legend entries={LEGEND} />
    </Stack>
  );
};

const styles = StyleSheet.create({ chart: { height: 220 } });

export default ReturnChart;
