import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Engine} from './database';
import {counterColumns} from './migrations';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString: string): Engine {
  const pool = new pg.Pool({connectionString, connectionTimeoutMillis: 10_000});
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const db: Engine['db'] = new Kysely({dialect: new PostgresDialect({pool})});
  return {
    db,
    prepare: () =>
      db.transaction().execute(async transaction => {
        // "If not exists" fails when two processes start together.
        await sql`lock table store`.execute(transaction);
        await sql`create unlogged table if not exists "briefCounters" ${counterColumns}`.execute(
          transaction,
        );
      }),
    snapshot: read =>
      db.transaction().setIsolationLevel('repeatable read').execute(read),
    // Autovacuum reclaims deleted rows; docs/hosting.md says what remains until then.
    scrub: async () => {},
  };
}
