import { scaleBand } from 'd3-scale';
import { RETURN_PART_LABELS } from './investmentText.js';
import { layOutMoneyAxis } from './moneyAxis.js';

// Gains pile up from zero and losses hang down from it.
const stack = figures => {
  const reach = { up: 0, down: 0 };
  return Object.keys(RETURN_PART_LABELS).map(part => {
    const side = figures[part] < 0 ? 'down' : 'up';
    const from = reach[side];
    reach[side] += figures[part];
    return { part, year: figures.year, from, to: reach[side] };
  });
};

/** Stacked bars of the return so far, from computeReturns' `years`. */
export const layOutReturnChart = ({ years, display, width, height }) => {
  const blocks = years.flatMap(stack);
  const ends = blocks.map(block => block.to);
  const { y, valueTicks, edges } = layOutMoneyAxis({
    domain: [Math.min(0, ...ends), Math.max(100 / display.rate, ...ends)],
    display,
    height,
  });
  const x = scaleBand(
    years.map(({ year }) => year),
    [edges.left, width],
  ).padding(0.36);

  return {
    plot: { ...edges, right: width },
    zeroY: y(0),
    valueTicks,
    yearTicks: years.map(({ year }) => ({
      x: x(year) + x.bandwidth() / 2,
      label: `Yr ${year}`,
    })),
    bars: blocks.map(({ part, year, from, to }) => ({
      part,
      year,
      x: x(year),
      y: Math.min(y(from), y(to)),
      width: x.bandwidth(),
      height: Math.abs(y(from) - y(to)),
    })),
  };
};
