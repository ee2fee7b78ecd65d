import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {ageScaleSchema} from '../../rules/ageScale';
import * as g from '../../rules/geometry';
import {
  anyEvenScale,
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

describe('markers', () => {
  test('age 40 of 80 is on the corner of a bent line', () => {
    const points = at([0.1, 0.1], [0.5, 0.1], [0.5, 0.4]);
    const line = timed(points, {maxAge: 80, interval: 20});
    const corner = g.traceOf(line, portrait).ticks[2];
    assert.equal(corner.age, 40);
    near(g.distance(corner.at, {x: 1500, y: 400}), 0);
    near(corner.direction.dx, corner.direction.dy);
  });

  test('an interval that does not divide ends 98, 100, with labels apart', () => {
    const line = timed(at([0.1, 0.5], [0.9, 0.5]), {maxAge: 100, interval: 7});
    const trace = g.traceOf(line, portrait);
    assert.deepEqual(
      trace.ticks.map(tick => tick.age),
      [0, 7, 14, 21, 28, 35, 42, 49, 56, 63, 70, 77, 84, 91, 98, 100],
    );
    const frame = {width: 360, height: 480};
    const view = {centre: {x: 2400, y: 2000}, scale: 0.2, frame};
    const labels = g.layOutLabels([trace], view);
    const boxOf = text => labels.find(label => label.text === text).box;
    assert.ok(!overlap(boxOf('98'), boxOf('100')));
  });

  test('each bound of a scale is refused with its own message', () => {
    const messages = [
      [20, 25],
      [100, 30],
      [19, 1],
      [151, 10],
      [100, 0],
      [100, 2.5],
    ].map(
      ([maxAge, interval]) =>
        ageScaleSchema.safeParse({maxAge, interval, pins: []}).error.issues[0]
          .message,
    );
    assert.deepEqual(messages, [
      'Interval cannot be greater than the maximum age.',
      'Interval must be at most 25.',
      'Maximum age must be at least 20.',
      'Maximum age must be at most 150.',
      'Interval must be at least 1.',
      'Interval must be a whole number.',
    ]);
  });

  test('pins at the ends replace their ages and leave out markers beyond', () => {
    const pins = [
      {fraction: 0, age: 21},
      {fraction: 1, age: 60},
    ];
    const scale = {maxAge: 100, interval: 10, pins};
    assert.deepEqual(
      g.markersOf(scale).map(marker => marker.age),
      [21, 30, 40, 50, 60],
    );
    assert.equal(g.spanOfAges(scale, {min: 18, max: 20}), null);
    assert.equal(g.spanOfAges(scale, {min: 61, max: 61}), null);
    assert.deepEqual(g.spanOfAges(scale, {min: 20, max: 21}), {from: 0, to: 0});
  });

  test('rise and lie on the line', () =>
    holds(anyPoints, anySize, anyScale, (points, size, scale) => {
      const {ticks, path} = g.traceOf(timed(points, scale), size);
      assert.deepEqual([ticks[0].fraction, ticks.at(-1).fraction], [0, 1]);
      ticks.forEach((tick, index) => {
        near(g.nearestOn(path, tick.at).away, 0, 1e-5);
        const before = ticks[index - 1] ?? {age: -1, fraction: -1};
        assert.ok(before.age < tick.age && before.fraction < tick.fraction);
      });
    }));

  test('without pins, marker k is at k·interval / maxAge, and the last is marked once', () =>
    holds(anyEvenScale, scale => {
      const markers = g.markersOf(scale);
      const count = Math.ceil(scale.maxAge / scale.interval) + 1;
      assert.equal(markers.length, count);
      markers.forEach(({fraction}, k) =>
        near(fraction, Math.min(1, (k * scale.interval) / scale.maxAge), 1e-12),
      );
    }));

  test('age to place and back is the identity', () =>
    holds(anyPoints, anySize, anyScale, unit, (points, size, scale, share) => {
      const {min, max} = g.agesCovered(scale);
      const age = g.clamp(g.mix(min, max, share), min, max);
      const path = g.pathOf(points, size);
      const fraction = g.fractionAtAge(scale, age);
      const found = g.nearestOn(path, g.pointAt(path, fraction), fraction);
      near(g.ageAtFraction(scale, found.fraction), age, 1e-3);
    }));

  test('adding a point on a segment moves nothing', () =>
    holds(anyPoints, anySize, anyScale, unit, (points, size, scale, share) => {
      const before = g.traceOf(timed(points, scale), size);
      const added = g.between(points[0], points[1], share);
      const longer = points.toSpliced(1, 0, added);
      const path = g.pathOf(longer, size);
      const pins = g.pinsKeptInPlace(scale, before.path, path);
      const after = g.traceOf(timed(longer, {...scale, pins}), size);
      assert.equal(after.ticks.length, before.ticks.length);
      after.ticks.forEach((tick, index) =>
        near(g.distance(tick.at, before.ticks[index].at), 0, 1e-3),
      );
    }));
});

describe('pins', () => {
  const pins = [
    {fraction: 0.25, age: 20},
    {fraction: 0.5, age: 35},
  ];
  const scale = {maxAge: 80, interval: 10, pins};

  test('stay on the palm when the line grows', () => {
    const short = g.pathOf(at([0, 0], [0.4, 0]), portrait);
    const long = g.pathOf(at([0, 0], [0.4, 0], [0.8, 0]), portrait);
    assert.deepEqual(g.pinsKeptInPlace(scale, short, long), [
      {fraction: 0.125, age: 20},
      {fraction: 0.25, age: 35},
    ]);
  });

  test('are back on the ends when the points beyond them are removed', () =>
    holds(anyPoints, anyPoints, anySize, (points, [first, last], size) => {
      const ends = [
        {fraction: 0, age: 21},
        {fraction: 1, age: 60},
      ];
      const short = g.pathOf(points, size);
      const long = g.pathOf([first, ...points, last], size);
      const inside = g.pinsKeptInPlace({...scale, pins: ends}, short, long);
      fc.pre(g.distance(short.points[0], short.points.at(-1)) > 0);
      assert.deepEqual(
        g.pinsKeptInPlace({...scale, pins: inside}, long, short),
        ends,
      );
    }));

  test('a new pin must fit between its neighbours', () => {
    assert.equal(g.pinProblem(scale, {fraction: 0.4, age: 30}), null);
    assert.equal(g.pinProblem(scale, {fraction: 1, age: 60}), null);
    assert.match(g.pinProblem(scale, {fraction: 0.4, age: 50}), /21 to 34/);
    assert.match(g.pinProblem(scale, {fraction: 0.9, age: 80}), /36 to 79/);
    assert.match(g.pinProblem(scale, {fraction: 1, age: 81}), /is 80/);
  });

  test('a pin is accepted exactly when it leaves the scale valid', () =>
    holds(anyScale, unit, fc.nat(150), (valid, fraction, age) => {
      const next = {...valid, pins: g.withPin(valid.pins, {fraction, age})};
      assert.equal(
        g.pinProblem(valid, {fraction, age}) === null,
        ageScaleSchema.safeParse(next).success,
      );
    }));

  test('dragging never makes a scale invalid or loses a pin', () =>
    holds(anyScale, unit, fc.nat(4), (valid, fraction, index) => {
      const moved = g.withPinMoved(valid, valid.pins[index]?.age, fraction);
      assert.equal(moved.length, valid.pins.length);
      assert.ok(ageScaleSchema.safeParse({...valid, pins: moved}).success);
    }));
});

describe('presets', () => {
  const fate = g.pathOf(at([0.5, 0.9], [0.5, 0.1]), portrait);
  const across = (lineType, y) => ({
    lineType,
    path: g.pathOf(at([0.1, y], [0.9, y]), portrait),
  });
  const pinsOf = (preset, ...others) =>
    g
      .presetScale(preset, 'fate', g.fateCrossings(fate, others))
      .pins.map(pin => `${pin.age}@${pin.fraction.toFixed(3)}`)
      .join(' ');
  const plate = '21@0.208 28@0.430 35@0.590 56@0.765';

  test('go to the real crossings', () => {
    const others = [across('head', 0.5), across('heart', 0.3)];
    assert.equal(
      pinsOf('cheiro', ...others),
      '21@0.176 28@0.364 35@0.500 56@0.750',
    );
    assert.equal(pinsOf('benham', ...others), '30@0.500 45@0.750');
  });

  test('use the plate where crossings are missing or out of order', () => {
    assert.equal(pinsOf('cheiro'), plate);
    assert.equal(pinsOf('cheiro', across('life', 0.5)), plate);
    assert.equal(
      pinsOf('cheiro', across('head', 0.3), across('heart', 0.5)),
      plate,
    );
    assert.equal(pinsOf('benham', across('head', 0.5)), '30@0.500 45@0.765');
  });

  test('are valid scales for any lines', () =>
    holds(anyPoints, anyPoints, anyPoints, (own, head, heart) => {
      const crossed = g.fateCrossings(g.pathOf(own, portrait), [
        {lineType: 'head', path: g.pathOf(head, portrait)},
        {lineType: 'heart', path: g.pathOf(heart, portrait)},
      ]);
      for (const preset of g.presets) {
        for (const lineType of ['life', 'head', 'heart', 'fate']) {
          ageScaleSchema.parse(g.presetScale(preset, lineType, crossed));
        }
      }
    }));
});
