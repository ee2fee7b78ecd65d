import {jpeg} from '../__tests__/support/photos';
import {chooseFiles} from './support/chooseFiles';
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

const rows = page => page.getByRole('button', {name: /Last visit/});

test('check 1: a fresh account shows the empty state and no rows', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(
    shown(page, 'No clients yet. Capture a hand to start.'),
  ).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('check 3: a client is found by part of the phone number', async ({
  page,
  account,
  openApp,
}) => {
  await account.addClient({name: 'Śarmā', phone: '098123 45678'});
  await account.addClient({name: 'सोनल'});
  await openApp();
  await button(page, 'New client').click();
  await field(page, 'Name').fill('Asha Rao');
  await field(page, 'Phone').fill('+91 98765 43210');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', {name: 'Timeline'})).toBeVisible();
  await goBack(page);
  await expect(rows(page)).toHaveCount(3);

  for (const [query, found] of [
    ['98765', [/Asha Rao\+91 98765 43210/]],
    ['+91 98123 45678', [/Śarmā/]],
    ['rao asha', [/Asha Rao/]],
    ['९८१२३', [/Śarmā/]],
    ['%', []],
    ['sarma', [/Śarmā/]],
    ['सुनील', []],
  ]) {
    await field(page, 'Search').fill(query);
    await expect(rows(page)).toHaveText(found);
  }
  await button(page, 'Show all clients').click();
  await expect(rows(page)).toHaveCount(3);
});

test('clients are listed by last visit, and a draft says that it needs details', async ({
  page,
  account,
  openApp,
}) => {
  const old = await account.addClient({
    name: 'Old friend',
    createdAt: '2015-01-01T10:00:00Z',
  });
  await account.addClient({createdAt: '2020-01-01T10:00:00Z'});
  await openApp();
  await expect(rows(page)).toHaveText([
    /Untitled.*Details needed/,
    /Old friend/,
  ]);

  await openClient(page, 'Untitled');
  await button(page, 'Add details').click();
  await field(page, 'Phone').fill('(022) 2345-6789');
  await button(page, 'Save').click();
  await expect(button(page, 'Call')).toBeVisible();
  await account.addEvent({clientId: old, date: '2001-01-01'});
  await page.reload();
  await goBack(page);
  await expect(rows(page)).toHaveText([
    /Old friend/,
    /Untitled\(022\) 2345-6789/,
  ]);
  await expect(shown(page, 'Details needed')).toHaveCount(0);
});

test('bad input is named at its field, and nothing typed is lost', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await button(page, 'New client').click();
  await field(page, 'Name').fill('a'.repeat(81));
  await field(page, 'Phone').fill('12345');
  await field(page, 'Context notes').fill('Met at the temple fair');
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Name can have at most 80 characters.'),
  ).toBeVisible();
  await expect(shown(page, 'Phone must have 7 to 15 digits.')).toBeVisible();

  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await page.reload();
  await expect(field(page, 'Context notes')).toHaveValue(
    'Met at the temple fair',
  );

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await button(page, 'New client').click();
  await expect(field(page, 'Context notes')).toHaveValue('');
  expect(await account.rows('client')).toEqual([]);
});

test('a record keeps its face photo, rough age and dominant hand through restarts', async ({
  page,
  product,
  account,
  openApp,
}) => {
  await openApp();
  await button(page, 'New client').click();
  await page.getByRole('button', {name: 'Add face photo'}).click();
  await chooseFiles(page, 'Library', {'face.jpg': await jpeg()});
  await expect(shown(page, 'Change face photo')).toBeVisible();
  await field(page, 'Name').fill('Ravi');
  await field(page, 'Or about how old').fill('about 45');
  const born = await page.evaluate(() => String(new Date().getFullYear() - 45));
  await expect(field(page, 'Year')).toHaveValue(born);
  await radio(page, 'Left').click();
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await account.rows('client'))[0]?.fields)
    .toMatchObject({
      birthDate: born,
      dominantHand: 'left',
      facePhotoKey: expect.any(String),
    });
  await product.stop();
  await product.resume();
  await page.reload();
  await expect(
    shown(page, new RegExp(`born ${born}\\sLeft-handed`)),
  ).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
});

test('a shared phone number points to the other record without blocking', async ({
  page,
  account,
  openApp,
}) => {
  await account.addClient({name: 'Asha Rao', phone: '+91 98123 45678'});
  await openApp();
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'New client').click();
  await field(page, 'Name').fill('Kiran Rao');
  await field(page, 'Phone').fill('098123 45678');
  await button(page, 'Open Asha Rao').click();
  await expect(shown(page, '+91 98123 45678')).toBeVisible();
  await goBack(page);
  await button(page, 'Save').click();
  await expect.poll(() => account.rows('client')).toHaveLength(2);
});

test('an unknown hand is sorted with one tap', async ({
  page,
  account,
  openRecord,
}) => {
  const clientId = await account.addClient({name: 'Asha'});
  await account.addImage({clientId}, await jpeg());
  await openRecord('Asha');
  await page.getByRole('tab', {name: 'Images'}).click();
  await button(page, 'Right').click();
  await expect(button(page, /^Right hand/)).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Unknown hand'})).toHaveCount(
    0,
  );
});

test('a quick-captured photo moves to the returning client, and the draft goes', async ({
  page,
  account,
  openRecord,
}) => {
  const asha = await account.addClient({name: 'Asha'});
  const draft = await account.addClient();
  const palmImageId = await account.addImage(
    {clientId: draft, hand: 'left', notes: 'Island on the head line'},
    await jpeg(),
  );
  await account.addImage({clientId: draft, hand: 'right'}, await jpeg());
  await account.addLine({
    palmImageId,
    points: [
      {x: 0.1, y: 0.1},
      {x: 0.5, y: 0.5},
    ],
  });
  await openRecord('Untitled');
  await button(page, /^Left hand/).click();
  await page.getByRole('button', {name: 'Move to another client'}).click();
  await openClient(page, 'Asha');
  await page.getByRole('switch', {name: /Also move/}).click();
  await button(page, 'Move').click();
  await expect(shown(page, 'Remove the empty draft?')).toBeVisible();
  await button(page, 'Delete').click();

  await expect(button(page, /^Left hand.*1 line/)).toBeVisible();
  await expect(shown(page, 'Island on the head line')).toBeVisible();
  await expect
    .poll(async () => (await account.rows('client')).map(({id}) => id))
    .toEqual([asha]);
  expect(
    (await account.rows('image')).map(({fields}) => fields.clientId),
  ).toEqual([asha, asha]);
});

test('a long list brings in more clients as it is scrolled, and keeps its place', async ({
  page,
  account,
  openApp,
}) => {
  for (let number = 0; number < 60; number++) {
    await account.addClient({
      name: `Client ${number}.`,
      createdAt: `${1950 + number}-01-01T10:00:00Z`,
    });
  }
  await openApp();
  const oldest = page.getByRole('button', {name: 'Client 0.'});
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(oldest).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  await oldest.click();
  await goBack(page);
  await expect(oldest).toBeInViewport();

  await field(page, 'Search').fill('client');
  await expect(page.getByRole('button', {name: 'Client 59.'})).toBeInViewport();
});
