import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setImmediate as tick} from 'node:timers/promises';
import {createServices} from '../../src/services';
import {
  newDisk,
  overHttp,
  preparedPhoto,
  testPlatform,
  type Network,
  type Request,
} from '../support/platform';
import {tinyJpeg} from '../support/tinyJpeg';

export const jsonReply = (status: number, body: object) => ({
  status,
  headers: {'content-type': 'application/json'},
  body: Buffer.from(JSON.stringify(body)),
});
export const serverError = (status = 500) =>
  jsonReply(status, {code: 'internal', message: 'The server had a problem.'});
export const hotelPage = (status = 200) => ({
  status,
  headers: {'content-type': 'text/html'},
  body: Buffer.from('<h1>Welcome to our Wi-Fi</h1>'),
});

export const routeOf = ({method, url}: Request) =>
  `${method} ${new URL(url).pathname}`;

export async function until(condition: () => unknown) {
  const end = Date.now() + 30_000;
  while (!(await condition())) {
    assert.ok(Date.now() < end, `Never happened: ${condition}`);
    await tick();
  }
}

export const somePoints = [
  {x: 0.5, y: 0.2},
  {x: 0.5, y: 0.5},
];

/** The app's real services on a disk. Set `intercept` to meddle with its requests. */
export async function launch(
  url: string,
  disk = newDisk(),
  network = overHttp,
  overrides = {},
) {
  const requests: string[] = [];
  const device = testPlatform(disk, url, request => {
    requests.push(routeOf(request));
    return phone.intercept?.(request) ?? network(request);
  });
  const platform = {...device.platform, ...overrides};
  const services = createServices(platform);
  const {records, sync, account} = services;
  const add = async (kind, fields) => {
    const id = platform.newId();
    await records.save({kind, id, fields});
    return id;
  };

  const phone = {
    ...services,
    ...device,
    disk,
    requests,
    intercept: undefined as (request: Request) => ReturnType<Network> | void,
    status: () => account.session.getState().status,
    photo: (fields = {}) => preparedPhoto(disk, tinyJpeg, fields),
    edit: (kind, id, fields, opened?) =>
      records.save({kind, id, fields, opened}),
    addClient: (fields = {}) => add('client', fields),
    addEvent: (clientId, fields = {}) =>
      add('event', {clientId, date: '2015-01-01', ...fields}),
    addLine: (palmImageId, fields = {}) =>
      add('line', {palmImageId, points: somePoints, ...fields}),
    addImage: async (clientId, fields = {}) =>
      (await records.addPhoto(phone.photo(fields), {clientId})).imageId,
    remove: async (kind, id) =>
      sync.remove(kind, id, await sync.prepareRemoval(kind, id)),
    names: async (query = '') =>
      (await records.search(query, 10_000)).map(({name}) => name),
    stateOf: async (kind, id) => (await records.get(kind, id))?.syncState,
    async signIn(server, email: string) {
      await account.sendCode(email);
      await account.signIn(email, server.codeFor(email));
    },
    /** Kills the app and starts it again. */
    restart() {
      device.kill();
      return launch(url, disk, network);
    },
  };
  services.watchConnection();
  await account.start();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof launch>>;

export async function newPhone(server, email = `${randomUUID()}@example.com`) {
  const phone = await launch(server.url);
  await phone.signIn(server, email);
  await phone.sync.flush();
  return Object.assign(phone, {email});
}

/** Each sends all it has, then each takes in the others' work. */
export async function converge(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) {
    phone.setOnline(true);
    await phone.sync.flush();
  }
}

/** Every record that a phone's screens can reach. */
export async function shownOn({records}: Phone) {
  const shown = [{kind: 'profile', ...(await records.profile())}];
  async function visit(kind, record, childKinds) {
    shown.push({kind, ...record});
    for (const childKind of childKinds) {
      for (const child of await records.children(childKind, record.id)) {
        await visit(childKind, child, childKind === 'image' ? ['line'] : []);
      }
    }
  }
  for (const {id} of await records.search('', 100_000)) {
    await visit('client', await records.get('client', id), ['image', 'event']);
  }
  return shown;
}

export const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));
