import type {PhotoSize, PreparedPhoto} from '../../types/photos';
import type {Platform} from '../device/platformTypes';
import {markUnused} from './rows';
import {explainStorage, json, LIST, type Store} from './store';

const sizes: PhotoSize[] = ['full', 'thumb'];

const fileName = (key: string, size: PhotoSize) =>
  `${key}${size === 'thumb' ? '-thumb' : ''}.jpg`;

/** The photo files on this device, by storage key. */
export function createPhotoFiles(
  {photos: folder, newId}: Platform,
  store: Store,
) {
  const uriOf = (key: string, size: PhotoSize) =>
    folder.uriOf(fileName(key, size));

  const held: string[] = [];
  /** Keeps the sweep away from a key whose files are on their way, until the result is called. */
  function hold(key: string) {
    held.push(key);
    return () => held.splice(held.indexOf(key), 1);
  }

  async function remove(key: string) {
    for (const size of sizes) {
      await folder.remove(fileName(key, size));
    }
  }

  /** Stores the files first, so that no record is ever without them. */
  async function keep<Result>(
    key: string,
    {uri, thumbUri}: Pick<PreparedPhoto, 'uri' | 'thumbUri'>,
    saveRecord: () => Promise<Result>,
  ) {
    const release = hold(key);
    try {
      // Saving the record takes this back, so only a kill in between leaves it for the sweep.
      await store.writeQuietly(sql => markUnused(sql, [key]));
      await Promise.all([
        folder.copyIn(fileName(key, 'full'), uri),
        folder.copyIn(fileName(key, 'thumb'), thumbUri),
      ]);
      return await saveRecord();
    } catch (error) {
      await remove(key);
      return explainStorage(error);
    } finally {
      release();
    }
  }

  return {
    uriOf,
    /** Copies the best file held of each photo to a new key, for `saveRecords` to use. */
    async withCopies<Result>(
      keys: string[],
      saveRecords: (copies: Map<string, string>) => Promise<Result>,
    ) {
      const copies = new Map<string, string>();
      let next = () => saveRecords(copies);
      for (const key of keys) {
        const thumbUri = await uriOf(key, 'thumb');
        const uri = (await uriOf(key, 'full')) ?? thumbUri;
        if (uri) {
          const [copy, then] = [newId(), next];
          copies.set(key, copy);
          next = () => keep(copy, {uri, thumbUri: thumbUri ?? uri}, then);
        }
      }
      return next();
    },
    async takeOver(
      key: string,
      photo: PreparedPhoto,
      saveRecord: () => Promise<unknown>,
    ) {
      await keep(key, photo, saveRecord);
      // The system clears its cache folder of any that are left.
      await Promise.allSettled(
        [photo.uri, photo.thumbUri].map(folder.removeTemporary),
      );
    },
    async fetchInto(
      key: string,
      size: PhotoSize,
      download: () => Promise<Blob>,
    ) {
      const release = hold(key);
      try {
        await folder
          .write(fileName(key, size), await download())
          .catch(explainStorage);
      } finally {
        release();
      }
    },

    /** Removes the files of deleted records, except those that unsent or recovered work needs. */
    async sweep() {
      const unused = await store.read(sql =>
        sql<{key: string; inUse: number}>(
          `SELECT key, EXISTS (
              SELECT 1 FROM records WHERE id = key AND kind = 'image' AND visible
            ) AS inUse
            FROM unused_files WHERE key NOT IN (
              SELECT file_key FROM outbox WHERE file_key IS NOT NULL
              UNION SELECT file_key FROM recovered WHERE file_key IS NOT NULL
            ) AND key NOT IN ${LIST}`,
          json(held),
        ),
      );
      for (const {key} of unused.filter(({inUse}) => !inUse)) {
        await remove(key);
      }
      if (unused.length > 0) {
        const keys = json(unused.map(({key}) => key));
        await store.writeQuietly(sql =>
          sql(`DELETE FROM unused_files WHERE key IN ${LIST}`, keys),
        );
      }
    },
  };
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;
