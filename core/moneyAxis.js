import { scaleLinear } from 'd3-scale';
import { formatCompactMoney } from './format.js';

const LABEL_CHARACTER_WIDTH = 7;
const TICKS = 4;
const YEAR_LABEL_HEIGHT = 26;

/** A chart's vertical axis, with ticks that are round in the display's currency. */
export const layOutMoneyAxis = ({ domain, display, height, top = 8 }) => {
  const bottom = height - YEAR_LABEL_HEIGHT;
  const axis = scaleLinear(
    domain.map(value => value * display.rate),
    [bottom, top],
  ).nice(2 * TICKS);
  const valueTicks = axis.ticks(TICKS).map(value => ({
    y: axis(value),
    label: formatCompactMoney(value, display.currency),
  }));
  const longestLabel = Math.max(...valueTicks.map(tick => tick.label.length));
  return {
    y: value => axis(value * display.rate),
    valueTicks,
    edges: { top, bottom, left: longestLabel * LABEL_CHARACTER_WIDTH + 10 },
  };
};
