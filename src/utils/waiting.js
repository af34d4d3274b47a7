const waitFor = (signal, subscribe) =>
  new Promise((resolve, reject) => {
    const stopped = () => reject(new Error('Stopped.'));
    if (signal.aborted) return stopped();
    const onAbort = () => {
      unsubscribe();
      stopped();
    };
    const unsubscribe = subscribe(() => {
      unsubscribe();
      signal.removeEventListener('abort', onAbort);
      resolve();
    });
    signal.addEventListener('abort', onAbort);
  });

export const pause = (ms, signal) =>
  waitFor(signal, done => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  });

/** Resolves once a store's state passes the test. */
export const until = async (store, test, signal) =>
  test(store.getState()) ||
  waitFor(signal, done => store.subscribe(state => test(state) && done()));

export const withDeadline = (promise, ms) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('This phone took too long to answer.')),
      ms,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
