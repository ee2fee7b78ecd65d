import {
  type Container,
  type ContainerReader,
  textAt,
  viewOf,
} from './container';

const endOfImage = 0xd9;
const application1 = 0xe1;
const exifHeader = 'Exif\0\0';

/** A stuffed zero, a restart marker or the start of the image: none has a length. */
const standsAlone = (marker: number) =>
  marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd8);

const startsFrame = (marker: number) =>
  marker >= 0xc0 && marker <= 0xcf && ![0xc4, 0xc8, 0xcc].includes(marker);

/**
 * Walks the segments to the end marker. Searching for that marker would not do:
 * the EXIF thumbnail has one too, and phones append video after the real one.
 */
export function* jpegSegments(bytes: Uint8Array) {
  const view = viewOf(bytes);
  let at = 2;
  for (;;) {
    // With no marker left this is -1, and reading there throws.
    const start = bytes.indexOf(0xff, at);
    const marker = view.getUint16(start) - 0xff00;
    if (marker === endOfImage) {
      yield {marker, start, end: start + 2};
      return;
    }
    if (marker === 0xff || standsAlone(marker)) {
      at = start + 1;
    } else {
      at = start + 2 + view.getUint16(start + 2);
      yield {marker, start, end: at};
    }
  }
}

export const readJpeg: ContainerReader = bytes => {
  const view = viewOf(bytes);
  let size: Container | undefined;
  let exif: Uint8Array | undefined;
  for (const {marker, start, end} of jpegSegments(bytes)) {
    const body = start + 4;
    if (startsFrame(marker)) {
      size ??= {
        height: view.getUint16(body + 1),
        width: view.getUint16(body + 3),
      };
    } else if (
      marker === application1 &&
      textAt(bytes, body, 6) === exifHeader
    ) {
      exif ??= bytes.subarray(body + exifHeader.length, end);
    }
  }
  return size ? {...size, exif} : null;
};
