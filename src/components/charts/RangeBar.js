import { layOutRangeBar } from '@gablewise/core/rangeBar';
import { rangeLabel } from '@gablewise/core/valuationText';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useSvgId, useTheme } from '../../utils/theming';
import { AppText, Measured, Row, Stack } from '../kit';

const HEIGHT = 24;
const MIDDLE = HEIGHT / 2;
const LONGEST_END_LABEL = 10;

const RangeBar = ({ keyMetrics, askingPrice, display }) => {
  const { colors } = useTheme();
  const id = useSvgId();
  const { start, end, estimate, asking } = layOutRangeBar(
    keyMetrics,
    askingPrice,
  );
  const isRoomy =
    display.money(keyMetrics.valueHigh).length <=
    LONGEST_END_LABEL * (end - start);
  const endLabel = isRoomy ? display.money : display.compactMoney;

  const draw = ({ width }) => (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
          <Stop
            offset={(estimate - start) / (end - start)}
            stopColor={colors.accent}
          />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.3} />
        </LinearGradient>
      </Defs>
      {end - start < 1 && (
        <Line
          x1={asking * width}
          x2={(asking ? end : start) * width}
          y1={MIDDLE}
          y2={MIDDLE}
          stroke={colors.muted}
          strokeWidth={2}
          strokeDasharray="2 4"
        />
      )}
      <Rect
        x={start * width}
        y={MIDDLE - 5}
        width={(end - start) * width}
        height={10}
        rx={5}
        fill={`url(#${id})`}
      />
      {askingPrice != null && (
        <Rect
          x={asking * (width - 3)}
          y={1}
          width={3}
          height={HEIGHT - 2}
          rx={1.5}
          fill={colors.text}
        />
      )}
      <Circle
        cx={estimate * width}
        cy={MIDDLE}
        r={10}
        fill={colors.white}
        stroke={colors.border}
      />
      <Circle
        cx={estimate * width}
        cy={MIDDLE}
        r={6}
        fill={colors.gradientStart}
      />
    </Svg>
  );

  return (
    <Stack gap={2}>
      {askingPrice != null && (
        <Row gap={0}>
          <Stack style={{ flexGrow: asking }} />
          <AppText variant="tag">{`Asking ${display.money(askingPrice)}`}</AppText>
          <Stack style={{ flexGrow: 1 - asking }} />
        </Row>
      )}
      <Measured style={styles.bar}>{draw}</Measured>
      <Row
        accessible
        gap={4}
        wrap
        justify="space-between"
        style={{
          marginLeft: `${start * 100}%`,
          marginRight: `${(1 - end) * 100}%`,
        }}
      >
        {[
          endLabel(keyMetrics.valueLow),
          rangeLabel(keyMetrics),
          endLabel(keyMetrics.valueHigh),
        ].map((text, index) => (
          <AppText key={index} variant="caption" tone="muted">
            {text}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({ bar: { height: HEIGHT } });

export default RangeBar;
