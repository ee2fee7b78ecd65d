import {
  centreOf,
  drag,
  marker,
  markers,
  openCanvas,
  tapPhoto,
  toggle,
  wholePhotoMap,
} from './support/canvas';
import {
  addPalm,
  colorAt,
  creasedPhoto,
  places,
  portrait,
  savedLines,
  upright,
} from './support/palms';
import {
  button,
  expect,
  field,
  goBack,
  radio,
  shown,
  test,
} from './support/test';

const timed = {points: upright, timelineEnabled: true};
const pins = page => page.getByRole('button', {name: /^Pinned age/});

test('Cheiro puts 35 and 56 on the crossings of the traced lines', async ({
  page,
  account,
  openPalm,
}) => {
  const lines = {
    Head: places([0.8, 0.5], [0.5, 0.55], [0.2, 0.68]),
    Heart: places([0.7, 0.33], [0.5, 0.4], [0.2, 0.45]),
    Fate: places([0.5, 0.85], [0.5, 0.25]),
  };
  const clientId = await account.addClient();
  const photo = await creasedPhoto(portrait, ...Object.values(lines));
  const imageId = await account.addImage({clientId}, photo);
  await openPalm(imageId);
  for (const [type, points] of Object.entries(lines)) {
    await button(page, 'Measure').click();
    await radio(page, 'Line').click();
    await radio(page, type).click();
    await tapPhoto(page, portrait, points);
    if (type === 'Fate') {
      await toggle(page, 'Age timeline').click();
      await radio(page, 'Cheiro').click();
      await expect(
        shown(page, /Palmistry for All.*your head and heart lines cross/),
      ).toBeVisible();
    }
    await button(page, 'Save').click();
  }

  await expect(shown(page, 'Ages 0–91 by 7, 4 pins')).toBeVisible();
  const onScreen = await wholePhotoMap(page, portrait);
  const heights = {
    21: 0.85 - 0.3 * 0.353,
    28: 0.85 - 0.3 * 0.729,
    35: 0.55,
    56: 0.4,
  };
  for (const [age, y] of Object.entries(heights)) {
    const [found, wanted] = [
      await centreOf(marker(page, Number(age))),
      onScreen({x: 0.5, y}),
    ];
    expect(
      Math.hypot(found.x - wanted.x, found.y - wanted.y) / onScreen.scale,
    ).toBeLessThan(8);
  }
});

