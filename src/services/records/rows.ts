import type {Conflict} from '../../../rules/contract';
import {photoKeysOf} from '../../../rules/relations';
import {updateClientList} from './clientList';
import {
  creates,
  fileKeyOf,
  keyOf,
  parentIdOf,
  type Operation,
  type Queued,
  type RecordKey,
  type Values,
} from './operations';
import {findOperations, insertOperations, replacedBy} from './outbox';
import {project, type Known} from './projection';
import {json, LIST, type Sql} from './store';

type RecordRow = RecordKey & {
  seq: number;
  former_seq: number | null;
  deleted: number;
  conflicts: string;
  fields: string | null;
  shown: string | null;
};
/** A record as it stands in the table. */
export type Held = Known & {shown: Values | null};

const label = ({kind, id}: RecordKey) => `${kind} ${id}`;
const parse = (text: string | null) =>
  text === null ? null : (JSON.parse(text) as Values);

/** One entry for each key, blank where the table has none. */
export async function loadHeld(sql: Sql, keys: RecordKey[]): Promise<Held[]> {
  const rows = await sql<RecordRow>(
    `SELECT * FROM records WHERE id IN ${LIST}`,
    json(keys.map(({id}) => id)),
  );
  const found = new Map(rows.map(row => [label(row), row]));
  return keys.map(key => {
    const row = found.get(label(key));
    return {
      kind: key.kind,
      id: key.id,
      seq: row?.seq ?? 0,
      formerSeq: row?.former_seq ?? null,
      deleted: Boolean(row?.deleted),
      conflicts: row ? (JSON.parse(row.conflicts) as Conflict[]) : [],
      fields: parse(row?.fields ?? null),
      shown: parse(row?.shown ?? null),
    };
  });
}

const photoKeys = (held: Held) => [
  ...photoKeysOf(held),
  ...photoKeysOf({kind: held.kind, fields: held.shown, conflicts: []}),
];

export const markUnused = (sql: Sql, keys: string[]) =>
  sql(
    'INSERT OR IGNORE INTO unused_files SELECT value FROM json_each(?)',
    json(keys),
  );

/** Notes which photo files the change brought into use, and which it left behind. */
async function trackFiles(sql: Sql, before: Held[], after: Held[]) {
  const had = new Set(before.flatMap(photoKeys));
  const has = new Set(after.flatMap(photoKeys));
  const gone = [...had].filter(key => !has.has(key));
  const arrived = [...has].filter(key => !had.has(key));
  if (gone.length > 0) {
    await markUnused(sql, gone);
  }
  if (arrived.length > 0) {
    await sql(`DELETE FROM unused_files WHERE key IN ${LIST}`, json(arrived));
    await sql(
      'INSERT INTO wanted_thumbnails SELECT value FROM json_each(?)',
      json(arrived),
    );
  }
}

async function pendingFor(sql: Sql, records: Known[]) {
  const ids = json(records.map(({id}) => id));
  const operations = await findOperations(
    sql,
    `record_id IN ${LIST} OR replaces IN ${LIST} OR type = 'withdrawAll'`,
    [ids, ids],
  );
  const withdrawals = operations
    .filter(({type}) => type === 'withdrawAll')
    .map((operation): Queued => ({...operation, type: 'withdraw'}));
  return {
    replaced: new Set(operations.map(replacedBy)),
    of: ({kind, id, fields}: Known) => [
      ...operations.filter(op => op.recordId === id && op.kind === kind),
      ...(fields?.contributeEnabled ? withdrawals : []),
    ],
  };
}

/** The only writer of `records`: stores `after` in place of `before`, and all that derives from it. */
export async function putRecords(sql: Sql, before: Held[], after: Known[]) {
  const pending = await pendingFor(sql, after);
  const held = after.map((known): Held => {
    const operations = pending.of(known);
    const shown = operations.length > 0 ? project(known, operations) : null;
    return {...known, shown};
  });
  await sql(
    `INSERT INTO records
      SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5,
        value->>6, value->>7, value->>8, value->>9, value->>10
      FROM jsonb_each(?) WHERE true
      ON CONFLICT DO UPDATE SET
        (seq, former_seq, deleted, visible, parent_id, added_at, conflicts, fields, shown) =
        (excluded.seq, excluded.former_seq, excluded.deleted, excluded.visible, excluded.parent_id,
          excluded.added_at, excluded.conflicts, excluded.fields, excluded.shown)`,
    json(
      held.map(record => {
        const values = record.shown ?? record.fields;
        return [
          record.id,
          record.kind,
          record.seq,
          record.formerSeq,
          record.deleted,
          values !== null && !pending.replaced.has(record.id),
          parentIdOf(record.kind, values),
          Date.parse(values?.createdAt as string) || null,
          record.conflicts,
          record.fields,
          record.shown,
        ];
      }),
    ),
  );
  await trackFiles(sql, before, held);
  await updateClientList(sql, before, held);
}

/** Works out again what the records of these operations show. */
async function refresh(sql: Sql, operations: Operation[]) {
  const keys = operations.map(keyOf);
  for (const operation of operations) {
    const replaced = replacedBy(operation);
    if (replaced) {
      keys.push({kind: 'image', id: replaced});
    } else if (operation.type === 'withdrawAll') {
      keys.push(
        ...(await sql<RecordKey>(
          `SELECT kind, id FROM client_list CROSS JOIN records USING (id)
            WHERE kind = 'client' AND (fields->>'contributeEnabled' OR shown IS NOT NULL)`,
        )),
      );
    }
  }
  const distinct = new Map(keys.map(key => [label(key), key]));
  const held = await loadHeld(sql, [...distinct.values()]);
  await putRecords(sql, held, held);
}

export async function enqueue(
  sql: Sql,
  operations: Operation[],
  place: 'first' | 'last' = 'last',
) {
  if (operations.length > 0) {
    await insertOperations(sql, operations, place);
    await refresh(sql, operations);
  }
}

export async function dequeue(sql: Sql, operations: Operation[]) {
  const ids = operations.map(({id}) => id);
  await sql(`DELETE FROM outbox WHERE id IN ${LIST}`, json(ids));
  await refresh(sql, operations);
}

/** Marks operations as refused, or with null lets them be sent again. */
export async function setFailure(
  sql: Sql,
  operations: Operation[],
  failure: string | null,
) {
  const ids = json(operations.map(({id}) => id));
  await sql(`UPDATE outbox SET failure = ? WHERE id IN ${LIST}`, failure, ids);
  await refresh(sql, operations);
}

/** Takes operations out of the outbox and lists them under Recovered. */
export async function recover(sql: Sql, operations: Operation[]) {
  for (const operation of operations) {
    const hasContent =
      operation.type === 'face' ||
      ('fields' in operation && Object.keys(operation.fields).length > 0);
    if (hasContent) {
      await sql(
        'INSERT INTO recovered (client_id, file_key, operation) VALUES (?, ?, ?)',
        operation.subject.clientId ?? operation.recordId,
        fileKeyOf(operation),
        json(operation),
      );
    }
  }
  await dequeue(sql, operations);
}

/** Forgets these operations' records, unless the server has them. */
export async function dropUnacknowledged(sql: Sql, operations: Operation[]) {
  const created = await loadHeld(sql, operations.filter(creates).map(keyOf));
  const held = created.filter(({seq}) => seq === 0);
  const blank = held.map(known => ({...known, fields: null, conflicts: []}));
  await putRecords(sql, held, blank);
}
