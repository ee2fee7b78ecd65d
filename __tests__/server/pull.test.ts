import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {ok, practiceFor, times} from './support';

test('a pull gives each record once, as it is now, in pages', async t => {
  const {server, user, client} = await practiceFor(t);
  await server.services.write(user.id, async write => {
    for (let count = 0; count < 1200; count++) {
      await write.save('client', randomUUID(), client.fields);
    }
  });
  const reply = await user.get('/sync?after=0');
  assert.match(reply.headers.get('content-encoding'), /^(br|gzip)$/);
  const first = ok(reply);
  assert.deepEqual(
    [first.rows.length, first.more, first.head],
    [1000, true, 1201],
  );

  const edited = await user.addClient(
    {name: 'Edited between pages'},
    client.id,
  );
  const second = ok(await user.get(`/sync?after=${first.cursor}`));
  assert.deepEqual([second.rows.length, second.more], [202, false]);
  assert.deepEqual(second.rows.at(-1), edited);
  assert.deepEqual(ok(await user.get(`/sync?after=${second.cursor}`)), {
    ...second,
    rows: [],
  });
});

test('long notes make pages shorter', async t => {
  const {user} = await practiceFor(t);
  await times(12, () => user.addClient({contextNotes: 'क'.repeat(100_000)}));
  const page = ok(await user.get('/sync'));
  assert.deepEqual([page.rows.length, page.more], [8, true]);
  assert.equal((await user.pullAll()).length, 13);
});
