import {
  centreOf,
  isWithin,
  labelSizes,
  layOutLabels,
  moved,
  placeAt,
  point,
  squareTo,
  toView,
} from '../../../rules/geometry';
import type {
  Box,
  Label,
  LabelOptions,
  Path,
  PlacedMoment,
  Point,
  Trace,
  Viewport,
} from '../../../rules/geometry';
import type {LifeMoment} from '../../../rules/moments';
import {eventLooks} from '../../theme/eventLooks';
import {photoColors} from '../../theme/lines';
import type {IconName} from '../Icon';
import {cased, labelShapes, lineShapes, overscan} from '../lineShapes';
import type {Shape} from '../lineShapes';

type At = Point<'view'>;
export type LifeTrace = Trace<LifeMoment>;

export type CanvasShape =
  | Shape
  | {kind: 'ring'; at: At; radius: number; width: number; color: string}
  | {kind: 'icon'; at: At; name: IconName};

const ring = (at: At, radius: number, color: string): CanvasShape[] => [
  {kind: 'ring', at, radius, width: 4.5, color: photoColors.casing},
  {kind: 'ring', at, radius, width: 2, color},
];

const todayText = ({event}: LifeMoment) => (event ? undefined : 'Today');

const colorOf = ({event}: LifeMoment) =>
  event ? eventLooks[event.type].color : photoColors.today;

function badgeShapes(
  {moment, box}: Label<LifeMoment> & {kind: 'moment'},
  highlighted: boolean,
): CanvasShape[] {
  const at = centreOf(box);
  const color = colorOf(moment);
  const radius = labelSizes.badge / 2;
  if (!moment.event) {
    const text = todayText(moment) ?? '';
    return [{kind: 'plate', box, text, color, textColor: photoColors.light}];
  }
  return [
    ...(highlighted ? ring(at, radius + 3, photoColors.highlight) : []),
    {kind: 'disc', at, radius, color: photoColors.light},
    {kind: 'disc', at, radius: radius - 1.25, color},
    {kind: 'icon', at, name: eventLooks[moment.event.type].icon},
  ];
}

type Options = Pick<LabelOptions<LifeMoment>, 'covered' | 'named'> & {
  highlightId?: string;
};

function spotShapes(
  {at, moment}: PlacedMoment<LifeMoment>,
  viewport: Viewport,
): Shape[] {
  const spot = toView(viewport, at);
  return isWithin(spot, viewport.frame, overscan)
    ? [
        {kind: 'disc', at: spot, radius: 4.25, color: photoColors.light},
        {kind: 'disc', at: spot, radius: 3, color: colorOf(moment)},
      ]
    : [];
}

/** Lines with their ages and events. The labels are returned too, to know what a tap hit. */
export function drawTraces(
  traces: LifeTrace[],
  viewport: Viewport,
  {highlightId, ...options}: Options = {},
) {
  const labels = layOutLabels(traces, viewport, {
    isUrgent: ({id, event}) =>
      id === highlightId || (!event && traces.length === 1),
    textOf: todayText,
    ...options,
  });
  const badges = labels.filter(label => label.kind === 'moment');
  // Events of one age share a spot, which is drawn once.
  const placed = traces.flatMap(trace => [
    ...new Map(
      trace.moments.map(each => [`${each.from} ${each.to}`, each]),
    ).values(),
  ]);
  const bands = placed
    .filter(({band}) => band.length > 0)
    .map(({band}) => band.map(each => toView(viewport, each)));
  const ties = badges.map(({anchor, box}) => [anchor, centreOf(box)]);
  const shapes: CanvasShape[] = [
    {kind: 'stroke', runs: bands, color: photoColors.casing, width: 14},
    {kind: 'stroke', runs: bands, color: photoColors.light, width: 12},
    ...cased(ties, photoColors.light, 1.25),
    ...labelShapes(labels, [
      ...traces.flatMap(trace => lineShapes(trace, viewport)),
      ...placed.flatMap(moment => spotShapes(moment, viewport)),
    ]),
    ...badges.flatMap(badge =>
      badgeShapes(badge, badge.moment.id === highlightId),
    ),
  ];
  return {shapes, labels};
}

/** The points of a line being edited. They are hollow, so that the crease shows through. */
export const handleShapes = (
  {points}: Path,
  viewport: Viewport,
  selected: number | null,
): CanvasShape[] =>
  points.flatMap((each, index) => {
    const at = toView(viewport, each);
    if (!isWithin(at, viewport.frame, overscan)) {
      return [];
    }
    return index === selected
      ? ring(at, 10, photoColors.highlight)
      : ring(at, 6, photoColors.light);
  });

/** The palm's width, as a bar with a stop at each end. */
export function widthShapes(path: Path, viewport: Viewport): CanvasShape[] {
  const ends = path.points.map(each => toView(viewport, each));
  const across = squareTo(placeAt(path, 0.5).direction);
  const stops = ends.map(end => [
    moved(end, across, -7),
    moved(end, across, 7),
  ]);
  return path.length > 0
    ? cased([ends, ...stops], photoColors.light, 1.75)
    : [];
}

export type Magnifier = {box: Box; viewport: Viewport; shapes: CanvasShape[]};

/** A magnified view of a dragged point, in the corner that the finger leaves free. */
export function magnifierAt(
  centre: Point<'pixel'>,
  path: Path,
  color: string,
  viewport: Viewport,
): Magnifier {
  const side = 124;
  const finger = toView(viewport, centre);
  const inTheWay = finger.x < side + 50 && finger.y < side + 90;
  const frame = {width: side, height: side};
  const view = {centre, scale: viewport.scale * 3, frame};
  const middle = point<'view'>(side / 2, side / 2);
  const runs = [path.points.map(each => toView(view, each))];
  const shapes: CanvasShape[] = [
    ...cased(runs, color, 1),
    ...ring(middle, 9, photoColors.highlight),
    ...ring(middle, side / 2 - 1, photoColors.light),
  ];
  const x = inTheWay ? viewport.frame.width - side - 8 : 8;
  return {box: {x, y: 8, ...frame}, viewport: view, shapes};
}
