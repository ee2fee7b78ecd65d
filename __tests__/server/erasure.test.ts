import assert from 'node:assert/strict';
import {cpSync} from 'node:fs';
import {test} from 'node:test';
import {jpeg} from '../support/photos';
import {caller, newFolder, ok, serverFor} from './support';
import {
  addMarkedClient,
  markedPhone,
  placesHolding,
  storedFiles,
} from './traces';

const mark = 'zq9erasedmark';
const email = `${mark}@example.com`;

async function practice(t) {
  const server = await serverFor(t);
  const owner = await server.signIn(email);
  const marked = await addMarkedClient(server, owner, mark);
  assert.notDeepEqual(await placesHolding(server, mark), []);
  return {server, owner, ...marked};
}

async function assertErased(server, owner, ids: string[]) {
  for (const text of [mark, markedPhone, ...ids]) {
    assert.deepEqual(await placesHolding(server, text), [], text);
  }
  assert.deepEqual(await storedFiles(server, owner.id), []);
}

test('deleting an account leaves nothing of it, and all of its neighbour', async t => {
  const {server, owner, link, keys, ids} = await practice(t);
  const otherPhone = await server.signIn(email);
  const neighbour = await server.signIn();
  const kept = await addMarkedClient(server, neighbour, 'neighbour');
  ok(await neighbour.put(`/clients/${kept.ids[0]}`, {phone: null}));
  const rows = await neighbour.pullAll();

  const replies = [owner.delete('/account'), otherPhone.delete('/account')];
  (await Promise.all(replies)).forEach(ok);
  await assertErased(server, owner, ids);

  const {refreshToken} = otherPhone;
  for (const {status, body} of [
    await otherPhone.get('/sync?after=0'),
    await server.post('/auth/refresh', {refreshToken}),
  ]) {
    assert.deepEqual([status, body.code], [410, 'account_deleted']);
  }
  assert.equal((await server.get(`/i/${link.token}`)).status, 410);
  assert.equal(ok(await neighbour.get('/pool')).items.length, 2);
  assert.deepEqual(await neighbour.pullAll(), rows);
  ok(await neighbour.get(`/files/${kept.keys[0]}`));

  const anew = await server.signIn(email);
  assert.notEqual(anew.id, owner.id);
  assert.deepEqual(await anew.pullAll(), []);
  for (const key of keys) {
    assert.equal((await anew.get(`/files/${key}`)).status, 404);
  }
  ok(await owner.delete('/account'));
  ok(await anew.get('/me'));
});

test('a token that was never issued deletes nothing', async t => {
  const {server, owner} = await practice(t);
  const stranger = caller(server.url, `${owner.id}.guess`);
  assert.equal((await stranger.delete('/account')).status, 401);
  ok(await owner.get('/me'));
});

test('a deletion that fails before it commits changes nothing', async t => {
  const {server, owner} = await practice(t);
  const {write} = server.services;
  const failing = (accountId, work) =>
    write(accountId, async transaction => {
      await work(transaction);
      throw new Error('Cut short');
    });
  t.mock.method(server.services, 'write', failing, {times: 1});
  assert.equal((await owner.delete('/account')).status, 500);
  assert.equal(ok(await owner.get('/me')).contributionCount, 2);
});

/**
 * Makes the purge fail at one of its steps (a query, the files or the scrub) until mended.
 * `env` is then the storage as a power cut at that moment would have left it.
 */
function breakAt(server, failingStep: number) {
  const {services} = server;
  const {db, files, scrub} = services;
  const outcome = {
    env: undefined,
    mend: () => Object.assign(services, {db, files, scrub}),
  };
  let steps = 0;
  function step() {
    if (steps++ >= failingStep) {
      if (!outcome.env) {
        outcome.env = {...server.env, DATA_DIR: newFolder()};
        cpSync(server.env.DATA_DIR, outcome.env.DATA_DIR, {recursive: true});
      }
      throw new Error('Cut short');
    }
  }
  const counted =
    work =>
    async (...args) => {
      step();
      return work(...args);
    };
  services.scrub = counted(scrub);
  services.files = {...files, removeFolder: counted(files.removeFolder)};
  services.db = db.withPlugin({
    transformQuery({node}) {
      if (node.kind !== 'SelectQueryNode') {
        step();
      }
      return node;
    },
    transformResult: async ({result}) => result,
  });
  return outcome;
}

for (const finisher of ['a retry', 'a restart']) {
  test(`a purge cut short at any step is finished by ${finisher}`, async t => {
    let failingStep = 0;
    for (; ; failingStep++) {
      const {server, owner, link, ids} = await practice(t);
      const visitor = await server.signIn();
      const broken = breakAt(server, failingStep);
      if ((await owner.delete('/account')).status === 200) {
        assert.equal(broken.env, undefined, 'success despite a failed step');
        break;
      }
      assert.equal((await owner.get('/me')).status, 410);
      assert.equal((await server.get(`/i/${link.token}`)).status, 410);
      assert.deepEqual(ok(await visitor.get('/pool')).items, []);

      if (finisher === 'a retry') {
        broken.mend();
        ok(await owner.delete('/account'));
        await assertErased(server, owner, ids);
      } else {
        await server.services.jobs.stop();
        const restarted = await serverFor(t, {env: broken.env});
        restarted.advance(60_000);
        await restarted.services.jobs.runDue();
        await assertErased(restarted, owner, ids);
      }
      assert.ok(!server.log.slice(1).join().includes(mark));
    }
    assert.ok(failingStep >= 6);
  });
}

test('uploads racing a deletion leave no file', async t => {
  const {server, owner, ids} = await practice(t);
  const photo = await jpeg();
  const uploads = Array.from({length: 12}, () =>
    owner.addImage(ids[0], photo, {notes: mark}).catch(() => null),
  );
  await Promise.race(uploads);
  ok(await owner.delete('/account'));
  await Promise.all(uploads);
  await server.services.jobs.runDue();
  await assertErased(server, owner, ids);
});

test('an account with more than 1,000 files leaves none', async t => {
  const {server, owner} = await practice(t);
  for (let batch = 0; batch < 22; batch++) {
    const puts = Array.from({length: 50}, (_, n) =>
      server.services.files.put(
        `${owner.id}/${batch}-${n}.jpg`,
        Buffer.from('x'),
      ),
    );
    await Promise.all(puts);
  }
  ok(await owner.delete('/account'));
  assert.deepEqual(await storedFiles(server, owner.id), []);
});
