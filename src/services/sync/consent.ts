import equal from 'fast-deep-equal';
import {rowSchema} from '../../../rules/contract';
import {Problem} from '../../utils/problem';
import {PROFILE_ID} from '../records/operations';
import {findOperations} from '../records/outbox';
import {getChildren, getRecord} from '../records/queries';
import {enqueue} from '../records/rows';
import type {Sql} from '../records/store';
import type {SyncContext} from './context';
import type {Engine} from './engine';
import {storeRows} from './incoming';
import {position} from './pull';
import {unsentWork} from './uploads';

const offeredPhotos = async (sql: Sql, clientId: string) =>
  (await getChildren(sql, 'image', clientId))
    .filter(photo => !photo.keepOutOfPool)
    .map(({id}) => id)
    .sort();

/** Sharing starts only on the server's word, and stops on the practitioner's. */
export function createConsent(
  {store, editor, backend}: SyncContext,
  engine: Engine,
) {
  async function turnOn(clientId: string, signal?: AbortSignal) {
    const agreed = await store.read(sql => offeredPhotos(sql, clientId));
    await engine.exchange(clientId);
    const seen = await store.read(async sql => {
      const unsent = await findOperations(
        sql,
        `client_id = ? OR operation->>'$.base.clientId' = ? OR type = 'withdrawAll'`,
        [clientId, clientId],
        1,
      );
      if (unsent.length > 0) {
        throw unsentWork();
      }
      if (!equal(agreed, await offeredPhotos(sql, clientId))) {
        throw new Problem(
          'changed',
          'This client’s photos have changed on another device. Look through them, then try again.',
        );
      }
      return (await position.get(sql))?.cursor;
    });
    if (signal?.aborted) {
      return;
    }
    try {
      const row = await backend.request({
        method: 'PUT',
        url: `/clients/${clientId}/contribute`,
        data: {enabled: true, seen},
        schema: rowSchema,
      });
      await store.write(sql => storeRows(sql, [row]));
    } finally {
      // A request that is on its way cannot be called back, only undone.
      if (signal?.aborted) {
        await turnOff(clientId);
      }
    }
  }

  const turnOff = (clientId: string) =>
    store.write(async sql => {
      const client = (await getRecord(sql, 'client', clientId)) ?? {};
      const operation = await editor.operation(
        sql,
        'client',
        clientId,
        client,
        {
          type: 'withdraw',
        },
      );
      await enqueue(sql, [operation], 'first');
    });

  return {
    /** Turning on needs a connection, and `signal` cancels it. Turning off is queued ahead of everything else. */
    async setContribution(
      clientId: string,
      enabled: boolean,
      signal?: AbortSignal,
    ) {
      await (enabled ? turnOn(clientId, signal) : turnOff(clientId));
      engine.retryAtOnce();
    },
    async withdrawAll() {
      await store.write(async sql => {
        const operation = await editor.operation(
          sql,
          'profile',
          PROFILE_ID,
          {},
          {
            type: 'withdrawAll',
          },
        );
        await enqueue(sql, [operation], 'first');
      });
      engine.retryAtOnce();
    },
    /** Whether a withdrawal, of this client or of any, has yet to reach the server. */
    withdrawalPending: (clientId?: string) =>
      store.read(async sql => {
        const pending = await findOperations(
          sql,
          `type = 'withdrawAll' OR (type = 'withdraw' AND record_id = coalesce(?, record_id))`,
          [clientId ?? null],
          1,
        );
        return pending.length > 0;
      }),
  };
}
