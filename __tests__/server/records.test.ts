import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {limits} from '../../rules/limits';
import {jpeg} from '../support/photos';
import {form, ok, practiceFor, refused} from './support';

const valuesOf = row => row.conflicts.map(({values}) => values);

test('a new record takes defaults, and an edit leaves other fields alone', async t => {
  const {user} = await practiceFor(t);
  const draft = await user.addClient();
  assert.equal(draft.fields.isDraft, true);
  assert.equal(draft.fields.contributeEnabled, false);

  await user.addClient({contextNotes: 'Left-handed \u0000 \ud83d'}, draft.id);
  const {fields} = await user.addClient({phone: '+९१ 98765 43210'}, draft.id);
  assert.equal(fields.contextNotes, 'Left-handed \u0000 \ud83d');
  assert.equal(fields.phone, '+९१ 98765 43210');
  assert.equal(fields.phoneDigits, '919876543210');
  assert.equal(fields.isDraft, false);
});

test('a PUT cannot set what the server decides', async t => {
  const {user, client} = await practiceFor(t);
  const image = await user.addImage(client.id, await jpeg());
  const edited = await user.addClient(
    {contributeEnabled: true, facePhotoKey: image.id, isDraft: true},
    client.id,
  );
  assert.equal(edited.fields.contributeEnabled, false);
  assert.equal(edited.fields.facePhotoKey, null);
  assert.equal(edited.fields.isDraft, false);
  const moved = await user.put(`/images/${image.id}`, {
    storageKey: 'x',
    width: 1,
  });
  assert.deepEqual(ok(moved).fields, image.fields);
});

test('a repeated operation returns the current row and changes nothing', async t => {
  const {user, client} = await practiceFor(t);
  const operation = {opId: randomUUID(), name: 'First'};
  await user.addClient(operation, client.id);
  const later = await user.addClient({name: 'Second'}, client.id);
  assert.deepEqual(await user.addClient(operation, client.id), later);
  assert.equal(ok(await user.get('/sync')).head, later.seq);
});

test('an operation that was refused can be sent again', async t => {
  const {user} = await practiceFor(t);
  const event = {
    opId: randomUUID(),
    clientId: randomUUID(),
    date: '2015-01-01',
  };
  const route = `/events/${randomUUID()}`;
  refused(await user.put(route, event), 404, 'parent_missing');
  await user.addClient({}, event.clientId);
  assert.equal(ok(await user.put(route, event)).fields.date, event.date);
});

test('edits of different fields merge, and of the same field keep both versions', async t => {
  const {user, client} = await practiceFor(t);
  const edit = body => user.addClient(body, client.id);
  await edit({contextNotes: 'From the phone', base: {contextNotes: ''}});
  const merged = await edit({name: 'Asha R.', base: {name: 'Asha Rao'}});
  assert.deepEqual(merged.conflicts, []);

  const clash = await edit({
    contextNotes: 'From the tablet',
    base: {contextNotes: ''},
  });
  assert.equal(clash.fields.contextNotes, 'From the tablet');
  assert.deepEqual(valuesOf(clash), [{contextNotes: 'From the phone'}]);

  const same = await edit({
    contextNotes: 'From the tablet',
    base: {contextNotes: ''},
  });
  assert.deepEqual(same.conflicts, clash.conflicts);
  const plain = await edit({contextNotes: 'Without a base'});
  assert.deepEqual(plain.conflicts, clash.conflicts);
  assert.deepEqual(
    (await edit({dismiss: [clash.conflicts[0].id]})).conflicts,
    [],
  );
});

test('a date conflicts together with its precision', async t => {
  const {user, client} = await practiceFor(t);
  const base = {date: '2015-01-01', datePrecision: 'year'};
  const {id} = await user.addEvent(client.id, base);
  const first = {date: '2015-01-01', datePrecision: 'day'};
  ok(await user.put(`/events/${id}`, {...first, base}));
  const row = ok(
    await user.put(`/events/${id}`, {...base, date: '2016-01-01', base}),
  );
  assert.equal(row.fields.datePrecision, 'year');
  assert.deepEqual(valuesOf(row), [first]);
});

test('the last visit follows the photos and events that a client has', async t => {
  const {user} = await practiceFor(t);
  const on = (year: number) => ({createdAt: `${year}-01-01T05:30:00+05:30`});
  const [a, b] = [
    await user.addClient(on(2020)),
    await user.addClient(on(2019)),
  ];
  const visits = async () => {
    const rows = await user.pullAll();
    return [a, b].map(
      ({id}) => rows.find(row => row.id === id).fields.lastVisitAt,
    );
  };
  const years = (...all: number[]) =>
    all.map(year => `${year}-01-01T00:00:00.000Z`);

  const image = await user.addImage(a.id, await jpeg(), on(2024));
  const event = await user.addEvent(a.id, on(2022));
  assert.deepEqual(await visits(), years(2024, 2019));
  ok(await user.put(`/images/${image.id}`, {clientId: b.id}));
  assert.deepEqual(await visits(), years(2022, 2024));
  ok(await user.delete(`/events/${event.id}`));
  assert.deepEqual(await visits(), years(2020, 2024));
});

