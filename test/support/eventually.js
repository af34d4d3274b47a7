import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing. */
export const eventually = async (check, patienceMs = 30_000) => {
  const deadline = performance.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(50);
    }
  }
};

/** A promise with its resolver, to hold something until the test lets it go. */
export const createGate = () => {
  const gate = {};
  gate.opened = new Promise(resolve => (gate.open = resolve));
  return gate;
};
