import {precisionOf} from '../../../rules/dates';
import {eventTitle} from '../../../rules/labels';
import {gapName, type Entry, type Visit} from '../../../rules/timeline';
import type {LifeEvent, PalmImage} from '../../types/records';
import {opening} from '../../utils/opening';

// Every height is worked out here, before anything is drawn. That lets the two
// lanes overlap, and lets a list of thousands jump to any entry at once.

export const SPINE = 34;
export const CARD_PADDING = 8;
export const TILE_GAP = 4;
export const PHOTOS_SHOWN = 6;
const CARD_GAP = 8;
/** How far below its predecessor an entry starts, so that the spine reads in order. */
const STAGGER = 34;
const ENTRIES_PER_BAND = 6;
const FRAME = 2 * (CARD_PADDING + 1);

export type TimelineEntry = Entry<PalmImage, LifeEvent>;
export type Metrics = {
  laneWidth: number;
  fontScale: number;
  hasBirthDate: boolean;
};

/** An entry's place in its band, and how many lines its texts get. */
export type Placed = {
  entry: TimelineEntry;
  top: number;
  height: number;
  titleLines: number;
  noteLines: number;
};

type Block =
  | {kind: 'year'; year: string}
  | {kind: 'gap'; name: string}
  | {kind: 'today'}
  | {kind: 'band'; placed: Placed[]};
export type TimelineRow = Block & {key: string; offset: number; height: number};

export const visitNote = ({photos}: Visit<PalmImage>) =>
  opening(photos.find(photo => photo.notes.trim() !== '')?.notes ?? '');

export const isGuessed = ({photos}: Visit<PalmImage>) =>
  photos.some(photo => photo.dateGuessed);

export function tileSize(count: number, laneWidth: number) {
  const room = laneWidth - FRAME;
  const half = (room - TILE_GAP) / 2;
  return count === 1
    ? {width: room, height: room * 1.1}
    : {width: half, height: half * 1.35};
}

function measure(
  entry: TimelineEntry,
  {laneWidth, fontScale, hasBirthDate}: Metrics,
) {
  const [body, caption] = [21 * fontScale, 18 * fontScale];
  // Wide enough a guess that most text fits; the rest ends in an ellipsis.
  const linesFor = (text: string, letterWidth: number) =>
    Math.min(
      2,
      Math.ceil((text.length * letterWidth * fontScale) / (laneWidth - FRAME)),
    );
  if (entry.kind === 'visit') {
    const count = entry.photos.length;
    const noteLines = linesFor(visitNote(entry), 6.2);
    const captions =
      Number(hasBirthDate) + Number(isGuessed(entry)) + noteLines;
    const tileRows = Math.ceil(Math.min(count, PHOTOS_SHOWN) / 2);
    const tiles =
      tileRows * (tileSize(count, laneWidth).height + TILE_GAP) + TILE_GAP;
    const more = count > PHOTOS_SHOWN ? 44 * fontScale : 0;
    return {
      titleLines: 1,
      noteLines,
      height: FRAME + body + captions * caption + tiles + more,
    };
  }
  const {event} = entry;
  const titleLines = linesFor(eventTitle(event), 7.8);
  const noteLines = linesFor(opening(event.note), 6.2);
  const dateLines =
    precisionOf(entry.date) === 'day'
      ? 1
      : linesFor('Sometime in Sep 2000', 6.2);
  const hasAge = hasBirthDate || event.ageAtEvent !== null;
  const captions =
    dateLines + Number(hasAge) + noteLines + Number(event.conflicts.length > 0);
  return {
    titleLines,
    noteLines,
    height: FRAME + titleLines * body + captions * caption,
  };
}

/** The list's rows: headings and rules, and bands of entries whose lanes run side by side. */
export function layOut(
  entries: TimelineEntry[],
  today: string,
  metrics: Metrics,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  const ruleHeight = 12 + 24 * metrics.fontScale;
  let lanes = {visit: 0, event: 0};

  function add<Added extends Block>(key: string, block: Added, height: number) {
    const last = rows.at(-1);
    const row = {
      ...block,
      key,
      height,
      offset: last ? last.offset + last.height : 0,
    };
    rows.push(row);
    return row;
  }

  function place(entry: TimelineEntry) {
    const last = rows.at(-1);
    const open =
      last?.kind === 'band' && last.placed.length < ENTRIES_PER_BAND
        ? last
        : null;
    const beside = Math.max(
      lanes[entry.kind],
      (open?.placed.at(-1)?.top ?? 0) + STAGGER,
    );
    const joins = open !== null && beside < open.height;
    const band = joins
      ? open
      : add(entry.key, {kind: 'band', placed: [] as Placed[]}, 0);
    const placed = {entry, top: joins ? beside : 0, ...measure(entry, metrics)};
    lanes = {
      ...(joins ? lanes : {visit: 0, event: 0}),
      [entry.kind]: placed.top + placed.height + CARD_GAP,
    };
    band.placed.push(placed);
    band.height = Math.max(lanes.visit, lanes.event);
  }

  entries.forEach((entry, index) => {
    const before = entries[index - 1]?.date;
    const year = entry.date.slice(0, 4);
    const firstAhead = entry.date > today && !(before && before > today);
    const gap = before && !firstAhead && gapName(before, entry.date);
    if (firstAhead) {
      add('today', {kind: 'today'}, ruleHeight);
    }
    if (gap) {
      add(`gap ${entry.key}`, {kind: 'gap', name: gap}, ruleHeight);
    }
    if (!before?.startsWith(year)) {
      add(`year ${year}`, {kind: 'year', year}, ruleHeight + 4);
    }
    place(entry);
  });
  return rows;
}
