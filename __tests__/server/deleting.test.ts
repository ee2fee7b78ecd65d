import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {jpeg} from '../support/photos';
import {form, ok, practiceFor, refused} from './support';

test('deleting a client leaves empty tombstones and no files, and spares a photo moved out', async t => {
  const {server, user, client} = await practiceFor(t);
  const photo = await jpeg();
  const [image, moved] = [
    await user.addImage(client.id, photo),
    await user.addImage(client.id, photo),
  ];
  const gone = [
    client,
    image,
    await user.addLine(image.id),
    await user.addEvent(client.id),
  ];
  await user.addLine(moved.id);
  const face = ok(
    await user.put(`/clients/${client.id}/face`, form({}, photo)),
  );
  ok(
    await user.put(`/images/${moved.id}`, {
      clientId: (await user.addClient()).id,
    }),
  );

  const tombstone = ok(await user.delete(`/clients/${client.id}`));
  const deleted = (await user.pullAll()).filter(row => row.deleted);
  assert.deepEqual(
    deleted.map(({id}) => id).sort(),
    gone.map(({id}) => id).sort(),
  );
  deleted.forEach(row =>
    assert.deepEqual([row.fields, row.conflicts], [{}, []]),
  );
  for (const key of [image.id, face.fields.facePhotoKey]) {
    refused(await user.get(`/files/${key}`), 404, 'not_found');
  }
  ok(await user.get(`/files/${moved.id}`));
  assert.equal((await server.services.files.list(user.id)).length, 2);
  assert.deepEqual(
    ok(await user.delete(`/clients/${client.id}?seen=0`)),
    tombstone,
  );
});

test('nothing deleted comes back', async t => {
  const {server, user, client} = await practiceFor(t);
  const photo = await jpeg();
  const opId = randomUUID();
  const image = await user.addImage(client.id, photo, {opId});
  ok(await user.delete(`/clients/${client.id}`));

  const record = {clientId: client.id};
  const again = form({record: {...record, opId}}, photo);
  refused(
    await user.put(`/clients/${client.id}`, {name: 'Back'}),
    410,
    'deleted',
  );
  refused(
    await user.put(`/clients/${client.id}/face`, form({}, photo)),
    410,
    'deleted',
  );
  refused(await user.put(`/images/${image.id}`, again), 410, 'deleted');
  refused(
    await user.put(`/images/${image.id}`, {notes: 'Back'}),
    410,
    'deleted',
  );
  refused(
    await user.put(`/images/${randomUUID()}`, form({record}, photo)),
    410,
    'parent_deleted',
  );
  assert.deepEqual(await server.services.files.list(user.id), []);
});

test('a deletion that overtakes its creation still holds', async t => {
  const {user} = await practiceFor(t);
  const route = `/clients/${randomUUID()}`;
  assert.equal(ok(await user.delete(route)).deleted, true);
  refused(await user.put(route, {name: 'Late'}), 410, 'deleted');
});

test('a change that the deleter has not seen stops the deletion, however deep it lies', async t => {
  const {user, client} = await practiceFor(t);
  const image = await user.addImage(client.id, await jpeg());
  const {cursor} = ok(await user.get('/sync'));
  const line = await user.addLine(image.id);
  await user.addClient({name: 'Someone else'});

  for (const route of [
    `/clients/${client.id}`,
    `/images/${image.id}`,
    `/lines/${line.id}`,
  ]) {
    refused(
      await user.delete(`${route}?seen=${cursor}`),
      409,
      'changed_since_seen',
    );
  }
  assert.ok((await user.pullAll()).every(row => !row.deleted));
  ok(await user.delete(`/clients/${client.id}?seen=${line.seq}`));
});
