import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { dot, median, spreadOf } from './statistics.js';

/** A group's level is pulled toward zero as if by so many rows. */
export const LEVEL_PULL = 0.3;

// A row that is missed by so many standard deviations counts half.
const FAR_MISS = 2.5;
// How fast its weight falls beyond that, by round: gently until the fit is close.
const STEEPNESS = [2, 4, 4];

/**
 * Ridge regression: the coefficients c for which dot(c, x) best matches y over
 * rows of {x, y, weight}. Each is held toward zero by its penalty, so that a
 * few rows move it only a little.
 */
export const ridge = (rows, penalties) => {
  const size = penalties.length;
  const products = penalties.map(() => new Float64Array(size));
  const targets = new Float64Array(size);
  for (const { x, y, weight } of rows) {
    for (let i = 0; i < size; i++) {
      const weighted = weight * x[i];
      if (weighted === 0) continue;
      const line = products[i];
      targets[i] += weighted * y;
      for (let j = 0; j <= i; j++) line[j] += weighted * x[j];
    }
  }
  products.forEach((line, i) => {
    line[i] += penalties[i];
    for (let j = 0; j < i; j++) products[j][i] = line[j];
  });
  return new CholeskyDecomposition(new Matrix(products))
    .solve(Matrix.columnVector(targets))
    .to1DArray();
};

// With its negative weight, this row cancels what a group's rows have in common.
const groupTotal = (rows, size) => {
  const total = { x: Array(size).fill(0), y: 0, weight: LEVEL_PULL };
  for (const { x, y, weight } of rows) {
    for (let i = 0; i < size; i++) total.x[i] += weight * x[i];
    total.y += weight * y;
    total.weight += weight;
  }
  total.weight = -1 / total.weight;
  return total;
};

/**
 * Ridge regression in which each group of rows has a level of its own, so that
 * a costly district of small homes does not make smallness look costly. Each
 * round gives less weight to the rows that the last one missed by far.
 * Returns {coefficients, levels}, with the rows' weights and errors by group.
 */
export const fitWithLevels = (groups, penalties) => {
  let fit = {
    errors: groups.map(rows => {
      const usual = median(rows.map(({ y }) => y));
      return rows.map(({ y }) => y - usual);
    }),
  };
  for (const steepness of STEEPNESS) {
    const far = FAR_MISS * spreadOf(fit.errors.flat());
    const weighted = fit.errors.map((errors, group) =>
      groups[group].map(({ x, y, weight }, i) => ({
        x,
        y,
        weight: weight / (1 + (errors[i] / far) ** steepness),
      })),
    );
    const totals = weighted.map(rows => groupTotal(rows, penalties.length));
    const coefficients = ridge(totals.concat(...weighted), penalties);
    const missOf = ({ x, y }) => y - dot(coefficients, x);
    const levels = totals.map(total => -total.weight * missOf(total));
    fit = {
      coefficients,
      levels,
      weights: weighted.map(rows => rows.map(({ weight }) => weight)),
      errors: groups.map((rows, i) => rows.map(row => missOf(row) - levels[i])),
    };
  }
  return fit;
};
