import path from 'node:path';
import {Piscina} from 'piscina';
import sharp from 'sharp';
import type {PhotoFacts, Size} from '../../rules/photos';

// The decoder blocks its thread, and gives memory back only when that thread ends.
const decoders = new Piscina<
  {buffer: Uint8Array; displayP3?: boolean},
  Size & {data: Uint8ClampedArray}
>({
  filename: path.join(__dirname, 'heicWorker.mjs'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 2_000,
  execArgv: [],
});

/** The photo's pixels, upright and in sRGB. */
export async function decodeHeic(buffer: Buffer, {displayP3}: PhotoFacts) {
  const {data, width, height} = await decoders.run({buffer, displayP3});
  return sharp(data, {raw: {width, height, channels: 4}});
}
