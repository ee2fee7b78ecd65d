import {
  creates,
  fileKeyOf,
  parentIdOf,
  type Operation,
  type Queued,
} from './operations';
import {json, LIST, type Sql} from './store';
import type {SqlValue} from '../device/platformTypes';

export type Lane = 'records' | 'photos';

const laneOf = ({type}: Operation): Lane =>
  type === 'photo' || type === 'face' || type === 'removeFace'
    ? 'photos'
    : 'records';

export const replacedBy = (operation: Operation) =>
  (operation.type === 'photo' && operation.replaces) || null;

export async function insertOperations(
  sql: Sql,
  operations: Operation[],
  place: 'first' | 'last',
) {
  const [ends] = await sql<{first: number; last: number}>(
    `SELECT coalesce((SELECT min(position) FROM outbox), 0) AS first,
      coalesce((SELECT max(position) FROM outbox), 0) AS last`,
  );
  const start =
    place === 'first' ? ends!.first - operations.length : ends!.last + 1;
  await sql(
    `INSERT OR IGNORE INTO outbox
      SELECT ? + key, value->>0, value->>1, value->>2, value->>3, value->>4,
        value->>5, value->>6, value->>7, value->>8, NULL, value->>9
      FROM json_each(?)`,
    start,
    json(
      operations.map(operation => [
        operation.id,
        operation.type,
        laneOf(operation),
        operation.recordId,
        parentIdOf(operation.kind, operation.subject.record),
        operation.subject.clientId,
        creates(operation),
        replacedBy(operation),
        fileKeyOf(operation),
        operation,
      ]),
    ),
  );
}

/** The operations that meet a condition on `outbox AS op`, in sending order. */
export async function findOperations(
  sql: Sql,
  condition: string,
  params: SqlValue[] = [],
  limit = -1,
): Promise<Queued[]> {
  const rows = await sql<{operation: string; failure: string | null}>(
    `SELECT operation, failure FROM outbox AS op
      WHERE ${condition} ORDER BY position LIMIT ${limit}`,
    ...params,
  );
  return rows.map(({operation, failure}) => ({
    ...(JSON.parse(operation) as Operation),
    failure,
  }));
}

/** The operations that must be acknowledged before `op` is sent. */
const blockers = [
  // A record's operations keep their order, though a face never delays notes.
  `record_id = op.record_id AND position < op.position
    AND (lane = op.lane OR creates) AND op.type NOT LIKE 'withdraw%'`,
  'record_id IN (op.record_id, op.parent_id) AND creates AND NOT (op.creates AND record_id = op.record_id)',
  'record_id = op.replaces AND position < op.position',
  // No photo reaches a client that is still sharing against the practitioner's wish.
  `type = 'withdraw' AND record_id = op.parent_id`,
  `type = 'withdrawAll' AND op.parent_id IS NOT NULL`,
  // A photo leaves a client before that client's deletion is sent again.
  `op.type = 'delete' AND type <> 'delete' AND failure IS NULL AND client_id IS NOT NULL
    AND NOT creates AND lane = 'records' AND operation->>'$.fields.clientId' IS NOT NULL`,
];

const unblocked = blockers
  .map(blocker => `NOT EXISTS (SELECT 1 FROM outbox WHERE ${blocker})`)
  .join(' AND ');

/** The first operation of a lane that can go now, optionally among those that touch one client. */
export async function nextOperation(
  sql: Sql,
  lane: Lane,
  skippedIds: string[],
  clientId?: string,
) {
  const ofClient = clientId
    ? 'AND record_id IN (SELECT record_id FROM outbox WHERE client_id = ?)'
    : '';
  const [next] = await findOperations(
    sql,
    `lane = ? AND failure IS NULL AND id NOT IN ${LIST} ${ofClient} AND ${unblocked}`,
    [lane, json(skippedIds), ...(clientId ? [clientId] : [])],
    1,
  );
  return next;
}

/** A creation with all that cannot go without it: later edits, and new records under it. */
export async function dependentsOf(sql: Sql, creation: Operation) {
  return findOperations(
    sql,
    `record_id IN (
      WITH RECURSIVE made(id) AS (
        SELECT ? UNION
        SELECT record_id FROM outbox JOIN made ON parent_id = made.id WHERE creates
      ) SELECT id FROM made
    )`,
    [creation.recordId],
  );
}
