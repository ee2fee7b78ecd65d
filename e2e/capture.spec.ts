import {jpeg} from '../__tests__/support/photos';
import {chooseFiles} from './support/chooseFiles';
import {button, expect, radio, shown, test} from './support/test';

test('check 2: quick capture saves a draft with one unknown-hand image', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await page.context().setOffline(true);
  await button(page, 'Quick capture').click();
  await button(page, 'Take photo').click();
  await button(page, 'Done').click();

  await expect(shown(page, 'Untitled')).toHaveCount(1);
  await expect(shown(page, 'Details needed')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => account.rows('image'))
    .toMatchObject([
      {fields: {hand: 'unknown', source: 'camera', dateGuessed: false}},
    ]);
  expect(await account.rows('client')).toMatchObject([
    {fields: {isDraft: true}},
  ]);
});

test('the other hand and the details go to the same client', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await button(page, 'Quick capture').click();
  await button(page, 'Take photo').click();
  await radio(page, 'Left').click();
  await button(page, 'Other hand').click();
  await button(page, 'Take photo').click();
  await button(page, 'Add details').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Asha Rao');
  await button(page, 'Save').click();

  await expect
    .poll(async () =>
      (await account.rows('image')).map(({fields}) => fields.hand).sort(),
    )
    .toEqual(['left', 'right']);
  await expect
    .poll(() => account.rows('client'))
    .toMatchObject([{fields: {name: 'Asha Rao', isDraft: false}}]);
});

test('leaving the camera turns it off', async ({page, openApp}) => {
  await openApp();
  await button(page, 'Quick capture').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle(video => video.srcObject);
  await page.goBack();
  await expect.poll(() => stream.evaluate(({active}) => active)).toBe(false);
});

test.describe('with the camera refused', () => {
  test.use({permissions: []});

  test('the library still makes a draft', async ({page, account, openApp}) => {
    await openApp();
    await button(page, 'Quick capture').click();
    await expect(shown(page, /Camera access is off/)).toBeVisible();
    await chooseFiles(page, 'Choose from library', {'palm.jpg': await jpeg()});
    await expect(shown(page, 'Saved to a draft client')).toBeVisible();
    await expect
      .poll(() => account.rows('image'))
      .toMatchObject([{fields: {source: 'library'}}]);
  });
});
