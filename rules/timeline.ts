import {
  dateParts,
  dayOf,
  firstDay,
  knownDate,
  lastDay,
  precisionOf,
} from './dates';
import {counted} from './labels';
import type {Fields} from './records';

export type DatedPhoto = {id: string} & Pick<
  Fields<'image'>,
  'takenAt' | 'hand'
>;
export type DatedEvent = {id: string} & Pick<
  Fields<'event'>,
  'date' | 'datePrecision' | 'createdAt'
>;

/** `date` is a partial date: only the parts that are known. */
export type Visit<Photo> = {
  kind: 'visit';
  key: string;
  date: string;
  photos: Photo[];
};
export type Happening<Event> = {
  kind: 'event';
  key: string;
  date: string;
  event: Event;
};
export type Entry<Photo, Event> = Visit<Photo> | Happening<Event>;

// Not localeCompare: the order must be the same on every device.
const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** Oldest first, by the day written and then the moment. */
export const comparePhotos = (a: DatedPhoto, b: DatedPhoto) =>
  compareText(dayOf(a.takenAt), dayOf(b.takenAt)) ||
  Date.parse(a.takenAt) - Date.parse(b.takenAt) ||
  compareText(a.id, b.id);

/** A partial date leads its period, and a day's events come before its photos. */
function compareEntries(
  a: Entry<DatedPhoto, DatedEvent>,
  b: Entry<DatedPhoto, DatedEvent>,
) {
  const byDate = compareText(a.date, b.date);
  if (byDate !== 0 || a.kind !== 'event' || b.kind !== 'event') {
    return byDate || compareText(a.kind, b.kind);
  }
  return (
    Date.parse(a.event.createdAt) - Date.parse(b.event.createdAt) ||
    compareText(a.key, b.key)
  );
}

/** Left beside right for as long as both last, then the photos of no known hand. */
function inPairs<Photo extends DatedPhoto>(photos: Photo[]) {
  const of = (hand: Photo['hand']) =>
    photos.filter(photo => photo.hand === hand);
  const [lefts, rights] = [of('left'), of('right')];
  const paired = (lefts.length > rights.length ? lefts : rights).flatMap(
    (_, index) => [lefts[index], rights[index]],
  );
  return [...paired.filter(photo => photo !== undefined), ...of('unknown')];
}

/** Every photo and event once, oldest first. The photos of one day form a visit. */
export function timelineEntries<
  Photo extends DatedPhoto,
  Event extends DatedEvent,
>(photos: readonly Photo[], events: readonly Event[]): Entry<Photo, Event>[] {
  const days = new Map<string, Photo[]>();
  for (const photo of photos) {
    const day = dayOf(photo.takenAt);
    const sameDay = days.get(day) ?? [];
    sameDay.push(photo);
    days.set(day, sameDay);
  }
  const entries: Entry<Photo, Event>[] = [
    ...[...days].map(([date, ofDay]) => ({
      kind: 'visit' as const,
      key: date,
      date,
      photos: inPairs(ofDay.sort(comparePhotos)),
    })),
    ...events.map(event => ({
      kind: 'event' as const,
      key: event.id,
      date: knownDate(event),
      event,
    })),
  ];
  return entries.sort(compareEntries);
}

const eventsIn = <Event>(entries: Entry<unknown, Event>[]) =>
  entries.flatMap(entry => (entry.kind === 'event' ? [entry.event] : []));

/** The events on each side of a photo in the timeline, both oldest first. */
export function eventsAround<Event extends DatedEvent>(
  photo: DatedPhoto,
  events: readonly Event[],
) {
  const entries = timelineEntries([photo], events);
  const at = entries.findIndex(entry => entry.kind === 'visit');
  return {
    before: eventsIn(entries.slice(0, at)),
    after: eventsIn(entries.slice(at)),
  };
}

/** The events that can have happened between two photos, oldest first. */
export function eventsBetween<Event extends DatedEvent>(
  a: DatedPhoto,
  b: DatedPhoto,
  events: readonly Event[],
) {
  const [from = '', to = ''] = [dayOf(a.takenAt), dayOf(b.takenAt)].sort();
  const between = (event: Event) =>
    lastDay(knownDate(event)) > from && firstDay(knownDate(event)) <= to;
  return from === to
    ? []
    : eventsIn(timelineEntries([], events.filter(between)));
}

/**
 * What a returning client's record opens with: the last visit before today
 * (else today's), and the events since. A partial date that spans the visit
 * counts only when it was logged after that day.
 */
export function sinceLastVisit<Photo, Event extends DatedEvent>(
  entries: Entry<Photo, Event>[],
  today: string,
) {
  const visits = entries.filter(entry => entry.kind === 'visit');
  const visit = visits.filter(({date}) => date < today).at(-1) ?? visits[0];
  if (!visit) {
    return null;
  }
  const year = visit.date.slice(0, 4);
  const events = entries.flatMap(entry =>
    entry.kind === 'event' &&
    entry.date >= year &&
    entry.date <= today &&
    (entry.date > visit.date ||
      (lastDay(entry.date) > visit.date &&
        dayOf(entry.event.createdAt) > visit.date))
      ? [entry.event]
      : [],
  );
  return {
    visit,
    events,
    photographedToday:
      visit.date < today && visits.some(({date}) => date === today),
  };
}

/** Whole months from one partial date to a later one, counting only the parts that both have. */
function monthsBetween(from: string, to: string) {
  const shared = Math.min(from.length, to.length);
  const a = dateParts(from.slice(0, shared));
  const b = dateParts(to.slice(0, shared));
  const months = (b.year - a.year) * 12 + (b.month ?? 0) - (a.month ?? 0);
  return months - Number((b.day ?? 0) < (a.day ?? 0));
}

/** "3 years later", for gaps long enough to name. */
export function gapName(from: string, to: string): string | null {
  const months = monthsBetween(from, to);
  const vague = precisionOf(from) === 'year' || precisionOf(to) === 'year';
  // 2014 and 2015 can be a day apart.
  if (months < (vague ? 24 : 12)) {
    return null;
  }
  return `${vague ? 'About ' : ''}${counted(Math.round(months / 12), 'year')} later`;
}

/** "3 years ago", "today". */
export function timeAgo(day: string, today: string): string {
  const months = monthsBetween(day, today);
  if (months >= 1) {
    return `${months < 12 ? counted(months, 'month') : counted(Math.round(months / 12), 'year')} ago`;
  }
  const days = Math.round((Date.parse(today) - Date.parse(day)) / 86_400_000);
  return days < 0
    ? 'after today'
    : (['today', 'yesterday'][days] ?? `${days} days ago`);
}
