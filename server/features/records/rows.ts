import type {Row} from '../../../rules/contract';
import {defaultFields, type Fields, type Kind} from '../../../rules/records';
import type {Db, Tables} from '../../db/tables';
import {notFound} from '../../refusal';
import {recordsById} from './queries';

export type LiveRow<K extends Kind = Kind> = Extract<Row<K>, {deleted: false}>;
type StoredRow = Omit<Tables['records'], 'accountId' | 'parentId' | 'addedAt'>;

export const toRow = <K extends Kind = Kind>(stored: StoredRow) =>
  ({
    kind: stored.kind,
    id: stored.id,
    seq: stored.seq,
    deleted: stored.deleted === 1,
    fields: JSON.parse(stored.fields),
    conflicts: JSON.parse(stored.conflicts),
  }) as Row<K>;

/** A record or its tombstone; undefined if there never was one. Another account's is a 404. */
export async function findRow<K extends Kind>(
  db: Db,
  accountId: string,
  kind: K,
  id: string,
): Promise<Row<K> | undefined> {
  const sameId = await recordsById(db, {id});
  const own = sameId.filter(each => each.accountId === accountId);
  if (own.length < sameId.length && id !== accountId) {
    throw notFound();
  }
  const stored = own.find(each => each.kind === kind);
  return stored && toRow<K>(stored);
}

/** The living records of one kind under a parent, oldest change first. */
export async function childRows<K extends Kind>(
  db: Db,
  accountId: string,
  kind: K,
  parentId: string,
) {
  // Filtering by account in SQL would draw SQLite to the far larger index on it.
  const stored = await db
    .selectFrom('records')
    .selectAll()
    .where('parentId', '=', parentId)
    .where('kind', '=', kind as Kind)
    .orderBy('seq')
    .execute();
  return stored
    .filter(each => each.accountId === accountId)
    .map(each => toRow<K>(each) as LiveRow<K>);
}

/** The account's settings, which are the defaults until first edited. */
export async function readProfile(
  db: Db,
  accountId: string,
): Promise<Fields<'profile'>> {
  const row = await findRow(db, accountId, 'profile', accountId);
  return {...defaultFields('').profile, ...row?.fields};
}
