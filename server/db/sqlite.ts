import Sqlite from 'better-sqlite3';
import {Kysely, sql, SqliteAdapter, SqliteDialect} from 'kysely';
import type {Engine} from './database';
import {counterColumns} from './migrations';

const statementsKept = 500;

/** SQLite can roll a schema change back, so a migration cut short leaves nothing half made. */
class Dialect extends SqliteDialect {
  override createAdapter = () =>
    Object.create(new SqliteAdapter(), {
      supportsTransactionalDdl: {value: true},
    }) as SqliteAdapter;
}

export function openSqlite(file: string): Engine {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('wal_autocheckpoint = 4000');
  sqlite.pragma('temp_store = MEMORY');
  // The system caches the file too, so more than 4 MB here buys no speed.
  sqlite.pragma('cache_size = -4000');

  // Kysely prepares every query anew, which costs more than running it.
  const statements = new Map<string, Sqlite.Statement>();
  const prepareAnew = sqlite.prepare.bind(sqlite);
  function prepare(text: string) {
    if (statements.size > statementsKept) {
      statements.clear();
    }
    const statement = statements.get(text) ?? prepareAnew(text);
    statements.set(text, statement);
    return statement;
  }

  const db: Engine['db'] = new Kysely({
    dialect: new Dialect({database: Object.assign(sqlite, {prepare})}),
  });
  return {
    db,
    async prepare() {
      await sql`create temp table "briefCounters" ${counterColumns}`.execute(
        db,
      );
    },
    snapshot: read => db.transaction().execute(read),
    async scrub() {
      await sql`vacuum`.execute(db);
      const {rows} = await sql<{
        busy: number;
      }>`pragma wal_checkpoint(truncate)`.execute(db);
      if (rows[0]?.busy) {
        throw Object.assign(new Error('A reader holds the log.'), {
          code: 'SQLITE_BUSY',
        });
      }
    },
  };
}
