import { returnsOf } from '@gablewise/core/investment';
import { describeInvestmentSources } from '@gablewise/core/investmentText';
import { NOT_AVAILABLE } from '@gablewise/core/notices';
import { useMemo, useState } from 'react';
import { Banner } from '../../../components/kit';
import { SourceNote, TabPage } from '../../../components/report';
import { useAssumptions } from '../../../hooks/useAssumptions';
import { useOpenReport } from '../../../hooks/useOpenReport';
import AssumptionsCard from './AssumptionsCard';
import Breakdown from './Breakdown';
import PinnedReturns from './PinnedReturns';
import ReturnSummary from './ReturnSummary';

// Past this scroll the summary is out of sight, so its figures are pinned instead.
const SUMMARY_HEIGHT = 300;

const InvestmentTab = () => {
  const { report, display } = useOpenReport();
  const assumptions = useAssumptions(report.id);
  const returns = useMemo(() => returnsOf(report), [report]);
  const [isScrolled, setIsScrolled] = useState(false);
  const live = { report, display, dragged: assumptions.dragged };

  return (
    <>
      <TabPage
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SUMMARY_HEIGHT)
        }
      >
        {returns ? (
          <ReturnSummary {...live} isInSight={!isScrolled} />
        ) : (
          <Banner
            icon="cash-remove"
            title={NOT_AVAILABLE}
            message="No rent is known. Enter a monthly rent below to see the returns."
          />
        )}
        <AssumptionsCard
          report={report}
          display={display}
          assumptions={assumptions}
        />
        {returns && <Breakdown returns={returns} display={display} />}
        <SourceNote text={describeInvestmentSources(report)} />
      </TabPage>
      {returns && isScrolled && <PinnedReturns {...live} />}
    </>
  );
};

export default InvestmentTab;
