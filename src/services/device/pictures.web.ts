import type {PhotoFacts} from '../../../rules/photos';
import {bitmapPicture} from './canvasPicture';
import type {Pictures} from './photo.types';

/** Only Safari decodes HEIC itself. The decoder is 2 MB, so it loads on first use. */
async function decodeHeic(file: Blob, {displayP3}: PhotoFacts) {
  const {default: decode} = await import('heic-decode');
  const {data, width, height} = await decode({
    buffer: new Uint8Array(await file.arrayBuffer()),
  });
  return new ImageData(data as ImageDataArray, width, height, {
    colorSpace: displayP3 ? 'display-p3' : 'srgb',
  });
}

export const pictures: Pictures = {
  async open(uri, {facts, turn} = {}) {
    const file = await (await fetch(uri)).blob();
    const source =
      facts?.format === 'heic' ? await decodeHeic(file, facts) : file;
    return bitmapPicture(await createImageBitmap(source), turn);
  },
  discard: uri => URL.revokeObjectURL(uri),
};
