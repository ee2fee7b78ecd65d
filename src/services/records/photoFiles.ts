import type {PhotoSize, PreparedPhoto} from '../../types/photos';
import type {PhotoFolder} from '../device/platformTypes';
import {explainStorage, json, LIST, type Store} from './store';

const sizes: PhotoSize[] = ['full', 'thumb'];

export const fileName = (key: string, size: PhotoSize) =>
  `${key}${size === 'thumb' ? '-thumb' : ''}.jpg`;

/** The photo files on this device, by storage key. */
export function createPhotoFiles(folder: PhotoFolder, store: Store) {
  const uriOf = (key: string, size: PhotoSize) =>
    folder.uriOf(fileName(key, size));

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
    try {
      await Promise.all([
        folder.copyIn(fileName(key, 'full'), uri),
        folder.copyIn(fileName(key, 'thumb'), thumbUri),
      ]);
      return await saveRecord();
    } catch (error) {
      await remove(key);
      return explainStorage(error);
    }
  }

  return {
    uriOf,
    /** Copies the best file held of a photo; false when there is none. */
    async copy(key: string, newKey: string) {
      const thumbUri = await uriOf(key, 'thumb');
      const uri = (await uriOf(key, 'full')) ?? thumbUri;
      return (
        uri !== null &&
        keep(newKey, {uri, thumbUri: thumbUri ?? uri}, async () => true)
      );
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
    write: (key: string, size: PhotoSize, content: Blob) =>
      folder.write(fileName(key, size), content).catch(explainStorage),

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
            )`,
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
