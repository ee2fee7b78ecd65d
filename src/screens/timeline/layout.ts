import {eventTypeNames} from '../../../rules/labels';
import {
  gapName,
  type Entry,
  type Happening,
  type Visit,
} from '../../../rules/timeline';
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

const TITLE_LETTER = 7.8;
const CAPTION_LETTER = 6.2;
const LONGEST_VAGUE_DATE = 'Sometime in Sep 2000'.length;

/** A guess from the length alone, wide enough that most text fits; the rest ends in an ellipsis. */
const linesFor = (
  letters: number,
  letterWidth: number,
  {laneWidth, fontScale}: Metrics,
) =>
  Math.min(
    2,
    Math.ceil((letters * letterWidth * fontScale) / (laneWidth - FRAME)),
  );

const cardHeight = (
  titleLines: number,
  captionLines: number,
  {fontScale}: Metrics,
) => FRAME + (21 * titleLines + 18 * captionLines) * fontScale;

function measureVisit(
  entry: Visit<PalmImage>,
  top: number,
  metrics: Metrics,
): Placed {
  const count = entry.photos.length;
  const noteLines = linesFor(visitNote(entry).length, CAPTION_LETTER, metrics);
  const captions =
    Number(metrics.hasBirthDate) + Number(isGuessed(entry)) + noteLines;
  const tileRows = Math.ceil(Math.min(count, PHOTOS_SHOWN) / 2);
  const tiles =
    tileRows * (tileSize(count, metrics.laneWidth).height + TILE_GAP) +
    TILE_GAP;
  const more = count > PHOTOS_SHOWN ? 44 * metrics.fontScale : 0;
  const height = cardHeight(1, captions, metrics) + tiles + more;
  return {entry, top, height, titleLines: 1, noteLines};
}

function measureEvent(
  entry: Happening<LifeEvent>,
  top: number,
  metrics: Metrics,
): Placed {
  const {title, type, note, datePrecision, ageAtEvent, conflicts} = entry.event;
  const titleLines = linesFor(
    (title || eventTypeNames[type]).length,
    TITLE_LETTER,
    metrics,
  );
  const noteLines = linesFor(note.length, CAPTION_LETTER, metrics);
  const dateLines =
    datePrecision === 'day'
      ? 1
      : linesFor(LONGEST_VAGUE_DATE, CAPTION_LETTER, metrics);
  const hasAge = metrics.hasBirthDate || ageAtEvent !== null;
  const captions =
    dateLines + Number(hasAge) + noteLines + Number(conflicts.length > 0);
  return {
    entry,
    top,
    height: cardHeight(titleLines, captions, metrics),
    titleLines,
    noteLines,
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
  const laneEnds = {visit: 0, event: 0};

  function add<Added extends Block>(key: string, block: Added, height: number) {
    const last = rows.at(-1);
    const row = Object.assign(block, {
      key,
      height,
      offset: last ? last.offset + last.height : 0,
    });
    rows.push(row);
    return row;
  }

  function place(entry: TimelineEntry) {
    const last = rows.at(-1);
    let band = last?.kind === 'band' ? last : null;
    let top = Math.max(
      laneEnds[entry.kind],
      (band?.placed.at(-1)?.top ?? 0) + STAGGER,
    );
    if (!band || top >= band.height || band.placed.length >= ENTRIES_PER_BAND) {
      band = add(entry.key, {kind: 'band', placed: []}, 0);
      top = laneEnds.visit = laneEnds.event = 0;
    }
    const placed =
      entry.kind === 'visit'
        ? measureVisit(entry, top, metrics)
        : measureEvent(entry, top, metrics);
    laneEnds[entry.kind] = top + placed.height + CARD_GAP;
    band.placed.push(placed);
    band.height = Math.max(laneEnds.visit, laneEnds.event);
  }

  entries.forEach((entry, index) => {
    const before = entries[index - 1]?.date;
    const firstAhead = entry.date > today && !(before && before > today);
    if (firstAhead) {
      add('today', {kind: 'today'}, ruleHeight);
    }
    const year = entry.date.slice(0, 4);
    if (!before?.startsWith(year)) {
      const gap = before && !firstAhead && gapName(before, entry.date);
      if (gap) {
        add(`gap ${year}`, {kind: 'gap', name: gap}, ruleHeight);
      }
      add(`year ${year}`, {kind: 'year', year}, ruleHeight + 4);
    }
    place(entry);
  });
  return rows;
}