test('settings are a record like any other', async t => {
  const {user} = await practiceFor(t);
  assert.equal(ok(await user.get('/me')).defaultMaxAge, 100);
  const saved = ok(
    await user.put('/me', {displayName: 'Meera', defaultMaxAge: 20}),
  );
  assert.equal(saved.displayName, 'Meera');
  assert.deepEqual((await user.pullAll()).at(-1), saved.row);
  refused(
    await user.put('/me', {defaultInterval: 25}),
    400,
    /greater than the maximum age/,
  );
  assert.equal(ok(await user.get('/me')).defaultInterval, 10);
});

test('a bad value is refused with its own message', async t => {
  const {user, client} = await practiceFor(t);
  const image = await user.addImage(client.id, await jpeg());
  const line = await user.addLine(image.id);
  const point = {x: 0.1, y: 0.1};
  const cases = [
    ['clients', client, {name: 'a'.repeat(81)}, /at most 80 characters/],
    ['clients', client, {phone: '12345'}, /7 to 15 digits/],
    ['clients', client, {contextNotes: 'a'.repeat(100_001)}, /100,000/],
    ['clients', client, {birthDate: '1990-02-30'}, /28 days/],
    ['events', {id: randomUUID()}, {date: '2015-01-01'}, /UUID/],
    ['images', image, {hand: 'both'}, /^hand: /],
    ['lines', line, {points: [point]}, /at least 2 points/],
    ['lines', line, {points: [point, point]}, /one place/],
    ['lines', line, {points: Array(501).fill(point)}, /500 points/],
    ['lines', line, {maxAge: 20, interval: 25}, /greater than the maximum age/],
    ['lines', line, {interval: 30}, /at most 25/],
    ['lines', line, {maxAge: 19}, /at least 20/],
    ['lines', line, {maxAge: 151}, /at most 150/],
    ['lines', line, {interval: 0}, /at least 1/],
    ['lines', line, {interval: 2.5}, /whole number/],
  ];
  for (const [kind, {id}, body, message] of cases) {
    refused(await user.put(`/${kind}/${id}`, body), 400, message);
  }
  const huge = {contextNotes: 'a'.repeat(limits.jsonBodyBytes)};
  refused(await user.put(`/clients/${client.id}`, huge), 413, /2 MB/);
  assert.equal(ok(await user.get('/sync')).head, line.seq);
});

test('a parent takes children up to its limit, by creation or by a move', async t => {
  const {server, user, client} = await practiceFor(t);
  const photo = await jpeg();
  const elsewhere = await user.addImage((await user.addClient()).id, photo);
  const image = await user.addImage(client.id, photo);
  const cases = [
    [await user.addLine(image.id), limits.linesPerPhoto, /100 lines/],
    [
      await user.addEvent(client.id),
      limits.eventsPerClient,
      /5,000 life events/,
    ],
    [image, limits.photosPerClient, /2,000 photos/],
  ];
  for (const [{kind, id, fields}, max, message] of cases) {
    await server.services.write(user.id, async write => {
      for (let count = 2; count < max; count++) {
        await write.save(kind, randomUUID(), fields);
      }
    });
    const add = () =>
      user.put(
        `/${kind}s/${randomUUID()}`,
        kind === 'image' ? form({record: fields}, photo) : fields,
      );
    const last = ok(await add());
    refused(await add(), 409, message);
    ok(await user.put(`/${kind}s/${id}`, fields));
    ok(await user.delete(`/${kind}s/${last.id}`));
    ok(await add());
  }
  refused(
    await user.put(`/images/${elsewhere.id}`, {clientId: client.id}),
    409,
    'limit_reached',
  );
});

test('an account takes clients up to its limit', async t => {
  const {server, user, client} = await practiceFor(t);
  await server.services.db
    .updateTable('accounts')
    .set({clientCount: limits.clientsPerAccount - 1})
    .execute();
  await user.addClient();
  refused(
    await user.put(`/clients/${randomUUID()}`, {}),
    409,
    /100,000 clients/,
  );
  ok(await user.delete(`/clients/${client.id}`));
  await user.addClient();
});

test('of writes that share a commit, one that fails is undone alone', async t => {
  const {server, user, client} = await practiceFor(t);
  const outcomes = await Promise.allSettled(
    ['First', 'Fails', 'Third'].map(name =>
      server.services.write(user.id, async write => {
        await write.save('client', randomUUID(), {...client.fields, name});
        if (name === 'Fails') {
          await write.db.insertInto('store').values({epoch: null}).execute();
        }
      }),
    ),
  );
  assert.deepEqual(
    outcomes.map(({status}) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(
    (await user.pullAll(client.seq)).map(({seq, fields}) => [seq, fields.name]),
    [
      [2, 'First'],
      [3, 'Third'],
    ],
  );
});
