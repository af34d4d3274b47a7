import pLimit from 'p-limit';
import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import { failWith } from './failWith';

const DOWNLOAD_DEADLINE_MS = 60_000;
const NOT_SAVED = 'Could not save to this phone. Check that it has free space.';
const NOT_DOWNLOADED = 'The download did not finish. Try again.';

const { fs } = BlobUtil;

// Changes take turns: mkdir and mv fail when another call gets there first.
const inTurn = pLimit(1);

// Bare paths throughout: on iOS, unlink ignores a file:// address.
const pathOf = name => `${fs.dirs.DocumentDir}/${name}`;
const toPath = uri => decodeURI(uri.replace(/^file:\/\//, ''));
const uriOf = name => `file://${encodeURI(pathOf(name))}`;

const sizeAt = path =>
  fs.stat(path).then(
    ({ size }) => size,
    () => 0,
  );

const removeAt = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const discardAt = path => fs.unlink(path).catch(() => {});

// The source may be on another volume, which Android's mv cannot cross. The
// copy gets its name only once it is whole.
const copyInto = async (source, target) => {
  if ((await sizeAt(source)) === 0) {
    throw new Error('That file is empty. Try again.');
  }
  const folder = target.slice(0, target.lastIndexOf('/'));
  const partial = `${target}.${uuid()}.part`;
  try {
    if (!(await fs.exists(folder))) {
      await fs.mkdir(folder);
    }
    await fs.cp(source, partial);
    await removeAt(target);
    await fs.mv(partial, target);
  } catch (cause) {
    await discardAt(partial);
    throw new Error(NOT_SAVED, { cause });
  }
};

const keepFrom = (source, name) => inTurn(() => copyInto(source, pathOf(name)));

const fetchInto = async (path, url, headers) => {
  const request = BlobUtil.config({ path }).fetch('GET', url, headers);
  // The library's own timeout does not end a stalled download on Android.
  const deadline = setTimeout(() => request.cancel(), DOWNLOAD_DEADLINE_MS);
  const response = await request
    .catch(failWith(NOT_DOWNLOADED))
    .finally(() => clearTimeout(deadline));
  const { status } = response.info();
  if (status !== 200) {
    throw Object.assign(new Error(NOT_DOWNLOADED), { status });
  }
};

/** Names are relative to Documents, whose path changes with iOS updates. */
export const files = {
  uriOf,
  size: name => sizeAt(pathOf(name)),
  discard: temporaryUri => discardAt(toPath(temporaryUri)),

  keep(temporaryUri, name) {
    const source = toPath(temporaryUri);
    return keepFrom(source, name).finally(() => discardAt(source));
  },

  download(url, headers, name) {
    const source = `${fs.dirs.CacheDir}/${uuid()}`;
    return fetchInto(source, url, headers)
      .then(() => keepFrom(source, name))
      .finally(() => discardAt(source));
  },

  remove: name =>
    inTurn(() => removeAt(pathOf(name))).catch(
      failWith('Some files could not be removed from this phone.'),
    ),

  formPart: name => ({
    uri: uriOf(name),
    name: name.split('/').pop(),
    type: 'image/jpeg',
  }),
};
