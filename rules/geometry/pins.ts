import {anchorsOf} from '../ageScale';
import type {AgeScale, Pin} from '../ageScale';
import {nearestOn, pointAt} from './path';
import type {Path} from './path';
import {clamp} from './point';

/** The least room that a dragged pin leaves to its neighbour, as a fraction of the line. */
const gap = 0.002;

export const withoutPin = (pins: Pin[], age: number) =>
  pins.filter(pin => pin.age !== age);

/** Pins an age, moving it if it was pinned elsewhere and replacing any pin in that very place. */
export const withPin = (pins: Pin[], added: Pin) =>
  [
    ...withoutPin(pins, added.age).filter(
      pin => pin.fraction !== added.fraction,
    ),
    added,
  ].sort((a, b) => a.fraction - b.fraction);

/** Why this pin cannot join the scale, or null when it can. */
export function pinProblem(scale: AgeScale, added: Pin): string | null {
  if (added.age > scale.maxAge) {
    return `The maximum age of this scale is ${scale.maxAge}.`;
  }
  const anchors = anchorsOf({...scale, pins: withPin(scale.pins, added)});
  const index = anchors.indexOf(added);
  const min = (anchors[index - 1]?.age ?? -1) + 1;
  const max = (anchors[index + 1]?.age ?? scale.maxAge + 1) - 1;
  if (added.age >= min && added.age <= max) {
    return null;
  }
  return min > max
    ? 'No age fits between the pins on either side. Move or remove one of them.'
    : `Ages must rise along the line. Here, enter ${min} to ${max}.`;
}

/** Slides a pin along the line, as far as its neighbours allow. */
export function withPinMoved(
  {pins, maxAge}: AgeScale,
  age: number,
  fraction: number,
): Pin[] {
  return pins.map((pin, index) => {
    // Age 0 and the maximum age can only be at the ends.
    if (pin.age !== age || age === 0 || age === maxAge) {
      return pin;
    }
    const min = (pins[index - 1]?.fraction ?? -gap) + gap;
    const max = (pins[index + 1]?.fraction ?? 1 + gap) - gap;
    return min > max ? pin : {age, fraction: clamp(fraction, min, max)};
  });
}

/**
 * The pins after a line's points change, each at its old place on the palm.
 * Pins that no longer rise are kept, for the scale's own check to report.
 */
export function pinsKeptInPlace(
  {pins, maxAge}: AgeScale,
  before: Path,
  after: Path,
): Pin[] {
  if (before.length === 0 || after.length === 0) {
    return pins;
  }
  return pins.map(pin => {
    if (pin.age === 0 || pin.age === maxAge) {
      return pin;
    }
    const place = pointAt(before, pin.fraction);
    const {fraction} = nearestOn(after, place, pin.fraction);
    // Rounding must not keep a pin off an end, where it has another meaning.
    const exact = [0, 1, pin.fraction].find(
      each => Math.abs(fraction - each) < 1e-9,
    );
    return {...pin, fraction: exact ?? fraction};
  });
}
