import {eventTitle, handNames, lineName} from '../../../rules/labels';
import type {Fields} from '../../../rules/records';
import type {Upload} from '../../types/sync';
import {Problem} from '../../utils/problem';
import {creates, type Queued} from '../records/operations';
import {dependentsOf, findOperations} from '../records/outbox';
import {getRecord} from '../records/queries';
import {dequeue, dropUnacknowledged, setFailure} from '../records/rows';
import type {Sql} from '../records/store';
import type {SyncContext} from './context';
import type {Engine} from './engine';

const MOST_LISTED = 100;

export const unsentWork = () =>
  new Problem(
    'unsent_work',
    'Some changes to this client have not reached the server yet. See Uploads in Settings, then try again.',
  );

const fixedTitles = {
  face: 'Face photo',
  removeFace: 'Face photo removed',
  withdraw: 'Withdrawal from the pool',
  withdrawAll: 'Withdrawal of all contributions',
  delete: 'Deletion',
};

function titleOf({type, kind, subject: {record}}: Queued) {
  if (type !== 'edit' && type !== 'photo') {
    return fixedTitles[type];
  }
  switch (kind) {
    case 'client':
      return 'Client details';
    case 'image':
      return `${handNames[(record as Fields<'image'>).hand]} photo${type === 'edit' ? ' details' : ''}`;
    case 'line':
      return lineName(record as Fields<'line'>);
    case 'event':
      return `Event: ${eventTitle(record as Fields<'event'>)}`;
    case 'profile':
      return 'Settings';
  }
}

async function describe(sql: Sql, operation: Queued): Promise<Upload> {
  const {clientId, clientName} = operation.subject;
  // A draft has often been named since its photo was queued.
  const client = clientId && (await getRecord(sql, 'client', clientId));
  return {
    id: operation.id,
    recordId: operation.recordId,
    title: titleOf(operation),
    client: clientId ? {name: client ? client.name : clientName} : null,
    isPhoto: operation.type === 'photo' || operation.type === 'face',
    failure: operation.failure,
  };
}

async function count(sql: Sql) {
  const [counts] = await sql<
    Record<'records' | 'photos' | 'failed' | 'recovered', number>
  >(
    `SELECT count(*) FILTER (WHERE failure IS NULL AND lane = 'records') AS records,
      count(*) FILTER (WHERE failure IS NULL AND lane = 'photos') AS photos,
      count(failure) AS failed,
      (SELECT count(DISTINCT client_id) FROM recovered) AS recovered
    FROM outbox`,
  );
  return counts!;
}

/** The outbox as the practitioner sees it. */
export function createUploads({store, files}: SyncContext, engine: Engine) {
  return {
    counts: () => store.read(count),

    /** The failed ones first, then the next to go. */
    uploads: () =>
      store.read(async sql =>
        Promise.all(
          [
            ...(await findOperations(
              sql,
              'failure IS NOT NULL',
              [],
              MOST_LISTED,
            )),
            ...(await findOperations(sql, 'failure IS NULL', [], MOST_LISTED)),
          ].map(operation => describe(sql, operation)),
        ),
      ),

    /** Tries again at once, including the refused work of one record or client, or of all. */
    async retry(id?: string) {
      await store.write(async sql => {
        const failed = await findOperations(
          sql,
          'failure IS NOT NULL AND coalesce(?, record_id) IN (record_id, client_id)',
          [id ?? null],
        );
        await setFailure(sql, failed, null);
      });
      engine.retryAtOnce();
    },

    /** Gives up a refused operation, and for a new record all that was added to it. */
    async discard(operationId: string) {
      await store.write(async sql => {
        const [failed] = await findOperations(
          sql,
          'id = ? AND failure IS NOT NULL',
          [operationId],
        );
        if (failed) {
          const lost = creates(failed)
            ? await dependentsOf(sql, failed)
            : [failed];
          await dequeue(sql, lost);
          await dropUnacknowledged(sql, lost);
        }
      });
      await files.sweep();
    },
  };
}
