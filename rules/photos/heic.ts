import {type ContainerReader, slice, textAt, viewOf} from './container';

type Box = {type: string; body: Uint8Array};

function* boxesIn(bytes: Uint8Array): Generator<Box> {
  const view = viewOf(bytes);
  for (let at = 0; at < bytes.length;) {
    const size = view.getUint32(at) || bytes.length - at;
    if (size < 8) {
      // Only the pixel data is ever written in the 64-bit form, and it is never read here.
      at += Math.max(view.getUint32(at + 12), 16);
      continue;
    }
    yield {
      type: textAt(bytes, at + 4, 4),
      body: slice(bytes, at + 8, at + size),
    };
    at += size;
  }
}

function boxBody(bytes: Uint8Array, type: string): Uint8Array {
  for (const box of boxesIn(bytes)) {
    if (box.type === type) {
      return box.body;
    }
  }
  throw new RangeError(`The file has no ${type} box.`);
}

/** Where each item's bytes lie in the file, by item id (ISO 14496-12, 8.11.3). */
function locateItems(file: Uint8Array, iloc: Uint8Array) {
  const view = viewOf(iloc);
  let at = 0;
  const next = (size: number) => {
    let value = 0;
    for (const end = at + size; at < end; at++) {
      value = value * 256 + view.getUint8(at);
    }
    return value;
  };
  const halves = (byte: number) => [Math.floor(byte / 16), byte % 16] as const;

  const version = next(1);
  next(3);
  const [offsetSize, lengthSize] = halves(next(1));
  const [baseSize, indexSize] = halves(next(1));
  const idSize = version < 2 ? 2 : 4;
  const items = new Map<number, Uint8Array>();
  for (let count = next(idSize); count > 0; count--) {
    const id = next(idSize);
    const inFile = version === 0 || next(2) === 0;
    next(2);
    const base = next(baseSize);
    for (let extents = next(2); extents > 0; extents--) {
      next(version === 0 ? 0 : indexSize);
      const start = base + next(offsetSize);
      const end = start + next(lengthSize);
      if (inFile) {
        items.set(id, slice(file, start, end));
      }
      if (lengthSize === 0) {
        break;
      }
    }
  }
  return items;
}

function exifItemId(iinf: Uint8Array) {
  const entries = [...boxesIn(iinf.subarray(iinf[0] === 0 ? 6 : 8))];
  const entry = entries.find(({body}) => textAt(body, 8, 4) === 'Exif');
  return entry && viewOf(entry.body).getUint16(4);
}

/**
 * By the code for its primaries, or by the name in its ICC profile, which may be UTF-16:
 * Apple's is "Display P3" and Samsung's starts "DCI-P3".
 */
const isDisplayP3 = ({type, body}: Box) =>
  type === 'colr' &&
  (textAt(body, 0, 6) === 'nclx\0\x0c' ||
    /[ -]P3/.test(textAt(body, 0, 1024).replaceAll('\0', '')));

/** Decoders fill the missing tiles of a cut-off HEIC with green, so every item is located. */
export const readHeic: ContainerReader = bytes => {
  const meta = boxBody(bytes, 'meta').subarray(4);
  const items = locateItems(bytes, boxBody(meta, 'iloc'));
  const properties = [...boxesIn(boxBody(boxBody(meta, 'iprp'), 'ipco'))];
  // Tiles, thumbnails and depth maps state their sizes too. The photo is the largest.
  const [size] = properties
    .filter(({type}) => type === 'ispe')
    .map(({body}) => viewOf(body))
    .map(view => ({width: view.getUint32(4), height: view.getUint32(8)}))
    .sort((a, b) => b.width * b.height - a.width * a.height);
  if (!size || !properties.some(({type}) => type === 'hvcC')) {
    return null;
  }
  const exif = items.get(exifItemId(boxBody(meta, 'iinf')) ?? -1);
  return {
    ...size,
    displayP3: properties.some(isDisplayP3),
    exif: exif?.length
      ? exif.subarray(4 + viewOf(exif).getUint32(0))
      : undefined,
  };
};
