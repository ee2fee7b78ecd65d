import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {forgetExpired} from '../../server/housekeeping';
import {day, hour, minute} from '../../server/rates';
import {caller, ok, refused, serverFor, times} from './support';

const email = 'asha@example.com';
const another = (code: string) => (code === '000000' ? '000001' : '000000');

async function withCode(server) {
  ok(await server.post('/auth/code', {email}));
  const code = server.codeFor(email);
  return {
    code,
    right: () => server.post('/auth/verify', {email, code}),
    wrong: () => server.post('/auth/verify', {email, code: another(code)}),
  };
}

test('a code signs in once, however the address and digits were typed', async t => {
  const server = await serverFor(t);
  const sent = await server.post('/auth/code', {email: ' Asha@Example.COM '});
  assert.deepEqual(sent.body, {delivery: 'terminal'});
  const code = server.codeFor(email);
  const devanagari = code.replace(/\d/g, digit => '०१२३४५६७८९'[digit]);

  const replies = await times(4, () =>
    server.post('/auth/verify', {email, code: devanagari}),
  );
  const [signedIn, ...others] = replies.sort((a, b) => a.status - b.status);
  assert.equal(ok(signedIn).practitioner.email, email);
  assert.equal(signedIn.body.practitioner.displayName, '');
  others.forEach(reply => refused(reply, 401, 'wrong_code'));
  assert.equal((await server.signIn(email)).id, signedIn.body.practitioner.id);
});

test('a code dies after five guesses or ten minutes', async t => {
  const server = await serverFor(t);
  const guessed = await withCode(server);
  await times(5, guessed.wrong);
  refused(await guessed.right(), 401, /Ask for a new one/);

  const late = await withCode(server);
  server.advance(10 * minute);
  refused(await late.right(), 401, /expired/);

  const lastChance = await withCode(server);
  await times(4, lastChance.wrong);
  ok(await lastChance.right());
});

test('neither codes nor tokens are stored as they were given', async t => {
  const server = await serverFor(t);
  const user = await server.signIn();
  const {code} = await withCode(server);
  const {db} = server.services;
  const stored = JSON.stringify([
    await db.selectFrom('codes').select(['emailHash', 'codeHash']).execute(),
    await db.selectFrom('tokens').select('hash').execute(),
  ]);
  for (const secret of [code, email, user.accessToken, user.refreshToken]) {
    assert.ok(!stored.includes(secret));
  }
});

test('an address gets ten codes an hour, and others are not held up', async t => {
  const server = await serverFor(t);
  const replies = await times(11, () => server.post('/auth/code', {email}));
  const late = replies.filter(reply => reply.status !== 200);
  assert.equal(late.length, 1);
  refused(late[0], 429, /10 codes an hour/);
  assert.ok(Number(late[0].headers.get('retry-after')) > 0);
  await server.signIn('other@example.com');
  server.advance(hour);
  await server.signIn(email);
});

test('twenty wrong guesses close an address for a day, even past a restart, but end no sign-in', async t => {
  const first = await serverFor(t);
  const user = await first.signIn(email);
  for (let round = 0; round < 4; round++) {
    await times(5, (await withCode(first)).wrong);
  }
  await first.close();

  const server = await serverFor(t, {env: first.env});
  refused(await (await withCode(server)).right(), 429, /20 wrong codes a day/);
  ok(await caller(server.url, user.accessToken).get('/me'));
  server.advance(day);
  ok(await (await withCode(server)).right());
});

test('an access token lasts fifteen minutes, and the two tokens cannot swap jobs', async t => {
  const server = await serverFor(t);
  const {accessToken, refreshToken, ...user} = await server.signIn();
  refused(await caller(server.url, refreshToken).get('/me'), 401, 'signed_out');
  refused(
    await server.post('/auth/refresh', {refreshToken: accessToken}),
    401,
    'signed_out',
  );

  server.advance(15 * minute);
  refused(await user.get('/me'), 401, 'signed_out');
  await forgetExpired(server.services);
  assert.equal(
    (await server.services.db.selectFrom('tokens').select('hash').execute())
      .length,
    1,
  );
  const fresh = ok(await server.post('/auth/refresh', {refreshToken}));
  ok(await caller(server.url, fresh.accessToken).get('/me'));
});

test('refresh tokens rotate, and lost or late replies sign nobody out', async t => {
  const server = await serverFor(t);
  const refresh = ({refreshToken}) =>
    server.post('/auth/refresh', {refreshToken});
  const first = await server.signIn();
  const lost = ok(await refresh(first));
  const received = ok(await refresh(first));
  ok(await refresh(first));

  const next = ok(await refresh(received));
  refused(await refresh(first), 401, 'signed_out');
  refused(await refresh(lost), 401, 'signed_out');
  ok(await refresh(next));
});

test('signing out ends that sign-in only, and can be repeated', async t => {
  const server = await serverFor(t);
  const [phone, tablet] = [
    await server.signIn(email),
    await server.signIn(email),
  ];
  const {refreshToken} = phone;
  ok(await server.post('/auth/sign-out', {refreshToken}));
  ok(await server.post('/auth/sign-out', {refreshToken}));
  refused(await phone.get('/me'), 401, 'signed_out');
  refused(
    await server.post('/auth/refresh', {refreshToken}),
    401,
    'signed_out',
  );
  ok(await tablet.get('/me'));
});

test('requests are counted by account, and by address only when not signed in', async t => {
  const server = await serverFor(t, {
    env: {RATE_LIMIT_PER_MINUTE: '3'},
    config: {addressRequestsPerMinute: 4},
  });
  const [busy, calm] = [await server.signIn(), await server.signIn()];
  refused(await server.get('/me'), 429, /4 requests a minute/);
  (await times(3, () => busy.get('/me'))).forEach(ok);
  refused(await busy.get('/me'), 429, /3 requests a minute/);
  ok(await calm.get('/me'));
  ok(await server.get('/health'));
  server.advance(minute);
  ok(await busy.get('/me'));
});

test('a forwarded address counts only behind a trusted proxy', async t => {
  for (const [env, second] of [
    [{}, 429],
    [{TRUST_PROXY: '127.0.0.1'}, 401],
  ]) {
    const {url} = await serverFor(t, {
      env,
      config: {addressRequestsPerMinute: 1},
    });
    const from = (address: string) =>
      fetch(`${url}/me`, {headers: {'x-forwarded-for': address}});
    assert.equal((await from('192.0.2.1')).status, 401);
    assert.equal((await from('192.0.2.2')).status, second);
  }
});

test('codes go by mail when it is set up, and an outage is named and costs no allowance', async t => {
  const mails = [];
  let isDown = true;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(isDown ? new Error('Closed') : null),
    async onData(stream, {envelope}, done) {
      mails.push({to: envelope.rcptTo[0].address, text: await text(stream)});
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const server = await serverFor(t, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Palms <codes@example.com>',
    },
  });

  for (const reply of await times(10, () =>
    server.post('/auth/code', {email}),
  )) {
    refused(reply, 503, 'mail_unavailable');
  }
  isDown = false;
  assert.deepEqual(ok(await server.post('/auth/code', {email})), {
    delivery: 'mail',
  });
  assert.equal(mails[0].to, email);
  const [, code] = /code is (\d{6})/.exec(mails[0].text);
  ok(await server.post('/auth/verify', {email, code}));
  assert.doesNotMatch(server.log.join('\n'), new RegExp(`${email}|${code}`));
});