test('pins are set, dragged and removed, and never dropped silently', async ({
  page,
  account,
  openPalm,
}) => {
  const clientId = await account.addClient();
  await account.addEvent({
    clientId,
    type: 'marriage',
    date: '2015-01-01',
    ageAtEvent: 28,
  });
  const imageId = await addPalm(account, {clientId}, timed);
  await openPalm(imageId);
  await button(page, 'Edit life line').click();
  await radio(page, 'Ages').click();
  const lengthShown = async () =>
    (await centreOf(marker(page, 100))).y - (await centreOf(marker(page, 0))).y;
  const framed = await lengthShown();
  await button(page, 'Whole photo').click();
  expect(framed).toBeGreaterThan(1.2 * (await lengthShown()));

  // The dialog opens under the finger, and the same touch must not press it.
  await page.evaluate(() =>
    addEventListener('click', () => (window.clicked = true), true),
  );
  await tapPhoto(page, portrait, places([0.5, 0.5]));
  await expect(field(page, 'Age')).toHaveValue('50');
  expect(await page.evaluate(() => window.clicked)).toBeUndefined();
  await button(page, 'Pin Marriage, age 28').click();
  await tapPhoto(page, portrait, places([0.5, 0.8]));
  await field(page, 'Age').fill('20');
  await button(page, 'Pin').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Ages must rise along the line. Here, enter 29 to 100.',
  );
  await field(page, 'Age').fill('60');
  await button(page, 'Pin').click();
  await expect(markers(page).last()).toHaveAccessibleName(
    'Age 60, 100% along the life line',
  );

  let onScreen = await wholePhotoMap(page, portrait);
  await drag(page, onScreen({x: 0.5, y: 0.5}), onScreen({x: 0.55, y: 0.38}));
  await expect(marker(page, 28)).toHaveAccessibleName(/ 30% /);

  await field(page, 'Maximum age').fill('50');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Age 60 is pinned.');
  await button(page, 'Pinned age 60').click();
  await button(page, 'Remove pin').click();
  await expect(pins(page)).toHaveCount(1);

  await radio(page, 'Line').click();
  onScreen = await wholePhotoMap(page, portrait);
  await drag(page, onScreen(upright[0]), onScreen({x: 0.5, y: 0.1}));
  await expect(marker(page, 28)).toHaveAccessibleName(/ 40% /);
  expect((await centreOf(marker(page, 28))).y).toBeCloseTo(
    onScreen({x: 0.5, y: 0.38}).y,
    -0.5,
  );

  await button(page, 'Reverse').click();
  await expect(shown(page, /keeps its 1 pinned age/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', {name: 'Reverse'}).click();
  await button(page, 'Save').click();
  await expect
    .poll(() => savedLines(account))
    .toMatchObject([
      {maxAge: 50, pins: [{age: 28}], points: [upright[1], {x: 0.5}]},
    ]);
});

test('own scales and last time’s scale are offered, and survive a restart', async ({
  page,
  account,
  openApp,
  product,
  otherDevice,
}) => {
  await account.call('PUT', '/me', {defaultMaxAge: 90, defaultInterval: 15});
  const clientId = await account.addClient();
  await addPalm(
    account,
    {clientId, takenAt: '2020-03-14T10:00:00Z'},
    {...timed, maxAge: 77, interval: 11},
  );
  const imageId = await addPalm(account, {
    clientId,
    takenAt: '2024-03-14T10:00:00Z',
  });
  await openApp();
  await openCanvas(page, `measure/${imageId}`);
  await tapPhoto(page, portrait, upright);
  await toggle(page, 'Age timeline').click();
  await expect(field(page, 'Maximum age')).toHaveValue('90');
  await expect(
    shown(page, 'The scale that this line had on 14 Mar 2020.'),
  ).toBeVisible();
  await button(page, 'Use it').click();
  await expect(markers(page)).toHaveCount(8);
  await radio(page, 'Benham').click();
  await button(page, 'Raise maximum age').click();
  await toggle(page, 'Use for my future life lines').click();
  await button(page, 'Save').click();
  await expect.poll(() => savedLines(account)).toHaveLength(2);

  await product.stop();
  await product.resume();
  const phone = await otherDevice();
  await openCanvas(phone, `palm/${imageId}`);
  await expect(shown(phone, 'Ages 0–71 by 6, 1 pin')).toBeVisible();
  await button(phone, 'Measure').click();
  await radio(phone, 'Life').click();
  await tapPhoto(phone, portrait, places([0.3, 0.2], [0.3, 0.4], [0.3, 0.8]));
  await toggle(phone, 'Age timeline').click();
  await expect(radio(phone, 'My scale')).toBeChecked();
  await expect(marker(phone, 36)).toHaveAccessibleName(/ 50% /);
});

test('events sit on the line, and sliding reads the age, year and nearby events', async ({
  page,
  account,
  openPalm,
}) => {
  const clientId = await account.addClient({birthDate: '1980-03-10'});
  const add = (title, date, more = {}) =>
    account.addEvent({clientId, title, date, ...more});
  await add('Wedding', '2005-06-01', {type: 'marriage', note: 'In Madurai.'});
  await add('New firm', '2020-01-01', {datePrecision: 'year'});
  await add('Foretold', '2090-06-01');
  await add('Family house', '1970-06-01');
  const across = {points: places([0.2, 0.1], [0.8, 0.1]), lineType: 'heart'};
  const imageId = await addPalm(account, {clientId}, timed, across);
  await openPalm(imageId);
  for (const name of [
    'Wedding, age 25, 25% along the life line',
    'New firm, age 39–40, 40% along the life line',
    'Foretold, age 110, After the scale ends at 100',
    'Family house, Dated before the birth date',
  ]) {
    await expect(button(page, name)).toBeAttached();
  }

  const wedding = (await wholePhotoMap(page, portrait))({x: 0.5, y: 0.35});
  await page.touchscreen.tap(wedding.x + 22, wedding.y);
  await expect(shown(page, 'In Madurai.')).toBeVisible();

  await drag(
    page,
    await centreOf(marker(page, 80)),
    await centreOf(marker(page, 40)),
  );
  await expect(shown(page, 'Age 40 · 2020').last()).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'New firm 2020'}).first(),
  ).toBeInViewport();
  await button(page, 'A year later').click();
  await button(page, 'Add an event at age 41').click();
  await expect(field(page, 'Year')).toHaveValue('2021');
  await goBack(page);

  const onLine = await centreOf(marker(page, 70));
  await expect.poll(() => colorAt(page, onLine)).toBe('life line');
  await radio(page, 'Heart').click();
  await expect(markers(page)).toHaveCount(0);
});
