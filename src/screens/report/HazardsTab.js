import {
  describeHazards,
  describeHazardSource,
  hazardNotice,
} from '@gablewise/core/hazards';
import { describeSource, isEstimate } from '@gablewise/core/sourceText';
import {
  AppText,
  Card,
  Chip,
  Divider,
  IconDisc,
  ProgressBar,
  Row,
  RuledCard,
} from '../../components/kit';
import {
  Headline,
  NotAvailable,
  SourceNote,
  TabPage,
} from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';

const ICONS = {
  flood: 'waves',
  fire: 'fire',
  earthquake: 'pulse',
  wind: 'weather-windy',
  heat: 'thermometer',
  other: 'alert-outline',
};

const HazardCard = ({
  hazard: { kind, name, score, levelLabel, tone, summary, question },
}) => (
  <Card gap={10}>
    <Row gap={10}>
      <IconDisc icon={ICONS[kind]} tone={tone} />
      <Row grow gap={6} wrap>
        <AppText role="heading" aria-level={2} variant="section">
          {name}
        </AppText>
        <Chip title={levelLabel} tone={tone} />
      </Row>
      {score != null && (
        <AppText variant="figure">
          {score}
          <AppText variant="caption" tone="muted">
            {' / 100'}
          </AppText>
        </AppText>
      )}
    </Row>
    {score != null && <ProgressBar share={score / 100} tone={tone} />}
    <AppText variant="caption" tone="muted">
      {summary}
    </AppText>
    <Divider />
    <AppText>
      <AppText variant="label">{'Ask: '}</AppText>
      {question}
    </AppText>
  </Card>
);

const HazardsTab = () => {
  const { report } = useOpenReport();
  if (!report.hazards) {
    return (
      <NotAvailable
        icon="shield-alert-outline"
        message="Unknown is not the same as safe. Ask an insurer for a quote before you offer."
      />
    );
  }

  const source = report.sources.hazards;
  const hazards = describeHazards(report);
  const [worst] = hazards;
  const notice = hazardNotice(source);
  return (
    <TabPage>
      <RuledCard>
        <Headline
          label="Highest risk here"
          figure={worst.name}
          tone="text"
          isEstimate={isEstimate(source)}
          beside={<Chip title={worst.levelLabel} tone={worst.tone} />}
        />
        <SourceNote text={describeHazardSource(source)} />
      </RuledCard>
      {hazards.map(hazard => (
        <HazardCard key={hazard.kind} hazard={hazard} />
      ))}
      <SourceNote
        text={[describeSource(source), notice].filter(Boolean).join(' ')}
      />
    </TabPage>
  );
};

export default HazardsTab;
