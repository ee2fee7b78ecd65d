/** What a file's structure says about its picture, read without decoding it. */
export type Container = {
  /** As stored, before any rotation. */
  width: number;
  height: number;
  /** The TIFF block that holds the EXIF tags. */
  exif?: Uint8Array;
  /** Set for a HEIC in Display P3, as iPhones write: its decoder drops the profile. */
  displayP3?: boolean;
};

/**
 * Reads one format. Gives null when the file holds no picture of that format,
 * and throws a RangeError, as DataView does, when it ends too soon.
 */
export type ContainerReader = (bytes: Uint8Array) => Container | null;

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const textAt = (bytes: Uint8Array, start: number, length: number) =>
  String.fromCharCode(...bytes.subarray(start, start + length));

/** Like `subarray`, except that running past the end is an error. */
export function slice(bytes: Uint8Array, start: number, end: number) {
  if (end > bytes.length) {
    throw new RangeError('The file ends too soon.');
  }
  return bytes.subarray(start, end);
}
