import {dayOf} from './dates';
import {
  boundsOf,
  distinctNames,
  showing,
  lengthPct,
  pathOf,
  pointAt,
  refLengthPx,
  wholePhoto,
} from './geometry';
import type {Size, TracedLine, Viewport} from './geometry';
import {lineName} from './labels';
import {hands, otherHand, type LineType, type PhotoPoint} from './records';
import {comparePhotos, type DatedPhoto} from './timeline';

type Measured = Size & {reference: PhotoPoint[] | null};
export type Pair<Item> = [Item, Item];
export const pairings = ['time', 'hands'] as const;
export type Pairing = (typeof pairings)[number];

const timeApart = (a: DatedPhoto, b: DatedPhoto) =>
  Math.abs(Date.parse(a.takenAt) - Date.parse(b.takenAt));

/**
 * A photo with its natural partner: the same hand at the visit before (else
 * after), or the other hand nearest in time. Earlier or left comes first.
 */
export function pairWith<Photo extends DatedPhoto>(
  photo: Photo,
  photos: readonly Photo[],
  pairing: Pairing,
): Pair<Photo> | null {
  const others = photos.filter(({id}) => id !== photo.id).sort(comparePhotos);
  if (pairing === 'hands') {
    const wanted = photo.hand === 'unknown' ? null : otherHand[photo.hand];
    const [other] = others
      .filter(({hand}) => hand === wanted)
      .sort((a, b) => timeApart(a, photo) - timeApart(b, photo));
    return other ? (wanted === 'left' ? [other, photo] : [photo, other]) : null;
  }
  const day = dayOf(photo.takenAt);
  const series = others.filter(({hand}) => hand === photo.hand);
  const earlier = series.filter(each => dayOf(each.takenAt) < day).at(-1);
  const later = series.find(each => dayOf(each.takenAt) > day);
  return earlier ? [earlier, photo] : later ? [photo, later] : null;
}

/** The pair to open with: then and now if there is one, else left and right, else any two. */
export function firstPair<Photo extends DatedPhoto>(
  photos: readonly Photo[],
  imageId?: string,
): Pair<Photo> | null {
  const inOrder = [...photos].sort(comparePhotos);
  // The latest photo of a hand has a partner whenever any photo of that hand has.
  const latest = hands
    .flatMap(hand => inOrder.filter(each => each.hand === hand).slice(-1))
    .sort((a, b) => comparePhotos(b, a));
  // Two photos of unknown hands may well be a left and a right.
  const known = latest.filter(({hand}) => hand !== 'unknown');
  const withPartner = (among: Photo[], pairing: Pairing) =>
    among.find(each => pairWith(each, photos, pairing));
  const photo =
    inOrder.find(({id}) => id === imageId) ??
    withPartner(known, 'time') ??
    withPartner(known, 'hands') ??
    withPartner(latest, 'time') ??
    inOrder.at(-1);
  const other = inOrder.filter(each => each !== photo).at(-1);
  if (!photo || !other) {
    return null;
  }
  return (
    pairWith(photo, photos, 'time') ??
    pairWith(photo, photos, 'hands') ??
    (comparePhotos(other, photo) < 0 ? [other, photo] : [photo, other])
  );
}

export const sameScaleFor = (pair: Pair<Measured>) =>
  pair.every(photo => refLengthPx(photo.reference, photo));

/** The view in which the palm is `share` of the frame wide, centred on its lines; without a palm width, the whole photo. */
export function palmView(
  photo: Measured,
  lines: TracedLine[],
  frame: Size,
  share = 0.8,
): Viewport {
  const width = pathOf(photo.reference ?? [], photo);
  if (width.length === 0) {
    return wholePhoto(photo, frame);
  }
  const points = lines.flatMap(line => pathOf(line.points, photo).points);
  return {
    centre:
      points.length > 0
        ? showing(boundsOf([...points, ...width.points]), frame).centre
        : pointAt(width, 0.5),
    scale: (share * Math.min(frame.width, frame.height)) / width.length,
    frame,
  };
}

export type LengthChange = {
  name: string;
  lineType: LineType;
  /** Percentages of each photo's own palm width; null where the line or the width is missing. */
  lengths: Pair<number | null>;
  change: number | null;
};

/** Matches the two photos' lines by name. */
export function lengthChanges(
  sides: Pair<{photo: Measured; lines: TracedLine[]}>,
): LengthChange[] {
  const rows = new Map<string, Omit<LengthChange, 'change'>>();
  sides.forEach(({photo, lines}, side) =>
    distinctNames(lines, lineName).forEach(({line, name}) => {
      const row = rows.get(name) ?? {
        name,
        lineType: line.lineType,
        lengths: [null, null],
      };
      const length = lengthPct(line.points, photo.reference, photo);
      // Rounded first, so that the figures shown add up.
      row.lengths[side] = length && Number(length.toFixed(1));
      rows.set(name, row);
    }),
  );
  return [...rows.values()].map(row => {
    const [first, second] = row.lengths;
    return {
      ...row,
      change: first === null || second === null ? null : second - first,
    };
  });
}
