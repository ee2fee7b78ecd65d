import {ageScaleSchema, type AgeScale, type Pin} from './ageScale';
import {pathOf, pinsKeptInPlace, refLengthPx, type Size} from './geometry';
import {wholeSchemas} from './records';
import type {Editable, LineType, PhotoPoint} from './records';
import {isBlank, parseNumber} from './text';

/** A line and its photo's palm width as they are being edited, with numbers as typed. */
export type LineDraft = {
  reference: PhotoPoint[];
  lineType: LineType;
  label: string;
  points: PhotoPoint[];
  timelineEnabled: boolean;
  maxAge: string;
  interval: string;
  pins: Pin[];
  /** Until the scale is changed, a new line takes the scale of whichever type it is given. */
  scaleChosen: boolean;
  /** Pins from a template have no place on the palm until they have been seen on a traced line. */
  pinsPlaced: boolean;
};

export type LineFields = Omit<Editable<'line'>, 'palmImageId'>;

export const typedScale = ({maxAge, interval, pins}: AgeScale) => ({
  maxAge: String(maxAge),
  interval: String(interval),
  pins,
});

export const draftOf = (
  line: LineFields,
  reference: PhotoPoint[] | null,
): LineDraft => ({
  reference: reference ?? [],
  lineType: line.lineType,
  label: line.label ?? '',
  points: line.points,
  timelineEnabled: line.timelineEnabled,
  ...typedScale(line),
  scaleChosen: line.points.length > 0,
  pinsPlaced: line.timelineEnabled,
});

/** Not yet valid: a number that was mistyped is NaN. */
export const scaleOf = (draft: LineDraft): AgeScale => ({
  maxAge: parseNumber(draft.maxAge),
  interval: parseNumber(draft.interval),
  pins: draft.pins,
});

export const fieldsOf = (draft: LineDraft): LineFields => ({
  lineType: draft.lineType,
  label:
    draft.lineType === 'custom' && !isBlank(draft.label) ? draft.label : null,
  points: draft.points,
  timelineEnabled: draft.timelineEnabled,
  ...scaleOf(draft),
});

export type DraftErrors = Partial<Record<keyof LineDraft, string>>;

/** The first thing wrong with each field. */
export function errorsOf(
  draft: LineDraft,
  photo: Size & {id: string},
): DraftErrors {
  const errors: DraftErrors = {};
  const line = {...fieldsOf(draft), palmImageId: photo.id};
  // Checked apart, so that a line still being traced hides no fault in its scale.
  const issues = [
    ...(wholeSchemas.line.safeParse(line).error?.issues ?? []),
    ...(ageScaleSchema.safeParse(line).error?.issues ?? []),
  ];
  for (const {path, message} of issues) {
    errors[path[0] as keyof LineDraft] ??= message;
  }
  if (draft.reference.length > 0 && !refLengthPx(draft.reference, photo)) {
    errors.reference = 'The palm width needs a point on each edge of the palm.';
  }
  return errors;
}

export const withPoints = (
  draft: LineDraft,
  points: PhotoPoint[],
  size: Size,
): LineDraft => ({
  ...draft,
  points,
  pinsPlaced: draft.pinsPlaced && points.length > 1,
  pins: draft.pinsPlaced
    ? pinsKeptInPlace(
        scaleOf(draft),
        pathOf(draft.points, size),
        pathOf(points, size),
      )
    : draft.pins,
});

export const withTimeline = (draft: LineDraft, on: boolean): LineDraft => ({
  ...draft,
  timelineEnabled: on,
  pinsPlaced: draft.pinsPlaced || (on && draft.points.length > 1),
});

export const withScale = (
  draft: LineDraft,
  change: Partial<ReturnType<typeof typedScale>>,
): LineDraft => ({
  ...withTimeline(draft, true),
  ...change,
  timelineEnabled: draft.timelineEnabled,
  scaleChosen: true,
});

/** `usual` is the scale that a new line of this type starts with. */
export const withType = (
  draft: LineDraft,
  lineType: LineType,
  usual: AgeScale,
): LineDraft => ({
  ...draft,
  lineType,
  ...(draft.scaleChosen ? {} : typedScale(usual)),
});

/** Pins keep their ages and their distance from age 0, which is the only way that they still rise. */
export const reversed = (draft: LineDraft): LineDraft => ({
  ...draft,
  points: [...draft.points].reverse(),
});
