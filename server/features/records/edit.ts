import {randomUUID} from 'node:crypto';
import type {Row} from '../../../rules/contract';
import {roomProblem, type CountedKind} from '../../../rules/limits';
import {merge, type Operation} from '../../../rules/merge';
import {
  defaultFields,
  wholeSchemas,
  type EditableKind,
  type Fields,
} from '../../../rules/records';
import {deriveClient, parentOf} from '../../../rules/relations';
import {parseOrRefuse} from '../../http/errors';
import {Refusal} from '../../refusal';
import {recordDeleted, type AccountWrite} from './accountWrite';
import {countChildren} from './queries';
import type {LiveRow} from './rows';

/** A PUT's body: the fields to set, flat, beside what makes it safe to repeat and merge. */
export type EditBody = Partial<Omit<Operation, 'fields'>> &
  Record<string, unknown>;

function checkRoom(kind: CountedKind, count: number) {
  const message = roomProblem(kind, count);
  if (message) {
    throw new Refusal(409, 'limit_reached', message);
  }
}

/** Refuses a record that would arrive under a parent that is gone or full. */
async function checkArrival(
  write: AccountWrite,
  kind: Exclude<EditableKind, 'profile'>,
  fields: object,
) {
  const parent = parentOf(kind, fields);
  if (!parent) {
    return checkRoom(kind, write.account.clientCount);
  }
  const row = await write.find(parent.kind, parent.id);
  const its = `Its ${parent.kind === 'image' ? 'photo' : 'client'}`;
  if (!row) {
    throw new Refusal(404, 'parent_missing', `${its} is not on the server.`);
  }
  if (row.deleted) {
    throw new Refusal(410, 'parent_deleted', `${its} has been deleted.`);
  }
  const [siblings] = await countChildren(write.db, {parentId: parent.id, kind});
  checkRoom(kind, siblings!.count);
}

/**
 * Creates a record or merges an edit into it. `initial` holds what a new record
 * starts with besides the defaults, such as a photo's key and size.
 */
export async function editRecord<K extends EditableKind>(
  write: AccountWrite,
  kind: K,
  id: string,
  {opId, base, dismiss, ...edited}: EditBody,
  initial?: object,
): Promise<LiveRow<K>> {
  const current = (await write.find(kind, id)) as Row | undefined;
  if (current?.deleted) {
    throw recordDeleted();
  }
  if (!(await write.isNewOperation(opId)) && current) {
    return current as LiveRow<K>;
  }

  const now = new Date().toISOString();
  const {fields, conflicts} = merge<Record<string, unknown>>(
    kind,
    current ?? {
      fields: {...defaultFields(now)[kind], ...initial},
      conflicts: [],
    },
    {
      opId: opId ?? randomUUID(),
      fields: edited,
      dismiss,
      base: current && base,
    },
  );
  parseOrRefuse(wholeSchemas[kind as EditableKind], fields);

  const arrives =
    !current ||
    parentOf(kind, current.fields)?.id !== parentOf(kind, fields)?.id;
  if (arrives && kind !== 'profile') {
    await checkArrival(write, kind, fields);
  }
  const whole = kind === 'client' ? deriveClient(fields, now) : fields;
  return write.save(kind, id, whole as Fields<K>, conflicts);
}
