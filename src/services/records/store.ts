import {Mutex} from 'async-mutex';
import {Problem} from '../../utils/problem';
import type {Database, SqlValue} from '../device/platformTypes';
import {migrations} from './migrations';

export type Sql = <Result = never>(
  text: string,
  ...params: SqlValue[]
) => Promise<Result[]>;
type Work<Result> = (sql: Sql) => Promise<Result>;

/** For `IN ${LIST}` and bulk inserts: one JSON parameter holds any number of values. */
export const LIST = '(SELECT value FROM json_each(?))';
export const json = (value: unknown) => JSON.stringify(value);

const pragmas = [
  // With a single connection, WAL needs no shared memory, which browsers lack.
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
  'secure_delete = ON',
  'cache_size = -32000',
];

/** Names a full disk, which the practitioner can do something about. */
export function explainStorage(error: unknown): never {
  const full = /SQLITE_FULL|disk is full|quota|ENOSPC|no space|enough space/i;
  throw full.test(String(error))
    ? new Problem(
        'device_full',
        'This device has no space left. Free some, then try again.',
      )
    : error;
}

async function transact<Result>(sql: Sql, work: Work<Result>) {
  await sql('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do so twice.
    await sql('ROLLBACK').catch(() => {});
    return explainStorage(error);
  }
}

async function prepare(database: Database) {
  const sql = ((text, ...params) => database.run(text, params)) as Sql;
  for (const pragma of pragmas) {
    await sql(`PRAGMA ${pragma}`);
  }
  const [stored] = await sql<{user_version: number}>('PRAGMA user_version');
  const format = stored?.user_version ?? 0;
  if (format > migrations.length) {
    throw new Problem(
      'newer_format',
      'These records were saved by a newer version of the app. Update the app to open them.',
    );
  }
  if (format < migrations.length) {
    await transact(sql, async () => {
      for (const statement of migrations.slice(format).flat()) {
        await sql(statement);
      }
      await sql(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return {database, sql};
}

/** The local database. Work takes turns, so none joins or sees another's transaction. */
export function createStore(open: () => Promise<Database>) {
  const turns = new Mutex();
  const listeners = new Set<() => unknown>();
  let opened: Awaited<ReturnType<typeof prepare>> | undefined;

  const connect = async () => (opened ??= await prepare(await open()));
  const read = <Result>(work: Work<Result>) =>
    turns.runExclusive(async () => work((await connect()).sql));
  /** A durable transaction that changes nothing that screens show. */
  const writeQuietly = <Result>(work: Work<Result>) =>
    read(sql => transact(sql, work));

  return {
    read,
    writeQuietly,
    /** A durable transaction. Resolves once listeners have caught up with it. */
    async write<Result>(work: Work<Result>) {
      const result = await writeQuietly(work);
      await Promise.allSettled([...listeners].map(listener => listener()));
      return result;
    },
    subscribe(listener: () => unknown) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    destroy: () =>
      turns.runExclusive(async () => {
        const {database} = await connect();
        opened = undefined;
        await database.destroy();
      }),
  };
}

export type Store = ReturnType<typeof createStore>;
