import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import {dayOf} from '../../rules/dates';
import {
  fitWithin,
  inspectPhoto,
  isRefusal,
  photoRefusals,
  takenAtOf,
} from '../../rules/photos';
import * as photos from '../support/photos';

const seeded = {seed: 7, numRuns: 300};
const wholeFiles = async () => [
  await photos.gpsJpeg(),
  await photos.progressiveJpeg(),
  await photos.png({clock: '2020:05:06 07:08:09'}),
  photos.heic(),
];

function box(type: string, ...contents: Buffer[]) {
  const whole = Buffer.concat([Buffer.from(`size${type}`), ...contents]);
  whole.writeUInt32BE(whole.length);
  return whole;
}

/** The structure of a HEIC without its pixels. Profiles hold their names in UTF-16. */
const heicWithProfileNamed = (name: string) =>
  Buffer.concat([
    box('ftyp', Buffer.from('heic')),
    box(
      'meta',
      Buffer.alloc(4),
      box('iloc', Buffer.alloc(8)),
      box('iinf', Buffer.alloc(6)),
      box(
        'iprp',
        box(
          'ipco',
          box('hvcC'),
          box('ispe', Buffer.from('000000000000012c00000190', 'hex')),
          box(
            'colr',
            Buffer.from('prof'),
            Buffer.from(name, 'utf16le').swap16(),
          ),
        ),
      ),
    ),
  ]);

describe('judging a file', () => {
  test('reads the format and the stored size of every kind', async () => {
    const kinds = {
      jpeg: [
        photos.jpeg,
        photos.progressiveJpeg,
        photos.cmykJpeg,
        photos.wideGamutJpeg,
      ],
      png: [
        photos.png,
        photos.sixteenBitPng,
        photos.palettePng,
        photos.transparentPng,
      ],
    };
    for (const [format, makers] of Object.entries(kinds)) {
      for (const make of makers) {
        const facts = inspectPhoto(await make());
        assert.deepEqual(facts, {...facts, format, ...photos.photoSize});
      }
    }
    const {format, width, height} = inspectPhoto(photos.twelveMegapixelHeic());
    assert.deepEqual([format, width, height], ['heic', 3024, 4032]);
  });

  test('refuses other files, naming the formats', async () => {
    const picture = sharp(await photos.png());
    const others = [
      photos.pdf(),
      Buffer.alloc(0),
      await picture.gif().toBuffer(),
      await picture.webp().toBuffer(),
      await picture.avif({effort: 0}).toBuffer(),
    ];
    for (const file of others) {
      assert.match(inspectPhoto(file).message, /JPEG, PNG or HEIC/);
    }
  });

  test('calls a file incomplete wherever it is cut', async () => {
    for (const file of await wholeFiles()) {
      for (let length = 12; length < file.length; length++) {
        assert.equal(
          inspectPhoto(file.subarray(0, length)),
          photoRefusals.incomplete,
        );
      }
    }
  });

  test('takes a photo with data appended, as motion photos have', async () => {
    for (const file of await wholeFiles()) {
      assert.ok(!isRefusal(inspectPhoto(Buffer.concat([file, photos.pdf()]))));
    }
  });

  test('refuses too many pixels by the header alone', async () => {
    assert.ok(
      !isRefusal(inspectPhoto(await photos.jpegClaiming(12_000, 10_000))),
    );
    assert.equal(
      inspectPhoto(await photos.jpegClaiming(12_001, 10_000)),
      photoRefusals.pixels,
    );
    const heic = photos.twelveMegapixelHeic();
    heic.writeUInt32BE(13_000, heic.indexOf('ispe') + 8);
    assert.equal(inspectPhoto(heic), photoRefusals.pixels);
  });

  test('knows Display P3 in a HEIC by each maker’s name for it', () => {
    const isP3 = (name: string) =>
      inspectPhoto(heicWithProfileNamed(name)).displayP3;
    assert.equal(isP3('Display P3'), true);
    assert.equal(isP3('DCI-P3 D65 Gamut with sRGB Transfer'), true);
    assert.equal(isP3('sRGB IEC61966-2.1'), false);
  });

  test('answers for any corruption without throwing', async () => {
    const changes = fc.array(fc.tuple(fc.nat(900), fc.nat(255)), {
      minLength: 1,
    });
    for (const file of await wholeFiles()) {
      fc.assert(
        fc.property(changes, bytes => {
          const corrupt = Buffer.from(file);
          bytes.forEach(([at, value]) => (corrupt[at] = value));
          const result = inspectPhoto(corrupt);
          assert.ok(isRefusal(result) || takenAtOf(result.exif, '').takenAt);
        }),
        seeded,
      );
    }
  });

  test('fits a size within an edge and never enlarges it', () => {
    assert.deepEqual(fitWithin({width: 6000, height: 8000}, 4096), {
      width: 3072,
      height: 4096,
    });
    assert.deepEqual(fitWithin({width: 30, height: 40}, 4096), {
      width: 30,
      height: 40,
    });
    assert.deepEqual(fitWithin({width: 9000, height: 1}, 480), {
      width: 480,
      height: 1,
    });
  });
});

