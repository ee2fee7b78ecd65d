import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {day} from '../../server/rates';
import {jpeg} from '../support/photos';
import {spawnServer} from './process';
import {
  asPractitioner,
  newStorage,
  ok,
  onPostgres,
  refused,
  serverFor,
  times,
} from './support';

const shared = {skip: !onPostgres && 'runs in .ci/storage'};

/** Processes started together on an empty store: two on PostgreSQL, one on SQLite. */
async function processesFor(t, settings = {}) {
  const env = {...(await newStorage()), ...settings};
  const servers = await times(onPostgres ? 2 : 1, () => spawnServer(env));
  t.after(() => Promise.all(servers.map(server => server.kill())));
  const user = await servers[0].signIn();
  return {servers, users: servers.map(({url}) => asPractitioner(url, user))};
}

test('with 32 writers, a puller misses no row', async t => {
  const {users} = await processesFor(t);
  const pulled = new Set();
  let cursor = 0;
  let written;
  const writing = times(32, async writer => {
    const ids = [];
    for (let count = 0; count < 20; count++) {
      ids.push((await users[writer % users.length].addClient()).id);
    }
    return ids;
  }).finally(() => (written = true));

  for (let turn = 0, isLast = false; !isLast; turn++) {
    isLast = written;
    const page = ok(
      await users[turn % users.length].get(`/sync?after=${cursor}`),
    );
    page.rows.forEach(({id}) => pulled.add(id));
    cursor = page.cursor;
  }
  assert.deepEqual(pulled, new Set((await writing).flat()));
  assert.equal(cursor, 640);
});

test(
  'processes share codes, photos, sign-outs and allowances',
  shared,
  async t => {
    const {servers, users} = await processesFor(t, {
      RATE_LIMIT_PER_MINUTE: '20',
    });
    const image = await users[0].addImage(
      (await users[1].addClient()).id,
      await jpeg(),
    );
    ok(await users[1].get(`/files/${image.id}`));

    const successes = async (count, send) =>
      (await times(count, index => send(index % 2))).filter(
        ({status}) => status === 200,
      ).length;
    assert.equal(await successes(30, which => users[which].get('/me')), 17);

    const email = 'asha@example.com';
    ok(await servers[0].post('/auth/code', {email}));
    const code = await servers[0].codeFor(email);
    assert.equal(
      await successes(4, which =>
        servers[which].post('/auth/verify', {email, code}),
      ),
      1,
    );
    assert.equal(
      await successes(14, which => servers[which].post('/auth/code', {email})),
      9,
    );

    ok(
      await servers[0].post('/auth/sign-out', {
        refreshToken: users[0].refreshToken,
      }),
    );
    refused(await users[1].get('/me'), 401, 'signed_out');
  },
);

test('each job runs once however many servers look, and one that fails runs again', async t => {
  const first = await serverFor(t);
  const servers = [first, await serverFor(t, {env: first.env})];
  const done = [];
  let isBroken = true;
  const [queue] = servers.map(({services}) =>
    services.jobs.define('count', async (number: number) => {
      assert.ok(number !== 0 || !isBroken);
      done.push(number);
    }),
  );
  const runAll = () =>
    Promise.all(servers.map(({services}) => services.jobs.runDue()));

  await times(30, number => queue(first.services.db, number));
  await runAll();
  assert.equal(done.length, 29);
  isBroken = false;
  servers.forEach(server => server.advance(day));
  await runAll();
  assert.deepEqual(
    done.sort((a, b) => a - b),
    await times(30, number => number),
  );
});

test('deleting an account with more than 1,000 files leaves none, and spares other accounts', async t => {
  const server = await serverFor(t);
  const {files} = server.services;
  const [leaving, staying] = [await server.signIn(), await server.signIn()];
  const photo = await jpeg();
  await staying.addImage((await staying.addClient()).id, photo);
  const paths = await times(1200, () => `${leaving.id}/${randomUUID()}.jpg`);
  const waiting = paths.values();
  await times(16, async () => {
    for (const path of waiting) {
      await files.put(path, photo);
    }
  });
  assert.equal((await files.list(leaving.id)).length, 1200);

  ok(await leaving.delete('/account'));
  assert.deepEqual(await files.list(leaving.id), []);
  assert.equal(await files.get(paths.sort().at(-1)), null);
  assert.equal((await files.list(staying.id)).length, 2);
});
