export const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 8;

let last = {};

/** Notes a tap, and says whether it follows another at once on the same spot. */
export const isSecondTap = ({ pageX, pageY } = {}) => {
  const before = last;
  last = { pageX, pageY, time: performance.now() };
  return (
    last.time - before.time < DOUBLE_TAP_MS &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < SAME_SPOT
  );
};
