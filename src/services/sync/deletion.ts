import {rowSchema, type DeletableKind} from '../../../rules/contract';
import {isRefusal} from '../backend/failures';
import {findOperations} from '../records/outbox';
import {getRecord} from '../records/queries';
import {dequeue, dropUnacknowledged} from '../records/rows';
import type {Sql} from '../records/store';
import {dropTyping} from '../records/typing';
import type {SyncContext} from './context';
import type {Engine} from './engine';
import {storeRows} from './incoming';
import {position} from './pull';
import {urlOf} from './send';
import {unsentWork} from './uploads';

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

const inFamily = `record_id IN (
  WITH RECURSIVE family(id) AS (
    SELECT ? UNION SELECT records.id FROM records JOIN family ON parent_id = family.id
  ) SELECT id FROM family
)`;
const noFailure = (which: string) =>
  `NOT EXISTS (SELECT 1 FROM outbox WHERE record_id = op.record_id AND ${which} AND failure IS NOT NULL)`;

/**
 * Whether unsent work makes the record look other than it is on the server: an edit can
 * hide another device's, and a move leaves it unclear whose a photo is.
 */
async function looksDifferent(sql: Sql, id: string) {
  const unsent = await findOperations(
    sql,
    `(
      ${inFamily} AND ${noFailure('true')}
      AND EXISTS (SELECT 1 FROM records WHERE id = op.record_id AND seq > 0)
    ) OR (
      ? IN (operation->>'$.base.clientId', operation->>'$.fields.clientId')
      AND NOT creates AND ${noFailure('creates')}
    )`,
    [id, id],
    1,
  );
  return unsent.length > 0;
}

/** Drops the unsent work of a deleted record and of all under it. */
async function dropWork(sql: Sql, id: string) {
  const operations = await findOperations(sql, inFamily, [id]);
  await dequeue(sql, operations);
  await dropUnacknowledged(sql, operations);
  await dropTyping(
    sql,
    operations.map(({recordId}) => recordId),
  );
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
        if (await looksDifferent(sql, id)) {
          throw unsentWork();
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
