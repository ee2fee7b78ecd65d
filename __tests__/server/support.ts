import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {TestContext} from 'node:test';
import pg from 'pg';
import {S3mini} from 's3mini';
import {buildApp} from '../../server/app';
import {readConfig, type Config} from '../../server/config';

const scratch = mkdtempSync(path.join(tmpdir(), 'palmistry-test-'));
process.on('exit', () => rmSync(scratch, {recursive: true, force: true}));

export const newFolder = () => mkdtempSync(path.join(scratch, 'data-'));

/** True when .ci/storage has started PostgreSQL and an S3 server for these tests. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Settings for an empty store: SQLite and a folder, or a new database and bucket. */
export async function newStorage(): Promise<Record<string, string>> {
  const env = {DATA_DIR: newFolder()};
  if (!onPostgres) {
    return env;
  }
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  const storage = {
    ...env,
    DATABASE_URL: new URL(name, process.env.TEST_DATABASE_URL).href,
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  };
  await new S3mini(readConfig(storage).s3).createBucket();
  return storage;
}

/** A multipart body. Objects become JSON parts; `file` goes last. */
export function form(fields, file: Uint8Array, name = 'photo.jpg', type = '') {
  const data = new FormData();
  for (const [key, value] of Object.entries(fields)) {
    data.append(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  data.append('file', new Blob([file], {type}), name);
  return data;
}

/** Calls to a server. A reply is `{status, headers, body}`, with JSON parsed and other bodies as Buffers. */
export function caller(url: string, token?: string) {
  const call = (method: string) => async (route: string, data?: unknown) => {
    const isJson = data !== undefined && !(data instanceof FormData);
    const reply = await fetch(url + route, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(data) : data,
    });
    const body = reply.headers.get('content-type')?.includes('json')
      ? await reply.json()
      : Buffer.from(await reply.arrayBuffer());
    return {status: reply.status, headers: reply.headers, body};
  };
  return {
    get: call('GET'),
    put: call('PUT'),
    post: call('POST'),
    delete: call('DELETE'),
  };
}

/** The body of a reply that must have succeeded. */
export function ok(reply) {
  assert.ok(
    reply.status < 300,
    `${reply.status} ${JSON.stringify(reply.body)}`,
  );
  return reply.body;
}

/** The latest code for an address among a server's printed lines. */
export const codeIn = (lines: string[], email: string) =>
  lines
    .findLast(line => line.startsWith(`Sign-in code for ${email}: `))
    ?.slice(-6);

/** Calls as a signed-in practitioner. */
export function asPractitioner(url: string, signIn) {
  const api = caller(url, signIn.accessToken);
  const create =
    (route: string) =>
    async (body, id: string = randomUUID()) =>
      ok(await api.put(`${route}/${id}`, body));
  return {
    ...api,
    ...signIn,
    id: signIn.practitioner.id,
    email: signIn.practitioner.email,
    addClient: (fields = {}, id?: string) => create('/clients')(fields, id),
    addEvent: (clientId: string, fields = {}) =>
      create('/events')({clientId, date: '2015-01-01', ...fields}),
    addImage: (clientId: string, file: Uint8Array, fields = {}, id?: string) =>
      create('/images')(form({record: {clientId, ...fields}}, file), id),
    addLine: (palmImageId: string, fields = {}) =>
      create('/lines')({
        palmImageId,
        points: [
          {x: 0.5, y: 0.2},
          {x: 0.5, y: 0.5},
        ],
        ...fields,
      }),
    /** Every row after a cursor, through all pages. */
    async pullAll(cursor = 0) {
      const rows = [];
      for (let more = true; more;) {
        const page = ok(await api.get(`/sync?after=${cursor}`));
        rows.push(...page.rows);
        ({cursor, more} = page);
      }
      return rows;
    },
  };
}

export async function signInAt(
  url: string,
  codeFor: (email: string) => string | Promise<string>,
  email = `${randomUUID()}@example.com`,
) {
  ok(await caller(url).post('/auth/code', {email}));
  const code = await codeFor(email);
  const signIn = ok(await caller(url).post('/auth/verify', {email, code}));
  return asPractitioner(url, signIn);
}

/**
 * The real server on a free port. Give another server's `env` to share its storage,
 * and `config` for what has no setting, such as `addressRequestsPerMinute`.
 */
export async function startServer({
  env = {},
  config = {},
}: {env?: Record<string, string>; config?: Partial<Config>} = {}) {
  env = {PORT: '0', ...(env.DATA_DIR ? {} : await newStorage()), ...env};
  const log: string[] = [];
  let skew = 0;
  const app = await buildApp(
    {...readConfig(env), ...config},
    {log: line => log.push(line), now: () => Date.now() + skew},
  );
  const url = await app.listen({port: Number(env.PORT), host: '127.0.0.1'});
  const codeFor = (email: string) => codeIn(log, email);
  return {
    ...caller(url),
    app,
    url,
    env,
    log,
    services: app.services,
    codeFor,
    signIn: (email?: string) => signInAt(url, codeFor, email),
    /** Moves the server's clock forward. */
    advance(ms: number) {
      skew += ms;
    },
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
    },
  };
}

/** A server that stops when the test ends. */
export async function serverFor(
  t: TestContext,
  options?: Parameters<typeof startServer>[0],
) {
  const server = await startServer(options);
  t.after(server.close);
  return server;
}

/** A server, and a practitioner with one client. */
export async function practiceFor(
  t: TestContext,
  options?: Parameters<typeof startServer>[0],
) {
  const server = await serverFor(t, options);
  const user = await server.signIn();
  return {server, user, client: await user.addClient({name: 'Asha Rao'})};
}

/** Asserts a refusal's status, and its code or message. */
export function refused(reply, status: number, what: string | RegExp) {
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  if (typeof what === 'string') {
    assert.equal(reply.body.code, what);
  } else {
    assert.match(reply.body.message, what);
  }
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Promise.all(Array.from({length: count}, (_, index) => make(index)));
