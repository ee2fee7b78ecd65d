import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {limits} from '../../rules/limits';
import * as photos from '../support/photos';
import {form, ok, onPostgres, serverFor, startServer} from './support';
import {storedFiles} from './traces';

const hour = 3_600_000;
const config = {addressRequestsPerMinute: 1e9};
let server, photo;
before(async () => {
  server = await startServer({config});
  photo = await photos.jpeg();
});
after(() => server.close());

async function openLink(choice = {}, on = server) {
  const owner = await on.signIn();
  const {id: clientId} = await owner.addClient({name: 'Asha Rao'});
  const link = ok(
    await owner.post('/intake-links', {
      clientId,
      expiresInHours: 24,
      ...choice,
    }),
  );
  return {
    owner,
    clientId,
    link,
    page: () => on.get(`/i/${link.token}`),
    send: (fields = {}, file = photo, name?: string, via = on) =>
      via.post(`/i/${link.token}/images`, form(fields, file, name)),
    inbox: async () =>
      ok(await owner.get(`/clients/${clientId}/submissions`)).items,
    active: async () => ok(await owner.get('/intake-links')).items,
  };
}

test('a link has a 21-character token, six slots and the public address', async t => {
  const env = {PUBLIC_URL: 'https://palms.example/'};
  const hosted = await serverFor(t, {env});
  const {link, active} = await openLink({}, hosted);
  assert.match(link.token, /^[a-z\d]{21}$/i);
  assert.equal(link.url, `https://palms.example/i/${link.token}`);
  assert.equal(link.maxImages, 6);
  assert.deepEqual(await active(), [link]);
});

test('only the offered expiries and counts are taken', async () => {
  const {owner, clientId} = await openLink();
  for (const choice of [{expiresInHours: 1}, {maxImages: 0}, {maxImages: 11}]) {
    const body = {clientId, expiresInHours: 24, ...choice};
    assert.equal((await owner.post('/intake-links', body)).status, 400);
  }
});

