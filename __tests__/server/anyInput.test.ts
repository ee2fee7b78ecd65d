import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {editableSchemas} from '../../rules/records';
import * as photos from '../support/photos';
import {eventually} from './process';
import {fullAccount, serverWithRoutes} from './routes';
import {form, ok} from './support';

const runs = Number(process.env.RUNS ?? 1);
const check = (numRuns: number, ...args) =>
  fc.assert(fc.asyncProperty(...args), {seed: 7, numRuns: numRuns * runs});

const anyText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({
    unit: fc.constantFrom(
      '\0',
      '\ud83d',
      '"',
      "'",
      '\\',
      '%',
      '‪',
      'क',
      '../',
      ' ',
    ),
  }),
);

let server, routes, account;
before(async () => {
  ({server, routes} = await serverWithRoutes());
  // Deleting would leave the other routes nothing to work on, and dictation may have no model.
  routes = routes.filter(({url}) => !['/account', '/transcribe'].includes(url));
  account = await fullAccount(server, 'Text');
});
after(() => server.close());

function assertAnswered({status, body}) {
  assert.ok(status < 500, `${status} ${server.log.at(-1)}`);
  if (status >= 400 && !Buffer.isBuffer(body)) {
    assert.deepEqual(Object.keys(body), ['code', 'message']);
  }
}

test('any text comes back exactly as it was saved', () =>
  check(100, anyText, async text => {
    const {seq} = await account.user.addClient({contextNotes: text});
    assert.equal(
      (await account.user.pullAll(seq - 1))[0].fields.contextNotes,
      text,
    );
  }));

test('no JSON body causes a 5xx', () => {
  const {user, client, image, line, event, link, submission} = account;
  const rows = [client, image, line, event];
  const ids = [...rows, link, submission].map(({id}) => id);
  const names = Object.values(editableSchemas)
    .flatMap(schema => Object.keys(schema.shape))
    .concat(
      'opId dismiss seen enabled email code refreshToken maxImages expiresInHours constructor __proto__'.split(
        ' ',
      ),
    );
  const value = fc.oneof(
    fc.jsonValue({maxDepth: 2}),
    anyText,
    fc.constantFrom(...ids, ...rows.flatMap(row => Object.values(row.fields))),
    fc.constantFrom(
      1e308,
      -1,
      2 ** 53,
      '0000-01-01T00:00:00Z',
      '2200-12-31T23:59:59.999999999-23:59',
    ),
  );
  const values = fc.dictionary(fc.constantFrom(...names), value, {maxKeys: 4});
  const body = fc.oneof(
    value,
    values,
    fc
      .tuple(fc.constantFrom(...rows), values, values)
      .map(([row, fields, base]) => ({...row.fields, ...fields, base})),
  );
  const writes = routes.filter(({method}) => ['PUT', 'POST'].includes(method));
  return check(60, body, async data => {
    for (const {method, url} of writes) {
      const own =
        rows.find(({kind}) => url.startsWith(`/${kind}s/`)) ?? submission;
      assertAnswered(
        await user[method.toLowerCase()](url.replace(/:\w+/, own.id), data),
      );
    }
  });
});

test('no path or query causes a 5xx', () => {
  const part = fc.oneof(
    anyText.map(text => encodeURIComponent(text.toWellFormed())),
    fc.constantFrom(
      '%',
      '%00',
      '%2e%2e%2f%2e%2e%2fpackage.json',
      '-1',
      '1e400',
      '9007199254740991',
      'a'.repeat(5000),
      randomUUID(),
    ),
  );
  const name = fc.constantFrom(
    'after',
    'seen',
    'size',
    'cursor',
    'hand',
    'lineType',
    'base',
    'opId',
  );
  return check(25, part, name, part, async (inPath, key, inQuery) => {
    for (const {method, url} of routes) {
      const path = `${url.replace(/:\w+|\*/, inPath)}?${key}=${inQuery}`;
      assertAnswered(await account.user[method.toLowerCase()](path));
    }
  });
});

