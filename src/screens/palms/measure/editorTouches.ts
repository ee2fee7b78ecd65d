import type {Pin} from '../../../../rules/ageScale';
import {
  closest,
  distance,
  fromView,
  isWithin,
  nearestOn,
  pathOf,
  pointAt,
  toPixels,
  toStored,
  withPinMoved,
} from '../../../../rules/geometry';
import type {Point, Size, Viewport} from '../../../../rules/geometry';
import {scaleOf, withPoints, withScale} from '../../../../rules/lineDraft';
import type {LineDraft} from '../../../../rules/lineDraft';
import type {PhotoPoint} from '../../../../rules/records';
import type {Step} from './steps';

type Pixel = Point<'pixel'>;

/** How close a finger must be, in screen points. A tap is stricter, so that points can be set close together. */
const reach = {drag: 24, tapPoint: 12, tapLine: 9, pin: 26};

export type Stage = {
  step: Step;
  draft: LineDraft;
  selected: number | null;
  photo: Size;
  viewport: Viewport;
};

/** A draft, and the place in it that the finger is at. */
export type Moved = {draft: LineDraft; at: Pixel};
export type Held = {
  /** The point that was picked up, if it is one of the line's. */
  index?: number;
  movedTo: (to: Point<'view'>) => Moved;
};

export type Tapped =
  | {draft: LineDraft; select?: number}
  | {select: number}
  | {pin: Pin | {fraction: number}};

const replaced = (points: PhotoPoint[], index: number, by: PhotoPoint) =>
  points.map((each, position) => (position === index ? by : each));

function indexNear(places: Pixel[], at: Pixel, within: number) {
  const near = closest(places, place => distance(place, at), within);
  return near && places.indexOf(near);
}

function pinNear({draft, photo, viewport}: Stage, at: Pixel, within: number) {
  const path = pathOf(draft.points, photo);
  return closest(
    draft.timelineEnabled ? draft.pins : [],
    pin => distance(pointAt(path, pin.fraction), at),
    within / viewport.scale,
  );
}

/** An end counts as touched from a little way off, or nobody could pin it. */
function fractionNear({draft, photo, viewport}: Stage, at: Pixel, around = 0) {
  const path = pathOf(draft.points, photo);
  const {fraction, away} = nearestOn(path, at, around);
  const snap = 6 / viewport.scale / path.length;
  const end = [0, 1].find(each => Math.abs(fraction - each) < snap);
  return {path, fraction: end ?? fraction, away: away * viewport.scale};
}

/** What a finger that starts to move here picks up. */
export function heldAt(stage: Stage, start: Point<'view'>): Held | undefined {
  const {step, draft, photo, viewport} = stage;
  const from = fromView(viewport, start);
  if (step === 'ages') {
    const pin = pinNear(stage, from, reach.drag);
    return (
      pin && {
        movedTo(to) {
          const target = fromView(viewport, to);
          const {path, fraction} = fractionNear(stage, target, pin.fraction);
          const pins = withPinMoved(scaleOf(draft), pin.age, fraction);
          const rested = pins[draft.pins.indexOf(pin)] ?? pin;
          const at = pointAt(path, rested.fraction);
          return {draft: withScale(draft, {pins}), at};
        },
      }
    );
  }
  const stored = step === 'width' ? draft.reference : draft.points;
  const places = pathOf(stored, photo).points;
  const index = indexNear(places, from, reach.drag / viewport.scale) ?? -1;
  const place = places[index];
  return (
    place && {
      index: step === 'line' ? index : undefined,
      movedTo(to) {
        // The point keeps its distance from the finger, so that it never jumps.
        const {x, y} = fromView(viewport, to);
        const next = toStored(
          {...place, x: place.x + x - from.x, y: place.y + y - from.y},
          photo,
        );
        const points = replaced(stored, index, next);
        return {
          at: toPixels(next, photo),
          draft:
            step === 'width'
              ? {...draft, reference: points}
              : withPoints(draft, points, photo),
        };
      },
    }
  );
}

function tappedOnLine(stage: Stage, at: Pixel): Tapped {
  const {draft, selected, photo, viewport} = stage;
  const path = pathOf(draft.points, photo);
  const select = indexNear(path.points, at, reach.tapPoint / viewport.scale);
  if (select !== undefined) {
    return {select};
  }
  const near = nearestOn(path, at);
  const inserting = near.away * viewport.scale <= reach.tapLine;
  const end = selected === 0 && path.length > 0 ? 0 : draft.points.length;
  const index = inserting ? near.index + 1 : end;
  const points = [...draft.points];
  points.splice(index, 0, toStored(inserting ? near.at : at, photo));
  return {draft: withPoints(draft, points, photo), select: index};
}

/** What a tap here asks for. */
export function tappedAt(stage: Stage, tap: Point<'view'>): Tapped | undefined {
  const {step, draft, photo, viewport} = stage;
  const at = fromView(viewport, tap);
  if (step === 'ages' && draft.points.length > 1) {
    const pin = pinNear(stage, at, reach.tapPoint);
    const {fraction, away} = fractionNear(stage, at);
    const pinning = draft.timelineEnabled && away <= reach.pin;
    return pinning ? {pin: pin ?? {fraction}} : undefined;
  }
  if (!isWithin(at, photo)) {
    return undefined;
  }
  if (step !== 'width') {
    return tappedOnLine(stage, at);
  }
  const ends = pathOf(draft.reference, photo).points;
  const repeated = indexNear(ends, at, reach.tapPoint / viewport.scale);
  const reference = [...draft.reference, toStored(at, photo)];
  return ends.length < 2 && repeated === undefined
    ? {draft: {...draft, reference}}
    : undefined;
}
