import type {EditableKind, Hand, Kind} from '../../../rules/records';
import type {PreparedPhoto} from '../../types/photos';
import type {Edit} from '../../types/records';
import {Problem} from '../../utils/problem';
import type {Platform} from '../device/platformTypes';
import {clientsWithPhone, searchClients} from './clientList';
import type {Editor} from './edits';
import type {Values} from './operations';
import type {PhotoFiles} from './photoFiles';
import {
  countChildren,
  getChildren,
  getClientLines,
  getProfile,
  getRecord,
} from './queries';
import {createRecovered} from './recovered';
import type {Store} from './store';
import {createTyping} from './typing';

/** The local parts that records and sync both work on. */
export type Local = {
  platform: Platform;
  store: Store;
  editor: Editor;
  files: PhotoFiles;
};

type PhotoPlace = {clientId?: string; hand?: Hand; keepOutOfPool?: boolean};

/** Reading and saving records. None of it needs a connection. */
export function createRecords({platform, store, editor, files}: Local) {
  const {newId} = platform;
  return {
    subscribe: store.subscribe,
    get: <K extends Kind>(kind: K, id: string) =>
      store.read(sql => getRecord(sql, kind, id)),
    children: <K extends Kind>(kind: K, parentId: string) =>
      store.read(sql => getChildren(sql, kind, parentId)),
    clientLines: (clientId: string) =>
      store.read(sql => getClientLines(sql, clientId)),
    profile: () => store.read(getProfile),
    search: (query: string, limit: number) =>
      store.read(sql => searchClients(sql, query, limit)),
    withPhone: (phone: string, exceptId: string) =>
      store.read(sql => clientsWithPhone(sql, phone, exceptId)),

    /** Saves all the edits or none. */
    save: (...edits: Edit[]) =>
      store.write(async sql => {
        for (const edit of edits) {
          await editor.save(sql, edit);
        }
      }),

    /** Dismisses another version, after taking these fields from it. */
    settle: (
      kind: EditableKind,
      id: string,
      conflictId: string,
      fields: Values = {},
    ) =>
      store.write(sql =>
        editor.save(sql, {kind, id, fields, dismiss: [conflictId]}),
      ),

    /** Without a client, the photo starts a draft. */
    async addPhoto(photo: PreparedPhoto, place: PhotoPlace = {}) {
      const imageId = newId();
      const clientId = place.clientId ?? newId();
      await files.takeOver(imageId, photo, () =>
        store.write(async sql => {
          if (!place.clientId) {
            await editor.save(sql, {kind: 'client', id: clientId, fields: {}});
          }
          await editor.addPhoto(sql, imageId, {...photo, ...place, clientId});
        }),
      );
      return {clientId, imageId};
    },

    /** Puts a rotated or mirrored copy in a photo's place, and returns its id. */
    async replacePhoto(imageId: string, photo: PreparedPhoto) {
      const copyId = newId();
      await files.takeOver(copyId, photo, () =>
        store.write(async sql => {
          const old = await getRecord(sql, 'image', imageId);
          if (!old) {
            throw new Problem('not_found', 'That photo is no longer here.');
          }
          if ((await countChildren(sql, 'line', imageId)) > 0) {
            throw new Problem(
              'measured',
              'This photo has measured lines. Delete them before turning it.',
            );
          }
          const {width, height} = photo;
          const values = {...old, reference: null, width, height};
          await editor.addPhoto(sql, copyId, values, old);
        }),
      );
      return copyId;
    },

    async setFace(clientId: string, photo: PreparedPhoto | null) {
      const save = (key: string | null) =>
        store.write(sql => editor.setFace(sql, clientId, key));
      const key = newId();
      await (photo ? files.takeOver(key, photo, () => save(key)) : save(null));
    },

    /** Takes the face from another version, whose files must be on this device. */
    settleFace: (id: string, conflictId: string, faceKey: string) =>
      files.withCopies([faceKey], copies =>
        store.write(async sql => {
          await editor.setFace(sql, id, copies.get(faceKey)!);
          await editor.save(sql, {
            kind: 'client',
            id,
            fields: {},
            dismiss: [conflictId],
          });
        }),
      ),

    /** Text that is typed but not saved yet. */
    typing: createTyping(store),

    recovered: createRecovered(store, editor, files, newId),
  };
}
