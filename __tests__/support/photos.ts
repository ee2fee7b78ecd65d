import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import sharp, {type Sharp} from 'sharp';

// Every picture is the same four quadrants, so one check tells whether it came out
// upright, unmirrored and in the right colours: `quadrantsOf(result)` equals `upright`.

export const upright = ['red', 'green', 'blue', 'yellow'];
export const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
export const photoSize = {width: 300, height: 400};

const palette = {
  red: [220, 30, 30],
  green: [30, 170, 60],
  blue: [40, 80, 160],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

type Options = {
  width?: number;
  height?: number;
  /** `2024:01:01 00:30:00` */
  clock?: string;
  /** `+05:30` */
  offset?: string;
};

/** The upright picture, with the last quadrant left transparent if asked. */
function picture(
  {width = photoSize.width, height = photoSize.height}: Options,
  names = upright,
) {
  const rectangles = names.map(
    (name, index) =>
      `<rect x="${(index % 2) * 50}%" y="${index > 1 ? 50 : 0}%" width="50%" height="50%" fill="rgb(${palette[name]})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${rectangles.join('')}</svg>`;
  return sharp(Buffer.from(svg), {limitInputPixels: false});
}

const dated = (image: Sharp, {clock, offset}: Options) =>
  clock
    ? image.withExif({
        IFD2: {
          DateTimeOriginal: clock,
          ...(offset && {OffsetTimeOriginal: offset}),
        },
      })
    : image;

export const jpeg = (options: Options = {}) =>
  dated(picture(options), options).jpeg().toBuffer();
export const png = (options: Options = {}) =>
  dated(picture(options), options).png().toBuffer();
export const progressiveJpeg = () =>
  picture({}).jpeg({progressive: true}).toBuffer();
export const cmykJpeg = () =>
  picture({})
    .flatten()
    .withIccProfile('cmyk')
    .toColourspace('cmyk')
    .jpeg()
    .toBuffer();
export const wideGamutJpeg = () =>
  picture({}).withIccProfile('p3').jpeg().toBuffer();
export const sixteenBitPng = () =>
  picture({}).toColourspace('rgb16').png().toBuffer();
export const palettePng = () => picture({}).png({palette: true}).toBuffer();

/** Its last quadrant is transparent, and should come out white. */
export const transparentPng = () =>
  picture({}, upright.slice(0, 3)).png().toBuffer();

/** Stored turned or mirrored, with the EXIF orientation that puts it upright. */
export async function orientedJpeg(orientation: number) {
  const undoing = {6: 8, 8: 6}[orientation] ?? orientation;
  const tagged = await picture({})
    .withMetadata({orientation: undoing})
    .jpeg({quality: 100})
    .toBuffer();
  const stored = await sharp(tagged).autoOrient().png().toBuffer();
  return sharp(stored).withMetadata({orientation}).jpeg().toBuffer();
}

export const cameraMake = 'Test Camera Works';
export const gpsJpeg = (options: Options = {}) =>
  picture(options)
    .withExif({
      IFD0: {Make: cameraMake},
      IFD2: {
        DateTimeOriginal: '2024:01:01 00:30:00',
        OffsetTimeOriginal: '+05:30',
      },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '25/1 19/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '83/1 0/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();

/** Grain makes it as costly to encode and as large as a camera's photo. */
export async function grainyJpeg({
  width = 3024,
  height = 4032,
  quality = 90,
} = {}) {
  const noise = {type: 'gaussian', mean: 128, sigma: 12} as const;
  const grain = await sharp({
    create: {width, height, channels: 3, background: 'grey', noise},
  })
    .raw()
    .toBuffer();
  return picture({width, height})
    .composite([
      {input: grain, raw: {width, height, channels: 3}, blend: 'overlay'},
    ])
    .jpeg({quality})
    .toBuffer();
}

/** True HEIC files, which sharp cannot write. make-heic.ts makes them from `gpsJpeg`. */
const committed = (name: string) =>
  readFileSync(join(__dirname, 'files', name));
/** 300 × 400 once upright. Stored on its side with both a HEIF and an EXIF rotation, as iPhones do. */
export const heic = () => committed('turned.heic');
export const twelveMegapixelHeic = () => committed('12-megapixels.heic');

export const firstHalf = (file: Buffer) => file.subarray(0, file.length / 2);
export const pdf = () =>
  Buffer.from('%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF\n');

/** A small file whose header claims this size. */
export async function jpegClaiming(width: number, height: number) {
  const file = await jpeg();
  const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(height, frame + 5);
  file.writeUInt16BE(width, frame + 7);
  return file;
}

/** The colour name of each quadrant as stored, ignoring any orientation tag. */
export async function quadrantsOf(file: Buffer) {
  const {data, info} = await sharp(file)
    .resize(4, 4, {fit: 'fill', kernel: 'nearest'})
    .raw()
    .toBuffer({resolveWithObject: true});
  return [0, 3, 12, 15].map(pixel => {
    const colour = [...data.subarray(pixel * info.channels).subarray(0, 3)];
    const near = ([, wanted]) =>
      wanted.every((value, channel) => Math.abs(value - colour[channel]) < 60);
    return Object.entries(palette).find(near)?.[0] ?? `rgb(${colour})`;
  });
}
