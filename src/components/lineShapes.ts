import {
  centreOf,
  clamp,
  isWithin,
  labelSizes,
  moved,
  squareTo,
  toView,
} from '../../rules/geometry';
import type {Box, Label, Point, Trace, Viewport} from '../../rules/geometry';
import {lineColors, photoColors} from '../theme/lines';

type At = Point<'view'>;

/** What a painter is asked to draw, in screen points. Skia and SVG draw the same shapes. */
export type Shape =
  | {kind: 'stroke'; runs: At[][]; color: string; width: number}
  | {kind: 'disc'; at: At; radius: number; color: string}
  | {kind: 'plate'; box: Box; color: string; text: string; textColor: string};

/** Marks are drawn this far past the frame, so that a short pan finds them there. */
export const overscan = 48;

/** A stroke with a dark edge, which shows on any skin. */
export const cased = (runs: At[][], color: string, width: number): Shape[] => [
  {kind: 'stroke', runs, color: photoColors.casing, width: width * 1.4 + 1},
  {kind: 'stroke', runs, color, width},
];

const dot = (at: At, radius: number, color: string): Shape[] => [
  {kind: 'disc', at, radius: radius + 1.25, color: photoColors.dark},
  {kind: 'disc', at, radius, color},
];

/** A line with its ticks, a ring at its age-0 end and a dot on each pin. */
export function lineShapes(
  {line, path, ticks}: Trace,
  viewport: Viewport,
  width = 2.5,
): Shape[] {
  const color = lineColors[line.lineType];
  const points = path.points.map(each => toView(viewport, each));
  const spacing = (path.length * viewport.scale) / ticks.length;
  const crowded = spacing < 9;
  const marks = ticks.flatMap(tick => {
    const at = toView(viewport, tick.at);
    const across = squareTo(tick.direction);
    const half = labelSizes.tick * (crowded && tick.age % 5 !== 0 ? 0.7 : 1);
    return isWithin(at, viewport.frame, overscan)
      ? [[moved(at, across, -half), moved(at, across, half)]]
      : [];
  });
  const tickShapes = cased(marks, color, clamp(spacing / 3.5, 0.75, 2));
  if (spacing < 4) {
    // Their casings would merge anyway, and one band is quicker to draw.
    tickShapes[0] = {
      kind: 'stroke',
      runs: [points],
      color: photoColors.casing,
      width: 1.6 * labelSizes.tick,
    };
  }
  const strokeShapes = cased([points], color, width);
  const [start] = points;
  return [
    // Casings go first, so that a line and its ticks read as one figure.
    ...[0, 1].flatMap(layer =>
      [tickShapes, strokeShapes].flatMap(pair => pair[layer] ?? []),
    ),
    ...(start && ticks.length > 0
      ? [...dot(start, 6, color), ...dot(start, 1.5, photoColors.dark)]
      : []),
    ...ticks
      .filter(tick => tick.pinned)
      .flatMap(tick => dot(toView(viewport, tick.at), 4, photoColors.light)),
  ];
}

/** The dark edge that shows a light label on pale skin. */
const edgeOf = ({x, y, width, height}: Box): Shape => ({
  kind: 'plate',
  box: {x: x - 0.75, y: y - 0.75, width: width + 1.5, height: height + 1.5},
  color: photoColors.dark,
  text: '',
  textColor: photoColors.dark,
});

/** Lines with their ages and names. Each age is tied to its tick, from under the line. */
export function labelShapes(labels: Label[], lines: Shape[]): Shape[] {
  const ties: Shape[] = [];
  const plates: Shape[] = [];
  for (const label of labels) {
    if (label.kind !== 'moment') {
      const own = lineColors[label.trace.line.lineType];
      const [color, textColor] = {
        age: [photoColors.plate, own] as const,
        start: [own, photoColors.dark] as const,
        name: [own, photoColors.dark] as const,
        pin: [photoColors.light, photoColors.dark] as const,
      }[label.kind];
      const {box, text, anchor} = label;
      if (label.kind !== 'age') {
        plates.push(edgeOf(box));
      }
      plates.push({kind: 'plate', box, text, color, textColor});
      if (label.kind !== 'name') {
        const tie = label.kind === 'pin' ? photoColors.light : own;
        ties.push(...cased([[anchor, centreOf(box)]], tie, 1));
      }
    }
  }
  return [...ties, ...lines, ...plates];
}
