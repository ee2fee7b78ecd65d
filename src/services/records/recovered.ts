import type {EditableKind} from '../../../rules/records';
import type {RecoveredWork} from '../../types/sync';
import type {Editor} from './edits';
import {
  editablePart,
  fileKeyOf,
  type Operation,
  type Values,
} from './operations';
import type {PhotoFiles} from './photoFiles';
import {json, LIST, type Sql, type Store} from './store';

/** Unsent work whose record was deleted on another device, gathered by client. */
async function listRecovered(sql: Sql): Promise<RecoveredWork[]> {
  const rows = await sql<{
    position: number;
    client_id: string;
    operation: string;
  }>('SELECT * FROM recovered ORDER BY position');
  const groups = new Map<string, RecoveredWork>();
  for (const row of rows) {
    const operation = JSON.parse(row.operation) as Operation;
    const {kind, recordId, subject} = operation;
    // A line saved after its photo had gone no longer knows its client.
    const withItsPhoto = [...groups.values()].find(
      ({records}) => String(subject.record.palmImageId) in records.image,
    );
    const group: RecoveredWork = withItsPhoto ??
      groups.get(row.client_id) ?? {
        clientId: row.client_id,
        clientName: null,
        positions: [],
        faceKey: null,
        records: {client: {}, image: {}, line: {}, event: {}, profile: {}},
      };
    groups.set(group.clientId, group);
    group.clientName = subject.clientName ?? group.clientName;
    group.positions.push(row.position);
    if (operation.type === 'face') {
      group.faceKey = fileKeyOf(operation);
    } else if ('fields' in operation) {
      const records = group.records[kind] as Record<string, Values>;
      records[recordId] = {
        ...(records[recordId] ?? subject.record),
        ...operation.fields,
      };
    }
    if (subject.photo) {
      const photos = group.records.image as Record<string, Values>;
      photos[subject.photo.id as string] ??= subject.photo;
    }
  }
  return [...groups.values()];
}

async function forget(sql: Sql, {positions}: RecoveredWork) {
  await sql(`DELETE FROM recovered WHERE position IN ${LIST}`, json(positions));
}

export function createRecovered(
  store: Store,
  editor: Editor,
  files: PhotoFiles,
  newId: () => string,
) {
  async function saveCopies(
    sql: Sql,
    {records, clientName, faceKey}: RecoveredWork,
    copies: Map<string, string>,
  ) {
    const clientId = newId();
    const add = (kind: EditableKind, id: string, values: Values) =>
      editor.save(sql, {kind, id, fields: editablePart(kind, values)});
    const [client = {name: clientName}] = Object.values(records.client);
    await add('client', clientId, {...client, createdAt: undefined});
    await editor.setFace(sql, clientId, copies.get(faceKey ?? '') ?? null);

    for (const [id, photo] of Object.entries(records.image)) {
      const copy = copies.get(id);
      if (copy) {
        await editor.addPhoto(sql, copy, {...photo, clientId});
      } else if (photo.notes) {
        // With no file to show, the words are still worth keeping.
        await add('event', newId(), {
          clientId,
          title: 'Notes on a deleted photo',
          date: photo.takenAt.slice(0, 10),
          note: photo.notes,
        });
      }
    }
    for (const line of Object.values(records.line)) {
      const palmImageId = copies.get(line.palmImageId);
      if (palmImageId) {
        await add('line', newId(), {...line, palmImageId});
      }
    }
    for (const event of Object.values(records.event)) {
      await add('event', newId(), {...event, clientId});
    }
    return clientId;
  }

  return {
    list: () => store.read(listRecovered),

    /** Saves the work under a new client, and returns that client's id. */
    async saveAsDraft(work: RecoveredWork) {
      const keys = [
        ...Object.keys(work.records.image),
        ...(work.faceKey ? [work.faceKey] : []),
      ];
      const clientId = await files.withCopies(keys, copies =>
        store.write(async sql => {
          await forget(sql, work);
          return saveCopies(sql, work, copies);
        }),
      );
      await files.sweep();
      return clientId;
    },

    async discard(work: RecoveredWork) {
      await store.write(sql => forget(sql, work));
      await files.sweep();
    },
  };
}
