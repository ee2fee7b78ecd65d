import type {z} from 'zod';
import type {rowSchema} from '../../../rules/contract';
import {fieldSchemas, type Kind} from '../../../rules/records';
import {PROFILE_ID} from '../records/operations';
import type {Known} from '../records/projection';
import {loadHeld, putRecords, type Held} from '../records/rows';
import type {Sql} from '../records/store';
import {dropTyping} from '../records/typing';

export type ServerRow = z.infer<typeof rowSchema>;

const toKnown = (row: ServerRow): Known => ({
  kind: row.kind as Kind,
  id: row.kind === 'profile' ? PROFILE_ID : row.id,
  seq: row.seq,
  formerSeq: null,
  deleted: row.deleted,
  fields: row.deleted ? null : row.fields,
  conflicts: row.conflicts,
});

export type Arrival = {held: Held; row: Known};

/** Stores the rows that are newer than those held, and returns them with what they met. */
export async function storeRows(sql: Sql, serverRows: ServerRow[]) {
  const rows = serverRows.filter(({kind}) => kind in fieldSchemas).map(toKnown);
  const arrivals = (await loadHeld(sql, rows))
    .map((held, index): Arrival => ({held, row: rows[index]!}))
    .filter(({held, row}) => row.seq > held.seq);
  // A deletion is final, even one that the server has not heard of.
  const stored = arrivals.filter(({held, row}) => row.deleted || !held.deleted);
  await putRecords(
    sql,
    stored.map(({held}) => held),
    stored.map(({row}) => row),
  );
  const deletedIds = stored.flatMap(({row}) => (row.deleted ? [row.id] : []));
  if (deletedIds.length > 0) {
    await dropTyping(sql, deletedIds);
  }
  return arrivals;
}
