import {
  cashFlowRows,
  cashToCloseRows,
  RETURN_CHART_NOTE,
} from '@gablewise/core/investmentText';
import { memo } from 'react';
import ReturnChart from '../../../components/charts/ReturnChart';
import { RuledCard } from '../../../components/kit';
import { FigureRow } from '../../../components/report';
import { toneOfSign } from '../../../utils/theming';

const Breakdown = ({ returns, display }) => {
  const renderSum = (rows, totalTone) =>
    rows.map(({ label, text }, index) => {
      const isTotal = index === rows.length - 1;
      return (
        <FigureRow
          key={label}
          label={label}
          figure={text}
          isTotal={isTotal}
          tone={isTotal ? totalTone : 'text'}
        />
      );
    });
  const { year, total } = returns.years.at(-1);

  return (
    <>
      <RuledCard icon="cash-sync" title="Each month">
        {renderSum(
          cashFlowRows(returns, display),
          toneOfSign(returns.monthlyCashFlow),
        )}
      </RuledCard>
      <RuledCard icon="key-variant" title="To buy it">
        {renderSum(cashToCloseRows(returns, display), 'link')}
      </RuledCard>
      <RuledCard icon="chart-bar" title="Year by year">
        <ReturnChart years={returns.years} display={display} />
        <FigureRow
          isTotal
          label={`Return after ${year} years`}
          detail={RETURN_CHART_NOTE}
          figure={display.money(total)}
          tone={toneOfSign(total)}
        />
      </RuledCard>
    </>
  );
};

export default memo(Breakdown);
