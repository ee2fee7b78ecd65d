import {messageOf} from '../../utils/problem';
import type {SyncContext} from './context';
import {createDownloads} from './downloads';
import {backoff, oneAtATime} from './job';
import {position, pullAll} from './pull';
import {createPush} from './push';

const PULL_EVERY = 60_000;

/** Decides when to pull, push and download. */
export function createEngine(context: SyncContext) {
  const {store, files, status, platform} = context;
  let running = false;
  /** This sign-in's epoch is known, so the rows in replies can be compared with those held. */
  let current = false;
  let cancelNextPull = () => {};

  const pullRetries = backoff(platform.after, pullSoon);
  const downloads = createDownloads(
    context,
    () => running && status.getState().restoring === null,
  );
  const push = createPush(context, {
    mayPush: () => running && current,
    pull: () => pulls.run(),
    onPushed: pullSoon,
  });

  const pulls = oneAtATime(async () => {
    cancelNextPull();
    try {
      await pullAll(context, () => {
        if (!current) {
          current = true;
          push.wake();
        }
      });
      await files.sweep();
    } catch (error) {
      status.setState({problem: messageOf(error)});
      if (running) {
        pullRetries.failed();
      }
      throw error;
    }
    if (status.getState().problem !== null) {
      // The server is back, so there is no reason to sit out the back-off.
      push.reset();
      push.wake();
      status.setState({problem: null});
    }
    pullRetries.reset();
    if (running) {
      cancelNextPull = platform.after(PULL_EVERY, pullSoon);
      downloads.start();
    }
  });

  /** Its failure shows in the status, and is retried. */
  function pullSoon() {
    if (running) {
      pulls.run().catch(() => {});
    }
  }

  function retryAtOnce() {
    pullRetries.reset();
    push.reset();
    push.wake();
    pullSoon();
  }

  /** Sends what can be sent, then pulls. Throws if the server cannot be reached. */
  async function exchange(clientId?: string) {
    push.reset();
    if (!current) {
      await pulls.run();
    }
    await push.flush(clientId);
    await pulls.run();
  }

  store.subscribe(() => running && push.wake());

  return {
    exchange,
    retryAtOnce,
    pull: pulls.run,
    photoUri: downloads.photoUri,
    async start() {
      const fresh = (await store.read(position.get)) === null;
      status.setState({restoring: fresh ? 0 : null, problem: null});
      running = true;
      current = false;
      retryAtOnce();
    },
    /** Resolves once nothing more will be written. */
    async stop() {
      running = false;
      await Promise.all([push.settled(), downloads.stop()]);
      await pulls.settled();
      cancelNextPull();
      pullRetries.reset();
      push.reset();
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
