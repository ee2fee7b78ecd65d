import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import * as g from '../../rules/geometry';
import {
  anyPoints,
  anyScale,
  anySize,
  at,
  holds,
  near,
  overlap,
  portrait,
  timed,
  unit,
} from './geometrySupport';

describe('lengths', () => {
  const line = at([0.5, 0.2], [0.5, 0.5]);

  test('are measured in pixels on a photo that is not square', () => {
    near(g.lengthPct(line, at([0.3, 0.5], [0.7, 0.5]), portrait), 100);
  });

  test('have no percentage without two distinct reference points', () => {
    assert.equal(g.lengthPct(line, null, portrait), null);
    assert.equal(g.lengthPct(line, at([0.3, 0.5], [0.3, 0.5]), portrait), null);
  });

  test('a stored point is a place on the upright photo', () => {
    const size = {width: 1800, height: 1200};
    assert.deepEqual(g.toPixels({x: 0.25, y: 0.1}, size), {x: 450, y: 120});
  });
});

describe('the view', () => {
  const frame = {width: 360, height: 480};
  const zoom = (size, factor, focus = {x: 180, y: 240}) =>
    g.zoomed(g.wholePhoto(size, frame), factor, focus, size);

  test('zooming keeps the pixel under the fingers', () =>
    holds(anySize, unit, unit, unit, (size, x, y, depth) => {
      const focus = {x: x * frame.width, y: y * frame.height};
      const pixel = g.fromView(g.wholePhoto(size, frame), focus);
      const view = zoom(size, 1 + 30 * depth, focus);
      near(g.distance(g.toView(view, pixel), focus), 0);
    }));

  test('the photo cannot be dragged out of the frame', () => {
    const view = g.confined(g.panned(zoom(portrait, 2), 9e3, 9e3), portrait);
    near(g.distance(g.toView(view, {x: 0, y: 0}), {x: 0, y: 0}), 0);
  });

  test('labels stay in the frame and never overlap, across lines too', () =>
    holds(
      fc.array(fc.tuple(anyPoints, anyScale), {minLength: 1, maxLength: 5}),
      anySize,
      fc.integer({min: 1, max: 8}),
      (lines, size, factor) => {
        const moments = [5, 18, 19, 40].map(min => ({
          id: String(min),
          ages: {min, max: min + (min % 2)},
        }));
        const traces = lines.map(line =>
          g.traceOf(timed(...line), size, moments),
        );
        const boxes = g
          .layOutLabels(traces, zoom(size, factor))
          .map(label => label.box);
        boxes.forEach((box, index) => {
          assert.ok(box.x >= 0 && box.x + box.width <= frame.width);
          assert.ok(box.y >= 0 && box.y + box.height <= frame.height);
          assert.ok(!boxes.slice(index + 1).some(next => overlap(box, next)));
        });
      },
    ));

  test('events close in age keep their icons beside a neighbouring line, with no age on a tie', () => {
    const scale = {maxAge: 100, interval: 5};
    const moments = [24, 27, 32, 34].map(age => ({
      id: String(age),
      ages: {min: age, max: age},
    }));
    const traces = [
      g.traceOf(timed(at([0.5, 0.1], [0.5, 0.9]), scale), portrait, moments),
      g.traceOf(timed(at([0.43, 0.1], [0.43, 0.9]), scale), portrait),
    ];
    const labels = g.layOutLabels(traces, zoom(portrait, 1));
    const badges = labels.filter(({kind}) => kind === 'moment');
    assert.equal(badges.length, moments.length);
    for (const {anchor, box} of badges) {
      const middle = {
        ...g.between(anchor, g.centreOf(box), 0.5),
        width: 0,
        height: 0,
      };
      assert.ok(
        !labels.some(
          label => label.kind === 'age' && overlap(label.box, middle),
        ),
      );
    }
  });

  test('with interval 1, labels come closer in years as the zoom deepens', () => {
    const line = timed(at([0.5, 0.1], [0.5, 0.9]), {maxAge: 100, interval: 1});
    const trace = g.traceOf(line, portrait);
    const step = factor => {
      const [first, second] = g
        .layOutLabels([trace], zoom(portrait, factor))
        .filter(label => label.kind === 'age' && label.tick.age >= 50)
        .sort((a, b) => a.tick.age - b.tick.age);
      return second.tick.age - first.tick.age;
    };
    assert.equal(trace.ticks.length, 101);
    assert.deepEqual([1, 2, 4, 8].map(step), [10, 5, 2, 1]);
  });
});
