import {type ContainerReader, slice, textAt, viewOf} from './container';

export const readPng: ContainerReader = bytes => {
  const view = viewOf(bytes);
  const size = {width: view.getUint32(16), height: view.getUint32(20)};
  if (textAt(bytes, 12, 4) !== 'IHDR') {
    return null;
  }
  let exif: Uint8Array | undefined;
  // A chunk is its length, its type, its body and a checksum.
  for (let at = 8; ; at += 12 + view.getUint32(at)) {
    const chunk = slice(bytes, at, at + 12 + view.getUint32(at));
    const body = chunk.subarray(8, -4);
    const type = textAt(chunk, 4, 4);
    if (type === 'IEND') {
      return {...size, exif};
    }
    if (type === 'eXIf') {
      exif = textAt(body, 0, 4) === 'Exif' ? body.subarray(6) : body;
    }
  }
};
