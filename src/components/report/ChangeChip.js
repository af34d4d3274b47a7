import { formatPercent, roundTo } from '@gablewise/core/format';
import { spanWords } from '@gablewise/core/valueHistory';
import { toneOfSign } from '../../utils/theming';
import { Chip } from '../kit';

export const TREND_ICONS = {
  good: 'trending-up',
  danger: 'trending-down',
  neutral: 'trending-neutral',
};

const ChangeChip = ({ changePct, years = 1 }) => {
  const tone = toneOfSign(roundTo(changePct, 1));
  return (
    <Chip
      tone={tone}
      icon={TREND_ICONS[tone]}
      title={`${formatPercent(changePct, { signed: true })} ${spanWords(years)}`}
    />
  );
};

export default ChangeChip;
