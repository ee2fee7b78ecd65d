import {localMoment, momentSchema} from '../dates';
import {plainText} from '../text';
import type {Exif} from './exif';

export type TakenAt = {takenAt: string; dateGuessed: boolean};

const exifClock = /^(\d{4})\D(\d\d)\D(\d\d)(?:\D(\d\d)\D(\d\d)(?:\D(\d\d))?)?/;
const utcOffset = /^[+-](0\d|1[0-4]):[0-5]\d$/;
/** 20230314, 2023-03-14, 20230314_101522123, "2023-03-14 at 10.15.22 PM". */
const dateInName =
  /(?:^|\D)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(?:(?:\sat\s|[-_ T]?)(\d\d?)[-_.:]?(\d\d)[-_.:]?(\d\d)(?:\d{3})?(?:\s?([AP])M)?)?(?!\d)/i;
const dayMilliseconds = 24 * 60 * 60 * 1000;

/** The clock's reading with its own offset, or else with this device's on that day. */
function moment(clock: string, offset: string | undefined) {
  const local = new Date(clock);
  if (Number.isNaN(local.getTime())) {
    return undefined;
  }
  return (
    clock + (offset?.match(utcOffset)?.[0] ?? localMoment(local).slice(-6))
  );
}

function fromExif({clock = '', offset}: Exif) {
  const [, year, month, day, hour = '12', minute = '00', second = '00'] =
    exifClock.exec(clock) ?? [];
  // Some Android cameras write the day's first hour as 24.
  const time = `${hour === '24' ? '00' : hour}:${minute}:${second}`;
  // A camera whose clock was never set counts from 1970.
  return Number(year) > 1970
    ? moment(`${year}-${month}-${day}T${time}`, offset)
    : undefined;
}

/** The named time first, then noon, in case those digits were only a counter. */
function fromName(fileName: string) {
  const match = dateInName.exec(plainText(fileName));
  if (!match) {
    return [];
  }
  const [, year, , month, day, hour, minute, second, half] = match;
  const hours = half
    ? (Number(hour) % 12) + (half.toUpperCase() === 'P' ? 12 : 0)
    : Number(hour);
  return [
    `${String(hours).padStart(2, '0')}:${minute}:${second}`,
    '12:00:00',
  ].map(time => moment(`${year}-${month}-${day}T${time}`, undefined));
}

/** When a photo was taken: by its EXIF, else by its file's name, else guessed to be now. */
export function takenAtOf(
  exif: Exif,
  fileName: string,
  now = new Date(),
): TakenAt {
  const believable = (candidate: string | undefined) =>
    candidate !== undefined &&
    momentSchema.safeParse(candidate).success &&
    Date.parse(candidate) < now.getTime() + 2 * dayMilliseconds;
  const known = [fromExif(exif), ...fromName(fileName)].find(believable);
  return {takenAt: known ?? localMoment(now), dateGuessed: !known};
}
