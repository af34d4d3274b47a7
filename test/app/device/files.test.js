import { native, nativeError } from './phone';
import { files } from '../../../src/services/device/files';

const blob = native.ReactNativeBlobUtil;
const DOCUMENTS = '/My App/Documents';
const FOLDER = Symbol('folder');
const NAME = 'user/report/a.jpg';

let disk;
const filesOnDisk = () =>
  Object.fromEntries([...disk].filter(([, content]) => content !== FOLDER));
const parentOf = path => path.slice(0, path.lastIndexOf('/'));

const temporary = (name, content) => {
  disk.set(`/My App/tmp/${name}`, content);
  return `file:///My%20App/tmp/${name}`;
};

// Each call is as strict as the stricter of the two phones.
beforeEach(() => {
  disk = new Map([[DOCUMENTS, FOLDER]]);
  const copy = (from, to) =>
    disk.has(from) &&
    disk.has(parentOf(to)) &&
    !disk.has(to) &&
    disk.set(to, disk.get(from));

  blob.exists.mockImplementation((path, done) => done(disk.has(path)));
  blob.stat.mockImplementation((path, done) =>
    disk.has(path)
      ? done(null, { size: String(disk.get(path).length) })
      : done('failed to stat path'),
  );
  blob.cp.mockImplementation((from, to, done) =>
    done(copy(from, to) ? null : 'cp failed'),
  );
  blob.mv.mockImplementation((from, to, done) =>
    done(
      from.startsWith(DOCUMENTS) && copy(from, to) && disk.delete(from)
        ? null
        : 'mv failed',
    ),
  );
  blob.mkdir.mockImplementation(async path => {
    if (disk.has(path)) {
      throw nativeError('EEXIST', 'Folder already exists');
    }
    for (let folder = path; folder; folder = parentOf(folder)) {
      disk.set(folder, FOLDER);
    }
  });
  blob.unlink.mockImplementation((path, done) => {
    const found = [...disk.keys()].filter(key =>
      `${key}/`.startsWith(`${path}/`),
    );
    found.forEach(key => disk.delete(key));
    done(found.length > 0 ? null : 'Failed to delete');
  });
});

describe('keep', () => {
  test('moves several photos at once into a folder that is not there yet', async () => {
    await Promise.all([
      files.keep(temporary('1.jpg', 'porch'), NAME),
      files.keep(temporary('2.jpg', 'roof'), 'user/report/b.jpg'),
    ]);
    expect(filesOnDisk()).toEqual({
      [`${DOCUMENTS}/${NAME}`]: 'porch',
      [`${DOCUMENTS}/user/report/b.jpg`]: 'roof',
    });
    expect(await files.size(NAME)).toBe(5);
  });

  test('lets the later of two files take a name', async () => {
    await Promise.all([
      files.keep(temporary('1.jpg', 'old'), NAME),
      files.keep(temporary('2.jpg', 'new'), NAME),
    ]);
    expect(filesOnDisk()).toEqual({ [`${DOCUMENTS}/${NAME}`]: 'new' });
  });

  test('refuses an empty or vanished file', async () => {
    await expect(files.keep(temporary('1.jpg', ''), NAME)).rejects.toThrow(
      'empty',
    );
    await expect(files.keep('file:///gone.jpg', NAME)).rejects.toThrow('empty');
    expect(filesOnDisk()).toEqual({});
  });

  test('on a full phone leaves the earlier file and no half copy', async () => {
    await files.keep(temporary('1.jpg', 'old'), NAME);
    blob.cp.mockImplementationOnce((from, to, done) => {
      disk.set(to, 'n');
      done('write failed: ENOSPC (No space left on device)');
    });
    await expect(files.keep(temporary('2.jpg', 'new'), NAME)).rejects.toThrow(
      'free space',
    );
    expect(filesOnDisk()).toEqual({ [`${DOCUMENTS}/${NAME}`]: 'old' });
  });
});

test('remove takes a whole folder, with a photo still being kept, and no other', async () => {
  await Promise.all([
    files.keep(temporary('1.jpg', 'mine'), NAME),
    files.keep(temporary('2.jpg', 'theirs'), 'user2/b.jpg'),
    files.remove('user'),
  ]);
  expect(filesOnDisk()).toEqual({ [`${DOCUMENTS}/user2/b.jpg`]: 'theirs' });
});

test('a missing file has size 0, and can be removed or discarded', async () => {
  const uri = temporary('1.jpg', 'porch');
  await files.discard(uri);
  await files.discard(uri);
  await files.remove(NAME);
  expect(await files.size(NAME)).toBe(0);
  expect(filesOnDisk()).toEqual({});
});

test('a form part has the three fields that React Native needs', () => {
  expect(files.formPart(NAME)).toEqual({
    uri: 'file:///My%20App/Documents/user/report/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

describe('download', () => {
  const url = 'https://gablewise.test/photo';
  const headers = { Authorization: 'Bearer token' };

  // The library writes the body to its file whatever the status.
  const serverSends = (status, body, error = null) =>
    blob.fetchBlob.mockImplementation(({ path }, ...rest) => {
      disk.set(path, body);
      Promise.resolve().then(() =>
        rest.at(-1)(error, 'path', path, { status }),
      );
    });

  afterEach(() => jest.useRealTimers());

  test('saves a whole reply under its name', async () => {
    serverSends(200, 'porch');
    await files.download(url, headers, NAME);
    expect(filesOnDisk()).toEqual({ [`${DOCUMENTS}/${NAME}`]: 'porch' });
    expect(blob.fetchBlob.mock.calls[0].slice(2, 5)).toEqual([
      'GET',
      url,
      headers,
    ]);
  });

  test.each([401, 404, 500])(
    'rejects a %i with its status and no file',
    async status => {
      serverSends(status, '{"error":{}}');
      await expect(files.download(url, headers, NAME)).rejects.toMatchObject({
        status,
      });
      expect(filesOnDisk()).toEqual({});
    },
  );

  test('leaves nothing of a reply that was cut off', async () => {
    serverSends(200, 'por', 'Download interrupted.');
    await expect(files.download(url, headers, NAME)).rejects.toThrow(
      'did not finish',
    );
    expect(filesOnDisk()).toEqual({});
  });

  test('cancels a stalled request at the deadline', async () => {
    jest.useFakeTimers();
    blob.fetchBlob.mockImplementation(({ path }) => disk.set(path, 'por'));
    const outcome = files.download(url, headers, NAME).catch(error => error);
    await jest.advanceTimersByTimeAsync(60_000);
    expect((await outcome).message).toMatch('did not finish');
    expect(blob.cancelRequest).toHaveBeenCalledTimes(1);
    expect(filesOnDisk()).toEqual({});
  });
});
