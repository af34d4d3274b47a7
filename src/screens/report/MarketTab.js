import { TREND_LABELS } from '@gablewise/core/market';
import { postalArea } from '@gablewise/core/postalCode';
import { NOT_AVAILABLE } from '@gablewise/core/notices';
import { describeSource, isEstimate } from '@gablewise/core/sourceText';
import { AppText, Chip, RuledCard } from '../../components/kit';
import {
  ChangeChip,
  FigureRow,
  Headline,
  NotAvailable,
  SourceNote,
  TabPage,
} from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';
import ComparablesCard from './ComparablesCard';

const TrendCard = ({
  report: {
    marketInsight,
    keyMetrics: { daysOnMarket },
    property,
    sources,
  },
}) => {
  const label = `Prices in ${postalArea(property)}`;
  const hasTrend = Boolean(marketInsight?.trend);
  const credits = [
    ...new Set(
      [hasTrend && sources.marketInsight, sources.daysOnMarket]
        .filter(Boolean)
        .map(describeSource),
    ),
  ];
  const daysDetail = `The area's median${isEstimate(sources.daysOnMarket) ? ' (Estimate)' : ''}`;

  return (
    <RuledCard>
      {hasTrend ? (
        <Headline
          label={label}
          figure={TREND_LABELS[marketInsight.trend]}
          tone="text"
          isEstimate={isEstimate(sources.marketInsight)}
          beside={<ChangeChip changePct={marketInsight.yoyChangePct} />}
        />
      ) : (
        <FigureRow label={label} detail={NOT_AVAILABLE} />
      )}
      <FigureRow
        isTotal
        label="Days on market"
        detail={daysOnMarket == null ? NOT_AVAILABLE : daysDetail}
        figure={daysOnMarket}
        tone="link"
      />
      {credits.length > 0 && <SourceNote text={credits.join(' ')} />}
    </RuledCard>
  );
};

const MarketTab = () => {
  const { report, display } = useOpenReport();
  const { marketInsight, comparables, keyMetrics, sources } = report;
  if (!marketInsight && !comparables && keyMetrics.daysOnMarket == null) {
    return (
      <NotAvailable
        icon="home-group"
        message="There are no recorded sales or market figures. A local agent can pull recent sales."
      />
    );
  }

  return (
    <TabPage>
      <TrendCard report={report} />
      <ComparablesCard report={report} display={display} />
      {marketInsight?.summary && (
        <RuledCard
          icon="map-marker-radius-outline"
          title="The neighborhood"
          aside={<Chip title="Estimate" />}
        >
          <AppText>{marketInsight.summary}</AppText>
          <SourceNote text={describeSource(sources.marketSummary)} />
        </RuledCard>
      )}
    </TabPage>
  );
};

export default MarketTab;
