import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, startServer} from '../server/support';
import {converge, newPhone, routeOf, serverError, until} from './support';

async function setUp(t) {
  const server = await startServer();
  t.after(() => server.close());
  const phone = await newPhone(server);
  const clientId = await phone.addClient();
  const imageId = await phone.addImage(clientId);
  const onlooker = await server.signIn();
  async function poolSize() {
    await server.services.jobs.runDue();
    return ok(await onlooker.get('/pool')).items.length;
  }
  const isOn = async () =>
    (await phone.records.get('client', clientId)).contributeEnabled;
  return {server, phone, clientId, imageId, poolSize, isOn};
}

test('turning on needs a connection and is never queued', async t => {
  const {phone, clientId, poolSize, isOn} = await setUp(t);
  phone.setOnline(false);
  await assert.rejects(phone.records.setContribution(clientId, true), {
    code: 'offline',
  });
  await converge(phone);
  assert.deepEqual([await isOn(), await poolSize()], [false, 0]);
});

test('turning on waits until keeping a photo out has been acknowledged', async t => {
  const {phone, clientId, imageId, poolSize, isOn} = await setUp(t);
  await phone.addImage(clientId);
  await converge(phone);
  phone.intercept = request =>
    routeOf(request).startsWith('PUT /images') ? serverError() : undefined;
  await phone.edit('image', imageId, {keepOutOfPool: true});
  await assert.rejects(phone.records.setContribution(clientId, true), {
    code: 'unsent_work',
  });

  phone.intercept = undefined;
  await phone.records.setContribution(clientId, true);
  assert.equal(await isOn(), true);
  await until(async () => (await poolSize()) === 1);
});

test('turning on does not cover a photo that the practitioner has not seen', async t => {
  const {server, phone, clientId, poolSize} = await setUp(t);
  await converge(phone);
  const other = await newPhone(server, phone.email);
  await other.addImage(clientId);
  await converge(other);
  await assert.rejects(phone.records.setContribution(clientId, true), {
    code: 'changed',
  });
  assert.equal(await poolSize(), 0);
});

const withdrawals = {
  'turning off': (records, clientId) =>
    records.setContribution(clientId, false),
  'withdrawing all': records => records.withdrawAll(),
};

for (const [name, withdraw] of Object.entries(withdrawals)) {
  test(`${name} works offline, goes first and holds back the client’s photos`, async t => {
    const {phone, clientId, poolSize, isOn} = await setUp(t);
    await phone.records.setContribution(clientId, true);
    await until(async () => (await poolSize()) === 1);
    phone.setOnline(false);
    await phone.addClient();
    const laterPhoto = await phone.addImage(clientId);
    await withdraw(phone.records, clientId);
    await assert.rejects(phone.sync.flush());
    assert.deepEqual(
      [await isOn(), await phone.records.withdrawalPending(clientId)],
      [false, true],
    );

    phone.requests.length = 0;
    phone.intercept = ({url}) =>
      /contribute|withdraw/.test(url) ? serverError() : undefined;
    await converge(phone);
    assert.match(
      phone.requests.find(route => !route.startsWith('GET')),
      /contribute|withdraw/,
    );
    assert.ok(!phone.requests.includes(`PUT /images/${laterPhoto}`));

    phone.intercept = undefined;
    await converge(phone);
    assert.deepEqual(
      [await isOn(), await phone.records.withdrawalPending(), await poolSize()],
      [false, false, 0],
    );
    assert.equal(await phone.stateOf('image', laterPhoto), 'synced');
  });
}

test('a photo that is kept out while it waits never reaches the pool', async t => {
  const {phone, clientId} = await setUp(t);
  await phone.records.setContribution(clientId, true);
  phone.setOnline(false);
  const imageId = await phone.addImage(clientId);
  await phone.edit('image', imageId, {keepOutOfPool: true});
  await assert.rejects(phone.sync.flush());
  const uploads = [];
  phone.intercept = ({headers, body}) => {
    if (/multipart/.test(headers['Content-Type'])) {
      uploads.push(body.toString());
    }
  };
  await converge(phone);
  assert.match(uploads[0], /"keepOutOfPool":true/);
});

for (const moment of ['PUT /images', '/contribute']) {
  test(`cancelling during ${moment} leaves nothing shared`, async t => {
    const {phone, clientId, poolSize, isOn} = await setUp(t);
    phone.intercept = () => serverError();
    await phone.addImage(clientId);
    const attempt = new AbortController();
    phone.intercept = request => {
      if (routeOf(request).includes(moment)) {
        attempt.abort();
      }
    };
    await phone.records.setContribution(clientId, true, attempt.signal);
    await converge(phone);
    assert.ok(attempt.signal.aborted);
    assert.deepEqual([await isOn(), await poolSize()], [false, 0]);
  });
}
