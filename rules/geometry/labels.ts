import {lineTypeNames} from '../labels';
import {placeAt} from './path';
import type {Place} from './path';
import {isWithin, opposite, squareTo} from './point';
import type {Box, Direction, Point, Size} from './point';
import {boxBeside, centreOf, Room} from './room';
import type {Moment, Tick, Trace, TracedLine} from './trace';
import {toView} from './viewport';
import type {Viewport} from './viewport';

/** Sizes on the screen, the same at every zoom. */
export const labelSizes = {font: 14, height: 19, badge: 24, tick: 6};

type Content<M extends Moment> =
  | {kind: 'age' | 'start' | 'pin'; text: string; tick: Tick}
  | {kind: 'name'; text: string}
  | {kind: 'moment'; moment: M};
export type Label<M extends Moment = Moment> = Content<M> & {
  trace: Trace<M>;
  /** The place on the line that it speaks of. */
  anchor: Point<'view'>;
  box: Box;
};

export type LabelOptions<M> = {
  /** Moments that get their room before anything else. */
  isUrgent?: (moment: M) => boolean;
  /** A moment's label is a round badge unless this gives it a text. */
  textOf?: (moment: M) => string | undefined;
  /** Parts of the frame that controls cover. */
  covered?: Box[];
  /** Whether lines carry their names. */
  named?: boolean;
};

const textSize = (text: string): Size => ({
  width: text.length * 0.58 * labelSizes.font + 9,
  height: labelSizes.height,
});

/** The canvas has a Latin font only, so a name in another script is left to the list of lines. */
const shortName = ({lineType, label}: TracedLine) =>
  lineType === 'custom' && label && /^[ -ɏ]+$/.test(label) && label.trim()
    ? label.trim().replace(/^(.{13}).{2,}$/, '$1…')
    : lineTypeNames[lineType];

/** The side for ages: the outside of the line's bend, where there is more room. */
function outerSide({path}: Trace): (direction: Direction) => Direction {
  const [start, middle, end] = [
    placeAt(path, 0).at,
    placeAt(path, 0.5).at,
    placeAt(path, 1).at,
  ];
  const bend =
    (end.x - start.x) * (middle.y - start.y) -
    (end.y - start.y) * (middle.x - start.x);
  // A nearly straight line must not swap sides as it is dragged.
  return bend > -0.02 * path.length ** 2
    ? squareTo
    : direction => opposite(squareTo(direction));
}

/** A direction and one to each side of it, for events that are close in age. */
const fanOf = ({dx, dy}: Direction): Direction[] =>
  [0, 0.55, -0.55].map(turn => ({
    dx: dx * Math.cos(turn) - dy * Math.sin(turn),
    dy: dx * Math.sin(turn) + dy * Math.cos(turn),
  }));

/** Every how many ticks a label fits here, so that thinned labels still count evenly. */
function strideAt(trace: Trace, index: number, scale: number): number {
  const tick = trace.ticks[index];
  const before = trace.ticks[index - 1];
  if (!tick || !before || !trace.scale) {
    return 1;
  }
  const perYear = (tick.fraction - before.fraction) / (tick.age - before.age);
  const spacing = perYear * trace.scale.interval * trace.path.length * scale;
  const needed = labelSizes.height + 3;
  return [1, 2, 5, 10, 20].find(stride => stride * spacing >= needed) ?? 50;
}

