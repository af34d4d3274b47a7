import { createStore, delMany, entries, set } from 'idb-keyval';

/** The app's folder, as blobs in IndexedDB. */
export const openFiles = async () => {
  const disk = createStore('gablewise-files', 'files');
  const blobs = new Map(await entries(disk));
  const uris = new WeakMap();

  const download = async (url, headers, name) => {
    const response = await fetch(url, { headers }).catch(() => ({}));
    if (response.status !== 200) {
      throw Object.assign(
        new Error('The download did not finish. Try again.'),
        { status: response.status },
      );
    }
    const blob = await response.blob();
    await set(name, blob, disk);
    blobs.set(name, blob);
  };

  const discard = async uri => URL.revokeObjectURL(uri);

  return {
    download,
    discard,
    keep: (uri, name) => download(uri, {}, name).finally(() => discard(uri)),
    size: async name => blobs.get(name)?.size ?? 0,
    formPart: name => blobs.get(name),
    uriOf: name => {
      const blob = blobs.get(name);
      if (!uris.has(blob)) uris.set(blob, URL.createObjectURL(blob));
      return uris.get(blob);
    },
    remove: name => {
      const names = [...blobs.keys()].filter(key =>
        `${key}/`.startsWith(`${name}/`),
      );
      names.forEach(key => blobs.delete(key));
      return delMany(names, disk);
    },
  };
};
