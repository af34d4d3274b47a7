import { formatNumber } from '@gablewise/core/format';
import { FileError, OUT_OF_RANGE } from './problems.js';

const FEWEST_TO_DOUBT_A_COLUMN = 3;

/** A line for each reason in `counts`, with where it first occurred. */
export const listReasons = (counts, examples) =>
  Object.entries(counts).map(
    ([reason, count]) =>
      `  ${reason}: ${formatNumber(count)} (first in ${examples[reason]})`,
  );

/** What became of a file's rows, and of the cells that could not be used. */
export class Tally {
  row = 0;
  loaded = 0;
  skipped = {};
  blanked = {};
  examples = {};

  count(counts, reason, cell) {
    counts[reason] = (counts[reason] ?? 0) + 1;
    this.examples[reason] ??= cell
      ? `row ${this.row}: "${cell.slice(0, 40)}"`
      : `row ${this.row}`;
  }

  /** Refuses a file with nothing usable, or a column on another scale. */
  check() {
    if (this.loaded === 0) {
      const reasons = listReasons(this.skipped, this.examples);
      throw new FileError(
        reasons.length > 0
          ? ['The file has no usable row.', ...reasons].join('\n')
          : 'The file has no rows below its header.',
      );
    }
    for (const [reason, count] of Object.entries(this.blanked)) {
      const isMost =
        count >= FEWEST_TO_DOUBT_A_COLUMN && count > this.loaded / 2;
      if (isMost && reason.endsWith(OUT_OF_RANGE.reason)) {
        throw new FileError(
          `Most rows have their ${reason} (${this.examples[reason]}). Is that column in another unit or on another scale?`,
        );
      }
    }
  }
}
