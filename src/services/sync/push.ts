import {messageOf} from '../../utils/problem';
import {isRefusal, RequestProblem} from '../backend/failures';
import {creates, type Operation} from '../records/operations';
import {
  dependentsOf,
  findOperations,
  nextOperation,
  replacedBy,
  type Lane,
} from '../records/outbox';
import {
  dequeue,
  dropUnacknowledged,
  recover,
  setFailure,
} from '../records/rows';
import type {Sql} from '../records/store';
import type {SyncContext} from './context';
import {storeRows} from './incoming';
import {backoff, oneAtATime} from './job';
import {send} from './send';

/** `stalled`: the cause would stop the next operation too. */
type Outcome = 'done' | 'delayed' | 'stalled';

export type PushHooks = {
  mayPush(): boolean;
  pull(): Promise<void>;
  onPushed(): void;
};

const concernsOnlyThisOne = (error: unknown) =>
  error instanceof RequestProblem &&
  error.status >= 400 &&
  error.status !== 429;

// A parent's creation always goes first, so one that the server lacks went with a deleted record.
const isGone = ({status, code}: RequestProblem) =>
  status === 410 || code === 'parent_missing';

async function recordRefusal(
  sql: Sql,
  operation: Operation,
  refusal: RequestProblem,
) {
  const stillQueued = await findOperations(sql, 'id = ?', [operation.id]);
  if (stillQueued.length === 0) {
    return;
  }
  if (!isGone(refusal)) {
    await setFailure(sql, [operation], refusal.message);
  } else if (creates(operation)) {
    const orphaned = await dependentsOf(sql, operation);
    await recover(sql, orphaned);
    await dropUnacknowledged(sql, orphaned);
  } else {
    await recover(sql, [operation]);
  }
}

/** Sends the outbox: one operation at a time in each of two lanes. */
export function createPush(context: SyncContext, hooks: PushHooks) {
  const {store, status, platform} = context;
  const attempts = new Map<string, [Operation, Promise<Outcome>]>();
  const reportSending = () =>
    status.setState({
      sending: [...attempts.values()].map(([{recordId}]) => recordId),
    });

  async function deliver(operation: Operation) {
    try {
      const row = await send(context, operation);
      // These change more than their reply shows, and the screens must not slip back meanwhile.
      if (!row || replacedBy(operation)) {
        await hooks.pull();
      }
      await store.write(async sql => {
        await storeRows(sql, row ? [row] : []);
        await dequeue(sql, [operation]);
      });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (isGone(error)) {
        // With the tombstone in first, the record never shows again without this edit.
        await hooks.pull();
      }
      await store.write(sql => recordRefusal(sql, operation, error));
    }
  }

  function attempt(operation: Operation): Promise<Outcome> {
    const {id} = operation;
    if (!attempts.has(id)) {
      const outcome = deliver(operation)
        .then(
          (): Outcome => 'done',
          (error: unknown): Outcome => {
            status.setState(({delays}) => ({
              delays: {...delays, [id]: messageOf(error)},
            }));
            return concernsOnlyThisOne(error) ? 'delayed' : 'stalled';
          },
        )
        .finally(() => {
          attempts.delete(id);
          reportSending();
        });
      attempts.set(id, [operation, outcome]);
      reportSending();
    }
    return attempts.get(id)![1];
  }

  function createLane(lane: Lane) {
    const delayed = new Set<string>();
    let stalled = false;
    const retries = backoff(platform.after, retry);

    /** Tries each operation that can go, once. Resolves with how many went. */
    async function drain(clientId?: string) {
      let sent = 0;
      while (hooks.mayPush() && !stalled) {
        const operation = await store.read(sql =>
          nextOperation(sql, lane, [...delayed], clientId),
        );
        if (!operation) {
          break;
        }
        const outcome = await attempt(operation);
        if (outcome === 'done') {
          sent++;
        } else {
          delayed.add(operation.id);
          stalled = outcome === 'stalled';
          retries.failed();
        }
      }
      if (sent > 0) {
        hooks.onPushed();
      }
      return sent;
    }

    const job = oneAtATime(async () => {
      await drain();
      if (delayed.size === 0) {
        retries.reset();
      }
    });
    const wake = () => job.run().catch(retries.failed);

    function forgetDelays() {
      const {delays} = status.getState();
      const others = Object.entries(delays).filter(([id]) => !delayed.has(id));
      status.setState({delays: Object.fromEntries(others)});
      delayed.clear();
      stalled = false;
    }
    function retry() {
      forgetDelays();
      return wake();
    }
    function reset() {
      retries.reset();
      forgetDelays();
    }
    return {drain, wake, reset, settled: job.settled};
  }

  const lanes = [createLane('records'), createLane('photos')] as const;
  const [records, photos] = lanes;

  return {
    wake: () => lanes.forEach(lane => lane.wake()),
    /** Forgets the back-off, so that the next wake tries everything. */
    reset: () => lanes.forEach(lane => lane.reset()),
    settled: () => Promise.all(lanes.map(lane => lane.settled())),
    /** Sends all that can go; of the photos, only one client's if one is named. */
    async flush(clientId?: string) {
      let sent;
      do {
        sent = (await records.drain()) + (await photos.drain(clientId));
      } while (sent > 0);
    },
  };
}
