import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import * as photos from '../support/photos';
import {
  consent,
  contributor,
  owner,
  photo,
  pool,
  server,
  visible,
  visitor,
} from './poolSupport';
import {ok} from './support';
import {addMarkedClient, markedPhone, storedFiles} from './traces';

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
