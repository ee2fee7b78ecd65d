import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import sharp from 'sharp';
import {limits} from '../../rules/limits';
import * as photos from '../support/photos';
import {form, ok, practiceFor, refused} from './support';

const {jpeg, quadrantsOf, upright} = photos;

async function uploaderFor(t) {
  const practice = await practiceFor(t);
  const {user, client} = practice;
  const upload = (file, name?, type?, record = {}) =>
    user.put(
      `/images/${randomUUID()}`,
      form({record: {clientId: client.id, ...record}}, file, name, type),
    );
  const stored = async (key: string, size = 'full') =>
    ok(await user.get(`/files/${key}?size=${size}`));
  return {...practice, upload, stored};
}

async function assertClean(file: Buffer, quadrants = upright) {
  const {format, space, exif, icc, xmp, iptc, comments} =
    await sharp(file).metadata();
  assert.deepEqual([format, space], ['jpeg', 'srgb']);
  assert.equal(exif ?? icc ?? xmp ?? iptc ?? comments, undefined);
  assert.deepEqual(await quadrantsOf(file), quadrants);
}

const kinds = {
  ...Object.fromEntries(
    photos.orientations.map(n => [
      `orientation ${n}`,
      () => photos.orientedJpeg(n),
    ]),
  ),
  'progressive JPEG': photos.progressiveJpeg,
  'CMYK JPEG': photos.cmykJpeg,
  'wide-gamut JPEG': photos.wideGamutJpeg,
  'JPEG with a location': photos.gpsJpeg,
  '16-bit PNG': photos.sixteenBitPng,
  'palette PNG': photos.palettePng,
  HEIC: photos.heic,
};

test('every kind of photo is stored upright, in sRGB and without metadata, as a palm or a face', async t => {
  const {user, client, upload, stored} = await uploaderFor(t);
  for (const [kind, make] of Object.entries(kinds)) {
    await t.test(kind, async () => {
      const file = await make();
      const {fields} = ok(await upload(file, 'SCAN.PDF', 'text/plain'));
      assert.deepEqual([fields.width, fields.height], [300, 400]);
      await assertClean(await stored(fields.storageKey));
      await assertClean(await stored(fields.storageKey, 'thumb'));
      const face = ok(
        await user.put(`/clients/${client.id}/face`, form({}, file, '')),
      );
      await assertClean(await stored(face.fields.facePhotoKey));
    });
  }
});

test('transparent areas turn white, and grey photos are taken', async t => {
  const {upload, stored} = await uploaderFor(t);
  const clear = ok(await upload(await photos.transparentPng()));
  await assertClean(await stored(clear.id), ['red', 'green', 'blue', 'white']);
  const grey = await sharp(await jpeg())
    .threshold(128)
    .toColourspace('b-w')
    .jpeg()
    .toBuffer();
  await assertClean(await stored(ok(await upload(grey)).id), [
    'black',
    'white',
    'black',
    'white',
  ]);
});

test('a wide-gamut photo is converted, not just relabelled', async t => {
  const {upload, stored} = await uploaderFor(t);
  const file = await stored(ok(await upload(await photos.wideGamutJpeg())).id);
  const [red, green, blue] = await sharp(file).raw().toBuffer();
  assert.ok(
    Math.hypot(red - 220, green - 30, blue - 30) < 6,
    `${[red, green, blue]}`,
  );
});

test('a photo that is already fit keeps its exact pixels, and loses all else', async t => {
  const {upload, stored} = await uploaderFor(t);
  const grainy = await photos.grainyJpeg({width: 600, height: 800});
  const tagged = await sharp(grainy)
    .withIccProfile('srgb')
    .withExif({IFD0: {Make: photos.cameraMake}})
    .withXmp(
      `<x:xmpmeta xmlns:x="adobe:ns:meta/">${photos.cameraMake}</x:xmpmeta>`,
    )
    .jpeg()
    .toBuffer();
  const withVideo = Buffer.concat([tagged, Buffer.from(photos.cameraMake)]);

  const {id} = ok(await upload(withVideo));
  const file = await stored(id);
  const pixels = (each: Buffer) =>
    sharp(each, {ignoreIcc: true}).raw().toBuffer();
  assert.ok((await pixels(file)).equals(await pixels(tagged)));
  assert.ok(!file.includes(photos.cameraMake));
  await assertClean(file);
  assert.equal(
    (await sharp(await stored(id, 'thumb')).metadata()).height,
    limits.thumbnailEdge,
  );
});

