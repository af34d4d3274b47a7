import assert from 'node:assert/strict';
import { inspect } from 'node:util';

/** No number or text anywhere inside the value is NaN or infinite. */
export const assertAllFinite = value =>
  assert.doesNotMatch(
    inspect(value, { depth: null, maxArrayLength: null }),
    /NaN|Infinity|∞/,
  );
