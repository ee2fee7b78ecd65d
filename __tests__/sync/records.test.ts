import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {limits} from '../../rules/limits';
import {startServer} from '../server/support';
import {photoNames} from '../support/platform';
import {converge, newPhone, somePoints, until} from './support';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

async function offlinePhone() {
  const phone = await newPhone(server);
  phone.setOnline(false);
  return phone;
}

test('a photo without a client starts a draft, which a name completes', async () => {
  const phone = await offlinePhone();
  const {clientId, imageId} = await phone.records.addPhoto(phone.photo());
  const [listed] = await phone.records.search('', 10);
  assert.deepEqual(
    [listed.id, listed.isDraft, listed.thumbnailKey],
    [clientId, true, imageId],
  );
  assert.equal((await phone.records.get('image', imageId)).hand, 'unknown');
  assert.equal(phone.disk.files.size, 2, 'the temporary files are gone');

  await phone.edit('client', clientId, {name: 'Asha'});
  assert.equal((await phone.records.get('client', clientId)).isDraft, false);
});

test('search finds names and numbers however they are written', async () => {
  const phone = await offlinePhone();
  await phone.addClient({name: 'Asha Śarmā', phone: '+91 98123 45678'});
  await phone.addClient({name: 'Émile 100%', phone: '098765 43210'});
  await phone.addClient({name: 'सोनल'});
  const cases = {
    'sarma asha': ['Asha Śarmā'],
    ÉMILE: ['Émile 100%'],
    '098123 45678': ['Asha Śarmā'],
    '+91 98765 43210': ['Émile 100%'],
    '९८१२३': ['Asha Śarmā'],
    '%': ['Émile 100%'],
    _: [],
    "'; --": [],
    सुनील: [],
    [`${'a '.repeat(5_000)}`]: ['Asha Śarmā'],
  };
  for (const [query, names] of Object.entries(cases)) {
    assert.deepEqual(await phone.names(query), names, query.slice(0, 20));
  }
  const same = await phone.records.withPhone('09812345678', '');
  assert.deepEqual(
    same.map(({name}) => name),
    ['Asha Śarmā'],
  );
  assert.deepEqual(await phone.records.withPhone('', ''), []);
});

test('a visit moves a client to the top, before and after it syncs', async () => {
  const phone = await offlinePhone();
  const early = await phone.addClient({
    name: 'Early',
    createdAt: '2020-01-01T10:00:00+05:30',
  });
  await phone.addClient({name: 'Late', createdAt: '2020-01-01T06:00:00Z'});
  assert.deepEqual(await phone.names(), ['Late', 'Early']);
  const eventId = await phone.addEvent(early);
  assert.deepEqual(await phone.names(), ['Early', 'Late']);
  await converge(phone);
  assert.deepEqual(await phone.names(), ['Early', 'Late']);
  await phone.remove('event', eventId);
  assert.deepEqual(await phone.names(), ['Late', 'Early']);
});

test('a visit that the server never takes stops counting', async () => {
  const phone = await offlinePhone();
  const early = await phone.addClient({
    name: 'Early',
    createdAt: '2019-01-01T00:00:00Z',
  });
  await phone.addClient({name: 'Late', createdAt: '2020-01-01T00:00:00Z'});
  const damaged = phone.photo();
  phone.disk.files.set(damaged.uri, Buffer.from('not a photo'));
  await phone.records.addPhoto(damaged, {clientId: early});
  await converge(phone);
  assert.deepEqual(await phone.names(), ['Early', 'Late']);
  await phone.sync.discard((await phone.sync.uploads())[0].id);
  assert.deepEqual(await phone.names(), ['Late', 'Early']);
});

test('waiting work goes by the name that its client has now', async () => {
  const phone = await offlinePhone();
  const {clientId} = await phone.records.addPhoto(phone.photo());
  await phone.edit('client', clientId, {name: 'Asha'});
  assert.deepEqual(
    (await phone.sync.uploads()).map(({client}) => client.name),
    ['Asha', 'Asha', 'Asha'],
  );
});

test('several edits are saved together or not at all', async () => {
  const phone = await offlinePhone();
  await assert.rejects(
    phone.records.save(
      {kind: 'client', id: randomUUID(), fields: {name: 'Asha'}},
      {kind: 'client', id: randomUUID(), fields: {phone: '12'}},
    ),
    {code: 'invalid', message: 'Phone must have 7 to 15 digits.'},
  );
  assert.deepEqual(await phone.names(), []);
  assert.deepEqual(await phone.sync.uploads(), []);
});

test('any text arrives on another phone as it was typed', async () => {
  const phone = await offlinePhone();
  const contextNotes = `"quoted" \\ \u0000 <b>😀</b> नमस्ते\r\n${'x'.repeat(99_000)}`;
  const id = await phone.addClient({name: '007', contextNotes});
  await converge(phone);
  const other = await newPhone(server, phone.email);
  assert.equal(
    (await other.records.get('client', id)).contextNotes,
    contextNotes,
  );
  assert.deepEqual(await other.names(), ['007']);
});

test('a line past the limit is refused by name', async () => {
  const phone = await offlinePhone();
  const palmImageId = await phone.addImage(await phone.addClient());
  const fields = {palmImageId, points: somePoints};
  await phone.records.save(
    ...Array.from({length: limits.linesPerPhoto}, () => ({
      kind: 'line',
      id: randomUUID(),
      fields,
    })),
  );
  await assert.rejects(phone.addLine(palmImageId), /at most 100 lines/);
});

test('a full disk refuses the save by name, and the same photo saves later', async () => {
  const phone = await offlinePhone();
  const photo = phone.photo();
  phone.disk.full = true;
  await assert.rejects(phone.records.addPhoto(photo), {code: 'device_full'});
  await assert.rejects(phone.addClient(), {code: 'device_full'});
  assert.deepEqual([await phone.names(), photoNames(phone.disk)], [[], []]);

  phone.disk.full = false;
  const {imageId} = await phone.records.addPhoto(photo);
  await converge(phone);
  assert.equal(await phone.stateOf('image', imageId), 'synced');
});

test('unsaved typing survives a kill, until it is discarded', async () => {
  let phone = await offlinePhone();
  await Promise.all(
    ['H', 'He', 'Her'].map(notes => phone.records.typing.set('form', {notes})),
  );
  phone = await phone.restart();
  assert.deepEqual(await phone.records.typing.get('form'), {notes: 'Her'});
  await phone.records.typing.set('form', null);
  assert.equal(await phone.records.typing.get('form'), null);
});

test('a turned photo takes its original’s place and fields, but not its palm width', async () => {
  const phone = await offlinePhone();
  const clientId = await phone.addClient();
  const original = await phone.addImage(clientId);
  await phone.edit('image', original, {notes: 'Island', reference: somePoints});
  const once = await phone.records.replacePhoto(original, phone.photo());
  const twice = await phone.records.replacePhoto(once, phone.photo());

  const seen = new Set();
  const look = async () => {
    const images = await phone.records.children('image', clientId);
    seen.add(
      JSON.stringify(
        images.map(image => [image.id, image.notes, image.reference]),
      ),
    );
  };
  phone.records.subscribe(look);
  await look();
  await converge(phone);
  assert.deepEqual([...seen], [JSON.stringify([[twice, 'Island', null]])]);
  await until(() =>
    photoNames(phone.disk).every(name => name.startsWith(twice)),
  );
});
