import {randomUUID} from 'node:crypto';
import type {Db, Tables} from './db/tables';
import {describeFault} from './faults';

/** How long a job stays with a process that has stopped renewing its claim. */
const leaseMs = 30_000;
const pollMs = 2_000;
const longestWaitMs = 10 * 60_000;

type Job = Tables['jobs'];
type Options = {db: Db; now(): number; log(line: string): void};

export type Jobs = ReturnType<typeof createJobs>;

/**
 * Work that must happen even if the process dies. Jobs are rows, so they commit with
 * the change that calls for them. One may run twice, so it must be safe to repeat.
 */
export function createJobs({db, now, log}: Options) {
  const handlers = new Map<string, (payload: never) => Promise<void>>();
  let queue = Promise.resolve();
  let waiting = false;
  let stopped = false;
  let poller: NodeJS.Timeout | undefined;

  const report = (name: string) => (error: unknown) =>
    log(`Background work (${name}) will be retried: ${describeFault(error)}`);

  const postpone = ({id}: Job, ms: number) =>
    db
      .updateTable('jobs')
      .set({runAt: now() + ms})
      .where('id', '=', id)
      .execute();

  /** Takes a job for this process, unless another has just done so. */
  const claim = (job: Job) =>
    db
      .updateTable('jobs')
      .set({runAt: now() + leaseMs, attempts: job.attempts + 1})
      .where('id', '=', job.id)
      .where('attempts', '=', job.attempts)
      .returning('id')
      .executeTakeFirst();

  async function perform(job: Job) {
    const renewal = setInterval(
      () => postpone(job, leaseMs).catch(report(job.name)),
      leaseMs / 3,
    );
    try {
      await handlers.get(job.name)!(JSON.parse(job.payload) as never);
      await db.deleteFrom('jobs').where('id', '=', job.id).execute();
    } catch (error) {
      report(job.name)(error);
      await postpone(job, Math.min(pollMs * 2 ** job.attempts, longestWaitMs));
    } finally {
      clearInterval(renewal);
    }
  }

  async function performDue() {
    waiting = false;
    while (!stopped) {
      const job = await db
        .selectFrom('jobs')
        .selectAll()
        .where('runAt', '<=', now())
        .orderBy('runAt')
        .limit(1)
        .executeTakeFirst();
      if (!job) {
        return;
      }
      if (await claim(job)) {
        await perform(job);
      }
    }
  }

  /** Runs the jobs that are due, one at a time. Resolves when none is left, and never rejects. */
  function runDue() {
    if (!waiting) {
      waiting = true;
      queue = queue.then(performDue).catch(report('queue'));
    }
    return queue;
  }

  return {
    runDue,

    /** Names a kind of job. Gives the function that queues one, inside the caller's transaction. */
    define<Payload>(name: string, handle: (payload: Payload) => Promise<void>) {
      handlers.set(name, handle);
      return async (transaction: Db, payload: Payload, delayMs = 0) => {
        const id = randomUUID();
        await transaction
          .insertInto('jobs')
          .values({
            id,
            name,
            payload: JSON.stringify(payload),
            runAt: now() + delayMs,
            attempts: 0,
          })
          .execute();
        return id;
      };
    },

    /** Runs one job at once, ahead of the queue. If it fails, the queue tries it again. */
    async runNow(id: string) {
      try {
        const job = await db
          .selectFrom('jobs')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirst();
        if (job && (await claim(job))) {
          await perform(job);
        }
      } catch (error) {
        report('queue')(error);
      }
    },

    /** False when the job has already begun. */
    async cancel(transaction: Db, id: string) {
      const {numDeletedRows} = await transaction
        .deleteFrom('jobs')
        .where('id', '=', id)
        .where('attempts', '=', 0)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    start() {
      poller = setInterval(runDue, pollMs).unref();
      void runDue();
    },

    stop() {
      stopped = true;
      clearInterval(poller);
      return queue;
    },
  };
}
