import assert from 'node:assert/strict';
import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {backUp} from '../../server/backup/backup';
import {restore} from '../../server/backup/restore';
import {readConfig} from '../../server/config';
import {runCommand} from './process';
import {fullAccount} from './routes';
import {
  newFolder,
  newStorage,
  ok,
  practiceFor,
  refused,
  serverFor,
} from './support';

async function backupOf({env}) {
  const folder = newFolder();
  await backUp(readConfig(env), folder);
  return folder;
}
const replaceWith = (folder: string, {env}) =>
  restore(readConfig(env), folder, {replace: true});
const textIn = (folder: string) =>
  readdirSync(folder)
    .filter(name => name.startsWith('records.sqlite'))
    .map(name => readFileSync(path.join(folder, name), 'latin1'))
    .join();

test('a practice moves from its own storage to SQLite and back, whole', async t => {
  let server = await serverFor(t);
  const {user, link, image, faceKey, submission, client} = await fullAccount(
    server,
    'सुनील',
  );
  ok(await user.delete(`/intake-links/${link.id}`));
  ok(await user.delete(`/events/${(await user.addEvent(client.id)).id}`));
  await server.services.write(user.id, async write => {
    for (let count = 0; count < 1100; count++) {
      await write.save('client', crypto.randomUUID(), client.fields);
    }
  });
  const contents = async who => ({
    id: who.id,
    rows: await who.pullAll(),
    files: await Promise.all(
      [image.id, faceKey, submission.storageKey, `${image.id}?size=thumb`].map(
        async key => ok(await who.get(`/files/${key}`)),
      ),
    ),
  });
  const original = await contents(user);

  for (const env of [{DATA_DIR: newFolder()}, await newStorage()]) {
    const folder = path.join(newFolder(), 'backup');
    assert.match(
      runCommand(['backup', folder], server.env).output,
      /accounts: 1, records: 1107, photos: 3/,
    );
    assert.equal(runCommand(['restore', folder], env).status, 0);
    server = await serverFor(t, {env});
    assert.deepEqual(await contents(await server.signIn(user.email)), original);
  }
});

test('a restore starts a new epoch, and ends sign-ins, links and contribution', async t => {
  const server = await serverFor(t);
  const {user, client, link, photo} = await fullAccount(server, 'Before');
  ok(await user.put(`/clients/${client.id}/contribute`, {enabled: true}));
  await server.services.jobs.runDue();
  assert.equal(ok(await user.get('/pool')).items.length, 1);
  const before = ok(await user.get('/sync'));
  const folder = await backupOf(server);
  const newer = await user.addImage(client.id, photo);

  await replaceWith(folder, server);
  refused(await user.get('/sync'), 401, 'signed_out');
  refused(await server.post('/auth/refresh', user), 401, 'signed_out');
  assert.equal((await server.get(`/i/${link.token}`)).status, 410);

  const again = await server.signIn(user.email);
  const after = ok(await again.get('/sync'));
  assert.notEqual(after.epoch, before.epoch);
  assert.deepEqual([before.restoredSeq, after.restoredSeq], [0, before.head]);
  assert.deepEqual(
    after.rows.map(row => row.seq),
    before.rows.map(row => row.seq),
  );
  assert.equal(
    after.rows.find(row => row.id === client.id).fields.contributeEnabled,
    false,
  );
  assert.deepEqual(ok(await again.get('/pool')).items, []);
  assert.equal((await server.services.files.list(user.id)).length, 6);
  await again.addImage(client.id, photo, {}, newer.id);
});

test('an account erased after the backup stays erased, also through the next backup', async t => {
  const server = await serverFor(t);
  const {user} = await fullAccount(server, 'Erased text');
  const folder = await backupOf(server);
  assert.match(textIn(folder), /Erased text/);
  ok(await user.delete('/account'));

  await replaceWith(folder, server);
  refused(await user.get('/sync'), 410, 'account_deleted');
  assert.deepEqual(await server.services.files.list(user.id), []);
  assert.deepEqual(await (await server.signIn(user.email)).pullAll(), []);

  const later = await backupOf(server);
  assert.doesNotMatch(
    textIn(later) + textIn(server.env.DATA_DIR),
    /Erased text/,
  );
  const elsewhere = await serverFor(t);
  await replaceWith(later, elsewhere);
  refused(await elsewhere.post('/auth/refresh', user), 410, 'account_deleted');
});

test('a backup taken during writes is of one moment', async t => {
  const {server, user, client} = await practiceFor(t);
  let isBackingUp = true;
  const writing = (async () => {
    while (isBackingUp) {
      await user.addEvent((await user.addClient()).id);
      await user.addClient({name: 'Again'}, client.id);
    }
  })();
  await server.services.write(user.id, async write => {
    for (let count = 0; count < 2000; count++) {
      await write.save('client', crypto.randomUUID(), client.fields);
    }
  });
  const folder = await backupOf(server).finally(() => (isBackingUp = false));
  await writing;

  const copy = await serverFor(t);
  await replaceWith(folder, copy);
  const restored = await copy.signIn(user.email);
  const rows = await restored.pullAll();
  const stored = await copy.services.db
    .selectFrom('records')
    .select('id')
    .execute();
  assert.equal(rows.length, stored.length);
  assert.equal(ok(await restored.get('/sync')).head, rows.at(-1).seq);
  assert.ok(rows.some(({id}) => id === client.id));
});

test('a photo whose file the backup lacks can be sent again', async t => {
  const server = await serverFor(t);
  const {user, client, image, photo} = await fullAccount(server, 'Text');
  const folder = await backupOf(server);
  rmSync(path.join(folder, 'photos'), {recursive: true});
  const copy = await serverFor(t);
  await replaceWith(folder, copy);

  const again = await copy.signIn(user.email);
  refused(await again.get(`/files/${image.id}`), 404, 'not_found');
  await again.addImage(client.id, photo, {}, image.id);
  ok(await again.get(`/files/${image.id}`));
});

test('neither command overwrites anything unasked, and half a backup is refused', async t => {
  const {server, user, client} = await practiceFor(t);
  const config = readConfig(server.env);
  const folder = await backupOf(server);
  await assert.rejects(backUp(config, folder), /not empty/);
  await assert.rejects(
    backupOf({env: {DATA_DIR: newFolder()}}),
    /no database in DATA_DIR/,
  );
  await assert.rejects(restore(config, folder, {}), /--replace/);
  rmSync(path.join(folder, 'backup.json'));
  await assert.rejects(replaceWith(folder, server), /not a complete backup/);
  assert.deepEqual(await user.pullAll(), [client]);
});
