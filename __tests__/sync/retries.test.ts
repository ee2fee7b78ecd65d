import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startServer} from '../server/support';
import {overHttp} from '../support/platform';
import {
  converge,
  hotelPage,
  jsonReply,
  newPhone,
  routeOf,
  serverError,
  until,
} from './support';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const isPut = request => request.method === 'PUT';
const isBackoff = (milliseconds: number) => milliseconds !== 60_000;
const backoffs = phone =>
  [...phone.timers].map(timer => timer.milliseconds).filter(isBackoff);
const becomes = (phone, kind, id, state) =>
  until(async () => (await phone.stateOf(kind, id)) === state);

test('check 10: work saved offline survives a cold start and syncs on reconnecting', async () => {
  let phone = await newPhone(server);
  phone.setOnline(false);
  const clientId = await phone.addClient({name: 'Asha'});
  const imageId = await phone.addImage(clientId);
  const eventId = await phone.addEvent(clientId, {datePrecision: 'year'});
  const {email} = phone;

  phone = await phone.restart();
  phone.setOnline(false);
  assert.equal(phone.status(), 'signedIn');
  assert.equal(await phone.stateOf('image', imageId), 'uploading');
  assert.equal(await phone.stateOf('event', eventId), 'local');
  await until(() => phone.sync.status.getState().problem);

  phone.setOnline(true);
  await becomes(phone, 'image', imageId, 'synced');
  await becomes(phone, 'event', eventId, 'synced');
  const other = await newPhone(server, email);
  assert.equal(
    (await other.records.get('event', eventId)).datePrecision,
    'year',
  );
});

const passingFailures = {
  'no connection': () => Promise.reject(new Error('timeout')),
  500: () => serverError(),
  'a full server disk': () => serverError(507),
  408: () => serverError(408),
  429: () => serverError(429),
  'a Wi-Fi page': () => hotelPage(),
  'a Wi-Fi page with status 403': () => hotelPage(403),
  'a Wi-Fi page with status 401': () => hotelPage(401),
  'JSON that is not the API’s': () => jsonReply(200, {ok: true}),
};

for (const [failure, reply] of Object.entries(passingFailures)) {
  test(`${failure} is retried after 5 s, 30 s, 2 min, then every 10 min`, async () => {
    const phone = await newPhone(server);
    let attempts = 0;
    phone.intercept = request =>
      isPut(request) && ++attempts <= 5 ? reply() : undefined;
    const id = await phone.addClient();

    for (const [index, seconds] of [5, 30, 120, 600, 600].entries()) {
      await until(() => backoffs(phone).length > 0);
      assert.deepEqual(
        [attempts, backoffs(phone)],
        [index + 1, [seconds * 1000]],
      );
      assert.equal(await phone.stateOf('client', id), 'local');
      phone.fireTimers(isBackoff);
    }
    await becomes(phone, 'client', id, 'synced');
    assert.equal(phone.status(), 'signedIn');
  });
}

test('a refusal holds back only what depends on it, until it is retried', async () => {
  const phone = await newPhone(server);
  const refusal = {code: 'limit_reached', message: 'Too many photos.'};
  phone.intercept = request =>
    routeOf(request).startsWith('PUT /images')
      ? jsonReply(409, refusal)
      : undefined;
  const clientId = await phone.addClient();
  const imageId = await phone.addImage(clientId);
  const lineId = await phone.addLine(imageId);
  const eventId = await phone.addEvent(clientId);
  await phone.sync.flush();

  assert.equal(await phone.stateOf('image', imageId), 'failed');
  assert.equal(await phone.stateOf('line', lineId), 'local');
  assert.equal(await phone.stateOf('event', eventId), 'synced');
  assert.equal((await phone.sync.uploads())[0].failure, refusal.message);
  assert.equal(
    phone.requests.filter(route => route.startsWith('PUT /images')).length,
    1,
  );

  phone.intercept = undefined;
  await phone.sync.retry(imageId);
  await becomes(phone, 'line', lineId, 'synced');
});

test('one record that the server keeps failing on does not hold up the others', async () => {
  const phone = await newPhone(server);
  phone.intercept = request =>
    request.body?.includes('Unlucky') ? serverError() : undefined;
  await phone.addClient({name: 'Unlucky'});
  await becomes(
    phone,
    'client',
    await phone.addClient({name: 'Asha'}),
    'synced',
  );
  assert.equal((await phone.sync.counts()).records, 1);
});

test('notes never wait behind a photo or a face', async () => {
  const phone = await newPhone(server);
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.intercept = request =>
    /multipart/.test(request.headers['Content-Type'])
      ? held.then(() => overHttp(request))
      : undefined;
  const clientId = await phone.addClient();
  await phone.records.setFace(clientId, phone.photo());
  const imageId = await phone.addImage(clientId);
  await phone.edit('client', clientId, {contextNotes: 'Urgent'});

  const account = await server.signIn(phone.email);
  await until(
    async () => (await account.pullAll())[0]?.fields.contextNotes === 'Urgent',
  );
  assert.equal(await phone.stateOf('image', imageId), 'uploading');
  release();
  await becomes(phone, 'image', imageId, 'synced');
});

test('an acknowledgement that cannot be stored is not shown as synced', async () => {
  const phone = await newPhone(server);
  phone.intercept = request => {
    phone.disk.full ||= isPut(request);
  };
  const id = await phone.addClient();
  await until(() => backoffs(phone).length > 0);
  assert.equal(await phone.stateOf('client', id), 'local');
  assert.match(
    Object.values(phone.sync.status.getState().delays)[0],
    /no space left/,
  );

  phone.intercept = undefined;
  phone.disk.full = false;
  await converge(phone);
  assert.equal(await phone.stateOf('client', id), 'synced');
});

test('a phone pulls each minute and on coming to the foreground', async () => {
  const phone = await newPhone(server);
  const account = await server.signIn(phone.email);
  await account.addClient({name: 'One'});
  phone.fireTimers(milliseconds => milliseconds === 60_000);
  await until(async () => (await phone.names()).length === 1);
  await account.addClient({name: 'Two'});
  phone.foreground();
  await until(async () => (await phone.names()).length === 2);
});
