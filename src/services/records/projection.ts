import type {Conflict} from '../../../rules/contract';
import {defaultFields} from '../../../rules/records';
import {deriveClient} from '../../../rules/relations';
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
  const record = pending.reduce<Values>(applied, start);
  const dismissed = pending.flatMap(operation =>
    operation.type === 'edit' ? (operation.dismiss ?? []) : [],
  );
  return {
    ...(known.kind === 'client'
      ? deriveClient(record, String(record.updatedAt ?? record.createdAt))
      : record),
    conflicts: known.conflicts.filter(({id}) => !dismissed.includes(id)),
    syncState: stateOf(known, pending),
  };
}
