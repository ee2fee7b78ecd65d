import type {AxiosAdapter} from 'axios';
import Sqlite from 'better-sqlite3';
import {randomUUID} from 'node:crypto';
import {request as httpRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import type {Platform} from '../../src/services/device/platformTypes';

export type Request = {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: Buffer;
};
export type Reply = {status: number; headers: object; body: Buffer};
export type Network = (request: Request) => Promise<Reply>;

export const overHttp: Network = ({url, body, ...options}) =>
  new Promise((resolve, reject) => {
    httpRequest(url, {...options, agent: false}, reply =>
      buffer(reply).then(
        content =>
          resolve({
            status: reply.statusCode,
            headers: reply.headers,
            body: content,
          }),
        reject,
      ),
    )
      .on('error', reject)
      .end(body);
  });

async function toRequest(config): Promise<Request> {
  const url = new URL(config.url, config.baseURL);
  for (const [name, value] of Object.entries(config.params ?? {})) {
    if (value !== undefined && value !== null) {
      url.searchParams.set(name, String(value));
    }
  }
  const headers = {...config.headers.toJSON(true)};
  let body =
    typeof config.data === 'string' ? Buffer.from(config.data) : undefined;
  if (config.data instanceof FormData) {
    const encoded = new Response(config.data);
    headers['Content-Type'] = encoded.headers.get('content-type');
    body = Buffer.from(await encoded.arrayBuffer());
  }
  return {method: config.method.toUpperCase(), url: url.href, headers, body};
}

const adapterOver =
  (network: Network): AxiosAdapter =>
  async config => {
    let abort;
    const {status, headers, body} = await new Promise<Reply>(
      (resolve, reject) => {
        abort = () => reject(new Error('aborted'));
        config.signal?.addEventListener('abort', abort);
        toRequest(config).then(network).then(resolve, reject);
      },
    ).finally(() => config.signal?.removeEventListener('abort', abort));
    const data =
      config.responseType === 'blob'
        ? new Blob([body], {type: headers['content-type']})
        : body.toString();
    return {status, statusText: '', headers, data, config};
  };

/** All that outlives the app being killed. */
export const newDisk = (database = new Sqlite(':memory:')) => ({
  database,
  /** By URI: the photo folder's files and temporary ones. */
  files: new Map<string, Uint8Array>(),
  settings: new Map<string, string | null>(),
  full: false,
});
type Disk = ReturnType<typeof newDisk>;

const FOLDER = 'file:///photos/';
export const photoNames = (disk: Disk) =>
  [...disk.files.keys()]
    .filter(uri => uri.startsWith(FOLDER))
    .map(uri => uri.slice(FOLDER.length));

/** A photo as the camera or picker hands it over, in temporary files. */
export function preparedPhoto(disk: Disk, bytes: Uint8Array, fields = {}) {
  const [uri, thumbUri] = [0, 1].map(() => `file:///cache/${randomUUID()}`);
  disk.files.set(uri, bytes).set(thumbUri, bytes);
  return {
    uri,
    thumbUri,
    width: 300,
    height: 400,
    takenAt: '2024-01-15T10:00:00+05:30',
    dateGuessed: false,
    source: 'camera' as const,
    ...fields,
  };
}

/**
 * One run of the app on a disk: real SQLite, files in memory, and timers that
 * fire only when told. After `kill` it can touch neither disk nor network.
 */
export function testPlatform(disk: Disk, url: string, network = overHttp) {
  const timers = new Set<{milliseconds: number; task: () => void}>();
  const statements = new Map();
  let watcher;
  let online = true;
  let lifeLeft = Infinity;

  function kill() {
    lifeLeft = 0;
    if (disk.database.inTransaction) {
      disk.database.exec('ROLLBACK');
    }
  }
  const whileAlive =
    task =>
    async (...args) => {
      if (lifeLeft > 0 && --lifeLeft === 0) {
        kill();
      }
      if (lifeLeft === 0) {
        throw new Error('killed');
      }
      return task(...args);
    };
  const setting = (name: string, initial = null) => ({
    read: whileAlive(() => disk.settings.get(name) ?? initial),
    write: whileAlive(value => disk.settings.set(name, value)),
  });
  function needSpace() {
    if (disk.full) {
      throw new Error('database or disk is full');
    }
  }
  function putFile(name: string, bytes: Uint8Array) {
    needSpace();
    disk.files.set(FOLDER + name, bytes);
  }

  const platform: Platform = {
    openDatabase: async () => ({
      run: whileAlive((sql, params) => {
        if (sql === 'COMMIT') {
          needSpace();
        }
        if (!statements.has(sql)) {
          statements.set(sql, disk.database.prepare(sql));
        }
        const statement = statements.get(sql);
        return statement.reader
          ? statement.all(...params)
          : (statement.run(...params), []);
      }),
      destroy: whileAlive(() => {
        statements.clear();
        disk.database.close();
        disk.database = new Sqlite(':memory:');
      }),
    }),
    photos: {
      copyIn: whileAlive((name, uri) => putFile(name, disk.files.get(uri))),
      write: async (name, blob) =>
        whileAlive(putFile)(name, new Uint8Array(await blob.arrayBuffer())),
      uriOf: whileAlive(name =>
        disk.files.has(FOLDER + name) ? FOLDER + name : null,
      ),
      remove: whileAlive(name => disk.files.delete(FOLDER + name)),
      clear: whileAlive(() =>
        photoNames(disk).forEach(name => disk.files.delete(FOLDER + name)),
      ),
      removeTemporary: whileAlive(uri => disk.files.delete(uri)),
      formPart: whileAlive(
        (uri, type) => new Blob([disk.files.get(uri)], {type}),
      ),
    },
    secret: setting('secret'),
    serverAddress: setting('server', url),
    watchConnection(next) {
      watcher = next;
      watcher.onOnline(online);
      return () => (watcher = undefined);
    },
    newId: randomUUID,
    now: () => new Date(),
    after(milliseconds, task) {
      const timer = {milliseconds, task};
      timers.add(timer);
      return () => timers.delete(timer);
    },
    transport: adapterOver(
      whileAlive(request =>
        online ? network(request) : Promise.reject(new Error('offline')),
      ),
    ),
  };

  return {
    platform,
    timers,
    kill,
    /** Dies in the middle of something: at the nth use of disk or network from now. */
    killAfter: (uses: number) => (lifeLeft &&= uses),
    isDead: () => lifeLeft === 0,
    setOnline(value: boolean) {
      online = value;
      watcher?.onOnline(value);
    },
    foreground: () => watcher?.onForeground(),
    fireTimers(due = (_milliseconds: number) => true) {
      for (const timer of [...timers].filter(each => due(each.milliseconds))) {
        if (timers.delete(timer)) {
          timer.task();
        }
      }
    },
  };
}
