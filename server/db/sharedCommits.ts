import {CompiledQuery} from 'kysely';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Db} from './tables';

const mostPerCommit = 32;
const savepoint = CompiledQuery.raw('savepoint one');
const release = CompiledQuery.raw('release savepoint one');
const undo = CompiledQuery.raw('rollback to savepoint one');

type Waiting = {
  /** Does the work, and gives the function that reports its result. */
  run(transaction: Db): Promise<() => void>;
  reject(error: unknown): void;
};

/** Work that fails is undone alone. If even that fails, the whole transaction is lost. */
async function runApart(transaction: Db, {run, reject}: Waiting) {
  await transaction.executeQuery(savepoint);
  const report = await run(transaction).catch(async (error: unknown) => {
    await transaction.executeQuery(undo).catch(() => Promise.reject(error));
    return () => reject(error);
  });
  await transaction.executeQuery(release);
  return report;
}

async function commitTogether(db: Db, batch: Waiting[]) {
  try {
    const reports = await db.transaction().execute(async transaction => {
      const done = [];
      for (const each of batch) {
        done.push(
          await (batch.length > 1
            ? runApart(transaction, each)
            : each.run(transaction)),
        );
      }
      return done;
    });
    reports.forEach(report => report());
  } catch (error) {
    batch.forEach(({reject}) => reject(error));
  }
}

export type Transact = ReturnType<typeof shareCommits>;

/**
 * Transactions under one key run in turn, and those that wait together share one
 * flush to disk. None hears its outcome before that flush. It also keeps one busy
 * account from taking all of PostgreSQL's connections to wait for its own lock.
 */
export function shareCommits(db: Db) {
  const queues = new Map<string, Waiting[]>();

  async function drain(key: string, queue: Waiting[]) {
    queues.set(key, queue);
    do {
      // Lets the requests that arrived during the last flush join.
      await nextTurn();
      await commitTogether(db, queue.splice(0, mostPerCommit));
    } while (queue.length > 0);
    queues.delete(key);
  }

  return <T>(key: string, work: (transaction: Db) => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const run = async (transaction: Db) => {
        const result = await work(transaction);
        return () => resolve(result);
      };
      const queue = queues.get(key);
      if (queue) {
        queue.push({run, reject});
      } else {
        void drain(key, [{run, reject}]);
      }
    });
}
