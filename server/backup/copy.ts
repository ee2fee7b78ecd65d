import {sql} from 'kysely';
import type {FileStore} from '../adapters/fileStore';
import type {Db, Tables} from '../db/tables';
import {filesOf} from '../features/files/storage';

// A backup is itself a SQLite store with a photos folder, whatever it was taken from.
// So backing up and restoring are one copy, and migrations bring old backups up to date.

/** Written last, so that a backup cut short is never restored. */
export const markerName = 'backup.json';

/** Each table, and the columns that order it if a backup holds it. A restore empties all of them. */
export const tableKeys = {
  accounts: ['id'],
  records: ['accountId', 'seq'],
  operations: ['accountId', 'opId'],
  photos: ['accountId', 'key'],
  store: null,
  codes: null,
  tokens: null,
  jobs: null,
  counters: null,
  briefCounters: null,
  poolClients: null,
  poolItems: null,
  poolListings: null,
} as const satisfies Record<keyof Tables, readonly string[] | null>;

const copied = ['accounts', 'records', 'operations', 'photos'] as const;
type Copied = (typeof copied)[number];

const pageRows = 500;
const photosAtOnce = 8;

/** A table's rows a page at a time, so that memory stays level. */
export async function* pagesOf<Table extends Copied>(db: Db, table: Table) {
  const names = tableKeys[table];
  const columns = sql.join(names.map(name => sql.ref(name)));
  let past = sql``;
  for (;;) {
    const {rows} = await sql<Tables[Table]>`
      select * from ${sql.table(table)} ${past}
      order by ${columns} limit ${pageRows}`.execute(db);
    const last = rows.at(-1) as Record<string, unknown> | undefined;
    if (!last) {
      return;
    }
    yield rows;
    past = sql`where (${columns}) > (${sql.join(names.map(name => last[name]))})`;
  }
}

/** Accounts that were deleted, as the rows that are all that may remain of them. */
export async function erasedAccounts(db: Db) {
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .where('state', '!=', 'active')
    .execute();
  return new Map(
    accounts.map(each => [each.id, {...each, state: 'erased' as const}]),
  );
}

/** Copies the rows of all accounts but the erased, of which only the fact is copied. */
export async function copyRows(
  from: Db,
  to: Db,
  erased: Map<string, Tables['accounts']>,
) {
  for (const table of copied) {
    for await (const page of pagesOf(from, table)) {
      const rows = page.filter(
        row => !erased.has('accountId' in row ? row.accountId : row.id),
      );
      if (rows.length > 0) {
        await to.insertInto(table).values(rows).execute();
      }
    }
  }
  for (const account of erased.values()) {
    await to.insertInto('accounts').values(account).execute();
  }
}

/** Copies the files of these photos. Gives the photos whose files were not there. */
export async function copyPhotos(
  from: FileStore,
  to: FileStore,
  photos: Tables['photos'][],
) {
  const missing = new Set<Tables['photos']>();
  const waiting = photos.values();
  const copyEach = async () => {
    for (const photo of waiting) {
      for (const file of filesOf(photo.path)) {
        const bytes = await from.get(file);
        if (bytes) {
          await to.put(file, bytes);
        } else {
          missing.add(photo);
        }
      }
    }
  };
  await Promise.all(Array.from({length: photosAtOnce}, copyEach));
  return [...missing];
}

/** Frees the key of a photo without files, so that a phone that holds it can send it again. */
export const forgetPhoto = (db: Db, {accountId, key}: Tables['photos']) =>
  db
    .deleteFrom('photos')
    .where('accountId', '=', accountId)
    .where('key', '=', key)
    .execute();

export async function countContents(db: Db) {
  const count = async (rows: ReturnType<typeof sql>) =>
    (
      await sql<{count: number}>`select count(*) as count from ${rows}`.execute(
        db,
      )
    ).rows[0]!.count;
  return {
    accounts: await count(sql`accounts where state = 'active'`),
    records: await count(sql`records where deleted = 0`),
    photos: await count(sql`photos`),
  };
}
