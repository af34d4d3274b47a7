/** A catch handler that swaps a library's error for one fit to show. */
export const failWith = message => cause => {
  throw new Error(message, { cause });
};
