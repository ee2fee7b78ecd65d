import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {chmod, copyFile, mkdtemp, rm} from 'node:fs/promises';
import path from 'node:path';
import {openFileStore, type FileStore} from '../adapters/fileStore';
import type {Config} from '../config';
import {openDatabase, sqliteFile} from '../db/database';
import type {Db, Tables} from '../db/tables';
import {filesOf} from '../features/files/storage';
import {openServices, type Services} from '../services';
import {
  copyPhotos,
  copyRows,
  countContents,
  erasedAccounts,
  forgetPhoto,
  markerName,
  pagesOf,
  tableKeys,
} from './copy';

/** What a restore ends, since a withdrawal or a revocation may be missing from the backup. */
const endings = {client: {contributeEnabled: false}, link: {status: 'revoked'}};

/** Rows keep their `seq`, by which phones tell their newer work from the backup's. */
async function endSharing(backup: Db) {
  for await (const page of pagesOf(backup, 'records')) {
    for (const {kind, id, deleted, fields} of page) {
      const ending = !deleted && endings[kind as keyof typeof endings];
      const ended =
        ending && JSON.stringify({...JSON.parse(fields), ...ending});
      if (ended && ended !== fields) {
        await backup
          .updateTable('records')
          .set({fields: ended})
          .where('id', '=', id)
          .where('kind', '=', kind)
          .execute();
      }
    }
  }
}

/** Brings each account's files in. Gives the store's files that the backup has no use for. */
async function bringFiles(store: Services, backup: Db, files: FileStore) {
  const erased = await erasedAccounts(store.db);
  const accountIds = new Set<string>();
  for (const db of [store.db, backup]) {
    for await (const page of pagesOf(db, 'accounts')) {
      page.forEach(({id}) => accountIds.add(id));
    }
  }
  const leftOver: string[][] = [];
  for (const accountId of accountIds) {
    const photosIn = (db: Db) =>
      db.selectFrom('photos').selectAll().where('accountId', '=', accountId);
    const wanted = erased.has(accountId)
      ? []
      : await photosIn(backup).execute();
    const present = new Set(await store.files.list(accountId));
    // A file without a row may be half of one, from a restore that was cut short.
    const whole = new Set(
      (await photosIn(store.db).execute())
        .map(photo => photo.path)
        .filter(each => filesOf(each).every(file => present.has(file))),
    );
    const lacking = wanted.filter(photo => !whole.has(photo.path));
    for (const photo of await copyPhotos(files, store.files, lacking)) {
      await forgetPhoto(backup, photo);
    }
    wanted
      .flatMap(each => filesOf(each.path))
      .forEach(file => present.delete(file));
    leftOver.push([...present]);
  }
  return leftOver.filter(paths => paths.length > 0);
}

/** One transaction, so a restore that fails leaves the store's records as they were. */
const replaceRows = (store: Services, backup: Db, leftOver: string[][]) =>
  store.db.transaction().execute(async db => {
    const erased = await erasedAccounts(db);
    for (const table of Object.keys(tableKeys) as (keyof Tables)[]) {
      await db.deleteFrom(table).execute();
    }
    await copyRows(backup, db, erased);
    await db
      .updateTable('accounts')
      .set(row => ({restoredSeq: row.ref('seq')}))
      .execute();
    await db.insertInto('store').values({epoch: randomUUID()}).execute();
    for (const paths of leftOver) {
      await store.storage.queueRemoval(db, paths);
    }
  });

/** Makes the store hold what a backup holds, under a new epoch. The backup is only read. */
export async function restore(
  config: Config,
  folder: string,
  {replace = false},
) {
  if (!existsSync(path.join(folder, markerName))) {
    throw new Error(
      `${folder} is not a complete backup: it has no ${markerName}.`,
    );
  }
  const store = await openServices(config, {});
  const dataDir = await mkdtemp(path.join(config.dataDir, 'restoring-'));
  let backup: Db | undefined;
  try {
    if (!replace && (await countContents(store.db)).accounts > 0) {
      throw new Error(
        'This store already holds accounts. To put the backup in their place, add --replace.',
      );
    }
    await copyFile(sqliteFile(folder), sqliteFile(dataDir));
    await chmod(sqliteFile(dataDir), 0o600);
    backup = (await openDatabase({dataDir, databaseUrl: undefined})).db;
    await backup.transaction().execute(endSharing);

    const files = await openFileStore({dataDir: folder, s3: undefined});
    await replaceRows(store, backup, await bringFiles(store, backup, files));
    await store.jobs.runDue();
    await store.scrub();
    return await countContents(store.db);
  } finally {
    await backup?.destroy();
    await store.close();
    await rm(dataDir, {recursive: true});
  }
}
