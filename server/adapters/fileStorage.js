import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files under one folder, by keys such as "user/report/photo.jpg". */
export const createFileStorage = root => {
  const locate = key => path.join(root, key);
  return {
    write: async (key, bytes) => {
      await mkdir(path.dirname(locate(key)), { recursive: true, mode: 0o700 });
      // On the disk before the database says that it is there.
      await writeFile(locate(key), bytes, { flush: true });
    },
    read: key => readFile(locate(key)),
    list: folder =>
      readdir(locate(folder)).then(
        names => names.map(name => `${folder}/${name}`),
        error => (error.code === 'ENOENT' ? [] : Promise.reject(error)),
      ),
    remove: key => rm(locate(key), { recursive: true, force: true }),
  };
};
