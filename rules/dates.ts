import {z} from 'zod';
import {limits} from './limits';

// Calendar dates are text and never pass through a time zone. A partial date
// is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; as text they sort at the start of their period.

export const datePrecisions = ['day', 'month', 'year'] as const;
export type DatePrecision = (typeof datePrecisions)[number];
export type DateParts = {year: number; month?: number; day?: number};

const lengths: Record<DatePrecision, number> = {year: 4, month: 7, day: 10};
const twoDigits = (value: number) => String(value).padStart(2, '0');

export const daysInMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

export function dateParts(partial: string): DateParts {
  const [year = NaN, month, day] = partial.split('-').map(Number);
  return {year, month, day};
}

export const joinDate = ({year, month, day}: DateParts) =>
  [year, month, day]
    .filter(part => part !== undefined)
    .map(twoDigits)
    .join('-');

export const precisionOf = (partial: string): DatePrecision =>
  datePrecisions.find(precision => lengths[precision] === partial.length) ??
  'day';

/** Only the known parts of an event's date. */
export const knownDate = (event: {
  date: string;
  datePrecision: DatePrecision;
}) => event.date.slice(0, lengths[event.datePrecision]);

export function firstDay(partial: string): string {
  const {year, month = 1, day = 1} = dateParts(partial);
  return joinDate({year, month, day});
}

export function lastDay(partial: string): string {
  const {year, month = 12, day} = dateParts(partial);
  return joinDate({year, month, day: day ?? daysInMonth(year, month)});
}

/** Why these parts are not a date, or null when they are one. */
export function dateProblem({year, month, day}: DateParts): string | null {
  const within = (value: number, min: number, max: number) =>
    Number.isInteger(value) && value >= min && value <= max;
  if (!within(year, limits.years.min, limits.years.max)) {
    return `Enter a year from ${limits.years.min} to ${limits.years.max}.`;
  }
  if (month !== undefined && !within(month, 1, 12)) {
    return 'Enter a month from 1 to 12.';
  }
  const days = daysInMonth(year, month ?? 1);
  return day !== undefined && !within(day, 1, days)
    ? `That month has ${days} days.`
    : null;
}

function onTheCalendar(text: string, context: z.RefinementCtx) {
  const message = dateProblem(dateParts(text.slice(0, lengths.day)));
  if (message) {
    context.addIssue({code: 'custom', message});
  }
}

export const partialDateSchema = z
  .string()
  .regex(/^\d{4}(-\d\d){0,2}$/, {
    message: 'Write the date as YYYY, YYYY-MM or YYYY-MM-DD.',
    abort: true,
  })
  .superRefine(onTheCalendar);

export const daySchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d$/, {
    message: 'Write the date as YYYY-MM-DD.',
    abort: true,
  })
  .superRefine(onTheCalendar);

/** A moment with the offset of the clock that it was read from. */
export const momentSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    message: 'Write the time as 2024-01-31T10:15:00+05:30.',
  })
  .superRefine(onTheCalendar);

/** The day written in a moment, wherever it is read. */
export const dayOf = (moment: string) => moment.slice(0, lengths.day);

/** The moment as this device's clock shows it, with its offset. */
export function localMoment(at: Date): string {
  const minutes = -Math.round(at.getTimezoneOffset());
  const wallClock = new Date(at.getTime() + minutes * 60_000).toISOString();
  const size = Math.abs(minutes);
  const offset = `${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
  return `${wallClock.slice(0, 19)}${minutes < 0 ? '-' : '+'}${offset}`;
}

export const today = () => dayOf(localMoment(new Date()));
