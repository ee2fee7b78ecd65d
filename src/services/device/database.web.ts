import {wrap, type Remote} from 'comlink';
import {Problem} from '../../utils/problem';
import type {WorkerDatabase} from './databaseWorker';
import type {Platform} from './platformTypes';

const LOCK = 'palmistry-database';

/** Resolves once this tab alone has the database. The lock is held until the tab closes. */
async function becomeOnlyTab(onWait: () => void) {
  const take = (options: LockOptions) =>
    new Promise<boolean>((resolve, reject) => {
      navigator.locks
        .request(LOCK, options, lock => {
          resolve(lock !== null);
          return lock && new Promise(() => {});
        })
        .catch(reject);
    });
  if (!(await take({ifAvailable: true}))) {
    onWait();
    await take({});
  }
}

async function startWorker(onWait: () => void) {
  if (!isSecureContext) {
    throw new Problem(
      'insecure',
      'Browsers keep records only for an https or localhost address. Open the app at one of those.',
    );
  }
  await becomeOnlyTab(onWait);
  void navigator.storage.persist();
  const worker = new Worker('/database-worker.js', {type: 'module'});
  const failed = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('the database did not load'));
  });
  const remote = wrap<WorkerDatabase>(worker);
  await Promise.race([remote.start(), failed]);
  return {remote};
}

let started: Promise<{remote: Remote<WorkerDatabase>}> | undefined;

export const openDatabase: Platform['openDatabase'] = async onWait => {
  const {remote} = await (started ??= startWorker(onWait));
  await remote.open();
  return {
    run: (sql, params) => remote.run(sql, params),
    destroy: () => remote.destroy(),
  };
};
