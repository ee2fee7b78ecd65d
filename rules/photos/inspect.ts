import {limits} from '../limits';
import {type Container, type ContainerReader, textAt} from './container';
import {type Exif, readExif} from './exif';
import {readHeic} from './heic';
import {readJpeg} from './jpeg';
import {readPng} from './png';

export type PhotoFormat = 'jpeg' | 'png' | 'heic';
export type Size = {width: number; height: number};
/** The size is as stored, before any rotation. */
export type PhotoFacts = Omit<Container, 'exif'> & {
  format: PhotoFormat;
  exif: Exif;
};
export type PhotoRefusal = {code: string; message: string};

export const photoRefusals = {
  format: {
    code: 'unsupported_format',
    message: 'This file is not a JPEG, PNG or HEIC photo.',
  },
  incomplete: {
    code: 'incomplete_photo',
    message:
      'This photo is incomplete: the file is cut off. Get it again from its source.',
  },
  damaged: {
    code: 'damaged_photo',
    message: 'This photo is damaged and cannot be read. Try another copy.',
  },
  bytes: {
    code: 'photo_too_large',
    message: `A photo can be at most ${limits.photoBytes / 1024 / 1024} MB.`,
  },
  pixels: {
    code: 'too_many_pixels',
    message: `A photo can have at most ${limits.photoMegapixels} megapixels, or ${limits.heicMegapixels} as HEIC.`,
  },
} as const satisfies Record<string, PhotoRefusal>;

const heicBrands = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];
const readers: Record<PhotoFormat, ContainerReader> = {
  jpeg: readJpeg,
  png: readPng,
  heic: readHeic,
};

/** The format by the first 12 bytes. Names and content types are often wrong. */
function formatOf(bytes: Uint8Array): PhotoFormat | null {
  const start = textAt(bytes, 0, 12);
  if (start.startsWith('\xff\xd8\xff')) {
    return 'jpeg';
  }
  if (start.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'png';
  }
  return heicBrands.some(brand => start.slice(4) === `ftyp${brand}`)
    ? 'heic'
    : null;
}

/**
 * Judges a file without decoding it. Its byte count is the caller's to limit,
 * since the app shrinks a file that the server would refuse.
 */
export function inspectPhoto(bytes: Uint8Array): PhotoFacts | PhotoRefusal {
  const format = formatOf(bytes);
  if (!format) {
    return photoRefusals.format;
  }
  let container;
  try {
    container = readers[format](bytes);
  } catch (error) {
    if ((error as Error).name === 'RangeError') {
      return photoRefusals.incomplete;
    }
    throw error;
  }
  if (!container?.width || !container.height) {
    return photoRefusals.damaged;
  }
  const {width, height, exif} = container;
  const megapixels =
    format === 'heic' ? limits.heicMegapixels : limits.photoMegapixels;
  return width * height > megapixels * 1e6
    ? photoRefusals.pixels
    : {...container, format, exif: readExif(exif)};
}

export const isRefusal = (
  result: PhotoFacts | PhotoRefusal,
): result is PhotoRefusal => 'code' in result;

/** The size that fits within `edge` on its long side. It is never enlarged. */
export function fitWithin({width, height}: Size, edge: number): Size {
  const scale = Math.min(1, edge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
