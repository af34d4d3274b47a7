import { singleFlight } from '@gablewise/core/singleFlight';

const FORMAT_VERSION = 1;
const SET_ASIDE = '~unreadable';
const RETRY_MS = 5000;

const decode = text => {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? data : undefined;
  } catch {
    return undefined;
  }
};

/**
 * The phone's store, one key a record, since Android cannot read large values.
 * A write that fails stays pending and is tried again.
 */
export const createLocalStore = (storage, onSaveResult) => {
  const pending = new Map();
  const unreadable = new Map();
  let retryTimer;

  const flush = singleFlight(async () => {
    // Writes made in one turn land in one batch, so they are saved together.
    await Promise.resolve();
    clearTimeout(retryTimer);
    const batch = [...pending];
    const writes = batch.filter(([, text]) => text !== null);
    const removals = batch
      .filter(([, text]) => text === null)
      .map(([key]) => key);
    const save = () =>
      writes.length && storage.setMany(Object.fromEntries(writes));
    const remove = () => removals.length && storage.removeMany(removals);
    try {
      // Removals run even when the disk is full: they are what frees it.
      await Promise.resolve(save()).finally(remove);
      batch.forEach(
        ([key, text]) => pending.get(key) === text && pending.delete(key),
      );
      onSaveResult(true);
    } catch {
      retryTimer = setTimeout(flush, RETRY_MS);
      onSaveResult(false);
    }
  });

  const keysUnder = async prefix =>
    [...new Set([...(await storage.getAllKeys()), ...pending.keys()])].filter(
      key => key.startsWith(prefix),
    );

  const readMany = async keys => {
    const unsaved = Object.fromEntries(pending);
    const texts = {
      ...(keys.length && (await storage.getMany(keys))),
      ...unsaved,
    };
    return keys.map(key => {
      const data = texts[key] ? decode(texts[key]) : null;
      if (data === undefined) unreadable.set(key, texts[key]);
      return data ?? null;
    });
  };

  const erase = key => {
    pending.set(key, null);
    flush();
  };

  return {
    flush,
    erase,
    read: async key => (await readMany([key]))[0],
    countUnreadable: prefix =>
      [...unreadable.keys()].filter(key => key.startsWith(prefix)).length,

    /** For each prefix, the readable records under it. */
    readGroups: async prefixes => {
      const keys = (await keysUnder('')).filter(
        key => !key.endsWith(SET_ASIDE),
      );
      const readGroup = async prefix =>
        (await readMany(keys.filter(key => key.startsWith(prefix)))).filter(
          Boolean,
        );
      return Promise.all(prefixes.map(readGroup));
    },

    write: (key, data) => {
      if (unreadable.has(key))
        pending.set(key + SET_ASIDE, unreadable.get(key));
      unreadable.delete(key);
      pending.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
      flush();
    },

    eraseUnder: async prefix => {
      (await keysUnder(prefix)).forEach(erase);
      await flush();
    },
  };
};