/** Lays out the labels of all lines together. None overlaps another; those without room wait for a closer zoom. */
export function layOutLabels<M extends Moment>(
  traces: Trace<M>[],
  viewport: Viewport,
  {isUrgent, textOf, covered = [], named = true}: LabelOptions<M> = {},
): Label<M>[] {
  const room = new Room(viewport.frame);
  const labels: Label<M>[] = [];
  const lines = traces
    .filter(trace => trace.path.length > 0)
    .map(trace => ({trace, outward: outerSide(trace)}));
  type Line = (typeof lines)[number];
  covered.forEach(box => room.block(box));
  traces.forEach(({path}) =>
    room.ink(path.points.map(each => toView(viewport, each))),
  );

  function add(
    {trace}: Line,
    content: Content<M>,
    {at}: Place,
    size: Size,
    ways: Direction[],
    {gaps, must = false}: {gaps: number[]; must?: boolean},
  ): boolean {
    const anchor = toView(viewport, at);
    const box =
      isWithin(anchor, viewport.frame) &&
      room.take(
        ways.flatMap(way => gaps.map(gap => boxBeside(anchor, way, gap, size))),
        must,
      );
    if (box) {
      labels.push({...content, trace, anchor, box});
    }
    return Boolean(box);
  }

  function addAge(line: Line, tick: Tick, beyond: Direction[] = []) {
    const text = String(tick.age);
    const kind = tick.pinned ? 'pin' : tick.fraction === 0 ? 'start' : 'age';
    const side = line.outward(tick.direction);
    const ways = [side, ...beyond, opposite(side)];
    const must = tick.pinned || beyond.length > 0;
    add(line, {kind, text, tick}, tick, textSize(text), ways, {
      must,
      gaps: [labelSizes.tick + 2, 13, ...(must ? [22] : [])],
    });
  }

  const addKeyAges = (line: Line) =>
    line.trace.ticks.forEach(tick => {
      if (tick.fraction === 0) {
        addAge(line, tick, [opposite(tick.direction)]);
      } else if (tick.fraction === 1) {
        addAge(line, tick, [tick.direction]);
      } else if (tick.pinned) {
        addAge(line, tick);
      }
    });

  const addOtherAges = (line: Line) =>
    line.trace.ticks.forEach((tick, index) => {
      const every =
        strideAt(line.trace, index, viewport.scale) *
        (line.trace.scale?.interval ?? 1);
      const isKey = tick.pinned || tick.fraction % 1 === 0;
      if (!isKey && tick.age % every === 0) {
        addAge(line, tick);
      }
    });

  function addName(line: Line) {
    const text = shortName(line.trace.line);
    const size = textSize(text);
    const tryAt = (fraction: number) => {
      const place = placeAt(line.trace.path, fraction);
      const side = line.outward(place.direction);
      const past = fraction ? place.direction : opposite(place.direction);
      const ways = fraction % 1 ? [opposite(side), side] : [past];
      return add(line, {kind: 'name', text}, place, size, ways, {
        gaps: fraction % 1 ? [labelSizes.tick + 2] : [9, 16, 24],
      });
    };
    // Past an end reads best; a zoomed line has its name wherever it is in sight.
    [1, 0, 0.85, 0.15, 0.7, 0.3, 0.5].some(tryAt);
  }

  function addMoments(line: Line, urgent: boolean) {
    // A record can hold thousands of events, but a line has only so many places.
    const full = new Set<string>();
    for (const placed of line.trace.moments) {
      const {moment, from, to, direction} = placed;
      const text = textOf?.(moment);
      const place = `${from} ${to} ${text}`;
      if (Boolean(isUrgent?.(moment)) !== urgent || full.has(place)) {
        continue;
      }
      const side = line.outward(direction);
      const size = text
        ? textSize(text)
        : {width: labelSizes.badge, height: labelSizes.badge};
      const ways = [...fanOf(opposite(side)), ...(urgent ? [side] : [])];
      const reach = {gaps: [10, 24, 38, 52, 66, 80], must: urgent};
      if (!add(line, {kind: 'moment', moment}, placed, size, ways, reach)) {
        full.add(place);
      }
    }
  }

  // Among other lines, one that is small on the screen keeps its ages for a closer zoom.
  const roomy = lines.filter(
    ({trace}) => lines.length === 1 || trace.path.length * viewport.scale > 130,
  );
  lines.forEach(line => addMoments(line, true));
  roomy.forEach(addKeyAges);
  lines.filter(() => named).forEach(addName);
  // An age can be counted from its neighbours; an event cannot.
  roomy.forEach(line => addMoments(line, false));
  // An age on an event's tie would read as that event's.
  labels
    .filter(({kind}) => kind === 'moment')
    .forEach(({anchor, box}) => room.ink([anchor, centreOf(box)]));
  roomy.forEach(addOtherAges);
  return labels;
}
