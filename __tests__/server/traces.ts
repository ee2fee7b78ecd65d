import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {sql} from 'kysely';
import {S3mini} from 's3mini';
import sharp from 'sharp';
import {gpsJpeg} from '../support/photos';
import {form, ok} from './support';

/** The account's files in the store, whichever kind it is. */
export async function storedFiles({services: {config}}, accountId: string) {
  if (config.s3) {
    const s3 = new S3mini(config.s3);
    const objects = await s3.listObjects('/', `${accountId}/`);
    return (objects ?? []).map(object => object.Key);
  }
  return filesUnder(config.dataDir).filter(file => file.includes(accountId));
}

export const filesUnder = (folder: string) =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

/** The tables, and the files under the data folder, that hold a text. */
export async function placesHolding({services: {db, config}}, text: string) {
  const places = filesUnder(config.dataDir).filter(file =>
    readFileSync(file).includes(text),
  );
  for (const {name} of await db.introspection.getTables()) {
    const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
    if (JSON.stringify(rows).includes(text)) {
      places.push(name);
    }
  }
  return places;
}

export const markedPhone = '+91 98111 22333';

/** A contributing client with `mark` in every private field, file name and photo tag, and GPS in every photo. */
export async function addMarkedClient(server, owner, mark: string) {
  const photo = await sharp(await gpsJpeg())
    .withExifMerge({IFD0: {Artist: mark, ImageDescription: mark}})
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${mark}</x:xmpmeta>`)
    .toBuffer();
  const upload = fields => form(fields, photo, `${mark}.jpg`);

  ok(await owner.put('/me', {displayName: mark}));
  const {id: clientId} = await owner.addClient({
    name: mark,
    phone: markedPhone,
    contextNotes: `${mark} `.repeat(2000),
    birthDate: '1987-06-05',
  });
  // An edit that missed another leaves the marked text in a conflict too.
  const stale = {name: `${mark} again`, base: {name: 'Earlier'}};
  ok(await owner.put(`/clients/${clientId}`, stale));
  const face = ok(await owner.put(`/clients/${clientId}/face`, upload({})));
  const imageId = crypto.randomUUID();
  const record = {clientId, hand: 'left', notes: mark};
  ok(await owner.put(`/images/${imageId}`, upload({record})));
  const line = await owner.addLine(imageId, {
    lineType: 'custom',
    label: mark,
    pins: [{fraction: 0.4321, age: 37}],
  });
  const event = await owner.addEvent(clientId, {
    type: 'marriage',
    title: mark,
    note: mark,
    date: '2015-04-03',
    ageAtEvent: 28,
  });
  const link = ok(
    await owner.post('/intake-links', {clientId, expiresInHours: 24}),
  );
  for (const uploadId of [mark, `${mark} too`]) {
    ok(await server.post(`/i/${link.token}/images`, upload({uploadId})));
  }
  const inbox = ok(await owner.get(`/clients/${clientId}/submissions`)).items;
  ok(await owner.post(`/submissions/${inbox[0].id}/accept`, {hand: 'right'}));
  ok(await owner.put(`/clients/${clientId}/contribute`, {enabled: true}));
  await server.services.jobs.runDue();

  const keys = [face.fields.facePhotoKey, imageId, ...inbox.map(({id}) => id)];
  return {photo, link, keys, ids: [clientId, line.id, event.id, ...keys]};
}
