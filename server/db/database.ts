import path from 'node:path';
import {Migrator} from 'kysely';
import type {Config} from '../config';
import {migrations} from './migrations';
import {openSqlite} from './sqlite';
import type {Db} from './tables';

/** All that differs between SQLite and PostgreSQL. */
export type Engine = {
  db: Db;
  /** Makes the table that is not kept durably, once the others exist. */
  prepare(): Promise<void>;
  /** Reads the database as it is at one moment, without holding up other processes. */
  snapshot(read: (db: Db) => Promise<void>): Promise<void>;
  /** Leaves no deleted text in the database's files. Call it outside any transaction. */
  scrub(): Promise<void>;
};

export const sqliteFile = (dataDir: string) =>
  path.join(dataDir, 'records.sqlite');

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Engine> {
  // The driver is loaded only where it is used, for the memory that it takes.
  const engine = databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : openSqlite(sqliteFile(dataDir));
  const {error} = await new Migrator({
    db: engine.db,
    provider: {getMigrations: async () => migrations},
  }).migrateToLatest();
  if (error) {
    await engine.db.destroy();
    const setting = databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new Error(`The database at ${setting} cannot be opened.`, {
      cause: error,
    });
  }
  await engine.prepare();
  return engine;
}
