import { UNITS } from '@gablewise/core/display';
import { optional } from './columns.js';
import { readNumber } from './numbers.js';
import { FileError } from './problems.js';
import { nameKey } from './table.js';

const SQFT_PER_SQM = 1 / UNITS.sqm.perSqft;
const SQFT_PER_UNIT = new Map(
  [
    ['sqft squarefeet squarefootage ft2 sf', 1],
    ['m2 sqm squaremetres squaremeters', SQFT_PER_SQM],
    ['acres acre ac acreage', 43_560],
    ['hectares ha', 10_000 * SQFT_PER_SQM],
  ].flatMap(([names, sqft]) => names.split(' ').map(name => [name, sqft])),
);
const UNIT_NAMES = [...SQFT_PER_UNIT.keys()].sort(
  (a, b) => b.length - a.length,
);

const areaReader = range => (context, heading) => {
  const headingUnit =
    UNIT_NAMES.find(unit => nameKey(heading).includes(unit)) ??
    (context.country === 'US' ? 'sqft' : null);

  return cell => {
    const [, amount, suffix] = /^([\d., ]+)([a-z]\D*2?)$/i.exec(cell) ?? [];
    const hasOwnUnit = suffix && SQFT_PER_UNIT.has(nameKey(suffix));
    const size = SQFT_PER_UNIT.get(hasOwnUnit ? nameKey(suffix) : headingUnit);
    if (!size) {
      throw new FileError(
        `The column "${heading}" has no unit. Name it "${heading} m2" or "${heading} sqft".`,
      );
    }
    const value = readNumber(
      hasOwnUnit ? amount.trim() : cell,
      { min: range.min / size, max: range.max / size },
      context.decimalMark,
    );
    return typeof value === 'number' ? Math.round(value * size) : value;
  };
};

/**
 * An area in square feet, from the unit in the cell or the heading. `names`
 * stand alone; `stems` count only with a unit before or after them.
 */
export const areaColumn = ({ names, stems }, range) => {
  const withUnits = stems
    .split(', ')
    .flatMap(stem => UNIT_NAMES.flatMap(unit => [stem + unit, unit + stem]));
  return optional([names, ...withUnits].join(', '), areaReader(range));
};
