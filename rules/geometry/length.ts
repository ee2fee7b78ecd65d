import type {PhotoPoint} from '../records';
import {pathOf} from './path';
import type {Size} from './point';

/** The palm's width in the photo's pixels; null until two distinct points give it. */
export const refLengthPx = (reference: PhotoPoint[] | null, size: Size) =>
  pathOf(reference ?? [], size).length || null;

/** A line's length as a percentage of the palm's width, unrounded. */
export function lengthPct(
  points: PhotoPoint[],
  reference: PhotoPoint[] | null,
  size: Size,
): number | null {
  const palmWidth = refLengthPx(reference, size);
  return palmWidth && (100 * pathOf(points, size).length) / palmWidth;
}

/** "62%", "62.4%". */
export const percentText = (percent: number) =>
  `${Number(percent.toFixed(1))}%`;

export const lengthText = (percent: number | null) =>
  percent === null
    ? 'No palm width set'
    : `${percentText(percent)} of palm width`;
