/**
 * Wraps async work so that it never overlaps itself. Calls made during a run
 * share one more run, which sees whatever they changed.
 */
export const singleFlight = work => {
  let running = null;
  let next = null;
  const start = () => {
    next = null;
    running = work().finally(() => (running = null));
    return running;
  };
  return () =>
    next ?? (running ? (next = running.then(start, start)) : start());
};
