// The browser's SQLite. Only a worker may use the synchronous file access that it needs.
import loadSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import type {SqlValue} from './platformTypes';

let pool: SAHPoolUtil;
let connection: Database;

/** Resolves once this tab alone has the database. The lock is held until the worker ends. */
function becomeOnlyTab(onWait: () => void) {
  // After a reload, the page before this one takes a moment to let go.
  const waiting = setTimeout(onWait, 1000);
  return new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('palmistry-database', () => {
        clearTimeout(waiting);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

const database = {
  async start(onWait: () => void) {
    const [sqlite] = await Promise.all([loadSqlite(), becomeOnlyTab(onWait)]);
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
