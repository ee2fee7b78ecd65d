import {z} from 'zod';
import {
  recordPaths,
  rowSchema,
  type DeletableKind,
} from '../../../rules/contract';
import {RequestProblem} from '../backend/failures';
import {keyOf, type Operation} from '../records/operations';
import {getRecord} from '../records/queries';
import {loadHeld} from '../records/rows';
import type {SyncContext} from './context';
import type {ServerRow} from './incoming';
import {MISSING_PHOTO} from './resend';

type Of<Type> = Extract<Operation, {type: Type}>;

const profileReplySchema = z.object({row: rowSchema}).transform(({row}) => row);

export const urlOf = (kind: DeletableKind, id: string) =>
  `${recordPaths[kind]}/${id}`;

/** Puts one operation on the wire. Resolves with the record's row, where the route gives one. */
export async function send(
  {backend, files, store}: SyncContext,
  operation: Operation,
): Promise<ServerRow | null> {
  const {id: opId, kind, recordId} = operation;
  const url = kind === 'profile' ? '/me' : urlOf(kind, recordId);
  const schema = kind === 'profile' ? profileReplySchema : rowSchema;

  const put = (fields: object) =>
    backend.request({method: 'PUT', url, data: {...fields, opId}, schema});
  const upload = (path: string, fileUri: string, record: object) =>
    backend.upload({
      method: 'PUT',
      url: path,
      fields: {record: JSON.stringify({...record, opId})},
      fileUri,
      mimeType: 'image/jpeg',
      schema,
    });

  async function sendPhoto(photo: Of<'photo'>) {
    const {fields, base, replaces} = photo;
    const [held, shown] = await store.read(
      async sql =>
        [
          (await loadHeld(sql, [keyOf(photo)]))[0],
          await getRecord(sql, 'image', recordId),
        ] as const,
    );
    if (held?.seq) {
      return put({...fields, base});
    }
    const fileUri = await files.uriOf(recordId, 'full');
    if (!fileUri) {
      throw new RequestProblem('missing_photo', MISSING_PHOTO, 0, true);
    }
    // A later wish to keep it out must not wait until the photo has been shared.
    const keepOutOfPool = fields.keepOutOfPool || shown?.keepOutOfPool;
    return upload(url, fileUri, {
      ...fields,
      replaces,
      ...(keepOutOfPool ? {keepOutOfPool} : {}),
      base,
    });
  }

  switch (operation.type) {
    case 'edit': {
      const {fields, base, dismiss} = operation;
      return put({...fields, base, dismiss});
    }
    case 'photo':
      return sendPhoto(operation);
    case 'face': {
      const fileUri = await files.uriOf(opId, 'full');
      return fileUri
        ? upload(`${url}/face`, fileUri, {
            base: {facePhotoKey: operation.previousKey},
          })
        : null;
    }
    case 'removeFace':
      return backend.request({
        method: 'DELETE',
        url: `${url}/face`,
        params: {opId, base: operation.previousKey},
        schema,
      });
    case 'delete':
      return backend.request({method: 'DELETE', url, schema});
    case 'withdraw':
      return backend.request({
        method: 'PUT',
        url: `${url}/contribute`,
        data: {enabled: false},
        schema,
      });
    case 'withdrawAll':
      await backend.request({
        method: 'POST',
        url: '/pool/withdraw-all',
        schema: z.object({}),
      });
      return null;
  }
}
