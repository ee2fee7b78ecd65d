import {
  dateParts,
  firstDay,
  joinDate,
  knownDate,
  lastDay,
  precisionOf,
} from './dates';
import type {Fields} from './records';

/** Completed years; `min` and `max` differ when a date is only partly known. */
export type AgeRange = {min: number; max: number};

function completedYears(birthDay: string, day: string): number {
  const beforeBirthday = day.slice(5) < birthDay.slice(5);
  return (
    dateParts(day).year - dateParts(birthDay).year - Number(beforeBirthday)
  );
}

export const isBeforeBirth = (birthDate: string | null, date: string) =>
  birthDate !== null && lastDay(date) < firstDay(birthDate);

/** The ages that someone can have had on a partial date; null when unknown or unborn. */
export function ageOn(birthDate: string | null, date: string): AgeRange | null {
  if (birthDate === null || isBeforeBirth(birthDate, date)) {
    return null;
  }
  return {
    min: Math.max(0, completedYears(lastDay(birthDate), firstDay(date))),
    max: completedYears(firstDay(birthDate), lastDay(date)),
  };
}

/** The age that the practitioner entered, else the one that the dates give. */
export const ageAtEvent = (
  birthDate: string | null,
  event: Pick<Fields<'event'>, 'date' | 'datePrecision' | 'ageAtEvent'>,
): AgeRange | null =>
  event.ageAtEvent === null
    ? ageOn(birthDate, knownDate(event))
    : {min: event.ageAtEvent, max: event.ageAtEvent};

/** The calendar year that holds most of the time spent at this age. */
export function yearAtAge(birthDate: string, age: number): number {
  const {year, month = 1} = dateParts(birthDate);
  const bornLate = precisionOf(birthDate) !== 'year' && month > 6;
  return year + age + Number(bornLate);
}

/** The birth year of someone who is "about 45" on a given day. */
export const birthYearForAge = (age: number, day: string) =>
  joinDate({year: dateParts(day).year - age});

export const ageText = ({min, max}: AgeRange) =>
  min === max ? String(min) : `${min}–${max}`;
