import fc from 'fast-check';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {firstDay, precisionOf} from '../../rules/dates';
import {
  eventsAround,
  eventsBetween,
  gapName,
  sinceLastVisit,
  timeAgo,
  timelineEntries,
} from '../../rules/timeline';
import {layOut} from '../../src/screens/timeline/layout';

const photo = (id, day, hand = 'left') => ({
  id,
  hand,
  notes: '',
  takenAt: `${day}T10:00:00+05:30`,
});
const event = (id, date, createdAt = '2020-01-01T00:00:00Z') => ({
  id,
  type: 'other',
  title: id,
  note: '',
  ageAtEvent: null,
  conflicts: [],
  date: firstDay(date),
  datePrecision: precisionOf(date),
  createdAt,
});
const idsOf = entries =>
  entries.flatMap(entry => entry.photos?.map(({id}) => id) ?? entry.event.id);

// Few distinct days, so that ties are common.
const days = fc
  .tuple(
    fc.constantFrom('1999', '2014', '2015', '2030'),
    fc.constantFrom('01', '03', '12'),
    fc.constantFrom('01', '15', '28'),
  )
  .map(parts => parts.join('-'));
const records = fc
  .tuple(
    fc.array(
      fc.tuple(
        days,
        fc.constantFrom('left', 'right', 'unknown'),
        fc.constantFrom('00:30:00+14:00', '23:30:00-08:00'),
      ),
      {maxLength: 30},
    ),
    fc.array(
      fc.tuple(days, fc.constantFrom(4, 7, 10), fc.string({maxLength: 80})),
      {maxLength: 30},
    ),
  )
  .map(([photos, events]) => ({
    photos: photos.map(([day, hand, time], index) => ({
      ...photo(`p${index}`, day, hand),
      takenAt: `${day}T${time}`,
    })),
    events: events.map(([day, length, note], index) => ({
      ...event(`e${index}`, day.slice(0, length)),
      note,
    })),
  }));
const seeded = {seed: 4, numRuns: 300};

test('any mix of photos and partial dates appears once, in order, whatever order it came in', () => {
  fc.assert(
    fc.property(records, ({photos, events}) => {
      const entries = timelineEntries(photos, events);
      assert.deepEqual(
        idsOf(entries).sort(),
        [...photos, ...events].map(({id}) => id).sort(),
      );
      entries.slice(1).forEach((entry, index) => {
        const before = entries[index];
        assert.ok(firstDay(before.date) <= firstDay(entry.date));
        assert.ok(
          firstDay(before.date) < firstDay(entry.date) ||
            before.date.length <= entry.date.length,
        );
      });
      for (const {photos: ofDay = [], date} of entries) {
        assert.ok(ofDay.every(({takenAt}) => takenAt.startsWith(date)));
      }
      assert.deepEqual(
        timelineEntries([...photos].reverse(), [...events].reverse()),
        entries,
      );
    }),
    seeded,
  );
});

test('laid out, entries keep their order down the spine and never overlap in a lane', () => {
  fc.assert(
    fc.property(
      records,
      fc.integer({min: 130, max: 340}),
      fc.constantFrom(1, 2),
      ({photos, events}, laneWidth, fontScale) => {
        const entries = timelineEntries(photos, events);
        const rows = layOut(entries, '2020-06-01', {
          laneWidth,
          fontScale,
          hasBirthDate: true,
        });
        const placed = rows.flatMap(row =>
          (row.placed ?? []).map(each => ({
            ...each,
            top: row.offset + each.top,
          })),
        );
        assert.deepEqual(
          placed.map(({entry}) => entry),
          entries,
        );
        assert.equal(new Set(rows.map(({key}) => key)).size, rows.length);
        const bottoms = {visit: 0, event: 0};
        placed.forEach(({entry, top, height}, index) => {
          assert.ok(
            top > (placed[index - 1]?.top ?? 0) && top >= bottoms[entry.kind],
          );
          bottoms[entry.kind] = top + height;
        });
        assert.equal(
          rows.some(({kind}) => kind === 'today'),
          entries.some(({date}) => date.startsWith('2030')),
        );
      },
    ),
    seeded,
  );
});

test('a year leads its months, and a visit pairs left with right', () => {
  const entries = timelineEntries(
    [
      photo('r', '2015-03-01', 'right'),
      photo('l1', '2015-03-01'),
      photo('l2', '2015-03-01'),
    ],
    [
      event('day', '2015-03-01'),
      event('month', '2015-03'),
      event('jan', '2015-01-01'),
      event('year', '2015'),
    ],
  );
  assert.deepEqual(idsOf(entries), [
    'year',
    'jan',
    'month',
    'day',
    'l1',
    'r',
    'l2',
  ]);
});

test('only gaps that are surely long are named', () => {
  assert.equal(gapName('2015-03-10', '2018-03-10'), '3 years later');
  assert.equal(gapName('2015-03-10', '2016-03-09'), null);
  assert.equal(gapName('2015-12-31', '2016'), null);
  assert.equal(gapName('2015', '2018-03'), 'About 3 years later');
  assert.deepEqual(
    ['2024-06-10', '2024-06-09', '2024-05-20', '2024-01-10', '2021-02-01'].map(
      day => timeAgo(day, '2024-06-10'),
    ),
    ['today', 'yesterday', '21 days ago', '5 months ago', '3 years ago'],
  );
});

test('a returning client’s summary looks back past today’s photos', () => {
  const entries = timelineEntries(
    [photo('then', '2021-05-01'), photo('now', '2024-06-10')],
    [
      event('before', '2020'),
      event('told then', '2021', '2021-05-01T09:00:00Z'),
      event('told now', '2021', '2024-06-10T09:00:00Z'),
      event('since', '2023-02'),
      event('planned', '2025'),
    ],
  );
  const {visit, events, photographedToday} = sinceLastVisit(
    entries,
    '2024-06-10',
  );
  assert.deepEqual([visit.date, photographedToday], ['2021-05-01', true]);
  assert.deepEqual(
    events.map(({id}) => id),
    ['told now', 'since'],
  );
});

test('events fall around a photo and between two', () => {
  const events = [
    event('c', '2023'),
    event('a', '2019-04'),
    event('b', '2021-08-01'),
  ];
  const [then, now] = [photo('then', '2021-05-01'), photo('now', '2022-05-01')];
  const {before, after} = eventsAround(then, events);
  assert.deepEqual(
    [before.map(({id}) => id), after.map(({id}) => id)],
    [['a'], ['b', 'c']],
  );
  assert.deepEqual(
    eventsBetween(now, then, events).map(({id}) => id),
    ['b'],
  );
});
