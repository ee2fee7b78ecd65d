import {upright} from './support/palms';
import {addRecord} from './support/seed';
import {button, expect, field, radio, shown, test} from './support/test';

const line = {lineType: 'life', points: upright};

test('an age proposes the year and a date proposes the age, which is saved only when accepted', async ({
  page,
  account,
  openRecord,
}) => {
  await addRecord(account, {birthDate: '1960-02-01'});
  await openRecord('Asha');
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
  openRecord,
}) => {
  await addRecord(account, {birthDate: '1990'});
  await openRecord('Asha');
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
  openRecord,
}) => {
  const [first, second, third] = await addRecord(account, {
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
  await openRecord('Asha');
  await button(page, /^First job/).click();
  await page.getByRole('button', {name: /Show on palm.*1 Jan 2020/}).click();
  await expect(page).toHaveURL(new RegExp(`palm/${second}\\?eventId=`));
  await expect(
    page.getByLabel(/First job.*20% along the life line/).first(),
  ).toBeAttached();
});
