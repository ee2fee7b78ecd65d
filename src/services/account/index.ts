import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {codeSentSchema, signInSchema} from '../../../rules/contract';
import type {SessionState} from '../../types/sync';
import {hasCode, Problem} from '../../utils/problem';
import type {Backend} from '../backend';
import type {Http} from '../backend/http';
import type {Local} from '../records';
import {namedValue} from '../records/namedValues';
import type {Engine} from '../sync/engine';
import {position} from '../sync/pull';

/** Whose records the local database holds. */
const owner = namedValue<{id: string; email: string}>('owner');

const ERASURE_TIMEOUT = 5 * 60_000;

export const createSession = () =>
  createStore<SessionState>(() => ({
    status: 'starting',
    email: null,
    waitingForTab: false,
  }));

type Parts = Local & {
  session: ReturnType<typeof createSession>;
  send: Http;
  backend: Backend;
  engine: Engine;
};

/** Signing in and out, and the rule that this device holds one account's records or none. */
export function createAccount(parts: Parts) {
  const {platform, store, session, send, backend, engine} = parts;
  const changes = new Mutex();
  let erasing = false;

  async function begin(email: string) {
    await engine.start();
    session.setState({status: 'signedIn', email});
  }

  /** The database goes before the files: with no owner, the next start finishes the job. */
  async function wipe() {
    session.setState({status: 'starting'});
    try {
      await Promise.all([engine.stop(), backend.setTokens(null)]);
      await store.destroy();
      await platform.photos.clear();
    } finally {
      session.setState({status: 'signedOut', email: null});
    }
  }

  /** Whether the server was restored from a backup that is older than the account. */
  async function wasRestored(accessToken: string) {
    const {epoch} = await send(
      {url: '/sync', params: {after: 0}, schema: z.object({epoch: z.string()})},
      accessToken,
    );
    const last = await store.read(position.get);
    return last !== null && last.epoch !== epoch;
  }

  async function signIn(email: string, code: string) {
    const held = await store.read(owner.get);
    if (held && held.email !== email) {
      throw new Problem(
        'other_account',
        `This device holds the records of ${held.email}. Sign out first to use another account.`,
      );
    }
    const {practitioner, ...tokens} = await send({
      method: 'POST',
      url: '/auth/verify',
      data: {email, code},
      schema: signInSchema,
    });
    await engine.stop();
    if (!held) {
      // A screen that closed during the last sign-out may have saved once more.
      await store.destroy();
    } else if (
      held.id !== practitioner.id &&
      !(await wasRestored(tokens.accessToken))
    ) {
      await wipe();
    }
    await store.writeQuietly(sql =>
      owner.set(sql, {id: practitioner.id, email}),
    );
    await backend.setTokens(tokens);
    await begin(email);
  }

  async function start() {
    const held = await store.read(owner.get);
    session.setState({waitingForTab: false});
    if (!held) {
      // An iOS keychain outlives the app, and a wipe can be cut short.
      await Promise.all([backend.setTokens(null), platform.photos.clear()]);
      session.setState({status: 'signedOut'});
    } else if (await backend.resume()) {
      await begin(held.email);
    } else {
      session.setState({status: 'expired', email: held.email});
    }
  }

  async function signOut() {
    const refreshToken = backend.refreshToken();
    await wipe();
    if (refreshToken) {
      // Offline, the sign-in ends all the same: nobody holds its tokens now.
      send({method: 'POST', url: '/auth/sign-out', data: {refreshToken}}).catch(
        () => {},
      );
    }
  }

  async function erase() {
    erasing = true;
    await backend
      .request({method: 'DELETE', url: '/account', timeout: ERASURE_TIMEOUT})
      .catch((error: unknown) => {
        if (!hasCode(error, 'account_deleted')) {
          throw error;
        }
      });
    await wipe();
    erasing = false;
  }

  return {
    session,
    start: () => changes.runExclusive(start),
    sendCode: (email: string) =>
      send({
        method: 'POST',
        url: '/auth/code',
        data: {email},
        schema: codeSentSchema,
      }),
    signIn: (email: string, code: string) =>
      changes.runExclusive(() => signIn(email, code)),
    /** Wipes this device, unsent work included. `useSignOut` asks about that first. */
    signOut: () => changes.runExclusive(signOut),
    /** Deletes the account everywhere. After a failure it can be called again. */
    erase: () => changes.runExclusive(erase),
    /** No retry will follow, so word that the account is gone wipes this device again. */
    stopErasing() {
      erasing = false;
    },

    serverAddress: platform.serverAddress.read,
    async setServerAddress(baseURL: string) {
      await send({baseURL, url: '/health'});
      await platform.serverAddress.write(baseURL);
    },

    onExpired() {
      session.setState({status: 'expired'});
      void engine.stop();
    },
    onAccountDeleted() {
      // While this device is deleting it, wiping would take away the chance to retry.
      if (!erasing && !changes.isLocked()) {
        void changes.runExclusive(wipe);
      }
    },
  };
}
