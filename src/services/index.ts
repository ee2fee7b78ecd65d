import {createStore as createState} from 'zustand/vanilla';
import type {SyncStatus} from '../types/sync';
import {createAccount, createSession} from './account';
import {createBackend} from './backend';
import {createHttp} from './backend/http';
import type {Platform} from './device/platformTypes';
import {createRecords, type Local} from './records';
import {createEditor} from './records/edits';
import {createPhotoFiles} from './records/photoFiles';
import {createStore} from './records/store';
import {createConsent} from './sync/consent';
import {createDeletion} from './sync/deletion';
import {createEngine} from './sync/engine';
import {createUploads} from './sync/uploads';

/** Puts the app's services together on a phone, a browser or a test's platform. */
export function createServices(platform: Platform) {
  const session = createSession();
  const store = createStore(() =>
    platform.openDatabase(() => session.setState({waitingForTab: true})),
  );
  const local: Local = {
    platform,
    store,
    editor: createEditor(platform),
    files: createPhotoFiles(platform, store),
  };
  const send = createHttp(platform);
  const backend = createBackend(platform, send, {
    onExpired: (): void => account.onExpired(),
    onAccountDeleted: (): void => account.onAccountDeleted(),
  });
  const status = createState<SyncStatus>(() => ({
    online: true,
    restoring: null,
    problem: null,
    sending: [],
    delays: {},
  }));
  const context = {...local, backend, status};
  const engine = createEngine(context);
  const account = createAccount({...local, session, send, backend, engine});

  return {
    account,
    backend,
    records: {...createRecords(local), ...createConsent(context, engine)},
    sync: {
      status,
      photoUri: engine.photoUri,
      stop: engine.stop,
      /** Takes in the server's changes now, and retries what is waiting. A failure shows in `status`. */
      async now() {
        engine.retryAtOnce();
        await engine.pull().catch(() => {});
      },
      /** Sends all that can be sent, or only one client's photos among them, then pulls. */
      flush: engine.exchange,
      ...createDeletion(context, engine),
      ...createUploads(context, engine),
    },
    /** Follows the connection until the returned function is called. */
    watchConnection: () =>
      platform.watchConnection({
        onOnline(online) {
          const changed = online !== status.getState().online;
          status.setState({online});
          if (online && changed) {
            engine.retryAtOnce();
          }
        },
        onForeground: engine.retryAtOnce,
      }),
  };
}

export type Services = ReturnType<typeof createServices>;
