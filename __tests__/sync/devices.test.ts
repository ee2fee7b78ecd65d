import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startServer} from '../server/support';
import {photoNames} from '../support/platform';
import {
  byId,
  converge,
  jsonReply,
  launch,
  newPhone,
  routeOf,
  serverError,
  shownOn,
  until,
} from './support';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

/** Two phones that hold the same client, with a face, a measured photo and an event. */
async function twoPhones() {
  const a = await newPhone(server);
  const clientId = await a.addClient({name: 'Asha', contextNotes: 'First'});
  await a.records.setFace(clientId, a.photo());
  const imageId = await a.addImage(clientId);
  const lineId = await a.addLine(imageId);
  const eventId = await a.addEvent(clientId, {title: 'Wedding'});
  await converge(a);
  const b = await newPhone(server, a.email);
  return {a, b, clientId, imageId, lineId, eventId};
}

test('a new phone gets rows, then thumbnails, and full photos when opened', async () => {
  const {a, b, clientId, imageId} = await twoPhones();
  assert.deepEqual(byId(await shownOn(b)), byId(await shownOn(a)));
  const {facePhotoKey} = await b.records.get('client', clientId);
  await until(() => photoNames(b.disk).length === 2);
  assert.deepEqual(
    photoNames(b.disk).sort(),
    [`${facePhotoKey}-thumb.jpg`, `${imageId}-thumb.jpg`].sort(),
  );

  const uri = await b.sync.photoUri(imageId, 'full');
  b.setOnline(false);
  assert.equal(await b.sync.photoUri(imageId, 'full'), uri);
  await assert.rejects(b.sync.photoUri(facePhotoKey, 'full'), {
    code: 'offline',
  });
});

test('an interrupted restore shows its progress, takes saves, and resumes where it stopped', async () => {
  const account = await server.signIn();
  // Long notes make short pages.
  for (let count = 0; count < 50; count++) {
    await account.addClient({contextNotes: 'x'.repeat(100_000)});
  }
  let phone = await launch(server.url);
  phone.intercept = ({url}) =>
    /after=[1-9]/.test(url) ? serverError() : undefined;
  await phone.signIn(server, account.email);
  await until(() => phone.sync.status.getState().problem);
  const listed = (await phone.names()).length;
  assert.ok(listed > 0 && listed < 50);
  assert.equal(phone.sync.status.getState().restoring, listed / 50);
  const id = await phone.addClient();
  await until(async () => (await phone.stateOf('client', id)) === 'synced');

  phone = await phone.restart();
  phone.intercept = ({url}) =>
    url.endsWith('after=0') ? serverError() : undefined;
  await phone.sync.flush();
  assert.equal((await phone.names()).length, 51);
  assert.equal(phone.sync.status.getState().restoring, null);
});

test('different fields merge, and the same field keeps both texts', async () => {
  const {a, b, clientId} = await twoPhones();
  const opened = await b.records.get('client', clientId);
  await a.edit('client', clientId, {
    contextNotes: 'From A',
    phone: '9812345678',
  });
  await converge(a, b);
  await b.edit(
    'client',
    clientId,
    {...opened, contextNotes: 'From B', name: 'Asha Rao'},
    opened,
  );
  await converge(b, a);

  const {name, phone, contextNotes, conflicts} = await a.records.get(
    'client',
    clientId,
  );
  assert.deepEqual(
    [name, phone, contextNotes, conflicts.map(({values}) => values)],
    ['Asha Rao', '9812345678', 'From B', [{contextNotes: 'From A'}]],
  );
});

test('when both phones set a face, either can be chosen', async () => {
  const {a, b, clientId} = await twoPhones();
  b.setOnline(false);
  await a.records.setFace(clientId, a.photo());
  await b.records.setFace(clientId, b.photo());
  await converge(a, b);
  const unsettled = await b.records.get('client', clientId);
  const [{id, values}] = unsettled.conflicts;

  await b.sync.photoUri(values.facePhotoKey, 'full');
  await b.records.settleFace(clientId, id, values.facePhotoKey);
  await converge(b, a);
  const {conflicts, facePhotoKey} = await a.records.get('client', clientId);
  assert.deepEqual(conflicts, []);
  assert.notEqual(facePhotoKey, unsettled.facePhotoKey);
  assert.ok(await a.sync.photoUri(facePhotoKey, 'full'));
});

test('a photo that both phones move ends up in one place', async () => {
  const {a, b, clientId, imageId} = await twoPhones();
  b.setOnline(false);
  const targets = [await a.addClient(), await b.addClient()];
  await a.edit('image', imageId, {clientId: targets[0]});
  await b.edit('image', imageId, {clientId: targets[1]});
  await converge(a, b);
  for (const phone of [a, b]) {
    const held = await Promise.all(
      [clientId, ...targets].map(id => phone.records.children('image', id)),
    );
    assert.deepEqual(
      held.map(images => images.length),
      [0, 0, 1],
    );
  }
});

