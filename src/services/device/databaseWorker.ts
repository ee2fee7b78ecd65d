// The browser's SQLite. Only a worker may use the synchronous file access that it needs.
import loadSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import type {SqlValue} from './platformTypes';

let pool: SAHPoolUtil;
let connection: Database;

const database = {
  async start() {
    const sqlite = await loadSqlite();
    // By default a failure to open, say while a closing tab lets go, deletes the records.
    pool = await sqlite.installOpfsSAHPoolVfs({preserveOnInitFailure: true});
  },
  open() {
    connection = new pool.OpfsSAHPoolDb('/records.sqlite');
  },
  run: (sql: string, params: SqlValue[]): unknown[] =>
    connection.selectObjects(sql, params.length > 0 ? params : undefined),
  async destroy() {
    connection.close();
    await pool.wipeFiles();
  },
};

export type WorkerDatabase = typeof database;

expose(database);
