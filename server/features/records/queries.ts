import type {Kind} from '../../../rules/records';
import {prepared} from '../../db/prepared';
import type {Tables} from '../../db/tables';

// The queries of an ordinary save.

export type Account = Pick<Tables['accounts'], 'id' | 'seq' | 'clientCount'>;

/** An update takes the row's lock in both databases. */
export const lockAccount = prepared((db, {id}: {id: string}) =>
  db
    .updateTable('accounts')
    .set({state: 'active'})
    .where('id', '=', id)
    .where('state', '=', 'active')
    .returning(['id', 'seq', 'clientCount'])
    .compile(),
);

export const updateAccount = prepared((db, {id, ...counts}: Account) =>
  db.updateTable('accounts').set(counts).where('id', '=', id).compile(),
);

/** Gives no row for an operation that is known. */
export const insertOperation = prepared((db, operation: Tables['operations']) =>
  db
    .insertInto('operations')
    .values(operation)
    .onConflict(conflict => conflict.doNothing())
    .returning('opId')
    .compile(),
);

export const recordsById = prepared((db, {id}: {id: string}) =>
  db.selectFrom('records').selectAll().where('id', '=', id).compile(),
);

export const countChildren = prepared(
  (db, {parentId, kind}: {parentId: string; kind: Kind}) =>
    db
      .selectFrom('records')
      .select(({fn}) => fn.countAll<number>().as('count'))
      .where('parentId', '=', parentId)
      .where('kind', '=', kind)
      .compile(),
);

export const insertRecord = prepared((db, record: Tables['records']) =>
  db.insertInto('records').values(record).compile(),
);

export const updateRecord = prepared(
  (db, {id, kind, ...columns}: Tables['records']) =>
    db
      .updateTable('records')
      .set(columns)
      .where('id', '=', id)
      .where('kind', '=', kind)
      .compile(),
);
