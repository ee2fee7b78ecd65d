import assert from 'node:assert/strict';
import {cpSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {sql} from 'kysely';
import {holds} from '../../rules/merge';
import {photoKeysOf} from '../../rules/relations';
import {newFolder, ok, serverFor, startServer} from './support';

// Each folder is a DATA_DIR as a released version left it. They are never regenerated.
const fixtures = path.join(__dirname, 'fixtures');

for (const format of readdirSync(fixtures)) {
  test(`a store of ${format} opens with everything in it, and takes new work`, async t => {
    const DATA_DIR = newFolder();
    cpSync(path.join(fixtures, format), DATA_DIR, {recursive: true});
    const expected = JSON.parse(
      readFileSync(path.join(DATA_DIR, 'rows.json'), 'utf8'),
    );
    const server = await serverFor(t, {env: {DATA_DIR}});
    const user = await server.signIn('asha@example.com');

    const rows = await user.pullAll();
    assert.equal(rows.length, expected.length);
    rows.forEach((row, index) => {
      const {fields, ...rest} = expected[index];
      assert.ok(holds(row, rest) && holds(row.fields, fields), row.kind);
    });
    const keys = rows.flatMap(photoKeysOf);
    assert.equal(keys.length, 3);
    for (const key of keys) {
      ok(await user.get(`/files/${key}`));
    }
    ok(await user.get(ok(await user.get('/pool')).items[0].poolImageUrl));

    const client = rows.find(({kind}) => kind === 'client');
    const applied = {
      opId: '00000000-0000-4000-8000-000000000001',
      name: 'Again',
    };
    assert.deepEqual(await user.addClient(applied, client.id), client);
    assert.ok((await user.addEvent(client.id)).seq > rows.at(-1).seq);
  });
}

test('a store from a newer version is refused rather than changed', async () => {
  const {env, services, close} = await startServer();
  await sql`insert into kysely_migration values ('999-future', '2200-01-01')`.execute(
    services.db,
  );
  await close();
  await assert.rejects(startServer({env}), ({cause}) =>
    /999-future/.test(cause.message),
  );
});
