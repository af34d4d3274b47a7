import { isSwitchedOn } from '../switches';

export const connection = {
  subscribe: listener => {
    const listening = new AbortController();
    const report = () => {
      // The preview's proxy refuses requests that carry this.
      document.cookie = `offline=${isSwitchedOn('offline')}`;
      listener(navigator.onLine && !isSwitchedOn('offline'));
    };
    for (const event of ['online', 'offline', 'storage'])
      window.addEventListener(event, report, { signal: listening.signal });
    report();
    return () => listening.abort();
  },
  refresh: () => window.dispatchEvent(new Event('storage')),
};
