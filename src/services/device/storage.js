import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { failWith } from './failWith';

// Before Android 12, SQLite refuses a query with more than 999 keys.
const BATCH_SIZE = 500;

const store = createAsyncStorage('gablewise');
const notRead = failWith('Your saved work could not be read. Try again.');
const notSaved = failWith(
  'Could not save to this phone. Check that it has free space.',
);

const inBatches = (keys, task) =>
  Promise.all(
    Array.from({ length: Math.ceil(keys.length / BATCH_SIZE) }, (_, index) =>
      task(keys.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
    ),
  );

export const storage = {
  getItem: key => store.getItem(key).catch(notRead),
  getAllKeys: () => store.getAllKeys().catch(notRead),
  setItem: (key, value) => store.setItem(key, value).catch(notSaved),
  setMany: entries => store.setMany(entries).catch(notSaved),
  removeItem: key => store.removeItem(key).catch(notSaved),

  getMany: keys =>
    inBatches(keys, batch => store.getMany(batch)).then(
      parts => Object.assign({}, ...parts),
      notRead,
    ),

  async removeMany(keys) {
    await inBatches(keys, batch => store.removeMany(batch)).catch(notSaved);
  },
};
