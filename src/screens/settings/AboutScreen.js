import { DISCLAIMER, FEMA_NOTICE } from '@gablewise/core/notices';
import { version } from '../../../package.json';
import ArticlePage from './ArticlePage';

const SECTIONS = [
  {
    icon: 'scale-balance',
    title: 'Not an appraisal',
    points: [
      DISCLAIMER,
      'An AI model judges the condition in your photos, and public records supply the prices. Where there are no records, the figures are the model’s own and are labelled Estimate. Each section names its source and date.',
    ],
  },
  {
    icon: 'database-outline',
    title: 'Data credits',
    points: [
      'Where a report names them: home values and rents are from the Zillow Home Value Index and the Zillow Observed Rent Index, and days on market from Realtor.com Economic Research.',
      'Postal code locations are from GeoNames, under CC BY 4.0. Euro reference rates are from the European Central Bank.',
      FEMA_NOTICE,
    ],
  },
  {
    icon: 'format-font',
    title: 'Type and icons',
    points: [
      'Inter, under the SIL Open Font License. Material Design Icons by Pictogrammers, under Apache 2.0.',
    ],
  },
];

const AboutScreen = () => (
  <ArticlePage
    title="About Gablewise"
    subtitle={`Version ${version}`}
    sections={SECTIONS}
  />
);

export default AboutScreen;
