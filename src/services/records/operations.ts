import equal from 'fast-deep-equal';
import {pick, unitsOf} from '../../../rules/merge';
import {
  editableSchemas,
  type EditableKind,
  type Kind,
} from '../../../rules/records';
import {parentOf} from '../../../rules/relations';

export type Values = Record<string, unknown>;
export type RecordKey = {kind: Kind; id: string};

/** Locally the profile has this id, so that it can pass to a new account id after a restore. */
export const PROFILE_ID = 'me';

/** How things stood after an edit: enough to name it, and to recover it if its record is deleted. */
export type Subject = {
  clientId: string | null;
  clientName: string | null;
  record: Values;
  /** A line's photo. */
  photo?: Values;
};

export type Change = {fields: Values; base?: Values; dismiss?: string[]};

export type Action =
  | ({type: 'edit'; creates?: boolean} & Change)
  | ({type: 'photo'; replaces?: string} & Change)
  /** The new face's key is the operation's id. */
  | {type: 'face' | 'removeFace'; previousKey: string | null}
  | {type: 'withdraw' | 'withdrawAll' | 'delete'};

/** One immutable piece of unsent work. */
export type Operation = Action & {
  id: string;
  kind: EditableKind;
  recordId: string;
  subject: Subject;
};

/** `failure` is the server's reason for refusing it. */
export type Queued = Operation & {failure: string | null};

export const creates = (action: Action) =>
  action.type === 'photo' || (action.type === 'edit' && !!action.creates);

export const keyOf = ({kind, recordId}: Operation): RecordKey => ({
  kind,
  id: recordId,
});

export const parentIdOf = (kind: Kind, fields: Values | null) =>
  parentOf(kind, fields)?.id ?? null;

/** The photo file that must outlive the operation. */
export function fileKeyOf(operation: Operation) {
  if (operation.type === 'face') {
    return operation.id;
  }
  const {record, photo} = operation.subject;
  return ((photo ?? record).storageKey as string | undefined) ?? null;
}

const editableNames = (kind: EditableKind) =>
  Object.keys(editableSchemas[kind].shape);

export const editablePart = (kind: EditableKind, values: Values) =>
  pick(values, editableNames(kind));

/** The fields that differ, each with the rest of its group, and what they were before. */
export function difference(kind: EditableKind, before: Values, after: Values) {
  const changed = editableNames(kind).filter(
    name => !equal(before[name], after[name]),
  );
  const names = unitsOf(kind, changed).flat();
  return {fields: pick(after, names), base: pick(before, names)};
}

export const isEmpty = (values: Values) => Object.keys(values).length === 0;
