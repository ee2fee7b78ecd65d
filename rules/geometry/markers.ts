import {anchorsOf} from '../ageScale';
import type {AgeScale, Pin} from '../ageScale';
import type {AgeRange} from '../ages';
import {mix} from './point';

export type Marker = Pin & {pinned: boolean};

/** Reads one of an anchor's values from the other, linearly; null beyond the ends. */
function interpolate(
  anchors: Pin[],
  known: keyof Pin,
  wanted: keyof Pin,
  value: number,
): number | null {
  const index = anchors.findIndex(anchor => anchor[known] >= value);
  const [before, after] = [anchors[index - 1], anchors[index]];
  if (after?.[known] === value) {
    return after[wanted];
  }
  if (!before || !after) {
    return null;
  }
  const share = (value - before[known]) / (after[known] - before[known]);
  return mix(before[wanted], after[wanted], share);
}

/** How far along the line an age falls; null when the scale does not reach it. */
export const fractionAtAge = (scale: AgeScale, age: number) =>
  interpolate(anchorsOf(scale), 'age', 'fraction', age);

/** The age at a fraction of the line, unrounded. */
export const ageAtFraction = (scale: AgeScale, fraction: number) =>
  interpolate(anchorsOf(scale), 'fraction', 'age', fraction) ?? scale.maxAge;

/** The ages at the line's two ends. */
export function agesCovered(scale: AgeScale): AgeRange {
  return {min: ageAtFraction(scale, 0), max: ageAtFraction(scale, 1)};
}

/** Both ends, every pin, and each multiple of the interval between them, rising. */
export function markersOf(scale: AgeScale): Marker[] {
  const anchors = anchorsOf(scale);
  const {min, max} = agesCovered(scale);
  const pinned = new Set(scale.pins.map(pin => pin.age));
  const markers: Marker[] = [];
  for (let age = min; age <= max; age++) {
    if (
      age % scale.interval === 0 ||
      age === min ||
      age === max ||
      pinned.has(age)
    ) {
      const fraction = interpolate(anchors, 'age', 'fraction', age) ?? 0;
      markers.push({age, fraction, pinned: pinned.has(age)});
    }
  }
  return markers;
}

/** The part of the line that some ages cover; `from` equals `to` for one age. */
export type Span = {from: number; to: number};

/** Null when the ages lie wholly outside the scale. */
export function spanOfAges(scale: AgeScale, ages: AgeRange): Span | null {
  const covered = agesCovered(scale);
  const from = fractionAtAge(scale, Math.max(ages.min, covered.min));
  const to = fractionAtAge(scale, Math.min(ages.max, covered.max));
  return from === null || to === null ? null : {from, to};
}
