import icons from '@mdi/js';
import { gallery } from './gallery.js';
import { hazards } from './hazards.js';
import { investment } from './investment.js';
import { keyMetrics } from './keyMetrics.js';
import { localMarket } from './localMarket.js';
import { renovation } from './renovation.js';
import { schools } from './schools.js';
import { valueChart } from './valueChart.js';

/**
 * `describe` gives {badge, answer, groups, sources}, or null where the section
 * is missing. A group is a block, or a list of them that may span pages.
 */
export const SECTIONS = [
  ['Key Metrics', icons.mdiViewDashboard, keyMetrics],
  ['Investment', icons.mdiCashMultiple, investment],
  ['Value Chart', icons.mdiChartLine, valueChart],
  ['Hazards', icons.mdiShieldAlert, hazards],
  ['Schools', icons.mdiSchool, schools],
  ['Local Market', icons.mdiHomeGroup, localMarket],
  ['Renovation', icons.mdiHammerWrench, renovation],
  ['Photos', icons.mdiImageMultiple, gallery],
].map(([title, icon, describe]) => ({ title, icon, describe }));
