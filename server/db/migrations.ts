import {randomUUID} from 'node:crypto';
import {sql, type ColumnDefinitionBuilder, type Migration} from 'kysely';
import {createPoolTables} from '../features/pool/tables';
import type {Db} from './tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

export const counterColumns = sql.raw(
  '(key text primary key, count integer not null, "resetAt" bigint not null)',
);

async function createCore(db: Db) {
  const table = (name: string) => db.schema.createTable(name);
  const index = (on: string, ...columns: string[]) =>
    db.schema.createIndex(`${on}_${columns[0]}`).on(on).columns(columns);
  const steps = [
    table('store').addColumn('epoch', 'text', required),
    db.insertInto('store').values({epoch: randomUUID()}),
    table('accounts')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', column => column.unique())
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('restoredSeq', 'bigint', required)
      .addColumn('clientCount', 'integer', required),
    table('codes')
      .addColumn('emailHash', 'text', key)
      .addColumn('codeHash', 'text', required)
      .addColumn('guesses', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
    table('tokens')
      .addColumn('hash', 'text', key)
      .addColumn('accountId', 'text', required)
      .addColumn('signInId', 'text', required)
      .addColumn('purpose', 'text', required)
      .addColumn('generation', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
    index('tokens', 'accountId', 'signInId'),
    table('records')
      .addColumn('id', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('accountId', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('deleted', 'integer', required)
      .addColumn('parentId', 'text')
      .addColumn('addedAt', 'text')
      .addColumn('fields', 'text', required)
      .addColumn('conflicts', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['id', 'kind']),
    index('records', 'accountId', 'seq').unique(),
    index('records', 'parentId', 'kind').where('parentId', 'is not', null),
    table('operations')
      .addColumn('accountId', 'text', required)
      .addColumn('opId', 'text', required)
      .addPrimaryKeyConstraint('operations_key', ['accountId', 'opId']),
    table('photos')
      .addColumn('accountId', 'text', required)
      .addColumn('key', 'text', required)
      .addColumn('path', 'text', required)
      .addPrimaryKeyConstraint('photos_key', ['accountId', 'key']),
    table('jobs')
      .addColumn('id', 'text', key)
      .addColumn('name', 'text', required)
      .addColumn('payload', 'text', required)
      .addColumn('runAt', 'bigint', required)
      .addColumn('attempts', 'integer', required),
    index('jobs', 'runAt'),
  ];
  for (const step of steps) {
    await step.execute();
  }
  await sql`create table counters ${counterColumns}`.execute(db);
}

/** Applied in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001-core': {up: createCore},
  '002-pool': {up: createPoolTables},
};
