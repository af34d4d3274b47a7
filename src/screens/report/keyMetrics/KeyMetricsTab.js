import { isEstimate } from '@gablewise/core/sourceText';
import { StatTiles, TabPage } from '../../../components/report';
import { useOpenReport } from '../../../hooks/useOpenReport';
import FindingsCard from './FindingsCard';
import NotSeenCard from './NotSeenCard';
import PhotoHero from './PhotoHero';
import StepsCard from './StepsCard';
import ValueCard from './ValueCard';

const KeyMetricsTab = () => {
  const { report, display } = useOpenReport();
  const { pricePerSqft, daysOnMarket, conditionScore, notSeen } =
    report.keyMetrics;
  const tiles = [
    {
      icon: 'tag-outline',
      figure: pricePerSqft && display.pricePerArea(pricePerSqft),
      label: `Price per ${display.areaUnit}`,
      caption: 'Estimate',
    },
    {
      icon: 'calendar-clock-outline',
      figure: daysOnMarket?.toString(),
      label: 'Days on market',
      caption: isEstimate(report.sources.daysOnMarket)
        ? 'Area median, Estimate'
        : 'Area median',
    },
    {
      icon: 'home-heart',
      figure: conditionScore && `${conditionScore} / 10`,
      label: 'Condition',
      caption: 'Estimate',
    },
  ];

  return (
    <TabPage hero={<PhotoHero key={report.analyzedAt} report={report} />}>
      <ValueCard report={report} display={display} />
      <StatTiles tiles={tiles} />
      <StepsCard report={report} display={display} />
      <FindingsCard report={report} />
      {notSeen.length > 0 && <NotSeenCard parts={notSeen} />}
    </TabPage>
  );
};

export default KeyMetricsTab;
