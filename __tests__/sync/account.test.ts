import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startServer} from '../server/support';
import {overHttp, photoNames} from '../support/platform';
import {converge, newPhone, routeOf, serverError, until} from './support';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

const tokensOn = phone => JSON.parse(phone.disk.settings.get('secret'));
const endSignIn = phone =>
  server.post('/auth/sign-out', {refreshToken: tokensOn(phone).refreshToken});
const expireAccessTokens = () => server.advance(16 * 60_000);

async function phoneWithRecords() {
  const phone = await newPhone(server);
  await phone.addImage(await phone.addClient({name: 'Asha'}));
  await phone.records.typing.set('form', 'Asha');
  await converge(phone);
  return phone;
}

function assertWiped(phone) {
  assert.equal(phone.status(), 'signedOut');
  assert.deepEqual([photoNames(phone.disk), tokensOn(phone)], [[], null]);
  assert.doesNotMatch(phone.disk.database.serialize().toString(), /Asha/);
}

test('calls that meet an old access token share one refresh', async () => {
  const phone = await newPhone(server);
  expireAccessTokens();
  await Promise.all([1, 2, 3].map(() => phone.backend.request({url: '/me'})));
  assert.equal(
    phone.requests.filter(route => route === 'POST /auth/refresh').length,
    1,
  );
});

test('a lost refresh reply signs nobody out', async () => {
  let phone = await newPhone(server);
  expireAccessTokens();
  phone.intercept = request =>
    routeOf(request) === 'POST /auth/refresh'
      ? overHttp(request).then(() => Promise.reject(new Error('lost')))
      : undefined;
  await assert.rejects(phone.sync.flush(), {code: 'offline'});
  phone = await phone.restart();
  await phone.sync.flush();
  assert.equal(phone.status(), 'signedIn');
});

test('three offline events sync after a refused refresh token and a new sign-in', async () => {
  let phone = await phoneWithRecords();
  const {email} = phone;
  const [{id: clientId}] = await phone.records.search('', 1);
  phone.setOnline(false);
  for (const title of ['One', 'Two', 'Three']) {
    await phone.addEvent(clientId, {title});
  }
  await endSignIn(phone);
  phone.setOnline(true);
  await until(() => phone.status() === 'expired');

  phone = await phone.restart();
  assert.equal(phone.status(), 'expired');
  await assert.rejects(phone.signIn(server, 'other@example.com'), {
    code: 'other_account',
  });
  await phone.signIn(server, email);
  await until(async () => (await phone.sync.uploads()).length === 0);
  const other = await newPhone(server, email);
  assert.equal((await other.records.children('event', clientId)).length, 3);
});

test('signing out wipes the phone and ends the sign-in', async () => {
  const phone = await phoneWithRecords();
  const {refreshToken} = tokensOn(phone);
  await phone.account.signOut();
  assertWiped(phone);
  await until(
    async () =>
      (await server.post('/auth/refresh', {refreshToken})).status === 401,
  );

  await phone.signIn(server, 'next@example.com');
  await converge(phone);
  assert.deepEqual(await phone.names(), []);
});

test('a reply that arrives after signing out is not stored', async () => {
  const phone = await phoneWithRecords();
  let release;
  phone.intercept = request =>
    request.method === 'PUT'
      ? overHttp(request).then(
          reply => new Promise(resolve => (release = () => resolve(reply))),
        )
      : undefined;
  await phone.addClient({name: 'Asha'});
  await until(() => release);
  await phone.account.signOut();
  release();
  await server.get('/health');
  assertWiped(phone);
});

test('a wipe that is cut short anywhere ends with all of the records or none', async () => {
  for (let uses = 1; uses <= 4; uses++) {
    let phone = await phoneWithRecords();
    await phone.sync.stop();
    phone.killAfter(uses);
    await phone.account.signOut().catch(() => {});
    phone = await phone.restart();
    if (phone.status() === 'signedOut') {
      assertWiped(phone);
    } else {
      assert.deepEqual(
        [await phone.names(), photoNames(phone.disk).length],
        [['Asha'], 2],
      );
    }
  }
});

test('deleting the account wipes this phone, and the others when they next connect', async () => {
  const phone = await phoneWithRecords();
  const other = await newPhone(server, phone.email);
  await phone.account.erase();
  assertWiped(phone);
  other.foreground();
  await until(() => other.status() === 'signedOut');
  assertWiped(other);
});

test('a deletion whose reply is an error can be repeated', async () => {
  const phone = await phoneWithRecords();
  phone.intercept = request =>
    request.method === 'DELETE'
      ? overHttp(request).then(() => serverError())
      : undefined;
  await assert.rejects(phone.account.erase(), {code: 'internal'});
  await phone.sync.now();
  assert.equal(phone.status(), 'signedIn');

  phone.intercept = undefined;
  await phone.account.erase();
  assertWiped(phone);
});

test('a deleted account’s records never pass to a new account of the same address', async () => {
  const phone = await phoneWithRecords();
  await endSignIn(phone);
  phone.foreground();
  await until(() => phone.status() === 'expired');
  await (await server.signIn(phone.email)).delete('/account');

  await phone.signIn(server, phone.email);
  await converge(phone);
  assert.deepEqual([await phone.names(), photoNames(phone.disk)], [[], []]);
  assert.deepEqual(await (await server.signIn(phone.email)).pullAll(), []);
});
