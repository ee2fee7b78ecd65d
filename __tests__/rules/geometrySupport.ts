import assert from 'node:assert/strict';
import fc from 'fast-check';
import {ageScaleSchema} from '../../rules/ageScale';
import * as g from '../../rules/geometry';

export const portrait = {width: 3000, height: 4000};
export const at = (...pairs) => pairs.map(([x, y]) => ({x, y}));
export const near = (actual, expected, within = 1e-6) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} ≉ ${expected}`);
export const timed = (points, scale, lineType = 'life') => ({
  lineType,
  points,
  timelineEnabled: true,
  pins: [],
  ...scale,
});
export const holds = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 26, numRuns: 200});
export const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

export const unit = fc.integer({min: 0, max: 1000}).map(value => value / 1000);
const side = fc.integer({min: 32, max: 4096});
export const anySize = fc.record({width: side, height: side});
export const anyPoints = fc
  .array(fc.record({x: unit, y: unit}), {minLength: 2, maxLength: 12})
  .filter(points => g.pathOf(points, portrait).length > 0);
export const anyEvenScale = fc
  .record({
    maxAge: fc.integer({min: 20, max: 150}),
    interval: fc.integer({min: 1, max: 25}),
    pins: fc.constant([]),
  })
  .filter(scale => scale.interval <= scale.maxAge);
const rising = values => [...values].sort((a, b) => a - b);
export const anyScale = fc
  .tuple(
    anyEvenScale,
    fc.uniqueArray(unit, {maxLength: 5}),
    fc.uniqueArray(unit, {minLength: 5, maxLength: 5}),
  )
  .map(([scale, fractions, shares]) => ({
    ...scale,
    pins: rising(fractions).map((fraction, index) => ({
      fraction,
      age: Math.round(rising(shares)[index] * scale.maxAge),
    })),
  }))
  .filter(scale => ageScaleSchema.safeParse(scale).success);
