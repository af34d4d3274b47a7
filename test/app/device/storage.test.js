import { native, nativeError } from './phone';
import { storage } from '../../../src/services/device/storage';

const { getKeys, getValues, removeValues, setValues } = native.RNAsyncStorage;

beforeEach(() => {
  const rows = new Map();
  const bound = keys => {
    if (keys.length > 999) {
      throw nativeError('AsyncStorageError', 'too many SQL variables');
    }
    return keys;
  };
  getKeys.mockImplementation(async () => [...rows.keys()]);
  getValues.mockImplementation(async (database, keys) =>
    bound(keys).map(key => ({ key, value: rows.get(key) ?? null })),
  );
  setValues.mockImplementation(async (database, entries) =>
    entries.forEach(({ key, value }) => rows.set(key, value)),
  );
  removeValues.mockImplementation(async (database, keys) =>
    bound(keys).forEach(key => rows.delete(key)),
  );
});

test('sets, gets and removes an item', async () => {
  await storage.setItem('theme', 'dark');
  expect(await storage.getItem('theme')).toBe('dark');
  await storage.removeItem('theme');
  expect(await storage.getItem('theme')).toBeNull();
});

test('reads and removes more keys than one SQLite query takes', async () => {
  const reports = Object.fromEntries(
    Array.from({ length: 1201 }, (_, index) => [`report/${index}`, `${index}`]),
  );
  await storage.setMany(reports);
  const keys = await storage.getAllKeys();
  expect(await storage.getMany(keys)).toEqual(reports);
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a failed read or write is thrown, never passed off as empty', async () => {
  getValues.mockRejectedValue(
    nativeError('AsyncStorageError', 'disk I/O error'),
  );
  setValues.mockRejectedValue(nativeError('AsyncStorageError', 'disk is full'));
  await expect(storage.getMany(['a'])).rejects.toThrow('could not be read');
  await expect(storage.setItem('a', '1')).rejects.toThrow('free space');
});
