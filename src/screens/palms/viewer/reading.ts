import {yearAtAge} from '../../../../rules/ages';
import {
  centreOf,
  ageAtFraction,
  closest,
  distance,
  fractionAtAge,
  fromView,
  labelSizes,
  nearestOn,
} from '../../../../rules/geometry';
import type {Label, Point, Viewport} from '../../../../rules/geometry';
import type {LifeMoment} from '../../../../rules/moments';
import type {LifeTrace} from '../../../components/canvas/shapes';

export type AgeReading = {lineId?: string; age: number};
/** What is being read off the palm: an age on one line, or an event on all of them. */
export type Reading = AgeReading | {eventId: string};

/** How close a finger must be to a line, in screen points. */
const reach = 20;

/** "Age 34 · 2024". */
export const ageAndYear = (age: number, birthDate: string | null) =>
  `Age ${age}${birthDate ? ` · ${yearAtAge(birthDate, age)}` : ''}`;

/** Where an age reading is; null once its line is gone or no longer reaches that age. */
export function locate(reading: Reading | null, traces: LifeTrace[]) {
  if (!reading || !('age' in reading)) {
    return null;
  }
  const trace = traces.find(({line}) => line.id === reading.lineId);
  const scale = trace?.scale;
  const fraction = scale ? fractionAtAge(scale, reading.age) : null;
  return trace && scale && fraction !== null
    ? {trace, scale, fraction, age: reading.age}
    : null;
}

export const timedLineAt = (
  traces: LifeTrace[],
  viewport: Viewport,
  at: Point<'view'>,
) =>
  closest(
    traces.filter(trace => trace.scale),
    ({path}) => nearestOn(path, fromView(viewport, at)).away * viewport.scale,
    reach,
  );

/** The nearest whole year on this line. */
export function readAge(
  {line, path, scale}: LifeTrace,
  viewport: Viewport,
  at: Point<'view'>,
): AgeReading {
  const {fraction} = nearestOn(path, fromView(viewport, at));
  const age = scale ? Math.round(ageAtFraction(scale, fraction)) : 0;
  return {lineId: line.id, age};
}

/** A tap reads the label under it, else the line. */
export function readTap(
  traces: LifeTrace[],
  labels: Label<LifeMoment>[],
  viewport: Viewport,
  at: Point<'view'>,
): Reading | null {
  const label = closest(
    labels,
    ({box}) => distance(centreOf(box), at),
    0.6 * labelSizes.badge,
  );
  const lineId = label?.trace.line.id;
  if (label?.kind === 'moment') {
    const {event, ages} = label.moment;
    return event ? {eventId: event.id} : {lineId, age: ages.min};
  }
  if (label && label.kind !== 'name') {
    return {lineId, age: label.tick.age};
  }
  const trace = timedLineAt(traces, viewport, at);
  return trace ? readAge(trace, viewport, at) : null;
}
