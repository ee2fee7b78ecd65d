import type {Conflict} from './contract';
import {phoneDigits} from './phone';
import {isDraft, parents, type Fields, type Kind} from './records';

// What follows from a record's fields, the same on the server and on a device.

type Values = Record<string, unknown>;

/** The kind and id of the record that these fields belong under. */
export function parentOf(kind: Kind, fields: object | null) {
  if (!(kind in parents)) {
    return undefined;
  }
  const parent = parents[kind as keyof typeof parents];
  const id = (fields as Values | null)?.[parent.field];
  return typeof id === 'string' ? {kind: parent.kind, id} : undefined;
}

function photoKeyIn(kind: Kind, values: Values) {
  if (kind === 'client') {
    return values.facePhotoKey;
  }
  // An accepted submission's photo has passed to its image.
  return kind === 'image' || values.status === 'pending'
    ? values.storageKey
    : undefined;
}

/** The keys of the stored photos that a record refers to, its other versions included. */
export const photoKeysOf = (
  record:
    {kind: Kind; fields: Values | null; conflicts: Conflict[]} | undefined,
) =>
  record
    ? [record.fields ?? {}, ...record.conflicts.map(({values}) => values)]
        .map(values => photoKeyIn(record.kind, values))
        .filter(key => typeof key === 'string')
    : [];

/** A client with the fields that follow from the others. */
export function deriveClient(client: Partial<Fields<'client'>>, now: string) {
  const {name = null, phone = null, createdAt = now} = client;
  return {
    facePhotoKey: null,
    contributeEnabled: false,
    lastVisitAt: new Date(createdAt).toISOString(),
    ...client,
    phoneDigits: phoneDigits(phone),
    isDraft: isDraft({name, phone}),
    updatedAt: now,
  };
}
