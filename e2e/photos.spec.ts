import sharp from 'sharp';
import * as photos from '../__tests__/support/photos';
import {limits} from '../rules/limits';
import {chooseFiles} from './support/chooseFiles';
import {
  button,
  expect,
  field,
  shown,
  test as base,
  timeZones,
} from './support/test';

const {photoSize, quadrantsOf, upright} = photos;

/** A client's record, open in the app, and the server's copies of its photos. */
const test = base.extend({
  record: [
    async ({page, product, account, openRecord}, provide) => {
      await account.addClient({name: 'Asha Rao'});
      await openRecord('Asha Rao');
      const file = async (key: string) => {
        const reply = await page.request.get(`${product.url}/files/${key}`, {
          headers: {authorization: account.authorization},
        });
        return reply.body();
      };
      await provide({
        file,
        async add(files: Record<string, Buffer>) {
          await button(page, 'Add palm image').click();
          await chooseFiles(page, 'Library', files);
        },
        /** Waits for this many to arrive. */
        async stored(count: number) {
          await expect
            .poll(() => account.rows('image'), {timeout: 90_000})
            .toHaveLength(count);
          const rows = await account.rows('image');
          return Promise.all(
            rows.map(async ({fields}) => ({
              ...fields,
              bytes: await file(fields.storageKey),
            })),
          );
        },
      });
    },
    {auto: true},
  ],
});

test('every kind of photo arrives upright, in its colours and without metadata', async ({
  record,
}) => {
  const files = {
    'progressive.jpeg': await photos.progressiveJpeg(),
    'cmyk.JPG': await photos.cmykJpeg(),
    'wide-gamut.jpg': await photos.wideGamutJpeg(),
    'deep.PNG': await photos.sixteenBitPng(),
    palette: await photos.palettePng(),
    'really-jpeg.HEIC': await photos.gpsJpeg(),
    'really-heic.jpg': photos.heic(),
  };
  for (const orientation of photos.orientations) {
    files[`orientation-${orientation}.jpg`] =
      await photos.orientedJpeg(orientation);
  }
  await record.add(files);

  for (const image of await record.stored(Object.keys(files).length)) {
    expect(image).toMatchObject({...photoSize, source: 'library'});
    expect(await quadrantsOf(image.bytes)).toEqual(upright);
    expect((await sharp(image.bytes).metadata()).exif).toBeUndefined();
  }
});

test('transparent areas become white', async ({record}) => {
  await record.add({'cutout.png': await photos.transparentPng()});
  const [{bytes}] = await record.stored(1);
  expect(await quadrantsOf(bytes)).toEqual(['red', 'green', 'blue', 'white']);
});

test('a file past the upload limit is shrunk first', async ({record}) => {
  const large = await photos.grainyJpeg({
    width: 4500,
    height: 6000,
    quality: 100,
  });
  expect(large.length).toBeGreaterThan(limits.photoBytes);
  await record.add({'scan.jpg': large});
  expect(await record.stored(1)).toMatchObject([{width: 3072, height: 4096}]);
});

test('each bad file is named with its cause, and the good one is kept', async ({
  page,
  record,
}) => {
  const unreadable = await photos.png();
  const pixels = unreadable.indexOf('IDAT') + 4;
  await record.add({
    'hand.jpg': photos.pdf(),
    'cut.jpg': photos.firstHalf(await photos.jpeg()),
    'good.jpg': await photos.jpeg(),
    'cut.heic': photos.firstHalf(photos.twelveMegapixelHeic()),
    'huge.jpg': await photos.jpegClaiming(20_000, 20_000),
    'broken.png': unreadable.fill(0, pixels, pixels + 100),
  });

  const dialog = page.getByRole('dialog', {name: '5 files not added'});
  await expect(dialog).toContainText(
    'hand.jpg: This file is not a JPEG, PNG or HEIC photo.',
  );
  await expect(dialog).toContainText('cut.jpg: This photo is incomplete');
  await expect(dialog).toContainText('cut.heic: This photo is incomplete');
  await expect(dialog).toContainText(
    'huge.jpg: A photo can have at most 120 megapixels',
  );
  await expect(dialog).toContainText('broken.png: This photo is damaged');
  await record.stored(1);
});

test('a face photo is taken the same way', async ({page, account, record}) => {
  await button(page, 'Edit').click();
  await button(page, /Add face photo/).click();
  await chooseFiles(page, 'Library', {'face.jpg': photos.pdf()});
  await expect(shown(page, /not a JPEG, PNG or HEIC/)).toBeVisible();
  await button(page, 'OK').click();
  await button(page, /Add face photo/).click();
  await chooseFiles(page, 'Camera', {'face.heic': photos.heic()});
  await expect(button(page, /Change face photo/)).toBeVisible();
  await button(page, 'Save').click();

  const key = async () => (await account.rows('client'))[0].fields.facePhotoKey;
  await expect.poll(key).not.toBeNull();
  expect(await quadrantsOf(await record.file(await key()))).toEqual(upright);
  expect(await account.rows('image')).toEqual([]);
});

test('typed notes survive the app dying behind the face camera', async ({
  page,
}) => {
  await button(page, 'Edit').click();
  await field(page, 'Context notes').fill('Asked about a move abroad.');
  await button(page, /Add face photo/).click();
  await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Camera').click(),
  ]);
  await page.reload();
  await expect(field(page, 'Context notes')).toHaveValue(
    'Asked about a move abroad.',
  );
});

test('a photo is rotated and mirrored offline, and keeps its date', async ({
  page,
  account,
  record,
}) => {
  await record.add({'palm.jpg': await photos.gpsJpeg()});
  await record.stored(1);
  await button(page, /^Unknown hand/)
    .first()
    .click();
  await expect(button(page, 'Rotate')).toBeEnabled();

  await page.context().setOffline(true);
  for (const turn of ['Rotate', 'Mirror']) {
    const before = page.url();
    await button(page, turn).click();
    await expect(page).not.toHaveURL(before);
  }
  await page.context().setOffline(false);

  await expect
    .poll(() => account.rows('image'))
    .toMatchObject([
      {fields: {storageKey: page.url().match(/[\da-f-]{36}/)[0]}},
    ]);
  const [turned] = await record.stored(1);
  expect(turned).toMatchObject({
    width: 400,
    height: 300,
    takenAt: '2024-01-01T00:30:00+05:30',
  });
  expect(await quadrantsOf(turned.bytes)).toEqual([
    'red',
    'blue',
    'green',
    'yellow',
  ]);
});

for (const timezoneId of timeZones) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a photo shows the day on which it was taken', async ({
      page,
      record,
    }) => {
      const plain = await photos.jpeg();
      await record.add({
        'new-year.jpg': await photos.gpsJpeg(),
        'no-offset.jpg': await photos.jpeg({clock: '2021:06:30 23:45:00'}),
        'IMG-20230314-WA0007.jpg': plain,
        'WhatsApp Image 2023-03-14 at 10.15.22.jpeg': plain,
        'undated.jpg': plain,
      });
      const images = await record.stored(5);
      const days = images.map(({takenAt, dateGuessed}) =>
        dateGuessed ? 'guessed' : takenAt.slice(0, 10),
      );
      expect(days.sort()).toEqual([
        '2021-06-30',
        '2023-03-14',
        '2023-03-14',
        '2024-01-01',
        'guessed',
      ]);
      for (const day of ['30 Jun 2021', '14 Mar 2023', '1 Jan 2024']) {
        await expect(
          button(page, new RegExp(`^Unknown hand.* ${day}`)).first(),
        ).toBeAttached();
      }
    });
  });
}
