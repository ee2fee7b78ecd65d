import type {PhotoPoint} from '../records';
import {between, clamp, distance, point, toPixels} from './point';
import type {Direction, Point, Size} from './point';

type Pixel = Point<'pixel'>;
type Segment = {
  from: Pixel;
  to: Pixel;
  /** The position of `from` among the path's points. */
  index: number;
  /** The length of the path before this segment. */
  start: number;
  length: number;
};

/** A traced line in the photo's pixels. Repeated points make no segment. */
export type Path = {points: Pixel[]; segments: Segment[]; length: number};
export type Place = {at: Pixel; direction: Direction};

/** Distances that differ by less, in pixels, are rounding noise. */
const noise = 1e-6;

export function pathOf(stored: PhotoPoint[], size: Size): Path {
  const points = stored.map(each => toPixels(each, size));
  const segments: Segment[] = [];
  let start = 0;
  points.forEach((from, index) => {
    const to = points[index + 1] ?? from;
    const length = distance(from, to);
    if (length > 0) {
      segments.push({from, to, index, start, length});
      start += length;
    }
  });
  return {points, segments, length: start};
}

function segmentAt({segments}: Path, along: number): Segment | undefined {
  let [low, high] = [0, segments.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((segments[middle]?.start ?? 0) <= along) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return segments[low];
}

/** The point at a fraction of the path's length. */
export function pointAt(path: Path, fraction: number): Pixel {
  const along = fraction * path.length;
  const segment = segmentAt(path, along);
  if (!segment) {
    return path.points[0] ?? point(0, 0);
  }
  const share = clamp((along - segment.start) / segment.length, 0, 1);
  return between(segment.from, segment.to, share);
}

/** The same point with the way the path runs there; on a corner, halfway round the turn. */
export function placeAt(path: Path, fraction: number): Place {
  const step = 1e-4;
  const behind = pointAt(path, fraction - step);
  const ahead = pointAt(path, fraction + step);
  const span = distance(behind, ahead);
  return {
    at: pointAt(path, fraction),
    direction:
      span > 0
        ? {dx: (ahead.x - behind.x) / span, dy: (ahead.y - behind.y) / span}
        : {dx: 1, dy: 0},
  };
}

type Nearest = {
  at: Pixel;
  fraction: number;
  away: number;
  /** The point before it. */
  index: number;
};

/** The place on the path nearest to a point. Where the path passes twice, the one nearer to `around`. */
export function nearestOn(path: Path, target: Pixel, around = 0): Nearest {
  let best: Nearest = {at: target, fraction: 0, away: Infinity, index: 0};
  for (const {from, to, index, start, length} of path.segments) {
    const along =
      ((target.x - from.x) * (to.x - from.x) +
        (target.y - from.y) * (to.y - from.y)) /
      length;
    const share = clamp(along / length, 0, 1);
    const at = between(from, to, share);
    const away = distance(at, target);
    const fraction = (start + share * length) / path.length;
    const wins =
      Math.abs(away - best.away) < noise
        ? Math.abs(fraction - around) < Math.abs(best.fraction - around)
        : away < best.away;
    if (wins) {
      best = {at, fraction, away, index};
    }
  }
  return best;
}

/** The stretch of the path between two fractions. */
export const stretchOf = (path: Path, from: number, to: number): Pixel[] => [
  pointAt(path, from),
  ...path.segments
    .filter(({start}) => start > from * path.length && start < to * path.length)
    .map(segment => segment.from),
  pointAt(path, to),
];

/** The fractions of `path` at which `other` crosses or touches it, rising. */
export function crossings(path: Path, other: Path): number[] {
  const onSegment = (share: number) => share >= -noise && share <= 1 + noise;
  return path.segments
    .flatMap(({from, to, start, length}) =>
      other.segments.flatMap(cut => {
        const [dx, dy] = [to.x - from.x, to.y - from.y];
        const [cutX, cutY] = [cut.to.x - cut.from.x, cut.to.y - cut.from.y];
        const [gapX, gapY] = [cut.from.x - from.x, cut.from.y - from.y];
        const turn = dx * cutY - dy * cutX;
        const share = (gapX * cutY - gapY * cutX) / turn;
        return onSegment(share) && onSegment((gapX * dy - gapY * dx) / turn)
          ? [(start + clamp(share, 0, 1) * length) / path.length]
          : [];
      }),
    )
    .sort((a, b) => a - b);
}
