import { isSwitchedOn } from '../switches';

export const connection = {
  subscribe: listener => {
    const listening = new AbortController();
    const report = () => listener(navigator.onLine && !isSwitchedOn('offline'));
    for (const event of ['online', 'offline', 'storage'])
      window.addEventListener(event, report, { signal: listening.signal });
    report();
    return () => listening.abort();
  },
  refresh: () => window.dispatchEvent(new Event('storage')),
};
