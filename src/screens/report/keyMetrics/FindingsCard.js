import { ROOM_LABELS } from '@gablewise/core/labels';
import { NOT_AVAILABLE } from '@gablewise/core/notices';
import { describeSource } from '@gablewise/core/sourceText';
import { AppText, Chip, Row, RuledCard, Stack } from '../../../components/kit';
import { FindingChip, SourceNote } from '../../../components/report';
import PhotoLink from '../PhotoLink';

const FindingsCard = ({
  report: {
    keyMetrics: { notes, findings },
    sources,
  },
}) => (
  <RuledCard
    icon="image-search-outline"
    title="What the photos show"
    aside={<Chip title="Estimate" />}
  >
    {(notes || findings.length === 0) && (
      <AppText>{notes ?? NOT_AVAILABLE}</AppText>
    )}
    {findings.map(({ photoId, room, kind, text }, index) => (
      <Row key={index} gap={12} align="flex-start">
        <PhotoLink photoId={photoId} />
        <Stack grow gap={2}>
          <Row gap={2} wrap justify="space-between">
            <AppText variant="label">{ROOM_LABELS[room]}</AppText>
            <FindingChip kind={kind} />
          </Row>
          <AppText tone="muted">{text}</AppText>
        </Stack>
      </Row>
    ))}
    <SourceNote text={describeSource(sources.photos)} />
  </RuledCard>
);

export default FindingsCard;
