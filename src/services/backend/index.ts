import type {z} from 'zod';
import {tokensSchema} from '../../../rules/contract';
import {hasCode} from '../../utils/problem';
import {dataUri} from '../device/dataUri';
import type {Platform} from '../device/platformTypes';
import {RequestProblem, signInNeeded} from './failures';
import type {Call, Http} from './http';

type Tokens = z.infer<typeof tokensSchema>;
type Upload<Reply> = Omit<Call<Reply>, 'data'> & {
  fields?: Record<string, string>;
  fileUri: string;
  mimeType: string;
};
export type SessionEvents = {onExpired(): void; onAccountDeleted(): void};

// Enough for the largest photo at 200 kbit/s.
const FILE_TIMEOUT = 10 * 60_000;

const isUnauthorised = (error: unknown) =>
  error instanceof RequestProblem &&
  error.status === 401 &&
  error.code !== 'offline';

/** Signed-in calls. Holds the tokens and renews them. */
export function createBackend(
  {secret, photos}: Platform,
  send: Http,
  events: SessionEvents,
) {
  let tokens: Tokens | null = null;
  let renewal: Promise<void> | null = null;
  /** Aborted when the sign-in ends, so that no late reply is acted on. */
  let session = new AbortController();

  async function setTokens(next: Tokens | null) {
    session.abort();
    session = new AbortController();
    tokens = next;
    await secret.write(next && JSON.stringify(next));
  }

  async function renew(refreshToken: string, signal: AbortSignal) {
    try {
      const renewed = await send({
        method: 'POST',
        url: '/auth/refresh',
        data: {refreshToken},
        schema: tokensSchema,
        signal,
      });
      await secret.write(JSON.stringify(renewed));
      tokens = signal.aborted ? tokens : renewed;
    } catch (error) {
      if (!isUnauthorised(error)) {
        throw error;
      }
      await setTokens(null);
      events.onExpired();
    }
  }

  async function authorised<Reply>(call: Call<Reply>, mayRenew: boolean) {
    const used = tokens;
    const {signal} = session;
    if (!used) {
      throw signInNeeded();
    }
    try {
      return await send({signal, ...call}, used.accessToken);
    } catch (error) {
      if (!mayRenew || !isUnauthorised(error)) {
        throw error;
      }
    }
    if (tokens === used) {
      await (renewal ??= renew(used.refreshToken, signal).finally(() => {
        renewal = null;
      }));
    }
    return authorised(call, false);
  }

  const request = <Reply = unknown>(call: Call<Reply>): Promise<Reply> =>
    authorised(call, true).catch((error: unknown) => {
      if (hasCode(error, 'account_deleted')) {
        events.onAccountDeleted();
      }
      throw error;
    });

  const fetchFile = (url: string) =>
    request<Blob>({url, responseType: 'blob', timeout: FILE_TIMEOUT});

  return {
    request,
    fetchFile,
    /** A URI for a picture that stays in memory only. */
    download: async (url: string) => dataUri(await fetchFile(url)),
    async upload<Reply = unknown>({
      fields = {},
      fileUri,
      mimeType,
      ...call
    }: Upload<Reply>) {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        data.append(name, value);
      }
      data.append('file', await photos.formPart(fileUri, mimeType));
      return request({timeout: FILE_TIMEOUT, ...call, data});
    },

    setTokens,
    refreshToken: () => tokens?.refreshToken,
    /** Takes up the stored sign-in; false when there is none. */
    async resume() {
      const stored = await secret.read();
      tokens = stored ? tokensSchema.parse(JSON.parse(stored)) : null;
      return tokens !== null;
    },
  };
}

export type Backend = ReturnType<typeof createBackend>;
