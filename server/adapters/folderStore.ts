import {mkdir, open, readdir, readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import type {FileStore} from './fileStore';

/** Flushes a file's bytes, or a folder's list of names. */
export async function flush(target: string, bytes?: Buffer) {
  const handle = await open(target, bytes ? 'w' : 'r', 0o600);
  try {
    if (bytes) {
      await handle.writeFile(bytes);
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
}

const ifMissing =
  <T>(fallback: T) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') {
      throw error;
    }
    return fallback;
  };

export function folderStore(root: string): FileStore {
  const locate = (name: string) => path.join(root, name);
  return {
    async put(name, bytes) {
      const folder = path.dirname(locate(name));
      const isNew = await mkdir(folder, {recursive: true, mode: 0o700});
      await flush(locate(name), bytes);
      // Windows cannot open a folder, and journals its names anyway.
      if (process.platform !== 'win32') {
        const folders = isNew ? [folder, root, path.dirname(root)] : [folder];
        await Promise.all(folders.map(each => flush(each)));
      }
    },
    get: name => readFile(locate(name)).catch(ifMissing(null)),
    async list(folder) {
      const names = await readdir(locate(folder)).catch(ifMissing([]));
      return names.map(name => `${folder}/${name}`);
    },
    async remove(names) {
      for (const name of names) {
        await rm(locate(name), {force: true});
      }
    },
    removeFolder: folder => rm(locate(folder), {recursive: true, force: true}),
  };
}
