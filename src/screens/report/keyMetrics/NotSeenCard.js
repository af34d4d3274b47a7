import {
  AppText,
  Card,
  Chip,
  Row,
  SectionTitle,
} from '../../../components/kit';

const NotSeenCard = ({ parts }) => (
  <Card>
    <SectionTitle icon="eye-off-outline" title="Not seen in the photos" />
    <Row gap={6} wrap>
      {parts.map((part, index) => (
        <Chip key={index} large tone="neutral" title={part} />
      ))}
    </Row>
    <AppText variant="caption" tone="muted">
      These did not count toward the value. Ask an inspector to check them.
    </AppText>
  </Card>
);

export default NotSeenCard;
