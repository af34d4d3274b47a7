import { describeComparable, NO_SALES } from '@gablewise/core/comparableText';
import { describeSource, isEstimate } from '@gablewise/core/sourceText';
import {
  AppText,
  Chip,
  ProgressBar,
  Row,
  RuledCard,
  Stack,
} from '../../components/kit';
import { FigureRow, SourceNote } from '../../components/report';

const Captions = ({ texts }) => (
  <Row gap={2} wrap justify="space-between">
    {texts.filter(Boolean).map(text => (
      <AppText key={text} variant="caption" tone="muted">
        {text}
      </AppText>
    ))}
  </Row>
);

/** Each bar is a price per area, on one scale with this home's. */
const ComparablesCard = ({ report, display }) => {
  const { comparables, keyMetrics, sources } = report;
  const sales = (comparables ?? []).map(sale =>
    describeComparable(sale, report, display),
  );
  const dearest = Math.max(
    keyMetrics.pricePerSqft,
    ...sales.map(sale => sale.pricePerSqft),
  );

  return (
    <RuledCard
      icon="home-switch-outline"
      title="Comparable sales"
      aside={
        comparables &&
        isEstimate(sources.comparables) && <Chip title="Estimate" />
      }
    >
      {comparables && keyMetrics.pricePerSqft != null && (
        <Stack gap={5}>
          <FigureRow
            label="This home (Estimate)"
            figure={display.money(keyMetrics.estimatedValue)}
          />
          <ProgressBar share={keyMetrics.pricePerSqft / dearest} tone="home" />
          <Captions
            texts={[
              `${display.pricePerArea(keyMetrics.pricePerSqft)} per ${display.areaUnit}`,
            ]}
          />
        </Stack>
      )}
      {sales.map((sale, index) => (
        <Stack key={index} gap={5}>
          <FigureRow label={sale.name} figure={sale.price} tone="link" />
          <Captions texts={[sale.facts, sale.sold]} />
          {sale.perArea && (
            <>
              <ProgressBar share={sale.pricePerSqft / dearest} />
              <Captions texts={[sale.perArea, sale.againstHome]} />
            </>
          )}
        </Stack>
      ))}
      {comparables ? (
        <SourceNote text={describeSource(sources.comparables)} />
      ) : (
        <AppText tone="muted">{NO_SALES}</AppText>
      )}
    </RuledCard>
  );
};

export default ComparablesCard;
