import axios, {type AxiosRequestConfig} from 'axios';
import type {z} from 'zod';
import {Problem} from '../../utils/problem';
import type {Platform} from '../device/platformTypes';
import {failureOf, unreachable} from './failures';

export type Call<Reply = unknown> = Pick<
  AxiosRequestConfig,
  'method' | 'data' | 'params' | 'timeout' | 'responseType' | 'signal'
> & {url: string; schema?: z.ZodType<Reply>};

const TIMEOUT = 30_000;

/** An error's body arrives as a blob when a file was asked for. */
async function errorBody(data: unknown) {
  return data instanceof Blob
    ? new Response(data).json().catch(() => null)
    : data;
}

/** Makes one call, and throws a `Problem` for anything but the expected reply. */
export function createHttp({transport, serverAddress}: Platform) {
  const client = axios.create({
    timeout: TIMEOUT,
    validateStatus: null,
    ...(transport && {adapter: transport}),
  });

  return async function send<Reply>(
    {schema, ...config}: Call<Reply> & {baseURL?: string},
    accessToken?: string,
  ): Promise<Reply> {
    const baseURL = config.baseURL ?? (await serverAddress.read());
    if (!baseURL) {
      throw new Problem('no_server', 'Set the server address first.');
    }
    const {status, data, headers} = await client
      .request<unknown>({
        ...config,
        baseURL,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          // Left alone, axios labels a POST without a body as URL-encoded.
          ...(config.data === undefined && {'Content-Type': false}),
        },
      })
      .catch(() => {
        throw unreachable();
      });
    if (status >= 300) {
      throw failureOf(status, await errorBody(data));
    }
    const reply = schema?.safeParse(data) ?? {success: true, data};
    if (!reply.success || /html/.test(String(headers['content-type']))) {
      throw unreachable(status);
    }
    return reply.data as Reply;
  };
}

export type Http = ReturnType<typeof createHttp>;
