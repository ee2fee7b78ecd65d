import path from 'node:path';
import {Piscina} from 'piscina';
import sharp, {type Sharp} from 'sharp';
import type {PhotoFacts, Size} from '../../rules/photos';

// The decoder blocks its thread, and gives memory back only when that thread ends.
const decoders = new Piscina<
  {buffer: Uint8Array; displayP3?: boolean},
  Size & {data: Uint8ClampedArray<ArrayBuffer>}
>({
  filename: path.join(__dirname, 'heicWorker.mjs'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2_000,
  execArgv: [],
});

/** What is transferred to a closed port is freed at once, where the collector would take its time. */
const {port1: nowhere} = new MessageChannel();
nowhere.close();

/** Lends the photo's pixels, upright and in sRGB, to `work`. They are too large to leave about. */
export async function withHeicPixels<T>(
  buffer: Buffer,
  {displayP3}: PhotoFacts,
  work: (image: Sharp) => Promise<T>,
) {
  const {data, width, height} = await decoders.run({buffer, displayP3});
  try {
    return await work(sharp(data, {raw: {width, height, channels: 4}}));
  } finally {
    nowhere.postMessage(null, [data.buffer]);
  }
}