test('a photo that another phone has measured stays beside its turned copy', async () => {
  const {a, b, clientId} = await twoPhones();
  const imageId = await a.addImage(clientId);
  await converge(a, b);
  b.setOnline(false);
  await b.records.replacePhoto(imageId, b.photo());
  await a.addLine(imageId);
  await converge(a, b);
  assert.equal((await b.records.children('image', clientId)).length, 3);
  assert.equal((await b.records.children('line', imageId)).length, 1);
});

test('deleting a client removes its rows and files from every phone', async () => {
  const {a, b, clientId} = await twoPhones();
  await until(() => photoNames(b.disk).length === 2);
  assert.equal(await a.remove('client', clientId), true);
  await converge(b);
  for (const {disk} of [a, b]) {
    assert.deepEqual(photoNames(disk), []);
    assert.doesNotMatch(disk.database.serialize().toString(), /Asha|Wedding/i);
  }
});

test('a deleted client stays deleted, and the other phone’s work on it is recovered', async () => {
  const {a, b, clientId, imageId, eventId} = await twoPhones();
  await b.sync.photoUri(imageId, 'full');
  b.setOnline(false);
  await b.edit('client', clientId, {contextNotes: 'Unsent'});
  await b.edit('event', eventId, {note: 'In Pune'});
  await b.addLine(imageId, {lineType: 'fate'});
  await b.addLine(await b.addImage(clientId), {lineType: 'life'});
  await a.remove('client', clientId);
  await converge(b, a);
  assert.deepEqual(
    [await a.names(), await b.names(), await b.sync.uploads()],
    [[], [], []],
  );

  const [work, ...others] = await b.records.recovered.list();
  assert.deepEqual(others, []);
  const draftId = await b.records.recovered.saveAsDraft(work);
  await converge(b, a);
  assert.deepEqual(await b.records.recovered.list(), []);
  assert.equal((await a.records.get('client', draftId)).contextNotes, 'Unsent');
  const [{title, note}] = await a.records.children('event', draftId);
  assert.deepEqual([title, note], ['Wedding', 'In Pune']);
  const lines = await a.records.clientLines(draftId);
  assert.deepEqual(lines.map(line => line.lineType).sort(), ['fate', 'life']);
  assert.equal(await a.records.get('client', clientId), null);
});

test('a form that is saved after its record was deleted ends up recovered', async () => {
  const {a, b, clientId, eventId} = await twoPhones();
  const opened = await b.records.get('event', eventId);
  await a.remove('client', clientId);
  await converge(b);
  await b.edit('event', eventId, {note: 'Typed meanwhile'}, opened);
  await converge(b);
  const [{records}] = await b.records.recovered.list();
  assert.equal(records.event[eventId].note, 'Typed meanwhile');
});

test('a line saved after its unsent photo was recovered joins that photo', async () => {
  const {a, b, clientId} = await twoPhones();
  b.setOnline(false);
  const imageId = await b.addImage(clientId);
  await a.remove('client', clientId);
  await converge(b);
  await b.addLine(imageId);
  await converge(b);
  const [work] = await b.records.recovered.list();
  const draftId = await b.records.recovered.saveAsDraft(work);
  assert.equal((await b.records.clientLines(draftId)).length, 1);
});

test('a photo moved out offline is safe from its old client’s deletion', async () => {
  const {a, clientId, imageId} = await twoPhones();
  a.intercept = request =>
    routeOf(request).startsWith('PUT /images') ? serverError() : undefined;
  const target = await a.addClient();
  await a.edit('image', imageId, {clientId: target});
  await assert.rejects(a.remove('client', clientId), {code: 'unsent_work'});

  a.intercept = undefined;
  assert.equal(await a.remove('client', clientId), true);
  assert.equal((await a.records.clientLines(target)).length, 1);
});

for (const reply of [
  jsonReply(415, {code: 'format', message: 'Not a photo.'}),
  serverError(507),
]) {
  test(`an upload that gets ${reply.status} does not block deletion`, async () => {
    const {a, clientId} = await twoPhones();
    a.intercept = request =>
      routeOf(request).startsWith('PUT /images') ? reply : undefined;
    await a.addLine(await a.addImage(clientId));
    assert.equal(await a.remove('client', clientId), true);
    assert.deepEqual(await a.sync.counts(), {
      records: 0,
      photos: 0,
      failed: 0,
      recovered: 0,
    });
    assert.deepEqual(photoNames(a.disk), []);
  });
}

test('typing under a deleted client goes from every phone', async () => {
  const {a, b, clientId, eventId} = await twoPhones();
  for (const phone of [a, b]) {
    await phone.records.typing.set(`event:${eventId}`, 'Half a note');
    await phone.records.typing.set('client:new', 'Someone else');
  }
  await a.remove('client', clientId);
  await converge(b);
  for (const {records} of [a, b]) {
    assert.equal(await records.typing.get(`event:${eventId}`), null);
    assert.equal(await records.typing.get('client:new'), 'Someone else');
  }
});
