import { FINDING_LABELS, FINDING_TONES } from '@gablewise/core/labels';
import { Chip } from '../kit';

const FindingChip = ({ kind }) => (
  <Chip title={FINDING_LABELS[kind]} tone={FINDING_TONES[kind]} />
);

export default FindingChip;
