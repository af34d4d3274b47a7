import { AppText, Icon, Row } from '../kit';

const SourceNote = ({ text }) => (
  <Row gap={6} align="flex-start">
    <Icon name="database-outline" tone="muted" size={16} />
    <AppText variant="caption" tone="muted" grow>
      {text}
    </AppText>
  </Row>
);

export default SourceNote;
