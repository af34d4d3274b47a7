import { formatPercent } from '@gablewise/core/format';
import { postalArea } from '@gablewise/core/postalCode';
import { changePct } from '@gablewise/core/market';
import { describeSource, isEstimate } from '@gablewise/core/sourceText';
import {
  lastYears,
  summarizeHistory,
  withChanges,
} from '@gablewise/core/valueHistory';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Legend from '../../components/charts/Legend';
import ValueChart, {
  VALUE_CHART_HEIGHT,
} from '../../components/charts/ValueChart';
import Segmented from '../../components/forms/Segmented';
import { Banner, Card, Divider, Measured } from '../../components/kit';
import {
  ChangeChip,
  Headline,
  NotAvailable,
  SourceNote,
  StatTiles,
  TabPage,
  TREND_ICONS,
} from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';
import { toneOfSign } from '../../utils/theming';

const SPANS = { 5: '5Y', 10: '10Y', [Infinity]: 'All' };

const signedPercent = value =>
  value == null
    ? null
    : formatPercent(value, {
        signed: true,
        digits: Math.abs(value) < 10 ? 1 : 0,
      });

const tilesOf = ({ first, peak, totalChangePct, yearlyGrowthPct }, display) => [
  {
    icon: TREND_ICONS[toneOfSign(totalChangePct ?? 0)],
    figure: signedPercent(totalChangePct),
    label: 'Total change',
    caption: `Since ${first.year}`,
  },
  {
    icon: 'percent-outline',
    figure: signedPercent(yearlyGrowthPct),
    label: 'Yearly growth',
    caption: 'On average',
  },
  {
    icon: 'flag-outline',
    figure: display.compactMoney(peak.medianValue),
    label: 'Peak',
    caption: `In ${peak.year}`,
  },
];

const compareHome = (estimatedValue, { year, medianValue }, display) => {
  const gapPct = changePct(medianValue, estimatedValue);
  const gap =
    Math.abs(gapPct) < 0.5
      ? 'level with'
      : `${formatPercent(Math.abs(gapPct), { digits: 0 })} ${gapPct > 0 ? 'above' : 'below'}`;
  return `At ${display.money(estimatedValue)}, this home is ${gap} the typical home of ${year}.`;
};

const ValueHistory = ({
  report: { valuePoints, keyMetrics, property, sources },
  display,
}) => {
  const [span, setSpan] = useState(String(Infinity));
  const points = useMemo(
    () => lastYears(withChanges(valuePoints), Number(span)),
    [valuePoints, span],
  );
  const history = summarizeHistory(points);
  const { latest } = history;
  const isGuess = isEstimate(sources.valuePoints);

  return (
    <TabPage>
      <Card>
        <Headline
          label={`Typical ${latest.year} value in ${postalArea(property)}`}
          figure={display.money(latest.medianValue)}
          isEstimate={isGuess}
          beside={
            latest.changePct != null && (
              <ChangeChip
                changePct={latest.changePct}
                years={latest.yearsSince}
              />
            )
          }
        />
        <Measured style={styles.chart}>
          {({ width }) => (
            <ValueChart
              points={points}
              keyMetrics={keyMetrics}
              display={display}
              width={width}
              isEstimate={isGuess}
            />
          )}
        </Measured>
        <Legend
          entries={[
            {
              label: isGuess ? 'Neighborhood (Estimate)' : 'Neighborhood',
              tone: 'accent',
              isLine: true,
            },
            { label: 'This home (Estimate)', tone: 'home' },
          ]}
        />
        <Segmented
          label="Years shown"
          options={SPANS}
          value={span}
          onChange={setSpan}
        />
        <Divider />
        <SourceNote text={describeSource(sources.valuePoints)} />
      </Card>
      <StatTiles tiles={tilesOf(history, display)} />
      <Banner
        icon="home-analytics"
        message={compareHome(keyMetrics.estimatedValue, latest, display)}
      />
    </TabPage>
  );
};

const ValueChartTab = () => {
  const open = useOpenReport();
  return open.report.valuePoints ? (
    <ValueHistory {...open} />
  ) : (
    <NotAvailable
      icon="chart-line"
      message="No value history was found. A local agent can show you how prices have moved."
    />
  );
};

const styles = StyleSheet.create({
  chart: { height: VALUE_CHART_HEIGHT, marginVertical: -4 },
});

export default ValueChartTab;
