import { createStore } from 'zustand/vanilla';

/** A zustand store of records by id, each saved under its own key. */
export const createCollection = ({ localStore, signal }, prefix, records) => {
  const store = createStore(() =>
    Object.fromEntries(records.map(record => [record.id, record])),
  );
  const get = id => store.getState()[id];

  // A reply that arrives after sign-out must change nothing.
  const put = record => {
    if (signal.aborted) return;
    localStore.write(prefix + record.id, record);
    store.setState({ [record.id]: record });
  };

  const remove = id => {
    if (signal.aborted) return;
    localStore.erase(prefix + id);
    const { [id]: removed, ...others } = store.getState();
    store.setState(others, true);
  };

  return {
    ...store,
    get,
    put,
    remove,
    all: () => Object.values(store.getState()),
    /** Leaves a deleted record deleted. */
    change: (id, changes) => get(id) && put({ ...get(id), ...changes }),
  };
};
