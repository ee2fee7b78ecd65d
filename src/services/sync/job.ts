import type {Platform} from '../device/platformTypes';

const RETRY_SECONDS = [5, 30, 120];
const LATER_RETRY_SECONDS = 600;

/** A task that never overlaps itself. A call resolves after a run that began later than the call. */
export function oneAtATime(task: () => Promise<void>) {
  let last: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | null = null;
  return {
    run() {
      queued ??= last.then(() => {
        queued = null;
        return task();
      });
      last = queued.catch(() => {});
      return queued;
    },
    /** Resolves once the runs asked for so far are over. */
    settled: () => last,
  };
}

/** Calls `retry` after 5 s, 30 s, 2 min, then every 10 min, for as long as it keeps failing. */
export function backoff(after: Platform['after'], retry: () => void) {
  let failures = 0;
  let cancel: (() => void) | null = null;
  return {
    failed() {
      cancel ??= after(
        (RETRY_SECONDS[failures++] ?? LATER_RETRY_SECONDS) * 1000,
        () => {
          cancel = null;
          retry();
        },
      );
    },
    reset() {
      cancel?.();
      cancel = null;
      failures = 0;
    },
  };
}
