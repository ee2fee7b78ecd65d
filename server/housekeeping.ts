import {describeFault} from './faults';
import {minute} from './rates';
import type {Services} from './services';

export async function forgetExpired({db, now}: Services) {
  for (const table of ['codes', 'tokens'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', now()).execute();
  }
  for (const table of ['counters', 'briefCounters'] as const) {
    await db.deleteFrom(table).where('resetAt', '<', now()).execute();
  }
}

/** Starts the background work. Gives the function that ends it. */
export function startHousekeeping(services: Services) {
  services.jobs.start();
  const timer = setInterval(() => {
    forgetExpired(services).catch(error =>
      services.log(`Housekeeping failed: ${describeFault(error)}`),
    );
  }, 10 * minute).unref();
  return () => clearInterval(timer);
}
