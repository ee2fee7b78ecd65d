// After a server is restored from a backup, this device may hold work that the backup lacks.
import {editableSchemas, type EditableKind} from '../../../rules/records';
import type {Editor} from '../records/edits';
import {
  difference,
  editablePart,
  isEmpty,
  type Action,
  type Operation,
  type RecordKey,
  type Values,
} from '../records/operations';
import {findOperations} from '../records/outbox';
import type {Known} from '../records/projection';
import {enqueue, loadHeld, setFailure} from '../records/rows';
import {json, LIST, type Sql} from '../records/store';
import type {Arrival} from './incoming';

type Step = Action & {id?: string};

const BATCH = 500;
export const MISSING_PHOTO =
  'This photo is missing: the server lost it, and this device has no copy.';

/** A base that matches nothing, so the server keeps whatever it replaces as a conflict. */
const unseen = (fields: Values) =>
  Object.fromEntries(Object.keys(fields).map(name => [name, {}]));

export const forgetSeqs = (sql: Sql) =>
  sql('UPDATE records SET former_seq = seq, seq = 0 WHERE seq > 0');

const faceOf = (fields: Values) =>
  (fields.facePhotoKey ?? null) as string | null;

function faceSteps(held: Values, previousKey: string | null): Step[] {
  const key = faceOf(held);
  if (key === previousKey) {
    return [];
  }
  return [
    key
      ? {type: 'face', id: key, previousKey}
      : {type: 'removeFace', previousKey},
  ];
}

/** Writes each other version and then the current one over it, which makes it a conflict again. */
function conflictSteps(held: Known, row?: Known): Step[] {
  return held.conflicts
    .filter(({id}) => !row?.conflicts.some(other => other.id === id))
    .filter(({values}) => !faceOf(values))
    .flatMap(({values}): Step[] => {
      const current = Object.fromEntries(
        Object.keys(values).map(name => [name, held.fields?.[name]]),
      );
      return [
        {type: 'edit', fields: values, base: current},
        {type: 'edit', fields: current, base: unseen(current)},
      ];
    });
}

function stepsFor({held, row}: Arrival, restoredSeq: number): Step[] {
  if (held.deleted) {
    return row.deleted ? [] : [{type: 'delete'}];
  }
  const {formerSeq} = held;
  const newerThanBackup =
    formerSeq !== null && formerSeq > Math.min(restoredSeq, row.seq);
  if (!newerThanBackup || !held.fields || !row.fields) {
    return [];
  }
  const kind = held.kind as EditableKind;
  const {fields, base} = difference(kind, row.fields, held.fields);
  const changedSince = row.seq > restoredSeq;
  const edit: Step = {
    type: 'edit',
    fields,
    base: changedSince ? unseen(fields) : base,
  };
  return [
    ...(isEmpty(fields) ? [] : [edit]),
    ...conflictSteps(held, row),
    ...(faceOf(held.fields) === faceOf(row.fields)
      ? []
      : faceSteps(held.fields, changedSince ? null : faceOf(row.fields))),
  ];
}

async function queueFirst(sql: Sql, editor: Editor, work: [Known, Step[]][]) {
  const operations: Operation[] = [];
  for (const [{kind, id, fields}, steps] of work) {
    for (const step of steps) {
      operations.push(
        await editor.operation(
          sql,
          kind as EditableKind,
          id,
          fields ?? {},
          step,
        ),
      );
    }
  }
  await enqueue(sql, operations, 'first');
}

const isEditable = ({kind}: RecordKey) => kind in editableSchemas;

/** Queues whatever this device knew better than the rows that have just arrived. */
export async function resendNewer(
  sql: Sql,
  editor: Editor,
  arrivals: Arrival[],
  restoredSeq: number,
) {
  const known = arrivals.filter(
    ({held}) =>
      held.seq === 0 && (held.deleted || held.fields) && isEditable(held),
  );
  if (known.length === 0) {
    return;
  }
  await queueFirst(
    sql,
    editor,
    known.map(arrival => [arrival.held, stepsFor(arrival, restoredSeq)]),
  );
  // Another device has brought back a photo that this one could not.
  const found = await findOperations(
    sql,
    `failure = ? AND record_id IN ${LIST}`,
    [MISSING_PHOTO, json(known.map(({held}) => held.id))],
  );
  await setFailure(sql, found, null);
}

function stepsForMissing(held: Known): Step[] {
  if (held.deleted) {
    // Its tombstone stops a device that missed the deletion from bringing it back.
    return [{type: 'delete'}];
  }
  const fields = editablePart(held.kind as EditableKind, held.fields ?? {});
  const change = {fields, base: unseen(fields)};
  return [
    held.kind === 'image'
      ? {type: 'photo', ...change}
      : {type: 'edit', creates: true, ...change},
    ...conflictSteps(held),
    ...faceSteps(held.fields ?? {}, null),
  ];
}

/** Once the pull from zero is complete: queues every record that it did not bring. */
export async function resendMissing(sql: Sql, editor: Editor) {
  const missing = await sql<RecordKey>(
    'SELECT kind, id FROM records WHERE former_seq IS NOT NULL',
  );
  const editable = missing.filter(isEditable);
  await sql(
    `UPDATE records SET fields = json_set(fields, '$.contributeEnabled', json('false'))
      WHERE former_seq IS NOT NULL AND kind = 'client'`,
  );
  for (let end = editable.length; end > 0; end -= BATCH) {
    const keys = editable.slice(Math.max(0, end - BATCH), end);
    const batch = await loadHeld(sql, keys);
    await queueFirst(
      sql,
      editor,
      batch.map(held => [held, stepsForMissing(held)]),
    );
  }
  await sql(
    `INSERT OR IGNORE INTO unused_files SELECT fields->>'storageKey' FROM records
      WHERE former_seq IS NOT NULL AND kind = 'submission' AND NOT deleted`,
  );
  await sql(
    `DELETE FROM records WHERE former_seq IS NOT NULL AND kind IN ('link', 'submission')`,
  );
  await sql(
    'UPDATE records SET former_seq = NULL WHERE former_seq IS NOT NULL',
  );
}
