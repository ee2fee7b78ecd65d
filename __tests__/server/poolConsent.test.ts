import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  consent,
  contributor,
  owner,
  photo,
  pool,
  server,
  visible,
  visitor,
} from './poolSupport';
import {asPractitioner, form, ok, onPostgres, serverFor} from './support';
import {storedFiles} from './traces';

const count = async () => ok(await owner.get('/me')).contributionCount;

test('consent copies the palms and no face, and withdrawal removes the copies', async () => {
  const {id} = await owner.addClient({contributeEnabled: true});
  ok(await owner.put(`/clients/${id}/face`, form({}, photo)));
  for (const hand of ['left', 'right', 'unknown']) {
    await owner.addImage(id, photo, {hand});
  }
  const own = await storedFiles(server, owner.id);
  assert.deepEqual(await pool(), [], 'a client PUT cannot give consent');

  assert.equal(ok(await consent(id, true)).fields.contributeEnabled, true);
  ok(await consent(id, true));
  const items = await pool();
  assert.deepEqual([items.length, await count()], [3, 3]);
  const image = await visitor.get(items[0].poolImageUrl);
  assert.equal(image.headers.get('cache-control'), 'no-store');
  assert.equal((await server.get(items[0].poolImageUrl)).status, 401);
  assert.equal((await server.get('/pool')).status, 401);
  const foreign = {enabled: false};
  assert.equal(
    (await visitor.put(`/clients/${id}/contribute`, foreign)).status,
    404,
  );

  ok(await consent(id, false));
  assert.deepEqual([await visible(), await count()], [[], 0]);
  assert.equal((await visitor.get(items[0].poolImageUrl)).status, 404);
  assert.equal((await visitor.get(`/pool/${items[0].id}`)).status, 404);
  assert.deepEqual(await storedFiles(server, owner.id), own);
});

test('consent is refused for photos that were not seen, and withdrawal never is', async () => {
  const client = await owner.addClient();
  await owner.addImage(client.id, photo);
  assert.equal((await consent(client.id, true, client.seq)).status, 409);
  assert.deepEqual(await pool(), []);
  ok(await consent(client.id, true, (await owner.pullAll()).at(-1).seq));
  ok(await consent(client.id, false, 0));
});

test('a photo accepted from intake can be kept out from the start', async () => {
  const clientId = await contributor();
  const body = {clientId, expiresInHours: 24};
  const {token} = ok(await owner.post('/intake-links', body));
  ok(await server.post(`/i/${token}/images`, form({}, photo)));
  const [{id}] = ok(await owner.get(`/clients/${clientId}/submissions`)).items;
  const choice = {hand: 'left', keepOutOfPool: true};
  ok(await owner.post(`/submissions/${id}/accept`, choice));
  assert.deepEqual(await pool(), []);
});

test('with withdrawals racing uploads, nothing is served once one is acknowledged', async t => {
  const second = onPostgres ? await serverFor(t, {env: server.env}) : null;
  const phone = asPractitioner((second ?? server).url, {
    accessToken: owner.accessToken,
    practitioner: owner.practitioner,
  });
  for (let round = 0; round < 8; round++) {
    const clientId = await contributor();
    await owner.addImage(clientId, photo);
    const uploads = Array.from({length: 6}, () =>
      phone.addImage(clientId, photo),
    );
    await (round % 2 ? Promise.race(uploads) : null);
    const earlier = await visible();
    ok(
      await (round % 4 < 2
        ? consent(clientId, false)
        : owner.post('/pool/withdraw-all')),
    );
    assert.deepEqual(await visible(), []);
    for (const {poolImageUrl} of earlier) {
      assert.equal((await visitor.get(poolImageUrl)).status, 404);
    }
    await Promise.all(uploads);
    await second?.services.jobs.runDue();
    assert.deepEqual(await pool(), []);
    assert.equal(
      (await storedFiles(server, owner.id)).length,
      14 * (round + 1),
    );
  }
});

test('a withdrawal that overtakes a copy or a read wins', async t => {
  const {files} = server.services;
  const {get} = files;
  const {id} = await owner.addClient();
  await owner.addImage(id, photo);
  const withdrawDuringNextRead = () =>
    t.mock.method(
      files,
      'get',
      async path => {
        const bytes = await get(path);
        ok(await consent(id, false));
        return bytes;
      },
      {times: 1},
    );

  withdrawDuringNextRead();
  ok(await consent(id, true));
  assert.deepEqual(await pool(), []);
  assert.equal((await storedFiles(server, owner.id)).length, 2);

  ok(await consent(id, true));
  const [{poolImageUrl}] = await pool();
  withdrawDuringNextRead();
  assert.equal((await visitor.get(poolImageUrl)).status, 404);
});

test('a storage outage delays copies and removals, but never a withdrawal', async t => {
  const {files} = server.services;
  const down = name =>
    t.mock.method(files, name, () => Promise.reject(new Error('down')));
  const {id} = await owner.addClient();
  await owner.addImage(id, photo);

  const puts = down('put');
  ok(await consent(id, true));
  assert.deepEqual(await pool(), []);
  puts.mock.restore();
  server.advance(60_000);
  const [{poolImageUrl}] = await pool();

  const removals = down('remove');
  ok(await consent(id, false));
  assert.equal((await visitor.get(poolImageUrl)).status, 404);
  removals.mock.restore();
  server.advance(60_000);
  assert.deepEqual(await pool(), []);
  assert.equal((await storedFiles(server, owner.id)).length, 2);
});
