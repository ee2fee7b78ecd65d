import {boxOf, canvases, openCanvas} from './support/canvas';
import {addPalm, colorAt, places} from './support/palms';
import {morningOf} from './support/seed';
import {
  button,
  expect,
  field,
  goBack,
  radio,
  shown,
  test,
} from './support/test';

const line = (top: number) => ({
  points: places([0.5, top], [0.5, 0.8]),
  timelineEnabled: true,
});

/** Three visits, with an event before, between and after them. */
async function addThreeVisits(account) {
  const clientId = await account.addClient({
    name: 'Asha Rao',
    birthDate: '1990-01-01',
  });
  const event = (title, date) => account.addEvent({clientId, title, date});
  await event('Graduated', '2012-05-01');
  const wedding = await event('Wedding', '2020-05-01');
  await event('Moved', '2025-05-01');
  await addPalm(
    account,
    {clientId, takenAt: morningOf('2018-01-10')},
    line(0.425),
  );
  await addPalm(account, {
    clientId,
    takenAt: morningOf('2021-01-10'),
    hand: 'left',
    reference: null,
  });
  // The same palm, photographed from half the distance.
  const reference = places([0.1, 0.9], [0.9, 0.9]);
  const now = await addPalm(
    account,
    {clientId, takenAt: morningOf('2023-01-10'), reference},
    line(0.14),
  );
  return {clientId, now, wedding};
}

test('the viewer lists the events around its photo and steps through that hand', async ({
  page,
  account,
  openPalm,
}) => {
  const {now} = await addThreeVisits(account);
  await openPalm(now);
  const group = name => page.getByRole('group', {name}).getByRole('button');
  await expect(group('Just before')).toContainText(['Graduated', 'Wedding']);
  await expect(group('Just after')).toContainText(['Moved']);
  await expect(button(page, 'Next photo of this hand')).toBeDisabled();

  await button(page, 'Previous photo of this hand').click();
  await expect(canvases(page)).toHaveAccessibleName('Right hand, 10 Jan 2018');
  await expect(group('Just after')).toContainText(['Wedding', 'Moved']);
  await expect(button(page, 'Previous photo of this hand')).toBeDisabled();
});

test('an event given to the viewer is highlighted and read out', async ({
  page,
  account,
  openApp,
}) => {
  const {now, wedding} = await addThreeVisits(account);
  await openApp();
  await openCanvas(page, `palm/${now}?eventId=${wedding}`);
  await expect(button(page, 'Edit event')).toBeVisible();
  await expect(
    page.getByText('30% along the life line', {exact: true}),
  ).toBeVisible();
});

test('notes, hand and a guessed date are edited in place, and nothing typed is lost', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(account, {
    takenAt: morningOf('2024-06-01'),
    dateGuessed: true,
  });
  const saved = async () => (await account.rows('image'))[0];
  await openPalm(imageId);
  await expect(shown(page, '1 Jun 2024 (guessed)')).toBeVisible();
  await radio(page, 'Left').click();
  await page.getByRole('button', {name: /Date guessed/}).click();
  await field(page, 'Day').fill('31');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('That month has 30 days.');
  await field(page, 'Month').fill('12');
  await field(page, 'Year').fill('2019');
  await button(page, 'Save').click();
  await expect(canvases(page)).toHaveAccessibleName('Left hand, 31 Dec 2019');

  await field(page, 'Notes').fill('An island');
  await expect.poll(async () => (await saved()).fields.notes).toBe('An island');
  await field(page, 'Notes').fill('An island at 35');
  await goBack(page);
  await expect.poll(saved).toMatchObject({
    fields: {
      notes: 'An island at 35',
      hand: 'left',
      takenAt: morningOf('2019-12-31'),
      dateGuessed: false,
    },
    conflicts: [],
  });
});

test('lines and the photo are deleted after a question', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(account, {}, line(0.2));
  await openPalm(imageId);
  await button(page, 'Delete life line').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No lines measured yet.')).toBeVisible();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Quick capture')).toBeVisible();
  expect(await account.rows('image')).toEqual([]);
});

test('Compare shows then and now at one scale, with linked zoom, lengths and events', async ({
  page,
  account,
  openPalm,
}) => {
  const {now} = await addThreeVisits(account);
  await openPalm(now);
  await button(page, 'Compare').click();
  await expect(canvases(page)).toHaveCount(2);
  await expect(radio(page, 'Then and now')).toBeChecked();
  await expect(page.getByRole('row').last().getByRole('cell')).toHaveText([
    '100%',
    '110%',
    '+10.0',
  ]);
  await expect(shown(page, /^(Graduated|Wedding|Moved)$/)).toHaveText([
    'Wedding',
  ]);

  const panes = [
    await boxOf(canvases(page).first()),
    await boxOf(canvases(page).last()),
  ];
  const seen = (dx: number, dy = 0) =>
    Promise.all(
      panes.map(({x, y, width, height}) =>
        colorAt(page, {x: x + width / 2 + dx, y: y + height / 2 + dy}),
      ),
    );
  await expect.poll(() => seen(0)).toEqual(['life line', 'life line']);
  await page.getByRole('checkbox', {name: 'Lines'}).click();
  await expect.poll(() => seen(0)).toEqual(['crease', 'crease']);
  // The lines are 100% and 110% of a palm that is 143 points wide in both panes.
  await expect.poll(() => seen(0, -84)).toEqual(['crease', 'crease']);
  await expect.poll(() => seen(0, -104)).toEqual(['skin', 'skin']);
  await page.mouse.move(
    panes[0].x + panes[0].width / 2,
    panes[0].y + panes[0].height / 2,
  );
  await page.mouse.wheel(0, -400);
  await expect.poll(() => seen(0, -104)).toEqual(['crease', 'crease']);

  await radio(page, 'Left and right').click();
  await expect(canvases(page).first()).toHaveAccessibleName(
    'Left hand, 10 Jan 2021',
  );
  await expect(shown(page, /^Set the palm width on both photos/)).toBeVisible();
  await page.getByRole('button', {name: /^Second photo/}).click();
  await button(page, 'Right hand, 10 Jan 2018').click();
  await expect(canvases(page).last()).toHaveAccessibleName(
    'Right hand, 10 Jan 2018',
  );
});

test('a browser without WebGL says what to turn on, and the way back stays', async ({
  page,
  account,
  openRecord,
}) => {
  const clientId = await account.addClient({name: 'Asha'});
  await addPalm(account, {clientId});
  await page.addInitScript(`
    const getContext = HTMLCanvasElement.prototype.getContext;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };`);
  await openRecord('Asha');
  await button(page, /^Right hand/).click();
  await expect(
    shown(page, /needs WebGL\. Turn on hardware acceleration/),
  ).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Add event')).toBeVisible();
});
