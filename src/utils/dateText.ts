import dayjs from 'dayjs';
import {monthNames} from '../../rules/dateEntry';
import {dateParts, dayOf, precisionOf} from '../../rules/dates';
import {handNames} from '../../rules/labels';
import type {Hand} from '../../rules/records';

/**
 * A partial date with only its known parts: "2015", "Mar 2015", "14 Mar 2015".
 * No Date is made, since a time zone can skip a whole day.
 */
export function dateText(partial: string) {
  const {day, month, year} = dateParts(partial);
  return [day, month && monthNames[month - 1]?.slice(0, 3), year]
    .filter(Boolean)
    .join(' ');
}

/** The same, saying so when the day is not known. */
export const whenText = (partial: string) =>
  `${precisionOf(partial) === 'day' ? '' : 'Sometime in '}${dateText(partial)}`;

/** The day written in a moment, such as a photo's `takenAt`. */
export const dayText = (moment: string) => dateText(dayOf(moment));

/** The day on this device's clock, for a moment that the server may have written. */
export const localDayText = (moment: string) =>
  dayjs(moment).format('D MMM YYYY');

/** A photo's accessible name: "Left hand, 14 Mar 2023". */
export const photoName = ({hand, takenAt}: {hand: Hand; takenAt: string}) =>
  `${handNames[hand]}, ${dayText(takenAt)}`;
