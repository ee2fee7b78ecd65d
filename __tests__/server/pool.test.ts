import assert from 'node:assert/strict';
import {after, afterEach, before, beforeEach, test} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import * as photos from '../support/photos';
import {
  asPractitioner,
  form,
  ok,
  onPostgres,
  serverFor,
  startServer,
} from './support';
import {addMarkedClient, markedPhone, storedFiles} from './traces';

let server, photo, owner, visitor;
before(async () => {
  server = await startServer({config: {accountRequestsPerMinute: 1e9}});
  photo = await photos.jpeg();
  visitor = await server.signIn();
});
beforeEach(async () => {
  owner = await server.signIn();
});
afterEach(() => owner.post('/pool/withdraw-all'));
after(() => server.close());

const consent = (clientId: string, enabled: boolean, seen?: number) =>
  owner.put(`/clients/${clientId}/contribute`, {enabled, seen});
const count = async () => ok(await owner.get('/me')).contributionCount;

/** Every item that another practitioner sees right now. */
async function visible(filter = '') {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = ok(await visitor.get(`/pool?${filter}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

async function pool(filter?: string) {
  await server.services.jobs.runDue();
  return visible(filter);
}

async function contributor() {
  const {id} = await owner.addClient();
  ok(await consent(id, true));
  return id;
}

test('consent copies the palms and no face, and withdrawal removes the copies', async () => {
  const {id} = await owner.addClient({contributeEnabled: true});
  ok(await owner.put(`/clients/${id}/face`, form({}, photo)));
  for (const hand of ['left', 'right', 'unknown']) {
    await owner.addImage(id, photo, {hand});
  }
  const own = await storedFiles(server, owner.id);
  assert.deepEqual(await pool(), [], 'a client PUT cannot give consent');

  assert.equal(ok(await consent(id, true)).fields.contributeEnabled, true);
  ok(await consent(id, true));
  const items = await pool();
  assert.deepEqual([items.length, await count()], [3, 3]);
  const image = await visitor.get(items[0].poolImageUrl);
  assert.equal(image.headers.get('cache-control'), 'no-store');
  assert.equal((await server.get(items[0].poolImageUrl)).status, 401);
  assert.equal((await server.get('/pool')).status, 401);
  const foreign = {enabled: false};
  assert.equal(
    (await visitor.put(`/clients/${id}/contribute`, foreign)).status,
    404,
  );

  ok(await consent(id, false));
  assert.deepEqual([await visible(), await count()], [[], 0]);
  assert.equal((await visitor.get(items[0].poolImageUrl)).status, 404);
  assert.equal((await visitor.get(`/pool/${items[0].id}`)).status, 404);
  assert.deepEqual(await storedFiles(server, owner.id), own);
});

test('a copy is upright at 1024 px, with its lines on the same features', async () => {
  const clientId = await contributor();
  const sideways = await sharp(await photos.orientedJpeg(6))
    .resize(4000, 3000)
    .keepExif()
    .toBuffer();
  const reference = [
    {x: 0.3, y: 0.5},
    {x: 0.7, y: 0.5},
  ];
  const image = await owner.addImage(clientId, sideways, {reference});
  const line = await owner.addLine(image.id, {lineType: 'life'});
  const [item] = await pool();
  assert.deepEqual(item.lines, [
    {lineType: 'life', points: line.fields.points, lengthPct: 100},
  ]);
  const copy = ok(await visitor.get(item.poolImageUrl));
  const {width, height} = await sharp(copy).metadata();
  assert.deepEqual([width, height], [768, 1024]);
  assert.deepEqual([item.width, item.height], [768, 1024]);
  assert.deepEqual(await photos.quadrantsOf(copy), photos.upright);
});

test('only ages that were entered reach the pool, and edits follow', async () => {
  const clientId = await contributor();
  ok(await owner.put(`/clients/${clientId}`, {birthDate: '1990-08-15'}));
  await owner.addImage(clientId, photo);
  await owner.addEvent(clientId, {type: 'loss'});
  await owner.addEvent(clientId, {type: 'career', ageAtEvent: 31});
  const {id} = await owner.addEvent(clientId, {
    type: 'marriage',
    ageAtEvent: 28,
  });
  const ages = async () => (await pool())[0].eventAges;
  const career = {type: 'career', age: 31};
  assert.deepEqual(await ages(), [{type: 'marriage', age: 28}, career]);
  ok(await owner.put(`/events/${id}`, {ageAtEvent: 40}));
  assert.deepEqual(await ages(), [career, {type: 'marriage', age: 40}]);
  ok(await owner.delete(`/events/${id}`));
  assert.deepEqual(await ages(), [career]);
});

test('marked text, dates, ids and GPS are in no reply, image or log', async () => {
  const mark = 'Zq9PrivateMark';
  const marked = await addMarkedClient(server, owner, mark);
  assert.ok(marked.photo.includes(mark));
  const items = await pool();
  assert.equal(items.length, 2);

  const replies = [items, server.log.filter(line => !/^Sign-in/.test(line))];
  for (const item of items) {
    replies.push(ok(await visitor.get(`/pool/${item.id}`)));
    for (const size of ['full', 'thumb']) {
      const reply = await visitor.get(`${item.poolImageUrl}?size=${size}`);
      const {exif, xmp, iptc, icc} = await sharp(ok(reply)).metadata();
      assert.deepEqual([exif, xmp, iptc, icc], Array(4).fill(undefined));
      assert.equal(reply.headers.get('last-modified'), null);
      replies.push([reply.body.toString('latin1'), ...reply.headers]);
    }
  }
  const seen = JSON.stringify(replies);
  const secrets = [mark, markedPhone, photos.cameraMake, '0.4321', owner.id];
  for (const secret of [...secrets, marked.link.token, ...marked.ids]) {
    assert.ok(!seen.includes(secret), secret);
  }
  assert.doesNotMatch(JSON.stringify(items), /"\d{4}-\d\d-\d\d/);
  assert.equal(
    Object.keys(items[0]).join(),
    'id,poolImageUrl,hand,width,height,lines,eventAges',
  );
});

test('pages hold every item once, in the order of their random ids', async () => {
  const {id} = await owner.addClient();
  await Promise.all(Array.from({length: 30}, () => owner.addImage(id, photo)));
  ok(await consent(id, true));
  const ids = (await pool()).map(item => item.id);
  assert.equal(new Set(ids).size, 30);
  assert.deepEqual(ids, ids.toSorted());
  assert.ok(ok(await visitor.get('/pool?hand=&lineType=&cursor=')).nextCursor);
  assert.equal((await visitor.get('/pool?cursor=%00')).status, 400);
});

test('consent is refused for photos that were not seen, and withdrawal never is', async () => {
  const client = await owner.addClient();
  await owner.addImage(client.id, photo);
  assert.equal((await consent(client.id, true, client.seq)).status, 409);
  assert.deepEqual(await pool(), []);
  ok(await consent(client.id, true, (await owner.pullAll()).at(-1).seq));
  ok(await consent(client.id, false, 0));
});

test('a photo accepted from intake can be kept out from the start', async () => {
  const clientId = await contributor();
  const body = {clientId, expiresInHours: 24};
  const {token} = ok(await owner.post('/intake-links', body));
  ok(await server.post(`/i/${token}/images`, form({}, photo)));
  const [{id}] = ok(await owner.get(`/clients/${clientId}/submissions`)).items;
  const choice = {hand: 'left', keepOutOfPool: true};
  ok(await owner.post(`/submissions/${id}/accept`, choice));
  assert.deepEqual(await pool(), []);
});

test('after any series of changes, the pool is what is consented to', async () => {
  const pick = <T>(list: T[], n: number) => list[n % list.length];
  const hands = ['left', 'right'];
  const types = ['life', 'heart'];
  const changes = {
    consent: ({client, n}) => consent(client, n % 3 > 0),
    add: ({client, n}) => owner.addImage(client, photo, {hand: pick(hands, n)}),
    move: ({client, image}) =>
      owner.put(`/images/${image}`, {clientId: client}),
    hand: ({image, n}) => owner.put(`/images/${image}`, {hand: pick(hands, n)}),
    keepOut: ({image, n}) =>
      owner.put(`/images/${image}`, {keepOutOfPool: n % 2 === 0}),
    trace: ({image, n}) =>
      image && owner.addLine(image, {lineType: pick(types, n)}),
    untrace: ({line}) => owner.delete(`/lines/${line}`),
    event: ({client, n}) => owner.addEvent(client, {ageAtEvent: n % 90}),
    remove: ({image}) => owner.delete(`/images/${image}`),
    withdrawAll: () => owner.post('/pool/withdraw-all'),
  };
  const step = fc.tuple(
    fc.constantFrom('add', 'consent', ...Object.keys(changes)),
    fc.nat(999),
    fc.nat(999),
  );
  const live = async () => (await owner.pullAll()).filter(row => !row.deleted);

  async function holdsAfter(steps) {
    const clients = [await contributor(), await contributor()];
    await owner.addImage(clients[0], photo);
    for (const [name, which, n] of steps) {
      const earlier = await live();
      const one = kind =>
        pick(
          earlier.filter(row => row.kind === kind),
          which,
        )?.id;
      const client = pick(clients, Math.floor(which / 8));
      await changes[name]({client, image: one('image'), line: one('line'), n});

      const rows = await live();
      const under = (field, id) => rows.filter(row => row.fields[field] === id);
      const expected = rows
        .filter(row => row.fields.contributeEnabled)
        .flatMap(({id}) => under('clientId', id))
        .filter(row => row.kind === 'image' && !row.fields.keepOutOfPool)
        .map(({id, fields}) => ({
          hand: fields.hand,
          lines: under('palmImageId', id).map(row => row.fields),
          eventAges: under('clientId', fields.clientId)
            .filter(row => row.kind === 'event')
            .map(row => ({age: row.fields.ageAtEvent})),
        }));
      const gist = items =>
        items
          .map(({hand, lines, eventAges}) =>
            [
              hand,
              lines.map(line => line.lineType).sort(),
              eventAges.map(({age}) => age).sort(),
            ].join('|'),
          )
          .sort();
      assert.deepEqual(gist(await pool()), gist(expected));
      assert.deepEqual(
        gist(await pool('hand=left&lineType=life')),
        gist(expected).filter(text => /^left.*life/.test(text)),
      );
    }
    await Promise.all(clients.map(id => owner.delete(`/clients/${id}`)));
    assert.deepEqual(await visible(), []);
    assert.deepEqual(await storedFiles(server, owner.id), []);
  }
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 15, maxLength: 20}),
      holdsAfter,
    ),
    {seed: 9, numRuns: 10, endOnFailure: true},
  );
});

test('with withdrawals racing uploads, nothing is served once one is acknowledged', async t => {
  const second = onPostgres ? await serverFor(t, {env: server.env}) : null;
  const phone = asPractitioner((second ?? server).url, {
    accessToken: owner.accessToken,
    practitioner: owner.practitioner,
  });
  for (let round = 0; round < 8; round++) {
    const clientId = await contributor();
    await owner.addImage(clientId, photo);
    const uploads = Array.from({length: 6}, () =>
      phone.addImage(clientId, photo),
    );
    await (round % 2 ? Promise.race(uploads) : null);
    const earlier = await visible();
    ok(
      await (round % 4 < 2
        ? consent(clientId, false)
        : owner.post('/pool/withdraw-all')),
    );
    assert.deepEqual(await visible(), []);
    for (const {poolImageUrl} of earlier) {
      assert.equal((await visitor.get(poolImageUrl)).status, 404);
    }
    await Promise.all(uploads);
    await second?.services.jobs.runDue();
    assert.deepEqual(await pool(), []);
    assert.equal(
      (await storedFiles(server, owner.id)).length,
      14 * (round + 1),
    );
  }
});

test('a withdrawal that overtakes a copy or a read wins', async t => {
  const {files} = server.services;
  const {get} = files;
  const {id} = await owner.addClient();
  await owner.addImage(id, photo);
  const withdrawDuringNextRead = () =>
    t.mock.method(
      files,
      'get',
      async path => {
        const bytes = await get(path);
        ok(await consent(id, false));
        return bytes;
      },
      {times: 1},
    );

  withdrawDuringNextRead();
  ok(await consent(id, true));
  assert.deepEqual(await pool(), []);
  assert.equal((await storedFiles(server, owner.id)).length, 2);

  ok(await consent(id, true));
  const [{poolImageUrl}] = await pool();
  withdrawDuringNextRead();
  assert.equal((await visitor.get(poolImageUrl)).status, 404);
});

test('a storage outage delays copies and removals, but never a withdrawal', async t => {
  const {files} = server.services;
  const down = name =>
    t.mock.method(files, name, () => Promise.reject(new Error('down')));
  const {id} = await owner.addClient();
  await owner.addImage(id, photo);

  const puts = down('put');
  ok(await consent(id, true));
  assert.deepEqual(await pool(), []);
  puts.mock.restore();
  server.advance(60_000);
  const [{poolImageUrl}] = await pool();

  const removals = down('remove');
  ok(await consent(id, false));
  assert.equal((await visitor.get(poolImageUrl)).status, 404);
  removals.mock.restore();
  server.advance(60_000);
  assert.deepEqual(await pool(), []);
  assert.equal((await storedFiles(server, owner.id)).length, 2);
});
