import { countOf } from '@gablewise/core/format';
import { compareAsking } from '@gablewise/core/valuationText';
import RangeBar from '../../../components/charts/RangeBar';
import {
  AppText,
  Card,
  Chip,
  Divider,
  Row,
  Stack,
} from '../../../components/kit';
import { Headline } from '../../../components/report';

const ValueCard = ({ report, display }) => {
  const {
    keyMetrics,
    property: { beds, baths, askingPrice },
  } = report;
  const { sqft, sqftIsEstimate } = keyMetrics;
  const comparison = compareAsking(report, display);
  const pills = [
    beds != null && { icon: 'bed-outline', title: countOf(beds, 'bed') },
    baths != null && { icon: 'bathtub-outline', title: countOf(baths, 'bath') },
    sqft && {
      icon: 'ruler-square',
      title: display.area(sqft) + (sqftIsEstimate ? ' (Estimate)' : ''),
    },
  ].filter(Boolean);

  return (
    <Card raised>
      <Stack gap={4}>
        <Headline
          isEstimate
          label="Estimated value"
          figure={display.money(keyMetrics.estimatedValue)}
        />
        <RangeBar
          keyMetrics={keyMetrics}
          askingPrice={askingPrice}
          display={display}
        />
      </Stack>
      {comparison && (
        <AppText>
          {comparison[0]}
          <AppText variant="label">{comparison[1]}</AppText>
          {comparison[2]}
        </AppText>
      )}
      {pills.length > 0 && (
        <>
          <Divider />
          <Row gap={6} wrap>
            {pills.map(pill => (
              <Chip key={pill.icon} large {...pill} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
};

export default ValueCard;
