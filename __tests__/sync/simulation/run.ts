import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setImmediate as tick} from 'node:timers/promises';
import {timeOrderedId} from '../../../rules/ids';
import {Problem} from '../../../src/utils/problem';
import {startServer} from '../../server/support';
import {newDisk, photoNames} from '../../support/platform';
import {byId, launch, shownOn} from '../support';
import {chance, unreliableNetwork} from './network';
import {marksIn, newLedger, practitioner} from './practitioner';

const STEPS = 220;
const YEAR = 365 * 24 * 3600_000;

export const simulationServer = () =>
  startServer({
    config: {addressRequestsPerMinute: 1e9, accountRequestsPerMinute: 1e9},
  });

async function check(server, email: string, phones, ledger) {
  const [first, second] = await Promise.all(phones.map(shownOn));
  assert.deepEqual(byId(first), byId(second), 'The devices disagree');
  const lists = await Promise.all(
    phones.map(({records}) => records.search('', 1000)),
  );
  assert.deepEqual(
    ...lists.map(list => list.map(({id}) => id)),
    'The lists are in different orders',
  );

  const account = await server.signIn(email);
  const onServer = (await account.pullAll())
    .filter(row => !row.deleted && row.kind !== 'profile')
    .map(({kind, id, fields, conflicts}) => ({
      kind,
      id,
      ...fields,
      conflicts,
      syncState: 'synced',
    }));
  assert.deepEqual(byId(first.slice(1)), byId(onServer), 'The server differs');
  for (const {storageKey, facePhotoKey} of onServer) {
    const key = storageKey ?? facePhotoKey;
    assert.ok(
      !key || (await account.get(`/files/${key}`)).status === 200,
      'A photo has no file',
    );
  }

  const kept = new Set(marksIn(first));
  for (const phone of phones) {
    assert.deepEqual(await phone.sync.uploads(), [], 'Work is stuck');
    const recovered = await phone.records.recovered.list();
    marksIn(recovered).forEach(mark => kept.add(mark));
    for (const work of recovered) {
      await phone.records.recovered.discard(work);
    }
    const needed = JSON.stringify(first);
    const strays = photoNames(phone.disk).filter(
      name => !needed.includes(name.slice(0, 36)),
    );
    assert.deepEqual(strays, [], 'Files of deleted photos remain');
  }
  const lost = [...ledger.saved].filter(
    mark => !kept.has(mark) && !ledger.givenUp.has(mark),
  );
  assert.deepEqual(lost, [], 'Saved values were lost');
  const back = first.filter(({id}) => ledger.deleted.has(id));
  assert.deepEqual(back, [], 'Deleted records came back');
}

/** Two phones of one account work through a bad day, which the seed decides. Throws if anything is lost. */
export async function simulate(server, seed: number, tamper?) {
  const random = chance(seed);
  const network = unreliableNetwork(server, random, tamper);
  const ledger = newLedger();
  const email = `${randomUUID()}@example.com`;
  const people = [0, 1].map(() => practitioner(ledger, random));
  const clockErrors = [-7 * YEAR, 9 * YEAR];
  let ticks = 0;

  // Unique on the server, yet in the same order on every run of a seed.
  const newId = () => timeOrderedId(++ticks, randomUUID());

  const phones = [];
  async function start(index: number, disk) {
    const now = () =>
      new Date(Date.UTC(2025, 0) + clockErrors[index] + ++ticks * 1000);
    phones[index] = await launch(server.url, disk, network.send, {now, newId});
  }
  for (const index of [0, 1]) {
    await start(index, newDisk());
    await network.during(phones[index].signIn(server, email));
  }

  const clientId = await phones[0].addClient();
  await phones[0].addImage(clientId);
  for (const phone of phones) {
    await network.during(phone.sync.flush());
  }

  const events = {
    message: network.step,
    act: (phone, index) =>
      people[index].act(phone).catch(error => {
        if (!(error instanceof Problem) && !phone.isDead()) {
          throw error;
        }
      }),
    timers: phone => phone.fireTimers(),
    foreground: phone => phone.foreground(),
    offline: phone => phone.setOnline(false),
    online: phone => phone.setOnline(true),
    kill: phone => phone.killAfter(1 + random.below(40)),
    diskFull: phone => (phone.disk.full = true),
    diskFreed: phone => (phone.disk.full = false),
    tokensExpire: () => server.advance(16 * 60_000),
  };
  const odds = {
    message: 180,
    act: 60,
    timers: 12,
    foreground: 12,
    offline: 2,
    online: 8,
    kill: 3,
    diskFull: 1,
    diskFreed: 10,
    tokensExpire: 1,
  };

  network.setReliable(false);
  for (let step = 0; step < STEPS; step++) {
    const index = random.below(2);
    if (phones[index].isDead()) {
      await start(index, phones[index].disk);
    }
    const phone = phones[index];
    await events[random.weighted(odds)](phone, index);
    await tick();
    for (const id of people[index].deletedHere) {
      const row = phone.disk.database
        .prepare('SELECT 1 FROM records WHERE id = ? AND visible')
        .get(id);
      assert.equal(row, undefined, 'A deleted record showed again');
    }
  }

  network.setReliable(true);
  for (const [index, {kill, disk}] of phones.entries()) {
    kill();
    disk.full = false;
    await start(index, disk);
  }
  await network.during(Promise.resolve());
  for (const phone of [...phones, ...phones]) {
    await network.during(phone.sync.flush());
  }
  await check(server, email, phones, ledger);
  for (const {kill, disk} of phones) {
    kill();
    disk.database.close();
  }
  return ledger;
}
