import {dateParts, dateProblem, joinDate, type DateParts} from './dates';
import {parseNumber, plainText} from './text';

/** A date as it is being typed. */
export type DateEntry = {day: string; month: string; year: string};

export const monthNames = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function dateEntryOf(partial: string | null): DateEntry {
  const {day, month, year}: Partial<DateParts> = partial
    ? dateParts(partial)
    : {};
  return {
    day: String(day ?? ''),
    month: String(month ?? ''),
    year: String(year ?? ''),
  };
}

const numberIn = (typed: string) =>
  plainText(typed) === '' ? undefined : parseNumber(typed);

function monthIn(typed: string) {
  const start = plainText(typed).toLowerCase().replace(/\.$/, '');
  const named = monthNames.findIndex(
    name => start.length >= 3 && name.toLowerCase().startsWith(start),
  );
  return named < 0 ? numberIn(typed) : named + 1;
}

/** Each part's number: undefined where it is empty, NaN where it is no number. */
export const entryParts = (entry: DateEntry): Partial<DateParts> => ({
  day: numberIn(entry.day),
  month: monthIn(entry.month),
  year: numberIn(entry.year),
});

/** The partial date that was typed, or why it is not one. An empty entry has neither. */
export function readDateEntry(entry: DateEntry): {
  date: string | null;
  problem: string | null;
} {
  const {day, month, year} = entryParts(entry);
  if (year === undefined) {
    const empty = day === undefined && month === undefined;
    return {date: null, problem: empty ? null : 'Enter the year.'};
  }
  const problem =
    day !== undefined && month === undefined
      ? 'Enter the month, or leave the day empty.'
      : dateProblem({year, month, day});
  return {date: problem ? null : joinDate({year, month, day}), problem};
}
