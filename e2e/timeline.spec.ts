import {jpeg} from '../__tests__/support/photos';
import {
  button,
  expect,
  field,
  goBack,
  openClient,
  radio,
  shown,
  test,
} from './support/test';

const line = {
  lineType: 'life',
  points: [
    {x: 0.6, y: 0.3},
    {x: 0.4, y: 0.9},
  ],
};
const at = day => `${day}T10:00:00+05:30`;
const timeline = page => page.getByTestId('timeline').filter({visible: true});

/** Photos and events in the order that a screen reader meets them. */
const entryNames = page =>
  timeline(page)
    .getByRole('button', {name: /^(?!Last photo).*, .*\d{4}/})
    .evaluateAll(all => all.map(each => each.getAttribute('aria-label')));

async function record(account, {photos = [], events = [], ...client}) {
  const clientId = await account.addClient({name: 'Asha', ...client});
  const picture = await jpeg();
  const imageIds = [];
  for (const [day, hand, fields] of photos) {
    imageIds.push(
      await account.addImage(
        {clientId, hand, takenAt: at(day), ...fields},
        picture,
      ),
    );
  }
  for (const [date, title, fields] of events) {
    const datePrecision = {4: 'year', 7: 'month', 10: 'day'}[date.length];
    await account.addEvent({
      clientId,
      title,
      datePrecision,
      date: `${date}-01-01`.slice(0, 10),
      type: 'career',
      ...fields,
    });
  }
  return imageIds;
}

const manyEvents = Array.from({length: 120}, (_, index) => [
  `${1960 + Math.floor(index / 2)}-0${1 + (index % 2)}-10`,
  `Event ${index}`,
]);

test('check 4: January’s photo, March’s event, June’s photo, in two lanes', async ({
  page,
  account,
  openApp,
}) => {
  await record(account, {
    photos: [
      ['2024-06-10', 'left'],
      ['2024-01-10', 'left'],
    ],
  });
  await openApp();
  await openClient(page, 'Asha');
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

for (const timezoneId of [
  'Asia/Kolkata',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId, viewport: {width: 360, height: 1500}});

    test('visits, ages, gaps, the future and the summary', async ({
      page,
      account,
      openApp,
    }) => {
      const [palmImageId] = await record(account, {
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
      await openApp();
      await openClient(page, 'Asha');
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

test('filters by hand and by event type', async ({page, account, openApp}) => {
  await record(account, {
    photos: [
      ['2020-01-01', 'left'],
      ['2020-01-01', 'right'],
    ],
    events: [
      ['2020-02-01', 'Job'],
      ['2020-03-01', 'Fever', {type: 'health'}],
    ],
  });
  await openApp();
  await openClient(page, 'Asha');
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
  openApp,
}) => {
  await record(account, {events: manyEvents});
  await openApp();
  await openClient(page, 'Asha');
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
  openApp,
}) => {
  await record(account, {});
  await openApp();
  await openClient(page, 'Asha');
  await expect(shown(page, /Add a palm image or a life event/)).toBeVisible();
  await button(page, 'Add palm image').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: /library/i}).click();
  await (
    await chooser
  ).setFiles({
    name: 'IMG-20230314-WA0007.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg(),
  });
  await expect(button(page, 'Unknown hand, 14 Mar 2023')).toBeInViewport();
});

test('an age proposes the year and a date proposes the age, which is saved only when accepted', async ({
  page,
  account,
  openApp,
}) => {
  await record(account, {birthDate: '1960-02-01'});
  await openApp();
  await openClient(page, 'Asha');
  await button(page, 'Add event').click();
  await field(page, 'Age at the time').fill('at 28');
  await expect(field(page, 'Year')).toHaveValue('1988');
  await field(page, 'Year').fill('1995');
  await expect(shown(page, 'That date gives age 34–35, not 28.')).toBeVisible();
  await button(page, 'Use age 35').click();
  await button(page, 'Save').click();

  await button(page, 'Add event').click();
  await button(page, 'Pick date').click();
  await radio(page, '1984').click();
  await radio(page, 'Jun').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Use age 24')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () =>
      (await account.rows('event')).map(({fields}) => [
        fields.date,
        fields.datePrecision,
        fields.ageAtEvent,
      ]),
    )
    .toEqual([
      ['1995-01-01', 'year', 35],
      ['1984-06-01', 'month', null],
    ]);
});

test('an impossible date is refused, and one before birth is queried', async ({
  page,
  account,
  openApp,
}) => {
  await record(account, {birthDate: '1990'});
  await openApp();
  await openClient(page, 'Asha');
  await button(page, 'Add event').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter at least the year.')).toBeVisible();
  await field(page, 'Day').fill('30');
  await field(page, 'Month').fill('2');
  await field(page, 'Year').fill('1985');
  await button(page, 'Save').click();
  await expect(shown(page, 'That month has 28 days.')).toBeVisible();
  await field(page, 'Day').fill('3');
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();

  await button(page, 'Other, 3 Feb 1985, Before birth').click();
  await button(page, 'Delete event').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /Nothing here yet/)).toBeVisible();
  expect(await account.rows('event')).toEqual([]);
});

test('Show on palm opens the latest photo that has an age timeline', async ({
  page,
  account,
  openApp,
}) => {
  const [first, second, third] = await record(account, {
    photos: [
      ['2018-01-01', 'left'],
      ['2020-01-01', 'left'],
      ['2022-01-01', 'left'],
    ],
    events: [['2010', 'First job', {ageAtEvent: 20}]],
  });
  await account.addLine({palmImageId: first, ...line, timelineEnabled: true});
  await account.addLine({palmImageId: second, ...line, timelineEnabled: true});
  await account.addLine({palmImageId: third, ...line});
  await openApp();
  await openClient(page, 'Asha');
  await button(page, /^First job/).click();
  await page.getByRole('button', {name: /Show on palm.*1 Jan 2020/}).click();
  await expect(page).toHaveURL(new RegExp(`palm/${second}\\?eventId=`));
  await expect(
    page.getByLabel(/First job.*20% along the life line/).first(),
  ).toBeAttached();
});
