import { FileError } from './problems.js';
import { MAX_CELL_LENGTH } from './table.js';

/** Thrown to have the rest of the file searched for a clue to the habit. */
export class ClueNeeded extends Error {
  constructor(habit) {
    super('The file must be searched for a clue.');
    this.habit = habit;
  }
}

/**
 * Which of two spellings a file uses, such as day or month first. `clueIn`
 * names the spelling that a cell proves, if it proves one.
 */
export class Habit {
  spelling = null;
  isSearched = false;

  constructor(clueIn, advice) {
    this.clueIn = clueIn;
    this.advice = advice;
  }

  learnFrom(cell) {
    if (cell.length <= MAX_CELL_LENGTH) this.spelling ??= this.clueIn(cell);
  }

  /** One of `readings`, by spelling; `obvious` serves a file with no clue. */
  choose(text, readings, obvious) {
    if (this.spelling) return readings[this.spelling];
    if (!this.isSearched) throw new ClueNeeded(this);
    if (obvious !== undefined) return obvious;
    const choices = Object.values(readings).join(' or ');
    throw new FileError(
      `"${text}" could be ${choices}, and nothing in the file says which. ${this.advice}`,
    );
  }
}
