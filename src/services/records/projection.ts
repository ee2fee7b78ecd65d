import type {Conflict} from '../../../rules/contract';
import {phoneDigits} from '../../../rules/phone';
import {defaultFields, isDraft, type Editable} from '../../../rules/records';
import type {SyncState} from '../../types/records';
import {creates, type Queued, type RecordKey, type Values} from './operations';

/** What the server last said about a record. With `seq` 0 it has said nothing in this epoch. */
export type Known = RecordKey & {
  seq: number;
  /** Its `seq` before the server was restored from a backup. */
  formerSeq: number | null;
  deleted: boolean;
  fields: Values | null;
  conflicts: Conflict[];
};

export type Shown = Values & {syncState: SyncState; conflicts: Conflict[]};

export const defaultProfile = defaultFields('').profile;

function applied(record: Values, operation: Queued): Values {
  switch (operation.type) {
    case 'edit':
    case 'photo':
      return {...record, ...operation.fields};
    case 'face':
      return {...record, facePhotoKey: operation.id};
    case 'removeFace':
      return {...record, facePhotoKey: null};
    case 'withdraw':
      return {...record, contributeEnabled: false};
    default:
      return record;
  }
}

/** Stands in for what the server derives, until it has. */
function withDerived(client: Values): Values {
  const {name, phone, createdAt} = client as Editable<'client'>;
  return {
    facePhotoKey: null,
    contributeEnabled: false,
    lastVisitAt: createdAt,
    updatedAt: createdAt,
    ...client,
    phoneDigits: phoneDigits(phone),
    isDraft: isDraft({name, phone}),
  };
}

function stateOf({kind}: Known, pending: Queued[]): SyncState {
  if (pending.some(({failure}) => failure !== null)) {
    return 'failed';
  }
  return kind === 'image' || pending.some(({type}) => type === 'face')
    ? 'uploading'
    : 'local';
}

/** The record with its unsent operations on top; null when there is nothing to show. */
export function project(known: Known, pending: Queued[]): Shown | null {
  const start =
    known.fields ??
    (known.kind === 'profile'
      ? defaultProfile
      : pending.find(creates)?.subject.record);
  if (known.deleted || !start) {
    return null;
  }
  const record = pending.reduce(applied, start);
  const dismissed = pending.flatMap(operation =>
    operation.type === 'edit' ? (operation.dismiss ?? []) : [],
  );
  return {
    ...(known.kind === 'client' ? withDerived(record) : record),
    conflicts: known.conflicts.filter(({id}) => !dismissed.includes(id)),
    syncState: stateOf(known, pending),
  };
}
