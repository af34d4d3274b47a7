import { PRIVACY_SECTIONS } from '@gablewise/core/privacy';
import ArticlePage from './ArticlePage';

const ICONS = [
  'database-outline',
  'share-variant-outline',
  'trash-can-outline',
];
const SECTIONS = PRIVACY_SECTIONS.map((section, index) => ({
  ...section,
  icon: ICONS[index],
}));

const PrivacyScreen = () => (
  <ArticlePage
    title="Privacy"
    subtitle="What is collected and who receives it"
    sections={SECTIONS}
  />
);

export default PrivacyScreen;
