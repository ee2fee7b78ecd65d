import Sqlite from 'better-sqlite3';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {startServer} from '../server/support';
import {newDisk} from '../support/platform';
import {tinyJpeg} from '../support/tinyJpeg';
import {converge, launch, newPhone, shownOn} from './support';

let server;
before(async () => (server = await startServer()));
after(() => server.close());

/** Written by the first release. Never regenerate it: every later version must open it. */
const formatOne = () =>
  newDisk(
    new Sqlite(readFileSync(path.join(__dirname, 'fixtures/format-1.sqlite'))),
  );

test('a format 1 database opens with its records, conflict, typing and recovered work', async () => {
  const phone = await launch(server.url, formatOne());
  const {records} = phone;
  assert.deepEqual(await phone.names(), ['Unsent', 'Asha Śarmā']);
  const [{id}] = await records.search('sarma 98765', 1);

  const {birthDate, contextNotes, conflicts} = await records.get('client', id);
  assert.deepEqual(
    [birthDate, contextNotes, conflicts[0].values],
    ['1990-08', 'Second visit', {contextNotes: 'First visit'}],
  );
  const [{date, datePrecision}] = await records.children('event', id);
  assert.deepEqual([date, datePrecision], ['2015-01-01', 'year']);
  const [{pins}] = await records.clientLines(id);
  assert.deepEqual(pins, [{fraction: 0.59, age: 35}]);
  assert.equal((await records.profile()).displayName, 'Meera');
  assert.deepEqual(await records.typing.get('form'), {notes: 'Half a sent'});
  assert.equal(
    (await records.recovered.list())[0].clientName,
    'Deleted elsewhere',
  );
});

test('a format 1 outbox is still understood by the server', async () => {
  const email = 'format-1@example.com';
  const phone = await launch(server.url, formatOne());
  assert.deepEqual(await phone.sync.counts(), {
    records: 4,
    photos: 1,
    failed: 0,
    recovered: 1,
  });
  const shown = await shownOn(phone);
  for (const {storageKey} of shown.filter(({kind}) => kind === 'image')) {
    phone.disk.files.set(`file:///photos/${storageKey}.jpg`, tinyJpeg);
  }
  await phone.signIn(server, email);
  await converge(phone);

  const ids = records => records.map(({id}) => id).sort();
  assert.deepEqual(
    ids(await shownOn(await newPhone(server, email))),
    ids(shown),
  );
});

test('a database from a newer version is refused and left as it is', async () => {
  const disk = formatOne();
  disk.database.pragma('user_version = 1000');
  const original = disk.database.serialize();
  await assert.rejects(launch(server.url, disk), {code: 'newer_format'});
  assert.ok(disk.database.serialize().equals(original));
});
