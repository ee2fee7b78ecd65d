import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {test} from 'node:test';
import {sql} from 'kysely';
import {day} from '../../server/rates';
import {grainyJpeg, jpeg} from '../support/photos';
import {eventually, spawnServer} from './process';
import {
  form,
  newStorage,
  ok,
  onPostgres,
  practiceFor,
  refused,
  serverFor,
  startServer,
} from './support';

const onSqlite = {skip: onPostgres && 'is about SQLite and a folder'};
const remote = {skip: !onPostgres && 'runs in .ci/storage'};

/** Stands between the server and one of its test services, and can be cut. */
async function cable(t, address: string) {
  const target = new URL(address);
  const sockets = new Set();
  let isCut = false;
  const relay = createServer(near => {
    const far = connect(Number(target.port), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
    if (isCut) {
      near.destroy();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  t.after(() => relay.close().unref());
  const url = Object.assign(new URL(address), {
    port: relay.address().port,
  }).href;
  return {
    url,
    mend: () => (isCut = false),
    cut() {
      isCut = true;
      sockets.forEach(socket => socket.destroy());
    },
  };
}

test(
  'a full database refuses the save whole, still serves, and takes it later',
  onSqlite,
  async t => {
    const {server, user, client} = await practiceFor(t);
    const limit = (pages: number) =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(server.services.db);
    const edit = {opId: randomUUID(), contextNotes: 'Private. '.repeat(10_000)};
    const upload = form(
      {record: {clientId: client.id, notes: edit.contextNotes}},
      await jpeg(),
    );

    await limit(1);
    // A full file ends the whole transaction, so no write that shares it may be acknowledged.
    const together = await Promise.allSettled(
      ['Short', edit.contextNotes, 'Short'].map(contextNotes =>
        server.services.write(user.id, write =>
          write.save('client', client.id, {...client.fields, contextNotes}),
        ),
      ),
    );
    assert.ok(together.every(({reason}) => reason?.code === 'SQLITE_FULL'));
    refused(await user.put(`/clients/${client.id}`, edit), 507, 'storage_full');
    refused(
      await user.put(`/images/${randomUUID()}`, upload),
      507,
      'storage_full',
    );
    assert.deepEqual(await user.pullAll(), [client]);
    assert.deepEqual(await server.services.files.list(user.id), []);
    assert.match(
      server.log.at(-1),
      /^PUT \/images\/:id 507: SqliteError SQLITE_FULL/,
    );
    assert.doesNotMatch(server.log.join(), new RegExp(`Private|${client.id}`));

    await limit(1e9);
    assert.equal(
      (await user.addClient(edit, client.id)).fields.contextNotes,
      edit.contextNotes,
    );
  },
);

test(
  'a photo that the disk has no room for gets no row and leaves no part of a file',
  onSqlite,
  async t => {
    const env = await newStorage();
    const cramped = await spawnServer(env, 'ulimit -f 2000');
    t.after(() => cramped.kill());
    const user = await cramped.signIn();
    const client = await user.addClient();
    const upload = form(
      {record: {clientId: client.id}},
      await grainyJpeg({quality: 95}),
    );
    refused(
      await user.put(`/images/${randomUUID()}`, upload),
      507,
      'storage_full',
    );
    assert.deepEqual(await user.pullAll(), [client]);
    await cramped.kill();
    assert.deepEqual(
      await (await serverFor(t, {env})).services.files.list(user.id),
      [],
    );
  },
);

test(
  'while S3 is down, notes save, photos are told to retry, and deletions finish later',
  remote,
  async t => {
    const env = await newStorage();
    const s3 = await cable(t, env.S3_ENDPOINT);
    const {server, user, client} = await practiceFor(t, {
      env: {...env, S3_ENDPOINT: s3.url},
    });
    const photo = await jpeg();
    const image = await user.addImage(client.id, photo);
    const upload = () =>
      user.put(
        `/images/${randomUUID()}`,
        form({record: {clientId: client.id}}, photo),
      );

    s3.cut();
    refused(await upload(), 503, 'storage_unavailable');
    refused(await user.get(`/files/${image.id}`), 503, 'storage_unavailable');
    await user.addEvent(client.id);
    ok(await user.delete(`/images/${image.id}`));
    refused(await user.get(`/files/${image.id}`), 404, 'not_found');

    s3.mend();
    ok(await upload());
    server.advance(day);
    await server.services.jobs.runDue();
    assert.equal((await server.services.files.list(user.id)).length, 2);
  },
);

test(
  'while PostgreSQL is down, requests are told to retry and nobody is signed out',
  remote,
  async t => {
    const env = await newStorage();
    const database = await cable(t, env.DATABASE_URL);
    const {server, user, client} = await practiceFor(t, {
      env: {...env, DATABASE_URL: database.url},
    });

    database.cut();
    refused(await server.get('/health'), 503, 'storage_unavailable');
    refused(
      await user.put(`/clients/${client.id}`, {name: 'B'}),
      503,
      'storage_unavailable',
    );
    refused(
      await server.post('/auth/refresh', {refreshToken: user.refreshToken}),
      503,
      'storage_unavailable',
    );

    database.mend();
    await eventually(async () => (await server.get('/health')).status === 200);
    await user.addClient({name: 'B'}, client.id);
  },
);

test(
  'a wrong bucket, key or database stops the start, by name',
  remote,
  async () => {
    const env = await newStorage();
    const cases = [
      [{S3_BUCKET: 'mistyped'}, /S3_BUCKET/],
      [{S3_SECRET_ACCESS_KEY: 'mistyped'}, /S3 keys/],
      [{DATABASE_URL: `${env.DATABASE_URL}x`}, /DATABASE_URL/],
    ];
    for (const [wrong, message] of cases) {
      await assert.rejects(startServer({env: {...env, ...wrong}}), {message});
    }
  },
);
