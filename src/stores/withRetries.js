import { pause, until } from '../utils/waiting';
import { canWork } from './conditionsStore';

const FIRST_WAIT_MS = 500;

/** Retries passing faults. Going offline or to the background spends no retry. */
export const withRetries = async ({ conditions, signal, retries }, attempt) => {
  let failures = 0;
  for (;;) {
    await until(conditions, ({ isOnline }) => isOnline, signal);
    const { interruptions } = conditions.getState();
    try {
      return await attempt();
    } catch (error) {
      if (signal.aborted || !error.isTemporary) throw error;
      const now = conditions.getState();
      if (now.interruptions > interruptions || !canWork(now)) {
        await until(conditions, canWork, signal);
      } else if (failures < retries) {
        await pause(FIRST_WAIT_MS * 2 ** failures++, signal);
      } else {
        throw error;
      }
    }
  }
};
