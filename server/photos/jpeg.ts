import type {Metadata} from 'sharp';
import {limits} from '../../rules/limits';
import {jpegSegments} from '../../rules/photos/jpeg';

const firstApplication = 0xe0;
const adobe = 0xee;
/** Adobe's segment at this length holds only how the colours are coded. */
const plainAdobeBytes = 16;
/** X of sRGB's red in a profile, in 65,536ths. Wider gamuts name sRGB too, for their curve. */
const srgbRed = 28_579;

function isSrgb(profile: Buffer) {
  const text = profile.toString('latin1').replaceAll('\0', '');
  const tag = profile.indexOf('rXYZ');
  const red =
    tag < 0 ? 0 : profile.readUInt32BE(profile.readUInt32BE(tag + 4) + 8);
  return (
    /sRGB/i.test(text) && !/linear/i.test(text) && Math.abs(red - srgbRed) < 100
  );
}

/** Whether the pixels are already as the server stores them: an upright sRGB JPEG of a fit size. */
export const needsNoEncoding = (photo: Metadata) =>
  photo.format === 'jpeg' &&
  photo.space === 'srgb' &&
  (photo.orientation ?? 1) === 1 &&
  Math.max(photo.width, photo.height) <= limits.photoEdge &&
  (!photo.icc || isSrgb(photo.icc));

/** The same pixels without EXIF, XMP, profiles, comments or anything appended. */
export function withoutMetadata(bytes: Buffer) {
  const kept: Buffer[] = [];
  let from = 0;
  let last = 0;
  for (const {marker, start, end} of jpegSegments(bytes)) {
    const isPlainAdobe = marker === adobe && end - start === plainAdobeBytes;
    if (marker >= firstApplication && !isPlainAdobe) {
      kept.push(bytes.subarray(from, start));
      from = end;
    }
    last = end;
  }
  return Buffer.concat([...kept, bytes.subarray(from, last)]);
}