for (const zone of [
  'Asia/Kolkata',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
]) {
  describe(`dating a photo in ${zone}`, () => {
    const now = new Date('2025-06-15T06:00:00Z');
    const dateOf = (file: Buffer, name = 'photo.jpg') => {
      process.env.TZ = zone;
      return takenAtOf(inspectPhoto(file).exif, name, now);
    };

    test('keeps the clock and offset of EXIF, in every format', async () => {
      const png = await photos.png({
        clock: '2024:01:01 00:30:00',
        offset: '+05:30',
      });
      for (const file of [await photos.gpsJpeg(), png, photos.heic()]) {
        assert.deepEqual(dateOf(file, 'IMG-20230314-WA0007.jpg'), {
          takenAt: '2024-01-01T00:30:00+05:30',
          dateGuessed: false,
        });
      }
    });

    test('keeps the day written when EXIF has no offset', async () => {
      const {takenAt} = dateOf(
        await photos.jpeg({clock: '2024:01:01 00:30:00'}),
      );
      assert.match(takenAt, /^2024-01-01T00:30:00[+-]/);
    });

    test('keeps the day when the time beside it is odd or blank', async () => {
      for (const [clock, kept] of [
        ['2023:03:14 24:08:19', '2023-03-14T00:08:19'],
        ['2023:03:14 10:15', '2023-03-14T10:15:00'],
        ['2023:03:14   :  :  ', '2023-03-14T12:00:00'],
      ]) {
        const {takenAt} = dateOf(await photos.jpeg({clock}));
        assert.equal(takenAt.slice(0, 19), kept, clock);
      }
    });

    test('takes the time of scanning when the original is marked unknown', async () => {
      for (const unknown of ['0000:00:00 00:00:00', '    :  :     :  :  ']) {
        const file = await sharp(await photos.jpeg())
          .withExif({
            IFD2: {
              DateTimeOriginal: unknown,
              DateTimeDigitized: '2021:06:30 23:45:00',
            },
          })
          .toBuffer();
        assert.equal(dayOf(dateOf(file).takenAt), '2021-06-30', unknown);
      }
    });

    test('falls back to the name when the camera clock is unset or wrong', async () => {
      for (const clock of [
        undefined,
        '0000:00:00 00:00:00',
        '1970:01:01 00:00:07',
        '2099:01:01 10:00:00',
      ]) {
        const file = await photos.jpeg({clock});
        for (const name of [
          'IMG-20230314-WA0007.jpg',
          'WhatsApp Image 2023-03-14 at 10.15.22.jpeg',
          'WhatsApp Image 2023-03-14 at 11.59.22 PM (1).jpeg',
          'PXL_20230314_001522123.jpg',
          'IMG20230314101522.JPG',
          'photo_2023-03-14_10-15-22',
          'scan २०२३-०३-१४.png',
        ]) {
          const {takenAt, dateGuessed} = dateOf(file, name);
          assert.deepEqual(
            [dayOf(takenAt), dateGuessed],
            ['2023-03-14', false],
            name,
          );
        }
      }
    });

    test('guesses now when nothing holds a date', async () => {
      const file = await photos.jpeg();
      for (const name of [
        'IMG_0364.jpg',
        '20230231.jpg',
        '919820230314.jpg',
        '20991231.jpg',
        '',
      ]) {
        const {takenAt, dateGuessed} = dateOf(file, name);
        assert.deepEqual(
          [Date.parse(takenAt), dateGuessed],
          [now.getTime(), true],
          name,
        );
      }
    });
  });
}
