import {localMoment} from '../../../rules/dates';
import {roomProblem} from '../../../rules/limits';
import {
  defaultFields,
  wholeSchemas,
  type EditableKind,
} from '../../../rules/records';
import type {PalmImage} from '../../types/records';
import {Problem} from '../../utils/problem';
import type {Platform} from '../device/platformTypes';
import {
  difference,
  isEmpty,
  parentIdOf,
  PROFILE_ID,
  type Action,
  type Operation,
  type Subject,
  type Values,
} from './operations';
import {countChildren, countClients, getProfile, getRecord} from './queries';
import {enqueue, loadHeld} from './rows';
import type {Sql} from './store';

export type LooseEdit = {
  kind: EditableKind;
  id: string;
  fields: Values;
  opened?: Values;
  /** Conflicts that this edit settles. */
  dismiss?: string[];
};

async function checkRoom(sql: Sql, kind: EditableKind, record: Values) {
  if (kind === 'profile') {
    return;
  }
  const parentId = parentIdOf(kind, record);
  const count = await (parentId
    ? countChildren(sql, kind, parentId)
    : countClients(sql));
  const message = roomProblem(kind, count);
  if (message) {
    throw new Problem('limit_reached', message);
  }
}

function validated(kind: EditableKind, values: Values): Values {
  const {data, error} = wholeSchemas[kind].safeParse(values);
  if (error) {
    throw new Problem('invalid', error.issues[0]?.message ?? error.message);
  }
  return data;
}

const defined = (values: Values = {}) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );

async function subjectOf(
  sql: Sql,
  kind: EditableKind,
  id: string,
  record: Values,
): Promise<Subject> {
  if (kind === 'client') {
    const clientName = (record.name ?? null) as string | null;
    return {clientId: id, clientName, record};
  }
  const parentId = parentIdOf(kind, record);
  const photo =
    kind === 'line' && parentId
      ? await getRecord(sql, 'image', parentId)
      : null;
  const clientId = kind === 'line' ? (photo?.clientId ?? null) : parentId;
  const client = clientId ? await getRecord(sql, 'client', clientId) : null;
  return {
    clientId,
    clientName: client?.name ?? null,
    record,
    photo: photo ?? undefined,
  };
}

/** Turns what the practitioner did into operations, inside the caller's transaction. */
export function createEditor({newId, now}: Pick<Platform, 'newId' | 'now'>) {
  /** With milliseconds, so that things added in one second keep their order. */
  function moment() {
    const at = now();
    const fraction = at.toISOString().slice(19, 23);
    return localMoment(at).replace(/(?=[+-]\d\d:\d\d$)/, fraction);
  }

  const operation = async (
    sql: Sql,
    kind: EditableKind,
    recordId: string,
    record: Values,
    action: Action & {id?: string},
  ): Promise<Operation> => ({
    id: newId(),
    ...action,
    kind,
    recordId,
    subject: await subjectOf(sql, kind, recordId, record),
  });

  async function queue(...args: Parameters<typeof operation>) {
    await enqueue(args[0], [await operation(...args)]);
  }

  const newFields = (kind: EditableKind, values: Values) =>
    validated(kind, {...defaultFields(moment())[kind], ...defined(values)});

  async function create(sql: Sql, {kind, id, ...edit}: LooseEdit) {
    if (kind === 'image') {
      throw new Problem('not_found', 'That photo is no longer here.');
    }
    const fields = newFields(kind, {...edit.opened, ...defined(edit.fields)});
    await checkRoom(sql, kind, fields);
    await queue(sql, kind, id, fields, {type: 'edit', creates: true, fields});
  }

  async function currentValues(sql: Sql, {kind, id, opened}: LooseEdit) {
    if (kind === 'profile') {
      return getProfile(sql);
    }
    const [held] = await loadHeld(sql, [{kind, id}]);
    // Deleted elsewhere while its form was open: the edit still goes, and ends up under Recovered.
    return held?.deleted
      ? {...defaultFields(moment())[kind], ...opened}
      : (held?.shown ?? held?.fields);
  }

  async function save(sql: Sql, edit: LooseEdit) {
    const {kind, dismiss} = edit;
    const current = await currentValues(sql, edit);
    if (!current) {
      return create(sql, edit);
    }
    const before = {...current, ...defined(edit.opened)};
    const after = validated(kind, {...before, ...defined(edit.fields)});
    const {fields, base} = difference(kind, before, after);
    if (isEmpty(fields) && !dismiss) {
      return;
    }
    const record = {...current, ...fields};
    if (parentIdOf(kind, record) !== parentIdOf(kind, current)) {
      await checkRoom(sql, kind, record);
    }
    const id = kind === 'profile' ? PROFILE_ID : edit.id;
    await queue(sql, kind, id, record, {type: 'edit', fields, base, dismiss});
  }

  /** Queues a photo whose files are already in the folder, under its id. */
  async function addPhoto(
    sql: Sql,
    id: string,
    values: Values,
    original?: PalmImage,
  ) {
    const fields = newFields('image', values);
    if (!original) {
      await checkRoom(sql, 'image', fields);
    }
    const {width, height} = values;
    const record = {...fields, storageKey: id, width, height};
    await queue(sql, 'image', id, record, {
      type: 'photo',
      fields,
      ...(original && {
        replaces: original.id,
        base: {reference: original.reference},
      }),
    });
  }

  /** Queues a face whose files are already in the folder, or with null its removal. */
  async function setFace(sql: Sql, clientId: string, key: string | null) {
    const client = await getRecord(sql, 'client', clientId);
    const previousKey = client?.facePhotoKey ?? null;
    if (key || previousKey) {
      const type = key ? 'face' : 'removeFace';
      await queue(sql, 'client', clientId, client ?? {}, {
        type,
        id: key ?? newId(),
        previousKey,
      });
    }
  }

  return {operation, save, addPhoto, setFace};
}

export type Editor = ReturnType<typeof createEditor>;
