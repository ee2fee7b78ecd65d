import {jpeg} from '../__tests__/support/photos';
import {chooseFiles} from './support/chooseFiles';
import {addRecord} from './support/seed';
import {
  button,
  expect,
  field,
  goBack,
  radio,
  shown,
  test,
  timeZones,
} from './support/test';

const line = {
  lineType: 'life',
  points: [
    {x: 0.6, y: 0.3},
    {x: 0.4, y: 0.9},
  ],
};
const timeline = page => page.getByTestId('timeline').filter({visible: true});

/** Photos and events in the order that a screen reader meets them. */
const entryNames = page =>
  timeline(page)
    .getByRole('button', {name: /^(?!Last photo).*, .*\d{4}/})
    .evaluateAll(all => all.map(each => each.getAttribute('aria-label')));

const manyEvents = Array.from({length: 120}, (_, index) => [
  `${1960 + Math.floor(index / 2)}-0${1 + (index % 2)}-10`,
  `Event ${index}`,
]);

test('check 4: January’s photo, March’s event, June’s photo, in two lanes', async ({
  page,
  account,
  openRecord,
}) => {
  await addRecord(account, {
    photos: [
      ['2024-06-10', 'left'],
      ['2024-01-10', 'left'],
    ],
  });
  await openRecord('Asha');
  await button(page, 'Add event').click();
  await radio(page, 'Marriage').click();
  await field(page, 'Month').fill('3');
  await field(page, 'Year').fill('2024');
  await button(page, 'Save').click();
  await expect
    .poll(() => entryNames(page))
    .toEqual([
      'Left hand, 10 Jan 2024',
      'Marriage, Sometime in Mar 2024',
      'Left hand, 10 Jun 2024',
    ]);

  for (const width of [360, 820]) {
    await page.setViewportSize({width, height: 1100});
    await expect(async () => {
      const photo = await button(page, 'Left hand, 10 Jan 2024').boundingBox();
      const event = await button(page, /^Marriage/).boundingBox();
      expect(photo.x + photo.width).toBeLessThan(width / 2);
      expect(event.x).toBeGreaterThan(width / 2);
      expect(event.y).toBeLessThan(photo.y + photo.height);
      expect(event.y + event.height).toBeGreaterThan(photo.y);
    }).toPass();
  }
});

for (const timezoneId of timeZones) {
  test.describe(timezoneId, () => {
    test.use({timezoneId, viewport: {width: 360, height: 1500}});

    test('visits, ages, gaps, the future and the summary', async ({
      page,
      account,
      openRecord,
    }) => {
      const [palmImageId] = await addRecord(account, {
        birthDate: '1990-08-15',
        photos: [
          [
            '2024-01-01',
            'right',
            {takenAt: '2024-01-01T00:30:00+05:30', notes: 'Deep life line'},
          ],
          ['2024-01-01', 'left', {dateGuessed: true}],
        ],
        events: [
          ['2199-01-05', 'Far plan'],
          ['2015-01-01', 'New year'],
          ['2015', 'Wedding', {type: 'marriage', note: 'In Nashik'}],
          ['2025-02', 'Promotion'],
        ],
      });
      await account.addLine({palmImageId, ...line});
      await openRecord('Asha');
      await expect
        .poll(() => entryNames(page))
        .toEqual([
          'Wedding, Sometime in 2015, Age 24–25, In Nashik, Marriage',
          'New year, 1 Jan 2015, Age 24, Career',
          'Left hand, 1 Jan 2024',
          'Right hand, 1 Jan 2024, 1 line',
          'Promotion, Sometime in Feb 2025, Age 34, Career',
          'Far plan, 5 Jan 2199, Age 208, Career',
        ]);
      const visit = page.getByRole('group', {name: 'Visit, 1 Jan 2024'});
      await expect(visit).toContainText(/Date guessed.*Age 33.*Deep life line/);
      await expect(visit.locator('svg path').first()).toBeAttached();
      await expect(timeline(page)).toContainText(
        /New year.*9 years later.*Promotion.*Today.*Far plan/,
      );
      await expect(
        shown(page, 'Taken 1 Jan 2024. 1 event since: Promotion'),
      ).toBeVisible();
    });
  });
}

test('filters by hand and by event type', async ({
  page,
  account,
  openRecord,
}) => {
  await addRecord(account, {
    photos: [
      ['2020-01-01', 'left'],
      ['2020-01-01', 'right'],
    ],
    events: [
      ['2020-02-01', 'Job'],
      ['2020-03-01', 'Fever', {type: 'health'}],
    ],
  });
  await openRecord('Asha');
  await button(page, /^Filter by hand/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Right hand'})
    .click();
  await button(page, /^Filter by event type/).click();
  await button(page, 'Health').click();
  await expect
    .poll(() => entryNames(page))
    .toEqual(['Right hand, 1 Jan 2020', 'Fever, 1 Mar 2020, Health']);

  await button(page, 'Add event').click();
  await field(page, 'Year').fill('2019');
  await button(page, 'Save').click();
  await expect(button(page, 'Other, Sometime in 2019')).toBeInViewport();
});

test('a long record jumps to its end, keeps its place, and shows a new event where it falls', async ({
  page,
  account,
  openRecord,
}) => {
  await addRecord(account, {events: manyEvents});
  await openRecord('Asha');
  await expect(button(page, /^Event 0,/)).toBeVisible();
  await button(page, 'Jump to latest').click();
  await expect(button(page, /^Event 119,/)).toBeInViewport({ratio: 1});

  await timeline(page).evaluate(list => (list.scrollTop -= 3050));
  const top = (await timeline(page).boundingBox()).y;
  const stuck = () =>
    timeline(page)
      .getByRole('heading')
      .evaluateAll(
        (all, y) =>
          all.some(each => Math.abs(each.getBoundingClientRect().y - y) < 14),
        top,
      );
  await expect.poll(stuck).toBe(true);

  const entry = button(page, /^Event 90,/);
  await entry.scrollIntoViewIfNeeded();
  const before = await entry.boundingBox();
  await entry.click();
  await expect(field(page, 'Title')).toHaveValue('Event 90');
  await goBack(page);
  await expect.poll(() => entry.boundingBox()).toEqual(before);

  await button(page, 'Add event').click();
  await field(page, 'Title').fill('Long ago');
  await field(page, 'Year').fill('1975');
  await button(page, 'Save').click();
  await expect(button(page, /^Long ago/)).toBeInViewport();
});

test('an empty timeline says what to do, and takes a photo from the library', async ({
  page,
  account,
  openRecord,
}) => {
  await addRecord(account);
  await openRecord('Asha');
  await expect(shown(page, /Add a palm image or a life event/)).toBeVisible();
  await button(page, 'Add palm image').click();
  await chooseFiles(page, 'Library', {'IMG-20230314-WA0007.jpg': await jpeg()});
  await expect(button(page, 'Unknown hand, 14 Mar 2023')).toBeInViewport();
});