test('no raw body causes a 5xx, whatever type it claims', () => {
  const boundary = 'multipart/form-data; boundary=b';
  const type = fc.constantFrom(
    boundary,
    boundary,
    'multipart/form-data',
    'application/json',
    'text/plain',
    'image/jpeg',
    ';',
  );
  const piece = fc.oneof(
    anyText,
    fc.constantFrom(
      '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n',
      '--b\r\nContent-Disposition: form-data; name="record"\r\n\r\n',
      '--b\r\nContent-Disposition: form-data; name="record"\r\nContent-Type: application/json\r\n\r\n',
      '--b\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\n',
      '--b\r\n\r\n',
      '\r\n--b--\r\n',
      '\r\n',
      '{}',
      '['.repeat(20_000) + ']'.repeat(20_000),
      `{"base":{"notes":${'['.repeat(20_000)}${']'.repeat(20_000)}},"notes":""}`,
    ),
  );
  return check(
    200,
    type,
    fc.array(piece, {maxLength: 7}),
    async (contentType, pieces) => {
      const reply = await fetch(`${server.url}/images/${account.image.id}`, {
        method: 'PUT',
        headers: {
          'content-type': contentType,
          authorization: `Bearer ${account.user.accessToken}`,
        },
        body: pieces.join(''),
      });
      assertAnswered({status: reply.status, body: await reply.json()});
    },
  );
});

test('no damage to a photo causes a 5xx', async () => {
  const {user, client} = account;
  const files = [
    await photos.gpsJpeg(),
    await photos.wideGamutJpeg(),
    await photos.png(),
    photos.heic(),
  ];
  const damage = fc.array(fc.tuple(fc.nat(1200), fc.nat(255)), {minLength: 1});
  await check(
    120,
    fc.nat(files.length - 1),
    damage,
    anyText,
    async (which, changes, name) => {
      const file = Buffer.from(files[which]);
      changes.forEach(([at, byte]) => (file[at % file.length] = byte));
      const data = form({record: {clientId: client.id}}, file, name);
      assertAnswered(await user.put(`/images/${randomUUID()}`, data));
    },
  );
});

/** Sends all of an upload but its last bytes, and leaves the request open. */
async function beginUpload(id: string, file: Buffer, headers = {}) {
  const whole = new Response(
    form({record: {clientId: account.client.id}}, file),
  );
  const bytes = Buffer.from(await whole.arrayBuffer());
  const sending = request(`${server.url}/images/${id}`, {
    method: 'PUT',
    headers: {
      'content-type': whole.headers.get('content-type'),
      authorization: `Bearer ${account.user.accessToken}`,
      ...headers,
    },
  }).on('error', () => {});
  sending.write(bytes.subarray(0, -100));
  return sending;
}

test(
  'an oversized upload is refused before it ends, whether or not it gave its length',
  {timeout: 60_000},
  async () => {
    for (const [file, headers] of [
      [account.photo, {'content-length': 1e9}],
      [Buffer.alloc(16e6), {}],
    ]) {
      const sending = await beginUpload(randomUUID(), file, headers);
      const [reply] = await once(sending, 'response');
      sending.destroy();
      assert.equal(reply.statusCode, 413);
    }
  },
);

test('an upload that breaks off stores nothing, and the next one works', async () => {
  const {user, client, photo} = account;
  const id = randomUUID();
  const arrived = once(server.app.server, 'request');
  const sending = await beginUpload(id, photo);
  const [, reply] = await arrived;
  ok(await user.get('/me'));
  sending.destroy();
  // The route must finish, or the bytes it holds would count against uploads for ever.
  await eventually(() => reply.writableEnded);

  assert.equal((await user.get(`/files/${id}`)).status, 404);
  await user.addImage(client.id, photo, {}, id);
});
