import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { layOutMoneyAxis } from './moneyAxis.js';

const YEAR_LABEL_WIDTH = 42;
const YEAR_STEPS = [1, 2, 5, 10, 20, 50, 100];
const ESTIMATE_COLUMN = 28;
// A nearly flat series would otherwise fill the height and look dramatic.
const LEAST_SPREAD = 0.1;

const valueDomain = values => {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const padding = Math.max(0, high * LEAST_SPREAD - (high - low)) / 2;
  return [low - padding, high + padding];
};

const yearTicks = (first, last, width) => {
  const step =
    YEAR_STEPS.find(
      years => (width * years) / (last - first) >= YEAR_LABEL_WIDTH,
    ) ?? last - first;
  const ticks = [];
  // Short spans count back from the newest year; long ones use round years.
  const newest = step <= 2 ? last : Math.floor(last / step) * step;
  for (let year = newest; year >= first; year -= step) ticks.unshift(year);
  return ticks;
};

/** Lays out the value chart, for app and PDF alike, from withChanges' points. */
export const layOutValueChart = ({
  points,
  keyMetrics,
  display,
  width,
  height,
  top,
}) => {
  const { estimatedValue, valueLow, valueHigh } = keyMetrics;
  const values = [
    ...points.map(point => point.medianValue),
    valueLow,
    valueHigh,
  ];
  const { y, valueTicks, edges } = layOutMoneyAxis({
    domain: valueDomain(values),
    display,
    height,
    top,
  });
  const { left, bottom } = edges;
  const right = width - ESTIMATE_COLUMN;
  const years = [points[0].year, points.at(-1).year];
  const x = scaleLinear(years, [left, right]);
  const placed = points.map(point => ({
    ...point,
    x: x(point.year),
    y: y(point.medianValue),
  }));
  const corners = placed.map(point => [point.x, point.y]);

  return {
    plot: { ...edges, right },
    points: placed,
    linePath: line()(corners),
    areaPath: area().y0(bottom)(corners),
    valueTicks,
    yearTicks: yearTicks(...years, right - left).map(year => ({
      x: x(year),
      label: String(year),
    })),
    home: {
      x: width - ESTIMATE_COLUMN / 2 + 2,
      y: y(estimatedValue),
      highY: y(valueHigh),
      lowY: y(valueLow),
    },
  };
};

export const nearestPoint = (points, x) =>
  points.reduce((best, point) =>
    Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best,
  );
