import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {defaultScale} from '../../rules/ageScale';
import {firstPair, lengthChanges, palmView} from '../../rules/compare';
import {
  draftOf,
  errorsOf,
  withPoints,
  withScale,
  withTimeline,
  withType,
} from '../../rules/lineDraft';
import {eventsNear, lifeMoments, whyOffTheLine} from '../../rules/moments';
import {lastScale} from '../../rules/scaleOffers';

const size = {
  id: '7d1f5c52-0d6e-4f0e-9a53-0c1f6f1f8a11',
  width: 1000,
  height: 2000,
};
const down = (...ys) => ys.map(y => ({x: 0.5, y}));
const across = (...xs) => xs.map(x => ({x, y: 0.5}));
const line = (fields = {}) => ({
  lineType: 'life',
  label: null,
  points: [],
  timelineEnabled: false,
  ...defaultScale,
  ...fields,
});
const photo = (id, hand, day) => ({id, hand, takenAt: `${day}T10:00:00Z`});
const pinned = {...defaultScale, pins: [{fraction: 0.5, age: 36}]};

describe('a draft', () => {
  test('keeps a template’s pins in proportion while tracing, and in place afterwards', () => {
    let draft = draftOf(line(pinned), null);
    draft = withPoints(draft, down(0, 0.2), size);
    draft = withPoints(draft, down(0, 0.2, 0.4), size);
    assert.deepEqual(draft.pins, pinned.pins);
    draft = withPoints(withTimeline(draft, true), down(0, 0.2, 0.4, 0.8), size);
    assert.deepEqual(draft.pins, [{fraction: 0.25, age: 36}]);
  });

  test('reports pins that a shortened line has pushed together, and drops none', () => {
    const pins = [
      {fraction: 0.7, age: 40},
      {fraction: 0.9, age: 60},
    ];
    const saved = line({points: down(0, 0.5, 1), timelineEnabled: true, pins});
    const draft = withPoints(draftOf(saved, null), down(0, 0.5), size);
    assert.equal(draft.pins.length, 2);
    assert.deepEqual(errorsOf(draft, size), {
      pins: 'Pinned ages must rise along the line.',
    });
  });

  test('takes its type’s usual scale only until one is chosen', () => {
    const blank = draftOf(line(), null);
    const chosen = withScale(blank, {maxAge: '70'});
    assert.deepEqual(withType(blank, 'fate', pinned).pins, pinned.pins);
    assert.deepEqual(withType(chosen, 'fate', pinned), {
      ...chosen,
      lineType: 'fate',
    });
  });

  test('refuses a line of no length and half a palm width', () => {
    const draft = draftOf(line({points: down(0.5, 0.5)}), across(0.2));
    assert.deepEqual(Object.keys(errorsOf(draft, size)), [
      'points',
      'reference',
    ]);
  });
});

describe('events on a line', () => {
  const event = (id, date, ageAtEvent = null) => ({
    id,
    date,
    datePrecision: 'day',
    ageAtEvent,
  });

  test('without a birth date, only entered ages are placed, and there is no today', () => {
    const events = [
      event('told', '2015-01-01', 28),
      event('dated', '2016-01-01'),
    ];
    assert.deepEqual(
      lifeMoments(null, events, '2027-01-01').map(({id}) => id),
      ['told'],
    );
    assert.match(whyOffTheLine(null, events[1], defaultScale), /^No age/);
  });

  test('one before a pinned start says so', () => {
    const scale = {...defaultScale, pins: [{fraction: 0, age: 21}]};
    const why = age =>
      whyOffTheLine(null, event('a', '2000-01-01', age), scale);
    assert.deepEqual([20, 21].map(why), [
      'Before the scale starts at 21',
      null,
    ]);
  });

  test('those within two years are near, nearest first', () => {
    const events = [27, 28, 31, 33].map(age => event(age, '2000-01-01', age));
    const moments = lifeMoments('1997-01-01', events, '2027-01-01');
    assert.deepEqual(
      eventsNear(moments, 30).map(({id}) => id),
      [31, 28],
    );
  });
});

const photos = [
  photo('a', 'right', '2018-01-01'),
  photo('b', 'right', '2020-01-01'),
  photo('c', 'left', '2021-01-01'),
  photo('d', 'right', '2022-01-01'),
  photo('e', 'right', '2024-01-01'),
];

test('last time’s scale comes from the latest earlier photo of that hand and line', () => {
  const timed = (palmImageId, maxAge, more = {}) =>
    line({palmImageId, maxAge, timelineEnabled: true, ...more});
  const lines = [
    timed('a', 60),
    timed('b', 70, {lineType: 'head'}),
    timed('c', 80),
    timed('e', 90),
  ];
  assert.equal(lastScale(line(), photos[3], photos, lines).scale.maxAge, 60);
  assert.equal(lastScale(line(), photos[0], photos, lines), null);
});

describe('comparing', () => {
  test('opens on then and now, else left and right', () => {
    const ids = imageId =>
      firstPair(photos, imageId)
        .map(({id}) => id)
        .join('');
    assert.deepEqual([undefined, 'a', 'b', 'c'].map(ids), [
      'de',
      'ab',
      'ab',
      'cd',
    ]);
    assert.equal(firstPair(photos.slice(0, 1)), null);
    const withStray = [...photos, photo('f', 'unknown', '2026-01-01')];
    assert.deepEqual(firstPair(withStray), photos.slice(3));
    const withTwo = [...withStray, photo('g', 'unknown', '2026-06-01')];
    assert.deepEqual(firstPair(withTwo), photos.slice(3));
  });

  const near = {...size, reference: across(0.1, 0.9)};
  const far = {...size, reference: across(0.4, 0.6)};

  test('shows both palms equally wide', () => {
    const frame = {width: 200, height: 300};
    assert.equal(Math.round(palmView(near, [], frame).scale * 800), 160);
    assert.equal(Math.round(palmView(far, [], frame).scale * 200), 160);
  });

  test('matches lines by name, each against its own palm width', () => {
    const rows = lengthChanges([
      {photo: near, lines: [line({points: down(0, 0.4)})]},
      {
        photo: far,
        lines: [line({points: down(0, 0.11)}), line({points: down(0, 0.05)})],
      },
    ]);
    assert.deepEqual(
      rows.map(({name, lengths, change}) => [name, ...lengths, change]),
      [
        ['Life line', 100, 110, 10],
        ['Life line 2', null, 50, null],
      ],
    );
  });
});