test('a large photo is brought down to 4096 px', async t => {
  const {upload} = await uploaderFor(t);
  const {fields} = ok(await upload(await jpeg({width: 5000, height: 2500})));
  assert.deepEqual([fields.width, fields.height], [4096, 2048]);
});

test('the date is the one given, else from EXIF, else from the name, else guessed', async t => {
  const {upload} = await uploaderFor(t);
  const dateOf = async (...args) => {
    const {takenAt, dateGuessed} = ok(await upload(...args)).fields;
    return dateGuessed ? 'guessed' : takenAt;
  };
  const [dated, bare] = [await photos.gpsJpeg(), await jpeg()];
  const takenAt = '2020-05-05T10:00:00-04:00';
  assert.equal(await dateOf(bare, 'a.jpg', '', {takenAt}), takenAt);
  assert.equal(
    await dateOf(dated, 'IMG-20230314-WA0007.jpg'),
    '2024-01-01T00:30:00+05:30',
  );
  assert.equal(await dateOf(photos.heic()), '2024-01-01T00:30:00+05:30');
  assert.match(await dateOf(bare, 'IMG-20230314-WA0007.jpg'), /^2023-03-14/);
  assert.equal(await dateOf(bare), 'guessed');
});

test('a bad file is refused by its cause and leaves nothing behind', async t => {
  const {server, user, upload} = await uploaderFor(t);
  const whole = await jpeg();
  const padded = (size: number) => Buffer.concat([whole], size);
  const noPixels = await photos.png();
  noPixels.fill(7, noPixels.indexOf('IDAT') + 4, noPixels.indexOf('IEND') - 8);
  const vast = await photos.progressiveJpeg();
  vast.writeUInt32BE(0x2a002a00, vast.indexOf(Buffer.from([0xff, 0xc2])) + 5);
  vast[vast.indexOf(Buffer.from([0xff, 0xc2])) + 11] = 0x11;
  const cases = [
    [photos.pdf(), 415, /JPEG, PNG or HEIC/],
    [Buffer.alloc(0), 415, /JPEG, PNG or HEIC/],
    [photos.firstHalf(whole), 400, /incomplete/],
    [photos.firstHalf(await photos.png()), 400, /incomplete/],
    [photos.firstHalf(photos.twelveMegapixelHeic()), 400, /incomplete/],
    [noPixels, 400, /damaged/],
    [await photos.jpegClaiming(12_000, 10_001), 413, /120 megapixels/],
    [vast, 413, /progressive/],
    [padded(limits.photoBytes + 1), 413, /15 MB/],
    [padded(40e6), 413, /15 MB/],
  ];
  for (const [file, status, message] of cases) {
    refused(await upload(file, 'hand.jpg', 'image/jpeg'), status, message);
  }
  assert.equal((await user.pullAll()).length, 1);
  assert.deepEqual(await server.services.files.list(user.id), []);
  ok(await upload(padded(limits.photoBytes)));
});

test('sending a photo again stores it once, and its pixels never change', async t => {
  const {server, user, client, stored} = await uploaderFor(t);
  const [id, opId, file] = [randomUUID(), randomUUID(), await jpeg()];
  const send = () => user.addImage(client.id, file, {opId}, id);
  const [first, second] = await Promise.all([send(), send()]);
  assert.deepEqual(second, first);

  const other = await jpeg({width: 40, height: 40});
  const edited = await user.addImage(client.id, other, {hand: 'left'}, id);
  assert.deepEqual(edited.fields, {...first.fields, hand: 'left'});
  assert.equal((await sharp(await stored(id)).metadata()).width, 300);
  assert.equal((await server.services.files.list(user.id)).length, 2);
});

test("a cheap camera's harmless flaw stops neither the upload nor its pool copy", async t => {
  const {server, user, client, upload} = await uploaderFor(t);
  const clean = await jpeg();
  const scan = clean.indexOf(Buffer.from([0xff, 0xda]));
  const flawed = Buffer.concat([
    clean.subarray(0, scan),
    Buffer.from([1, 2, 3]),
    clean.subarray(scan),
  ]);
  await assert.rejects(sharp(flawed).toBuffer(), /extraneous bytes/);

  ok(await upload(flawed));
  ok(await user.put(`/clients/${client.id}/contribute`, {enabled: true}));
  await server.services.jobs.runDue();
  const [item] = ok(await user.get('/pool')).items;
  await assertClean(ok(await user.get(item.poolImageUrl)));
});
