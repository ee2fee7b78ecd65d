import {randomUUID} from 'node:crypto';
import {photoKeysOf} from '../../../rules/relations';
import type {FileStore} from '../../adapters/fileStore';
import type {Db} from '../../db/tables';
import type {Jobs} from '../../jobs';
import type {PreparedPhoto} from '../../photos/prepare';
import {hour} from '../../rates';
import {Refusal} from '../../refusal';
import type {AccountWrite, Follower} from '../records/accountWrite';

export type PhotoSize = 'full' | 'thumb';
export const fileOf = (path: string, size: PhotoSize) =>
  size === 'thumb' ? `${path}.thumb.jpg` : `${path}.jpg`;
export const filesOf = (path: string) => [
  fileOf(path, 'full'),
  fileOf(path, 'thumb'),
];

export const keyInUse = () =>
  new Refusal(409, 'key_in_use', 'Another photo already has this id.');

/** Called inside the write whose row refers to staged files, to keep them. */
type Keep = (write: AccountWrite) => Promise<void>;

export type Storage = ReturnType<typeof createStorage>;

/** Ties files to rows: no row commits without its file, and no file outlives its row. */
export function createStorage(db: Db, files: FileStore, jobs: Jobs) {
  const queueRemoval = jobs.define('remove-files', files.remove);
  /** For each write under way, how many rows have taken up each key, less those that let it go. */
  const balances = new WeakMap<AccountWrite, Map<string, number>>();

  const photoByKey = (on: Db, accountId: string, key: string) =>
    on
      .selectFrom('photos')
      .select('path')
      .where('accountId', '=', accountId)
      .where('key', '=', key)
      .executeTakeFirst();

  /** Removes files once this write commits: before the reply, or later if the store is down. */
  async function removeFiles(write: AccountWrite, paths: string[]) {
    if (paths.length > 0) {
      const jobId = await queueRemoval(write.db, paths);
      write.afterCommit.push(() => jobs.runNow(jobId));
    }
  }

  /**
   * Stores files durably, then runs `commit`. Unless it keeps them in a write that
   * commits, they are removed again, even after a crash.
   */
  async function stageFiles<T>(
    contents: Record<string, Buffer>,
    commit: (keep: Keep) => Promise<T>,
  ) {
    const removalId = await queueRemoval(db, Object.keys(contents), hour);
    try {
      const puts = Object.entries(contents).map(each => files.put(...each));
      // A failure waits for the other files, so that none appears after the removal.
      await Promise.allSettled(puts);
      await Promise.all(puts);
      return await commit(async write => {
        if (!(await jobs.cancel(write.db, removalId))) {
          const message = 'Storing the photo took too long. Try again.';
          throw new Refusal(503, 'storage_unavailable', message);
        }
      });
    } finally {
      await jobs.runNow(removalId);
    }
  }

  async function removeReleased(
    write: AccountWrite,
    balance: Map<string, number>,
  ) {
    const paths: string[] = [];
    for (const [key] of [...balance].filter(([, count]) => count < 0)) {
      const removed = await write.db
        .deleteFrom('photos')
        .where('accountId', '=', write.accountId)
        .where('key', '=', key)
        .returning('path')
        .execute();
      paths.push(...removed.flatMap(({path}) => filesOf(path)));
    }
    await removeFiles(write, paths);
  }

  /**
   * A photo goes when a write leaves no row that refers to it. One that passes to
   * another row in the same write, as an accepted submission's does, stays.
   */
  const followPhotos: Follower = async (write, {before, after}) => {
    const balance = balances.get(write) ?? new Map<string, number>();
    if (!balances.has(write)) {
      balances.set(write, balance);
      write.beforeCommit.push(() => removeReleased(write, balance));
    }
    const add = (count: number) => (key: string) =>
      balance.set(key, (balance.get(key) ?? 0) + count);
    photoKeysOf(before).forEach(add(-1));
    photoKeysOf(after).forEach(add(1));
  };

  return {
    stageFiles,
    removeFiles,
    queueRemoval,
    followPhotos,

    /** As `stageFiles`, for a photo. `keep` gives it its key, unless that key has a photo. */
    stagePhoto<T>(
      accountId: string,
      photo: PreparedPhoto,
      commit: (
        keep: (write: AccountWrite, key: string) => Promise<boolean>,
      ) => Promise<T>,
    ) {
      const path = `${accountId}/${randomUUID()}`;
      const contents = {
        [fileOf(path, 'full')]: photo.full,
        [fileOf(path, 'thumb')]: photo.thumb,
      };
      return stageFiles(contents, keep =>
        commit(async (write, key) => {
          if (await photoByKey(write.db, accountId, key)) {
            return false;
          }
          await keep(write);
          await write.db
            .insertInto('photos')
            .values({accountId, key, path})
            .execute();
          return true;
        }),
      );
    },

    async readPhoto(accountId: string, key: string, size: PhotoSize) {
      const photo = await photoByKey(db, accountId, key);
      return photo ? files.get(fileOf(photo.path, size)) : null;
    },
  };
}
