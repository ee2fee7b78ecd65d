import {Semaphore} from 'async-mutex';
import sharp, {type Metadata, type Sharp} from 'sharp';
import {limits} from '../../rules/limits';
import {
  inspectPhoto,
  isRefusal,
  photoRefusals,
  takenAtOf,
  type PhotoFacts,
  type PhotoRefusal,
  type Size,
  type TakenAt,
} from '../../rules/photos';
import {Refusal} from '../refusal';
import {withHeicPixels} from './heic';
import {needsNoEncoding, withoutMetadata} from './jpeg';

export type Upload = {bytes: Buffer; fileName: string};
/** Upright sRGB JPEGs without metadata. */
export type PreparedPhoto = Size & TakenAt & {full: Buffer; thumb: Buffer};

// Each photo is seen once, so a cache would only hold memory and people's hands.
sharp.cache(false);

/** Megapixels being decoded at once. It bounds memory however many uploads wait. */
const megapixelsAtOnce = 30;
const decoding = new Semaphore(megapixelsAtOnce);

const mostDecodedBytes = 500e6;

/** Cheap cameras write files with harmless flaws, which sharp would refuse by default. */
export const tolerant = {
  failOn: 'error',
  limitInputPixels: limits.photoMegapixels * 1e6,
} as const;

const statuses: Record<string, number> = {
  [photoRefusals.format.code]: 415,
  [photoRefusals.bytes.code]: 413,
  [photoRefusals.pixels.code]: 413,
};
export const refusePhoto = ({code, message}: PhotoRefusal) =>
  new Refusal(statuses[code] ?? 400, code, message);

/** An sRGB JPEG without metadata, no longer than `edge`, with white where it was transparent. */
export const toJpeg = (image: Sharp, edge: number, quality: number) =>
  image
    .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer({resolveWithObject: true});

/** A progressive JPEG or interlaced PNG is decoded whole, where others stream. */
function checkDecodedSize(photo: Metadata) {
  const {width, height, channels, depth, format, chromaSubsampling} = photo;
  const isWide =
    format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth !== 'uchar';
  const bytes = width * height * channels * (isWide ? 2 : 1);
  if (photo.isProgressive && bytes > mostDecodedBytes) {
    throw refusePhoto({
      code: photoRefusals.pixels.code,
      message:
        'This photo is too large for a progressive or interlaced file. Save it as an ordinary JPEG.',
    });
  }
}

async function encode(image: Sharp) {
  const {data, info} = await toJpeg(image, limits.photoEdge, 90);
  return {full: data, width: info.width, height: info.height};
}

async function normalise(bytes: Buffer, facts: PhotoFacts) {
  if (facts.format === 'heic') {
    return withHeicPixels(bytes, facts, encode);
  }
  const image = sharp(bytes, {...tolerant, autoOrient: true});
  const metadata = await image.metadata();
  checkDecodedSize(metadata);
  const {width, height} = metadata;
  // The app's own photos take this way, and lose no detail to a second encoding.
  return needsNoEncoding(metadata)
    ? {full: withoutMetadata(bytes), width, height}
    : encode(image);
}

async function convert(bytes: Buffer, facts: PhotoFacts) {
  const photo = await normalise(bytes, facts);
  const thumb = await toJpeg(
    sharp(photo.full, tolerant),
    limits.thumbnailEdge,
    80,
  );
  return {...photo, thumb: thumb.data};
}

/** Turns an upload into what is stored, or refuses it by naming the cause. */
export async function preparePhoto({
  bytes,
  fileName,
}: Upload): Promise<PreparedPhoto> {
  const facts = inspectPhoto(bytes);
  if (isRefusal(facts)) {
    throw refusePhoto(facts);
  }
  const megapixels = Math.ceil((facts.width * facts.height) / 1e6);
  const converted = await decoding
    .runExclusive(
      () => convert(bytes, facts),
      Math.min(megapixels, megapixelsAtOnce),
    )
    .catch(error => {
      throw error instanceof Refusal
        ? error
        : refusePhoto(photoRefusals.damaged);
    });
  return {...converted, ...takenAtOf(facts.exif, fileName)};
}
