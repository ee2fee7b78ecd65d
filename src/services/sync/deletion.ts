import {rowSchema, type DeletableKind} from '../../../rules/contract';
import {Problem} from '../../utils/problem';
import {isRefusal} from '../backend/failures';
import {findOperations} from '../records/outbox';
import {getRecord} from '../records/queries';
import {dequeue, dropUnacknowledged} from '../records/rows';
import type {Sql} from '../records/store';
import type {SyncContext} from './context';
import type {Engine} from './engine';
import {storeRows} from './incoming';
import {position} from './pull';
import {urlOf} from './send';

async function clientIdOf(
  sql: Sql,
  kind: DeletableKind,
  id: string,
): Promise<string | undefined> {
  if (kind === 'client') {
    return id;
  }
  if (kind === 'line') {
    const line = await getRecord(sql, kind, id);
    return line ? clientIdOf(sql, 'image', line.palmImageId) : undefined;
  }
  return (await getRecord(sql, kind, id))?.clientId;
}

/** Whether the server and this device disagree on which photos are this client's. */
async function hasUnsentMove(sql: Sql, clientId: string) {
  const moves = await findOperations(
    sql,
    `? IN (operation->>'$.base.clientId', operation->>'$.fields.clientId') AND NOT creates
      AND NOT EXISTS (
        SELECT 1 FROM outbox WHERE record_id = op.record_id AND creates AND failure IS NOT NULL
      )`,
    [clientId],
    1,
  );
  return moves.length > 0;
}

/** Drops the unsent work of a deleted record and of all under it. */
async function dropWork(sql: Sql, id: string) {
  const operations = await findOperations(
    sql,
    `record_id IN (
      WITH RECURSIVE family(id) AS (
        SELECT ? UNION
        SELECT records.id FROM records JOIN family ON parent_id = family.id
      ) SELECT id FROM family
    )`,
    [id],
  );
  await dequeue(sql, operations);
  await dropUnacknowledged(sql, operations);
}

/** Deleting goes straight to the server, in two steps with the question between them. */
export function createDeletion(
  {store, backend, files}: SyncContext,
  engine: Engine,
) {
  return {
    /** Brings the record up to date on both sides. Returns what `remove` takes as `seen`. */
    async prepareRemoval(kind: DeletableKind, id: string) {
      const clientId = await store.read(sql => clientIdOf(sql, kind, id));
      await engine.exchange(clientId ?? id);
      return store.read(async sql => {
        if (kind === 'client' && (await hasUnsentMove(sql, id))) {
          throw new Problem(
            'unsent_move',
            'A photo moved to or from this client has not reached the server yet. See Uploads in Settings, then try again.',
          );
        }
        return (await position.get(sql))?.cursor ?? 0;
      });
    },

    /** Resolves false, deleting nothing, when the record has changed since `seen`. */
    async remove(kind: DeletableKind, id: string, seen: number) {
      let tombstone = null;
      try {
        tombstone = await backend.request({
          method: 'DELETE',
          url: urlOf(kind, id),
          params: {seen},
          schema: rowSchema,
        });
      } catch (error) {
        if (isRefusal(error, 409)) {
          return false;
        }
        if (!isRefusal(error, 410)) {
          throw error;
        }
      }
      await store.write(async sql => {
        await dropWork(sql, id);
        await storeRows(sql, tombstone ? [tombstone] : []);
      });
      await files.sweep();
      // This brings the tombstones of all under it. If it fails, the next pull will.
      await engine.pull().catch(() => {});
      return true;
    },
  };
}
