import {existsSync} from 'node:fs';
import {mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import {openFileStore} from '../adapters/fileStore';
import {flush} from '../adapters/folderStore';
import type {Config} from '../config';
import {openDatabase, sqliteFile} from '../db/database';
import {
  copyPhotos,
  copyRows,
  countContents,
  erasedAccounts,
  forgetPhoto,
  markerName,
  pagesOf,
} from './copy';

/** Copies the store as it is at one moment into an empty folder, while the server runs. */
export async function backUp(config: Config, folder: string) {
  if (!config.databaseUrl && !existsSync(sqliteFile(config.dataDir))) {
    throw new Error(`There is no database in DATA_DIR (${config.dataDir}).`);
  }
  await mkdir(folder, {recursive: true, mode: 0o700});
  if ((await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Back up into a new folder.`);
  }
  const place = {dataDir: folder, databaseUrl: undefined, s3: undefined};
  const [files, copies] = [
    await openFileStore(config),
    await openFileStore(place),
  ];
  const store = await openDatabase(config);
  const backup = await openDatabase(place);
  try {
    await store.snapshot(async moment => {
      const erased = await erasedAccounts(moment);
      await backup.db.transaction().execute(to => copyRows(moment, to, erased));
    });

    let missing = 0;
    for await (const photos of pagesOf(backup.db, 'photos')) {
      // These were deleted after the moment that the rows were taken at.
      for (const photo of await copyPhotos(files, copies, photos)) {
        await forgetPhoto(backup.db, photo);
        missing++;
      }
    }

    const counts = {
      ...(await countContents(backup.db)),
      ...(missing > 0 && {'photos without a file': missing}),
    };
    await backup.db.destroy();
    const marker = JSON.stringify({takenAt: new Date(), ...counts}, null, 2);
    await flush(path.join(folder, markerName), Buffer.from(marker));
    return counts;
  } finally {
    await backup.db.destroy();
    await store.db.destroy();
  }
}