test('the page is small and private, shows the display name as text, and changes nothing', async () => {
  const {owner, page} = await openLink();
  const unnamed = String((await page()).body);
  assert.ok(!unnamed.includes(owner.email) && !unnamed.includes('Asha'));

  ok(await owner.put('/me', {displayName: '<img src=x onerror=alert(1)>'}));
  const rows = await owner.pullAll();
  const {status, headers, body} = await page();
  assert.equal(status, 200);
  assert.ok(body.length < 50_000);
  assert.ok(body.includes('&#60;img src=x onerror=alert(1)&#62;'));
  assert.doesNotMatch(String(body), /https?:\/\//);
  assert.equal(headers.get('x-robots-tag'), 'noindex');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.match(headers.get('content-security-policy'), /default-src 'none'/);
  assert.deepEqual(await owner.pullAll(), rows);
});

test('a full link answers 409, but still acknowledges a repeat', async () => {
  const {send, page, inbox, active} = await openLink({maxImages: 2});
  for (const uploadId of ['a', 'a', 'b', 'b']) {
    ok(await send({hand: 'left', uploadId}));
  }
  const third = await send({hand: 'left', uploadId: 'c'});
  assert.equal(third.status, 409);
  assert.equal(third.body.message, 'Upload limit reached');
  assert.equal((await inbox()).length, 2);
  assert.deepEqual(await active(), []);
  const closed = await page();
  assert.equal(closed.status, 409);
  assert.ok(closed.body.includes('Upload limit reached'));
});

test('50 simultaneous uploads to the last slot admit exactly one', async t => {
  const second = onPostgres && (await serverFor(t, {env: server.env, config}));
  const {owner, send, inbox} = await openLink({maxImages: 2});
  ok(await send());
  const replies = await Promise.all(
    Array.from({length: 50}, (_, n) =>
      send({uploadId: `u${n}`}, photo, 'a.jpg', (n % 2 && second) || server),
    ),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [
    200,
    ...Array(49).fill(409),
  ]);
  assert.equal((await inbox()).length, 2);
  await server.services.jobs.runDue();
  assert.equal((await storedFiles(server, owner.id)).length, 4);
});

test('simultaneous repeats of one upload take one slot', async () => {
  const {send, active} = await openLink();
  const repeats = Array.from({length: 8}, () => send({uploadId: 'same'}));
  (await Promise.all(repeats)).forEach(ok);
  assert.equal((await active())[0].usedCount, 1);
});

const endings = {
  revoked: ({owner, link}) => owner.delete(`/intake-links/${link.id}`),
  'of a deleted client': ({owner, clientId}) =>
    owner.delete(`/clients/${clientId}`),
  'of a deleted account': ({owner}) => owner.delete('/account'),
  'past its time': () => server.advance(24 * hour),
};
for (const [how, end] of Object.entries(endings)) {
  test(`a link ${how} has expired, even for an upload under way`, async t => {
    const opened = await openLink();
    const {files} = server.services;
    const {put} = files;
    let ending;
    t.mock.method(files, 'put', async (...args) => {
      await put(...args);
      await (ending ??= Promise.resolve(end(opened)));
    });
    const replies = [await opened.send(), await opened.send()];
    for (const {status, body} of replies) {
      assert.deepEqual([status, body.message], [410, 'This link has expired']);
    }
    const page = await opened.page();
    assert.equal(page.status, 410);
    assert.ok(page.body.includes('This link has expired'));
    assert.deepEqual(await storedFiles(server, opened.owner.id), []);
  });
}

test('an unknown token reads as expired', async () => {
  for (const token of ['x', 'A'.repeat(21), '%00']) {
    assert.equal((await server.get(`/i/${token}`)).status, 410);
  }
});

test('every kind of photo arrives upright, in its colours and without tags', async () => {
  const kinds = [
    ...photos.orientations.map(photos.orientedJpeg),
    photos.heic(),
    photos.gpsJpeg(),
    photos.progressiveJpeg(),
    photos.cmykJpeg(),
    photos.wideGamutJpeg(),
    photos.sixteenBitPng(),
    photos.palettePng(),
    photos.transparentPng(),
  ];
  for (const [index, kind] of kinds.entries()) {
    const {owner, send, inbox} = await openLink();
    ok(await send({}, await kind, ['HAND.HEIC', 'hand', 'a.PNG'][index % 3]));
    const [{storageKey, width, height}] = await inbox();
    const stored = ok(await owner.get(`/files/${storageKey}`));
    assert.deepEqual({width, height}, photos.photoSize);
    assert.deepEqual(
      await photos.quadrantsOf(stored),
      kind === kinds.at(-1) ? photos.upright.with(3, 'white') : photos.upright,
    );
    assert.equal((await sharp(stored).metadata()).exif, undefined);
  }
});

test('a refused file is told why and takes no slot', async () => {
  const {send, active} = await openLink({maxImages: 1});
  for (const [file, cause] of [
    [photos.pdf(), /JPEG, PNG or HEIC/],
    [Buffer.alloc(0), /JPEG, PNG or HEIC/],
    [photos.firstHalf(photo), /incomplete/],
    [photos.firstHalf(photos.heic()), /incomplete/],
    [await photos.jpegClaiming(20_000, 20_000), /megapixels/],
    [Buffer.concat([photo, Buffer.alloc(limits.photoBytes)]), /15 MB/],
  ] as const) {
    const {status, body} = await send({uploadId: 'same'}, file, 'hand.jpg');
    assert.ok(status >= 400 && status < 500);
    assert.match(body.message, cause);
  }
  assert.equal((await active())[0].usedCount, 0);
  ok(await send({uploadId: 'same'}));
});

test('a link takes 60 tries an hour', async () => {
  const {send} = await openLink();
  for (let n = 0; n < limits.linkUploadsPerHour; n++) {
    assert.equal((await send({}, photos.pdf())).status, 415);
  }
  assert.equal((await send()).status, 429);
  server.advance(hour);
  ok(await send());
});

test('accepting twice makes one image, with the chosen hand and the day it was taken', async () => {
  const {owner, clientId, send, inbox} = await openLink();
  ok(await send({hand: 'left'}, photo, 'IMG-20230314-WA0007.jpg'));
  const [{id, handHint}] = await inbox();
  assert.equal(handHint, 'left');
  const accept = () => owner.post(`/submissions/${id}/accept`, {hand: 'right'});
  const [first, again] = (await Promise.all([accept(), accept()])).map(ok);
  assert.deepEqual(first, again);

  const images = (await owner.pullAll()).filter(row => row.kind === 'image');
  assert.deepEqual(images, [first]);
  const {hand, source, takenAt} = first.fields;
  assert.deepEqual(
    [first.fields.clientId, hand, source, takenAt.slice(0, 10)],
    [clientId, 'right', 'intake', '2023-03-14'],
  );
  assert.deepEqual(await inbox(), []);
  assert.equal((await owner.post(`/submissions/${id}/reject`)).status, 409);
  ok(await owner.get(`/files/${first.fields.storageKey}`));
});

test('rejecting, or deleting the client, erases the file', async () => {
  const {owner, clientId, send, inbox} = await openLink();
  ok(await send());
  ok(await send());
  const [{id, storageKey}] = await inbox();
  ok(await owner.post(`/submissions/${id}/reject`));
  ok(await owner.post(`/submissions/${id}/reject`));
  assert.equal((await owner.get(`/files/${storageKey}`)).status, 404);
  const late = await owner.post(`/submissions/${id}/accept`, {hand: 'left'});
  assert.equal(late.status, 409);
  assert.equal((await storedFiles(server, owner.id)).length, 2);

  ok(await owner.delete(`/clients/${clientId}`));
  assert.deepEqual(await storedFiles(server, owner.id), []);
});

test("another account finds none of a practitioner's intake", async () => {
  const {clientId, link, send, inbox} = await openLink();
  ok(await send());
  const [{id, storageKey}] = await inbox();
  const other = await server.signIn();
  for (const reply of [
    await other.post('/intake-links', {clientId, expiresInHours: 24}),
    await other.delete(`/intake-links/${link.id}`),
    await other.get(`/clients/${clientId}/submissions`),
    await other.post(`/submissions/${id}/accept`, {hand: 'left'}),
    await other.post(`/submissions/${id}/reject`),
    await other.get(`/files/${storageKey}`),
  ]) {
    assert.equal(reply.status, 404);
  }
  assert.deepEqual(ok(await other.get('/intake-links')).items, []);
});
