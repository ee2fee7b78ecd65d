import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {jpeg} from '../support/photos';
import {form, ok, practiceFor, refused} from './support';

test('a turned copy takes the place and the fields of its original, but not the palm width', async t => {
  const {user, client} = await practiceFor(t);
  const reference = [
    {x: 0.3, y: 0.5},
    {x: 0.7, y: 0.5},
  ];
  const file = await jpeg();
  const original = await user.addImage(client.id, file, {
    hand: 'left',
    notes: 'Faint',
    reference,
  });
  const copy = await user.addImage(
    client.id,
    await jpeg({width: 400, height: 300}),
    {
      replaces: original.id,
      seen: original.seq,
    },
  );
  assert.deepEqual(copy.fields, {
    ...original.fields,
    reference: null,
    storageKey: copy.id,
    width: 400,
    height: 300,
  });
  refused(await user.get(`/files/${original.id}`), 404, 'not_found');

  // Taken and turned offline: the phone has seen no seq, but knows every field.
  const next = await user.addImage(client.id, file, {
    ...copy.fields,
    replaces: copy.id,
    seen: 0,
  });
  const images = (await user.pullAll()).filter(
    row => row.kind === 'image' && !row.deleted,
  );
  assert.deepEqual(images, [next]);
});

test('an original that another device has changed or measured stays beside its turned copy', async t => {
  const {user, client} = await practiceFor(t);
  const file = await jpeg();
  const changes = [
    (id: string) => user.addLine(id),
    (id: string) => user.put(`/images/${id}`, {notes: 'From the tablet'}),
    (id: string) =>
      user.put(`/images/${id}`, {
        reference: [
          {x: 0, y: 0},
          {x: 1, y: 1},
        ],
      }),
  ];
  for (const change of changes) {
    const {id, seq, fields} = await user.addImage(client.id, file);
    await change(id);
    await user.addImage(client.id, file, {...fields, replaces: id, seen: seq});
    ok(await user.get(`/files/${id}`));
  }
});

test('a face is no palm image, and its file goes when it is replaced or removed', async t => {
  const {server, user, client} = await practiceFor(t);
  const route = `/clients/${client.id}/face`;
  const file = await jpeg();
  const setFace = record => user.put(route, form({record}, file));
  const fileCount = async () =>
    (await server.services.files.list(user.id)).length;
  const [first, second] = [randomUUID(), randomUUID()];

  assert.equal(ok(await setFace({opId: first})).fields.facePhotoKey, first);
  ok(await setFace({opId: second, base: {facePhotoKey: first}}));
  assert.equal(ok(await setFace({opId: first})).fields.facePhotoKey, second);
  assert.equal(
    ok(await user.delete(`${route}?base=${first}`)).fields.facePhotoKey,
    second,
  );
  assert.equal(await fileCount(), 2);
  assert.deepEqual(
    (await user.pullAll()).map(row => row.kind),
    ['client'],
  );
  assert.equal(ok(await user.delete(route)).fields.facePhotoKey, null);
  assert.equal(await fileCount(), 0);
});

test('a face replaced unseen is kept until its conflict is settled', async t => {
  const {user, client} = await practiceFor(t);
  const file = await jpeg();
  const setFace = async () =>
    ok(
      await user.put(
        `/clients/${client.id}/face`,
        form({record: {base: {facePhotoKey: null}}}, file),
      ),
    );
  const {facePhotoKey} = (await setFace()).fields;
  const [conflict] = (await setFace()).conflicts;
  assert.deepEqual(conflict.values, {facePhotoKey});
  ok(await user.get(`/files/${facePhotoKey}`));
  await user.addClient({dismiss: [conflict.id]}, client.id);
  refused(await user.get(`/files/${facePhotoKey}`), 404, 'not_found');
});

test('a face and a palm cannot share a key', async t => {
  const {user, client} = await practiceFor(t);
  const file = await jpeg();
  const route = `/clients/${client.id}/face`;
  const palm = await user.addImage(client.id, file);
  refused(
    await user.put(route, form({record: {opId: palm.id}}, file)),
    409,
    'key_in_use',
  );
  const key = ok(await user.put(route, form({}, file))).fields.facePhotoKey;
  refused(
    await user.put(
      `/images/${key}`,
      form({record: {clientId: client.id}}, file),
    ),
    409,
    'key_in_use',
  );
});
