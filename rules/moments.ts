import type {AgeScale} from './ageScale';
import {ageAtEvent, ageOn, isBeforeBirth} from './ages';
import {knownDate} from './dates';
import {agesCovered, type Moment} from './geometry';
import type {Fields} from './records';

export type ClientEvent = Fields<'event'> & {id: string};

/** A life event at its age or, without an event, today. */
export type LifeMoment = Moment & {event: ClientEvent | null};

/** Today and every event whose age can be known, youngest first after today. */
export function lifeMoments(
  birthDate: string | null,
  events: readonly ClientEvent[],
  today: string,
): LifeMoment[] {
  const now = ageOn(birthDate, today);
  const dated = events.flatMap(event => {
    const ages = ageAtEvent(birthDate, event);
    return ages ? [{id: event.id, ages, event}] : [];
  });
  return [
    ...(now ? [{id: 'today', ages: now, event: null}] : []),
    ...dated.sort((a, b) => a.ages.min - b.ages.min),
  ];
}

/** Why an event has no place on a scale, or null when it has one. */
export function whyOffTheLine(
  birthDate: string | null,
  event: ClientEvent,
  scale: AgeScale,
): string | null {
  const ages = ageAtEvent(birthDate, event);
  const {min, max} = agesCovered(scale);
  if (!ages) {
    return isBeforeBirth(birthDate, knownDate(event))
      ? 'Dated before the birth date'
      : 'No age: enter one, or add a birth date';
  }
  if (ages.max < min) {
    return `Before the scale starts at ${min}`;
  }
  return ages.min > max ? `After the scale ends at ${max}` : null;
}

const nearbyYears = 2;

/** The events within two years of an age, nearest first. */
export function eventsNear(moments: LifeMoment[], age: number): ClientEvent[] {
  const away = ({ages}: Moment) => Math.max(0, ages.min - age, age - ages.max);
  return moments
    .filter(moment => away(moment) <= nearbyYears)
    .sort((a, b) => away(a) - away(b))
    .flatMap(moment => moment.event ?? []);
}
