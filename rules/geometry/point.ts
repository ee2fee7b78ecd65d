import type {PhotoPoint} from '../records';

/**
 * `pixel` is the photo's own pixels and `view` is the screen. Stored points
 * (PhotoPoint) are neither: their axes have different units, so nothing is measured in them.
 */
export type Space = 'pixel' | 'view';
export type Point<S extends Space> = {x: number; y: number; readonly space: S};
export type Size = {width: number; height: number};
export type Box = Size & {x: number; y: number};
/** A direction of length 1. */
export type Direction = {dx: number; dy: number};

/** `space` exists only for the type checker. */
export const point = <S extends Space>(x: number, y: number) =>
  ({x, y}) as Point<S>;

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Exact at both ends. */
export const mix = (from: number, to: number, share: number) =>
  from * (1 - share) + to * share;

export const between = <S extends Space>(
  from: Point<S>,
  to: Point<S>,
  share: number,
) => point<S>(mix(from.x, to.x, share), mix(from.y, to.y, share));

export const distance = <S extends Space>(from: Point<S>, to: Point<S>) =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const moved = <S extends Space>(
  from: Point<S>,
  {dx, dy}: Direction,
  by: number,
) => point<S>(from.x + dx * by, from.y + dy * by);

/** A quarter turn clockwise on the screen. */
export const squareTo = ({dx, dy}: Direction): Direction => ({dx: -dy, dy: dx});

export const opposite = ({dx, dy}: Direction): Direction => ({
  dx: -dx,
  dy: -dy,
});

export const toPixels = ({x, y}: PhotoPoint, size: Size) =>
  point<'pixel'>(x * size.width, y * size.height);

/** A place beside the photo goes to its nearest edge. */
export const toStored = ({x, y}: Point<'pixel'>, size: Size): PhotoPoint => ({
  x: clamp(x / size.width, 0, 1),
  y: clamp(y / size.height, 0, 1),
});

export const isWithin = (at: Point<Space>, size: Size, margin = 0) =>
  at.x >= -margin &&
  at.y >= -margin &&
  at.x <= size.width + margin &&
  at.y <= size.height + margin;

/** The item closest to a place, if one is within reach. */
export function closest<Item>(
  items: Item[],
  distanceOf: (item: Item) => number,
  reach: number,
): Item | undefined {
  let best: Item | undefined;
  let least = reach;
  for (const item of items) {
    const away = distanceOf(item);
    if (away <= least) {
      [best, least] = [item, away];
    }
  }
  return best;
}
