import { describeEvidence, describeSteps } from '@gablewise/core/valuationText';
import { RuledCard } from '../../../components/kit';
import { FigureRow, SourceNote } from '../../../components/report';
import { toneOfSign } from '../../../utils/theming';

const StepsCard = ({ report, display }) => (
  <RuledCard icon="calculator-variant-outline" title="How we got here">
    {describeSteps(report, display).map(
      ({ kind, label, detail, amount, amountText }, index) => (
        <FigureRow
          key={kind}
          label={label}
          detail={detail}
          figure={amountText}
          tone={index === 0 ? 'text' : toneOfSign(amount)}
        />
      ),
    )}
    <FigureRow
      isTotal
      label="Estimated value"
      figure={display.money(report.keyMetrics.estimatedValue)}
      tone="link"
    />
    <SourceNote text={describeEvidence(report)} />
  </RuledCard>
);

export default StepsCard;
