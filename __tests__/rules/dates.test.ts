import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {ageOn, yearAtAge} from '../../rules/ages';
import {readDateEntry} from '../../rules/dateEntry';
import {localMoment} from '../../rules/dates';
import {eventForm, eventTyping} from '../../rules/forms';
import {dateText, dayText} from '../../src/utils/dateText';

const entry = (day, month, year) => ({day, month, year});

for (const [zone, offset] of [
  ['Asia/Kolkata', '2024-01-01T05:30:00+05:30'],
  ['America/Los_Angeles', '2023-12-31T16:00:00-08:00'],
  ['Pacific/Kiritimati', '2024-01-01T14:00:00+14:00'],
]) {
  const inZone = (name, check) =>
    test(name, () => {
      process.env.TZ = zone;
      check();
    });

  describe(zone, () => {
    inZone('a moment carries the clock’s offset', () => {
      assert.equal(localMoment(new Date('2024-01-01T00:00:00Z')), offset);
    });

    inZone('a photo shows the day written', () => {
      assert.equal(dayText('2024-01-01T00:30:00+05:30'), '1 Jan 2024');
      assert.equal(dayText('2023-12-31T23:30:00-08:00'), '31 Dec 2023');
    });

    inZone('a partial date is neither lost nor padded', () => {
      const saved = eventForm.parse({
        ...eventTyping(),
        date: entry('', '', '2015'),
      });
      assert.deepEqual(
        [saved.date, saved.datePrecision],
        ['2015-01-01', 'year'],
      );
      assert.deepEqual(eventTyping({...saved}).date, entry('', '', '2015'));
      assert.deepEqual(['2015', '2015-03', '2015-03-01'].map(dateText), [
        '2015',
        'Mar 2015',
        '1 Mar 2015',
      ]);
    });

    inZone('a day that a zone skipped is still that day', () => {
      assert.equal(dateText('1994-12-31'), '31 Dec 1994');
    });

    inZone('a partial date gives a range of ages', () => {
      assert.deepEqual(ageOn('1990-08-15', '2015'), {min: 24, max: 25});
      assert.deepEqual(ageOn('1990-08-15', '2015-08-14'), {min: 24, max: 24});
      assert.deepEqual(ageOn('1990-08-15', '2015-09'), {min: 25, max: 25});
      assert.deepEqual(ageOn('1990', '1990'), {min: 0, max: 0});
      assert.equal(ageOn('1990-08-15', '1990-07'), null);
    });
  });
}

test('an age proposes the year that holds most of it', () => {
  assert.equal(yearAtAge('1990-02-01', 28), 2018);
  assert.equal(yearAtAge('1990-11-20', 28), 2019);
  assert.equal(yearAtAge('1990', 28), 2018);
});

test('a typed date takes any digits and month names', () => {
  assert.equal(readDateEntry(entry('१४', 'mar', ' १९८७')).date, '1987-03-14');
  assert.equal(readDateEntry(entry('', 'Sept.', '1987')).date, '1987-09');
  assert.equal(readDateEntry(entry('29', '02', '2024')).date, '2024-02-29');
  assert.deepEqual(readDateEntry(entry('', '', '')), {
    date: null,
    problem: null,
  });
});

test('an impossible date is refused with its cause', () => {
  for (const [typed, problem] of [
    [entry('29', '2', '2023'), 'That month has 28 days.'],
    [entry('1', '13', '2023'), 'Enter a month from 1 to 12.'],
    [entry('1', '', '2023'), 'Enter the month, or leave the day empty.'],
    [entry('1', '1', ''), 'Enter the year.'],
    [entry('', '', '87'), 'Enter a year from 1900 to 2200.'],
  ]) {
    assert.deepEqual(readDateEntry(typed), {date: null, problem});
  }
});
