/** A fault of the whole file. Its message is for the operator. */
export class FileError extends Error {}

/** Returned in place of a value or a record, to leave the row out. */
export class Skip {
  constructor(reason) {
    this.reason = reason;
  }
}

/** A bad cell: it costs the row only when its column is strict. */
export class Flaw extends Skip {}

export const MISSING = new Flaw('missing');
export const TOO_LONG = new Flaw('too long');
export const UNREADABLE = new Flaw('unreadable');
export const OUT_OF_RANGE = new Flaw('out of range');
export const IN_THE_FUTURE = new Flaw('in the future');
