import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {pathOf, type Box, type Size} from '../../../../rules/geometry';
import type {LineDraft} from '../../../../rules/lineDraft';
import {partWith} from '../../../components/canvas/CanvasControls';
import type {Step} from './steps';

/**
 * The part of the photo that a step needs: all of it for the width, and the line
 * for its ages, whose panel leaves little room. Tracing never moves the photo.
 */
export function useStepFocus(step: Step, {points}: LineDraft, photo: Size) {
  const [last, setLast] = useState<Box | null>(null);
  if (step === 'line') {
    return last;
  }
  const focus =
    step === 'ages' ? partWith([{path: pathOf(points, photo)}]) : null;
  if (!isEqual(focus, last)) {
    setLast(focus);
  }
  return focus;
}
