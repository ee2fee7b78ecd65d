import assert from 'node:assert/strict';
import {test} from 'node:test';
import {backUp} from '../../server/backup/backup';
import {restore} from '../../server/backup/restore';
import {readConfig} from '../../server/config';
import {newFolder, startServer} from '../server/support';
import {byId, converge, newPhone, shownOn, until} from './support';

/** A server that can be backed up, and later put back to that moment at the same address. */
async function restorableServer(t) {
  let running = await startServer();
  t.after(() => running.close());
  const env = {...running.env, PORT: new URL(running.url).port};
  const folder = newFolder();
  const server = {
    url: running.url,
    codeFor: email => running.codeFor(email),
    signIn: email => running.signIn(email),
    backUp: () => backUp(readConfig(env), folder),
    async restore() {
      await running.close();
      await restore(readConfig(env), folder, {replace: true});
      running = await startServer({env});
    },
    /** A restore ends every sign-in. */
    async rejoin(phone) {
      phone.setOnline(true);
      phone.foreground();
      await until(() => phone.status() === 'expired');
      await phone.signIn(server, phone.email);
      await converge(phone);
    },
  };
  return server;
}

/** What the screens show, without what a restore may renew. */
const contentOn = async phone =>
  byId(
    (await shownOn(phone)).map(record => ({
      ...record,
      updatedAt: null,
      conflicts: record.conflicts.map(({values}) => values),
    })),
  );

test('a phone brings back all that it did after the backup', async t => {
  const server = await restorableServer(t);
  const phone = await newPhone(server);
  const [kept, doomed] = [
    await phone.addClient({name: 'Kept'}),
    await phone.addClient(),
  ];
  const [moved, turned] = [
    await phone.addImage(doomed),
    await phone.addImage(kept),
  ];
  const eventId = await phone.addEvent(kept);
  await converge(phone);
  await server.backUp();

  await phone.edit('client', kept, {contextNotes: 'Newer'});
  await phone.edit(
    'client',
    kept,
    {contextNotes: 'Newest'},
    {contextNotes: 'Unseen'},
  );
  await phone.edit('profile', 'me', {displayName: 'Meera'});
  await phone.records.setFace(kept, phone.photo());
  await phone.records.replacePhoto(turned, phone.photo());
  const added = await phone.addClient({name: 'Added'});
  await phone.records.setFace(added, phone.photo());
  const imageId = await phone.addImage(added);
  await phone.addLine(imageId);
  await phone.edit('image', moved, {clientId: added});
  await phone.remove('client', doomed);
  await phone.remove('event', eventId);
  await converge(phone);
  phone.setOnline(false);
  await phone.edit('client', added, {name: 'Added, unsent'});
  const expected = await contentOn(phone);
  expected[added].syncState = 'synced';

  await server.restore();
  await server.rejoin(phone);
  const fresh = await newPhone(server, phone.email);
  assert.deepEqual(await contentOn(phone), expected);
  assert.deepEqual(await contentOn(fresh), expected);
  assert.deepEqual(expected[kept].conflicts, [{contextNotes: 'Newer'}]);
  assert.ok(await fresh.sync.photoUri(imageId, 'full'));
  assert.ok(await fresh.sync.photoUri(expected[kept].facePhotoKey, 'full'));
  assert.deepEqual(await phone.sync.counts(), {
    records: 0,
    photos: 0,
    failed: 0,
    recovered: 0,
  });
});

test('a phone that is behind the backup does not undo it', async t => {
  const server = await restorableServer(t);
  const a = await newPhone(server);
  const id = await a.addClient({name: 'Old'});
  await converge(a);
  const behind = await newPhone(server, a.email);
  behind.setOnline(false);
  await a.edit('client', id, {name: 'New'});
  await a.records.setContribution(id, true);
  await server.backUp();
  await server.restore();

  await server.rejoin(behind);
  const {name, conflicts, contributeEnabled} = await behind.records.get(
    'client',
    id,
  );
  assert.deepEqual([name, conflicts, contributeEnabled], ['New', [], false]);
});

test('work from before the restore and from after it are both kept', async t => {
  const server = await restorableServer(t);
  const a = await newPhone(server);
  const id = await a.addClient();
  await converge(a);
  await server.backUp();
  for (const contextNotes of ['1', '2', 'Before']) {
    await a.edit('client', id, {contextNotes});
  }
  await converge(a);
  await server.restore();
  const b = await newPhone(server, a.email);
  await b.edit('client', id, {contextNotes: 'After'});
  await converge(b);

  await server.rejoin(a);
  const {contextNotes, conflicts} = await a.records.get('client', id);
  assert.deepEqual(
    [contextNotes, conflicts[0].values],
    ['Before', {contextNotes: 'After'}],
  );
});

for (const order of ['first', 'last']) {
  test(`a deletion holds when the phone that missed it rejoins ${order}`, async t => {
    const server = await restorableServer(t);
    const a = await newPhone(server);
    await server.backUp();
    const id = await a.addClient();
    await converge(a);
    const behind = await newPhone(server, a.email);
    behind.setOnline(false);
    await a.remove('client', id);
    await server.restore();

    for (const phone of order === 'first' ? [behind, a] : [a, behind]) {
      await server.rejoin(phone);
    }
    await converge(a, behind);
    assert.deepEqual([await a.names(), await behind.names()], [[], []]);
  });
}

test('a photo shows as missing until a phone that holds it rejoins', async t => {
  const server = await restorableServer(t);
  const a = await newPhone(server);
  await server.backUp();
  const imageId = await a.addImage(await a.addClient());
  const lineId = await a.addLine(imageId);
  await converge(a);
  const b = await newPhone(server, a.email);
  await server.restore();

  await server.rejoin(b);
  assert.match((await b.sync.uploads())[0].failure, /photo is missing/);
  await assert.rejects(b.sync.photoUri(imageId, 'full'), {
    code: 'missing_photo',
  });

  await server.rejoin(a);
  await converge(b, a);
  assert.equal(await b.stateOf('line', lineId), 'synced');
  assert.deepEqual(await contentOn(b), await contentOn(a));
  assert.deepEqual((await b.records.get('image', imageId)).conflicts, []);
  assert.ok(await b.sync.photoUri(imageId, 'full'));
});

test('an account that is newer than the backup gets its records back under a new id', async t => {
  const server = await restorableServer(t);
  await server.backUp();
  const phone = await newPhone(server);
  await phone.edit('profile', 'me', {displayName: 'Meera'});
  await phone.addImage(await phone.addClient({name: 'Asha'}));
  await converge(phone);
  const expected = await contentOn(phone);
  await server.restore();

  await server.rejoin(phone);
  assert.deepEqual(
    await contentOn(await newPhone(server, phone.email)),
    expected,
  );
});
