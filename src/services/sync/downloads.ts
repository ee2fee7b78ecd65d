import type {PhotoSize} from '../../types/photos';
import {isRefusal} from '../backend/failures';
import {json, LIST} from '../records/store';
import {hasCode, Problem} from '../../utils/problem';
import type {SyncContext} from './context';
import {oneAtATime} from './job';

// Half of an account's request allowance, so that a long restore never holds up a save.
const BATCH = 25;
const PAUSE = 500;

/** Brings photo files from the server: thumbnails in the background, any file on demand. */
export function createDownloads(
  {backend, files, store, platform}: SyncContext,
  mayPrefetch: () => boolean,
) {
  const underWay = new Map<string, Promise<string>>();
  let cancelPause: (() => void) | null = null;

  async function obtain(key: string, size: PhotoSize) {
    const local = await files.uriOf(key, size);
    if (local) {
      return local;
    }
    const query = size === 'thumb' ? '?size=thumb' : '';
    await files
      .fetchInto(key, size, () => backend.fetchFile(`/files/${key}${query}`))
      .catch((error: unknown) => {
        throw isRefusal(error, 404, 410)
          ? new Problem('missing_photo', 'This photo is missing.')
          : error;
      });
    return (await files.uriOf(key, size))!;
  }

  function photoUri(key: string, size: PhotoSize) {
    const name = `${key} ${size}`;
    if (!underWay.has(name)) {
      underWay.set(
        name,
        obtain(key, size).finally(() => underWay.delete(name)),
      );
    }
    return underWay.get(name)!;
  }

  const prefetch = oneAtATime(async () => {
    if (cancelPause || !mayPrefetch()) {
      return;
    }
    const wanted = await store.read(sql =>
      sql<{rowid: number; key: string}>(
        `SELECT rowid, key FROM wanted_thumbnails ORDER BY rowid DESC LIMIT ${BATCH}`,
      ),
    );
    for (const {key} of wanted) {
      await photoUri(key, 'thumb').catch((error: unknown) => {
        if (!hasCode(error, 'missing_photo')) {
          throw error;
        }
      });
    }
    if (wanted.length > 0) {
      const done = json(wanted.map(({rowid}) => rowid));
      await store.writeQuietly(sql =>
        sql(`DELETE FROM wanted_thumbnails WHERE rowid IN ${LIST}`, done),
      );
    }
    if (wanted.length === BATCH && mayPrefetch()) {
      cancelPause = platform.after(PAUSE, () => {
        cancelPause = null;
        start();
      });
    }
  });

  /** A failure leaves the rest for after the next pull. */
  function start() {
    prefetch.run().catch(() => {});
  }

  return {
    photoUri,
    start,
    async stop() {
      cancelPause?.();
      cancelPause = null;
      await prefetch.settled();
      await Promise.allSettled(underWay.values());
    },
  };
}
