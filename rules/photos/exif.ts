import {textAt, viewOf} from './container';

// The common EXIF libraries need a DOM or Node's modules, which Hermes lacks.

const tags = {
  exifDirectory: 0x8769,
  original: 0x9003,
  digitized: 0x9004,
  offset: 0x9010,
  offsetOriginal: 0x9011,
};
const entryBytes = 12;

export type Exif = {
  /** The camera's clock as written: `2024:01:31 10:15:00`. */
  clock?: string;
  /** `+05:30`, where the camera knew it. */
  offset?: string;
};

function parse(tiff: Uint8Array): Exif {
  const view = viewOf(tiff);
  const littleEndian = textAt(tiff, 0, 2) === 'II';
  const short = (at: number) => view.getUint16(at, littleEndian);
  const long = (at: number) => view.getUint32(at, littleEndian);

  /** Where each tag's value, or the pointer to it, is written. */
  const places = new Map<number, number>();
  const readDirectory = (start: number) => {
    for (let index = 0; index < short(start); index++) {
      const entry = start + 2 + index * entryBytes;
      places.set(short(entry), entry + 8);
    }
  };
  const value = <T>(tag: number, read: (at: number) => T) => {
    const at = places.get(tag);
    return at === undefined ? undefined : read(at);
  };
  const text = (tag: number, length: number) =>
    value(tag, at => textAt(tiff, long(at), length));

  readDirectory(long(4));
  value(tags.exifDirectory, at => readDirectory(long(at)));
  return {
    // An unknown time is written as blanks or zeros.
    clock: [text(tags.original, 19), text(tags.digitized, 19)].find(
      (clock = '') => /^[12]\d{3}/.test(clock),
    ),
    offset: text(tags.offsetOriginal, 6) ?? text(tags.offset, 6),
  };
}

/** Damaged tags count as none: they are no reason to refuse the picture. */
export function readExif(tiff: Uint8Array | undefined): Exif {
  try {
    return tiff ? parse(tiff) : {};
  } catch {
    return {};
  }
}
