import dayjs from 'dayjs';
import {dayOf, firstDay, precisionOf} from '../../rules/dates';

const formats = {day: 'D MMM YYYY', month: 'MMM YYYY', year: 'YYYY'};

/** A partial date with only its known parts: "2015", "Mar 2015", "14 Mar 2015". */
export const dateText = (partial: string) =>
  // Noon exists on days whose midnight a clock change skips.
  dayjs(`${firstDay(partial)}T12:00`).format(formats[precisionOf(partial)]);

/** The day written in a moment, such as a photo's `takenAt`. */
export const dayText = (moment: string) => dateText(dayOf(moment));

/** The day on this device's clock, for a moment that the server may have written. */
export const localDayText = (moment: string) =>
  dayjs(moment).format(formats.day);
