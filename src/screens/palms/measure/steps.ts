import type {DraftErrors, LineDraft} from '../../../../rules/lineDraft';
import type {LineType} from '../../../../rules/records';

/** What a touch on the photo works on. */
export type Step = 'width' | 'line' | 'ages';

export const steps = [
  {value: 'width', title: 'Palm width'},
  {value: 'line', title: 'Line'},
  {value: 'ages', title: 'Ages'},
] as const;

export const usualStarts: Record<LineType, string> = {
  life: 'A life line usually starts between the thumb and index finger.',
  head: 'A head line usually starts at the thumb’s edge of the palm.',
  heart:
    'A heart line starts under the index finger or, in other schools, the little finger.',
  fate: 'A fate line usually starts at the wrist.',
  custom: 'Age 0 is at the first point.',
};

/** What to do next on the photo. */
export function hintFor(
  step: Step,
  {reference, points, lineType, timelineEnabled}: LineDraft,
  selected: number | null,
): string | undefined {
  if (step === 'width') {
    return [
      '1 of 2: tap the edge of the palm below the index finger.',
      '2 of 2: tap the opposite edge, below the little finger.',
      'Drag either end to adjust the palm width.',
    ][reference.length];
  }
  if (points.length === 0) {
    return `Tap along the crease. ${usualStarts[lineType]}`;
  }
  if (step === 'ages') {
    return timelineEnabled && points.length > 1
      ? 'Tap the line to pin an age there.'
      : undefined;
  }
  if (points.length === 1) {
    return 'Tap the next point. Pinch to zoom in.';
  }
  return selected === 0
    ? 'The next tap extends the line from its start.'
    : 'Drag a point to move it. Tap the line to insert one.';
}

/** The step on which the first of these errors can be mended. */
export function stepWith(errors: DraftErrors): Step | undefined {
  if (errors.maxAge || errors.interval || errors.pins) {
    return 'ages';
  }
  if (errors.points || errors.label) {
    return 'line';
  }
  return errors.reference ? 'width' : undefined;
}
