import { formatPercent } from '@gablewise/core/format';
import { layOutValueChart, nearestPoint } from '@gablewise/core/valueChart';
import { spanWords } from '@gablewise/core/valueHistory';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from '../../utils/clamp';
import { makeStyles } from '../../utils/theming';
import { AppText } from '../kit';
import ValueChartDrawing from './ValueChartDrawing';

export const VALUE_CHART_HEIGHT = 262;
const TIP_HEIGHT = 46;
const TIP_CHARACTER_WIDTH = 7.4;
const DOT = 14;

const describeYear = ({ year, changePct, yearsSince }) => {
  if (changePct == null) return String(year);
  const span = yearsSince > 1 ? ` ${spanWords(yearsSince)}` : '';
  return `${year} · ${formatPercent(changePct, { signed: true })}${span}`;
};

const movedTo = (translateX, translateY = 0) => ({
  transform: [{ translateX }, { translateY }],
});

const Readout = ({ point, chart, width, display }) => {
  const styles = useStyles();
  const [value, year] = [display.money(point.medianValue), describeYear(point)];
  const tipWidth =
    Math.max(value.length * 1.25, year.length) * TIP_CHARACTER_WIDTH + 16;
  return (
    <>
      <View
        style={[
          styles.rule,
          { height: chart.plot.bottom - TIP_HEIGHT },
          movedTo(point.x - 0.5, TIP_HEIGHT),
        ]}
      />
      <View
        style={[styles.dot, movedTo(point.x - DOT / 2, point.y - DOT / 2)]}
      />
      <View
        style={[
          styles.tip,
          { width: tipWidth },
          movedTo(clamp(point.x - tipWidth / 2, 0, width - tipWidth)),
        ]}
      >
        <AppText variant="label" tone="card" allowFontScaling={false}>
          {value}
        </AppText>
        <AppText variant="caption" tone="card" allowFontScaling={false}>
          {year}
        </AppText>
      </View>
    </>
  );
};

/** Touch or drag to read a year. The drawing itself is not redrawn meanwhile. */
const ValueChart = ({ points, keyMetrics, display, width, isEstimate }) => {
  const chart = useMemo(
    () =>
      layOutValueChart({
        points,
        keyMetrics,
        display,
        width,
        height: VALUE_CHART_HEIGHT,
        top: TIP_HEIGHT + 10,
      }),
    [points, keyMetrics, display, width],
  );
  const spoken = useMemo(
    () =>
      [
        'Typical home value by year',
        ...points.map(
          point => `${point.year}: ${display.money(point.medianValue)}`,
        ),
        `This home: ${display.money(keyMetrics.estimatedValue)}, in a range of ${display.money(keyMetrics.valueLow)} to ${display.money(keyMetrics.valueHigh)}.`,
      ].join('. '),
    [points, keyMetrics, display],
  );

  const [year, setYear] = useState(null);
  const readYearAt = ({ x }) => setYear(nearestPoint(chart.points, x).year);
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-16, 16],
    onBegin: readYearAt,
    onUpdate: readYearAt,
  });
  const point =
    chart.points.find(each => each.year === year) ?? chart.points.at(-1);

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View accessible role="img" aria-label={spoken}>
        <ValueChartDrawing
          chart={chart}
          width={width}
          height={VALUE_CHART_HEIGHT}
          isEstimate={isEstimate}
        />
        <Readout point={point} chart={chart} width={width} display={display} />
      </View>
    </GestureDetector>
  );
};

const FLOATING = {
  position: 'absolute',
  top: 0,
  left: 0,
  pointerEvents: 'none',
};

const useStyles = makeStyles(({ colors }) => ({
  rule: { ...FLOATING, width: 1, backgroundColor: colors.muted, opacity: 0.6 },
  dot: {
    ...FLOATING,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  tip: {
    ...FLOATING,
    height: TIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.text,
  },
}));

export default ValueChart;
