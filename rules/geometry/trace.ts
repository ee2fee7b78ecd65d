import type {AgeScale} from '../ageScale';
import {ageScaleSchema} from '../ageScale';
import type {AgeRange} from '../ages';
import {lineName} from '../labels';
import type {LineType, PhotoPoint} from '../records';
import {markersOf, spanOfAges} from './markers';
import type {Marker, Span} from './markers';
import {pathOf, placeAt, stretchOf} from './path';
import type {Path, Place} from './path';
import type {Point, Size} from './point';

/** A line as it is stored, or with as little as the pool holds. */
export type TracedLine = Partial<AgeScale> & {
  id?: string;
  lineType: LineType;
  label?: string | null;
  points: PhotoPoint[];
  timelineEnabled?: boolean;
};

/** Something that happened at an age: a life event, or today. */
export type Moment = {id: string; ages: AgeRange};

export type Tick = Marker & Place;
export type PlacedMoment<M extends Moment = Moment> = Span &
  Place & {moment: M; band: Point<'pixel'>[]};

/** Everything about a line on a photo that does not depend on the zoom. */
export type Trace<M extends Moment = Moment> = {
  line: TracedLine;
  path: Path;
  /** Null when the line has no age timeline, or its values are not valid. */
  scale: AgeScale | null;
  ticks: Tick[];
  moments: PlacedMoment<M>[];
};

export function traceOf<M extends Moment>(
  line: TracedLine,
  size: Size,
  moments: M[] = [],
): Trace<M> {
  const path = pathOf(line.points, size);
  if (!line.timelineEnabled || path.length === 0) {
    return {line, path, scale: null, ticks: [], moments: []};
  }
  const {maxAge, interval, pins = []} = line;
  const scale = ageScaleSchema.safeParse({maxAge, interval, pins}).data ?? null;
  // The pins of an invalid scale stay in sight, so that they can be mended.
  const markers = scale
    ? markersOf(scale)
    : pins.map(pin => ({...pin, pinned: true}));
  const place = (moment: M): PlacedMoment<M>[] => {
    const span = scale && spanOfAges(scale, moment.ages);
    if (!span) {
      return [];
    }
    const {from, to} = span;
    const band = from < to ? stretchOf(path, from, to) : [];
    return [{from, to, ...placeAt(path, (from + to) / 2), moment, band}];
  };
  return {
    line,
    path,
    scale,
    ticks: markers.map(marker => ({
      ...marker,
      ...placeAt(path, marker.fraction),
    })),
    moments: moments.flatMap(place),
  };
}

/** "life line"; a custom line's name stays as it was typed. */
export const inSentence = (line: TracedLine) =>
  line.label && lineName(line) === line.label
    ? line.label
    : lineName(line).toLowerCase();

/** "25% along the life line". */
export const alongText = (line: TracedLine, fraction: number) =>
  `${Math.round(100 * fraction)}% along the ${inSentence(line)}`;

/** Numbers the second and later lines of one name: "Life", "Life 2". */
export function distinctNames<Line>(
  lines: Line[],
  nameOf: (line: Line) => string,
) {
  const counts = new Map<string, number>();
  return lines.map(line => {
    const name = nameOf(line);
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return {line, name: count > 1 ? `${name} ${count}` : name};
  });
}
