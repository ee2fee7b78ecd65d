import {proxy, wrap, type Remote} from 'comlink';
import {Problem} from '../../utils/problem';
import type {WorkerDatabase} from './databaseWorker';
import type {Platform} from './platformTypes';

async function startWorker(onWait: () => void) {
  if (!isSecureContext) {
    throw new Problem(
      'insecure',
      'Browsers keep records only for an https or localhost address. Open the app at one of those.',
    );
  }
  void navigator.storage.persist();
  const worker = new Worker('/database-worker.js', {type: 'module'});
  const failed = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('the database did not load'));
  });
  const remote = wrap<WorkerDatabase>(worker);
  try {
    await Promise.race([remote.start(proxy(onWait)), failed]);
  } catch (error) {
    worker.terminate();
    started = undefined;
    throw error;
  }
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
