import {sql} from 'kysely';
import type {Db} from '../../db/tables';
import {toRow} from '../records/rows';

const pageRows = 1_000;
/** Long notes make for shorter pages, so that a page is light for the server and a phone. */
const pageBytes = 2_000_000;

/** The account's rows that changed after a cursor, in the order of their changes. */
export async function pull(db: Db, accountId: string, after: number) {
  const store = await db
    .selectFrom(['accounts', 'store'])
    .select(['epoch', 'seq as head', 'restoredSeq'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (after >= store.head) {
    return {...store, rows: [], cursor: store.head, more: false};
  }
  const changedUpTo = (seq: number) =>
    db
      .selectFrom('records')
      .where('accountId', '=', accountId)
      .where('seq', '>', after)
      .where('seq', '<=', seq)
      .orderBy('seq');

  const sizes = await changedUpTo(store.head)
    .select([
      'seq',
      sql<number>`octet_length(fields) + octet_length(conflicts)`.as('bytes'),
    ])
    .limit(pageRows)
    .execute();
  let total = 0;
  const last = sizes.find(
    ({bytes}, index) => (total += bytes) >= pageBytes || index === pageRows - 1,
  );
  const cursor = last?.seq ?? store.head;
  const rows = await changedUpTo(cursor)
    .select(['kind', 'id', 'seq', 'deleted', 'fields', 'conflicts'])
    .execute();
  return {...store, rows: rows.map(toRow), cursor, more: cursor < store.head};
}
