import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {fullAccount, serverWithRoutes} from './routes';
import {form, ok} from './support';

const secret = 'Only for its owner';

/** The only routes that answer without a sign-in. */
const open = [
  'GET /*',
  'GET /health',
  'GET /i/:token',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /auth/verify',
  'POST /i/:token/images',
];
/** Routes that no id of an account's own leads into. */
const reachNoRecord = [
  'GET /pool/:id',
  'GET /pool/:id/image',
  'POST /transcribe',
];

/** Every way to aim a route at an account: its ids in the path, and its records as parents. */
function attempts({method, url}, account) {
  const {user, client, image, line, event, link, submission} = account;
  const ids = [user, client, image, line, event, link, submission]
    .map(({id}) => id)
    .concat(account.faceKey);
  const fields = {
    clientId: client.id,
    palmImageId: image.id,
    replaces: image.id,
    points: line.fields.points,
    date: '2015-01-01',
    hand: 'left',
    enabled: true,
    expiresInHours: 24,
    maxImages: 1,
  };
  const bodies = ['PUT', 'POST'].includes(method)
    ? [fields, form({record: fields}, account.photo)]
    : [undefined];
  const paths = new Set(
    [...ids, randomUUID()].map(id => url.replace(/:\w+|\*/g, id)),
  );
  const send = (who, path, body) => who[method.toLowerCase()](path, body);
  return {
    ids,
    calls: [...paths].flatMap(path =>
      bodies.map(body => ({path, as: who => send(who, path, body)})),
    ),
  };
}

test('no route gives or changes an account’s data without its token', async t => {
  const {server, routes} = await serverWithRoutes();
  t.after(server.close);
  const answeredAnyone = new Set();

  for (const route of routes) {
    const name = `${route.method} ${route.url}`;
    await t.test(name, async () => {
      const owner = await fullAccount(server, secret);
      const stranger = await server.signIn();
      const before = await owner.user.pullAll();
      const {ids, calls} = attempts(route, owner);

      for (const call of calls) {
        for (const who of [server, stranger]) {
          const {status, body} = await call.as(who);
          const text = Buffer.isBuffer(body)
            ? body.toString('latin1')
            : JSON.stringify(body);
          for (const word of [
            ...ids,
            secret,
            owner.user.email,
            owner.link.token,
            '\xff\xd8',
          ]) {
            assert.ok(
              !text.includes(word) || call.path.includes(word),
              `${call.path} gave away ${word}`,
            );
          }
          assert.ok(status < 500 || name === 'POST /transcribe', text);
          if (who === server && body.code !== 'signed_out') {
            answeredAnyone.add(name);
          }
        }
      }
      assert.deepEqual(await owner.user.pullAll(), before);
      ok(await owner.user.get(`/files/${owner.image.id}`));

      // The same calls must work for the owner, or the refusals above would prove nothing.
      if (![...open, ...reachNoRecord].includes(name)) {
        const statuses = [];
        for (const call of calls) {
          statuses.push((await call.as(owner.user)).status);
        }
        assert.ok(
          statuses.includes(200),
          `Teach attempts() this route: ${statuses}`,
        );
      }
    });
  }
  assert.deepEqual([...answeredAnyone].sort(), open);
});

test('every route is described, with the schema of its reply', async t => {
  const {server, routes} = await serverWithRoutes();
  t.after(server.close);
  const {paths} = ok(await server.get('/openapi.json'));
  for (const {method, url} of routes.filter(route => route.url !== '/*')) {
    const {summary, responses, security} =
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.ok(summary && responses[200].content && responses.default, url);
    assert.equal(security.length === 0, open.includes(`${method} ${url}`));
  }
  const upload = paths['/images/{id}'].put.requestBody.content;
  assert.deepEqual(
    Object.keys(upload['multipart/form-data'].schema.properties),
    ['record', 'file'],
  );
  assert.ok(
    upload['multipart/form-data'].schema.properties.record.properties.clientId,
  );
  assert.ok(
    JSON.stringify(upload['application/json']).includes('keepOutOfPool'),
  );
});
