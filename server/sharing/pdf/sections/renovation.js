import { countOf } from '@gablewise/core/format';
import { PRIORITY_LABELS } from '@gablewise/core/labels';
import {
  budgetedItems,
  byPriority,
  formatCostRange,
  PRIORITY_TONES,
  totalCost,
} from '@gablewise/core/renovation';
import icons from '@mdi/js';
import { sourceOf } from '../figures.js';
import { box, fixed, space, stack } from '../layout.js';
import {
  chip,
  estimateChip,
  icon,
  line,
  list,
  rightText,
  titled,
  totalRow,
} from '../parts.js';
import { picture } from '../photos.js';
import { TYPE } from '../text.js';

const THUMBNAIL = 38;

export const renovation = ({ report, display, pictures }) => {
  const { renovationItems, sources } = report;
  if (!renovationItems) return null;
  const budget = budgetedItems(report);
  const totalOf = items => formatCostRange(totalCost(items), display);
  const itemRow = item =>
    line([
      item.photoId
        ? fixed(THUMBNAIL, picture(pictures.get(item.photoId), THUMBNAIL, 11))
        : icon(icons.mdiHomeOutline, THUMBNAIL, 'neutral'),
      titled(item.item, item.basis),
      fixed(
        170,
        stack(
          [
            rightText(formatCostRange(item, display), TYPE.strong),
            line(
              [
                space(),
                budget.includes(item) && chip('✓ In budget'),
                chip(
                  `${PRIORITY_LABELS[item.priority]} priority`,
                  PRIORITY_TONES[item.priority],
                ),
              ],
              4,
            ),
          ],
          4,
        ),
      ),
    ]);

  return {
    badge: estimateChip(sources.renovationItems),
    answer: {
      label: `Total for ${countOf(renovationItems.length, 'item')}`,
      figure: totalOf(renovationItems),
    },
    groups: [
      [
        ...list(null, byPriority(renovationItems).map(itemRow)),
        budget.length > 0 &&
          box(
            totalRow(
              `The sender's budget, ${countOf(budget.length, 'item')}`,
              totalOf(budget),
            ),
            { padding: [10, 12], fill: 'tint' },
          ),
      ].filter(Boolean),
    ],
    sources: [sourceOf('Source', sources.renovationItems)],
  };
};
