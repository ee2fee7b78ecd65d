import path from 'node:path';
import {Semaphore} from 'async-mutex';
import {Piscina} from 'piscina';
import sharp, {type Sharp} from 'sharp';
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

export type Upload = {bytes: Buffer; fileName: string};
/** Upright sRGB JPEGs without metadata. */
export type PreparedPhoto = Size & TakenAt & {full: Buffer; thumb: Buffer};

// Each photo is seen once, so a cache would only hold memory and people's hands.
sharp.cache(false);

/** Megapixels being decoded at once. It bounds memory however many uploads wait. */
const megapixelsAtOnce = 30;
const decoding = new Semaphore(megapixelsAtOnce);

// The HEIC decoder blocks its thread, and gives memory back only when that thread ends.
const heicDecoders = new Piscina<Uint8Array, Size & {data: Uint8ClampedArray}>({
  filename: path.join(__dirname, 'heicWorker.mjs'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 2_000,
  execArgv: [],
});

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

async function open(bytes: Buffer, {format}: PhotoFacts) {
  if (format === 'heic') {
    const {data, width, height} = await heicDecoders.run(bytes);
    return sharp(data, {raw: {width, height, channels: 4}});
  }
  return sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: limits.photoMegapixels * 1e6,
  });
}

async function convert(bytes: Buffer, facts: PhotoFacts) {
  const image = await open(bytes, facts);
  const {data: full, info} = await toJpeg(image, limits.photoEdge, 90);
  const {data: thumb} = await toJpeg(sharp(full), limits.thumbnailEdge, 80);
  return {full, thumb, width: info.width, height: info.height};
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
    .catch(() => {
      throw refusePhoto(photoRefusals.damaged);
    });
  return {...converted, ...takenAtOf(facts.exif, fileName)};
}
