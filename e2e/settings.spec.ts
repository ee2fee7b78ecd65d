import {jpeg} from '../__tests__/support/photos';
import {openAccount} from '../scripts/support/account';
import {button, expect, field, radio, shown, test} from './support/test';

const MARK = 'Zebulon-marked';

/** Whether any file that the site keeps holds the marked text or a JPEG. */
const deviceHoldsData = page =>
  page.evaluate(async mark => {
    const holds = async entry => {
      if (entry.kind === 'file') {
        const text = await (await entry.getFile()).text();
        return (
          text.includes(mark) ||
          text.includes('JFIF') ||
          entry.name.endsWith('.jpg')
        );
      }
      return (
        await Promise.all((await Array.fromAsync(entry.values())).map(holds))
      ).includes(true);
    };
    return (
      (await holds(await navigator.storage.getDirectory())) ||
      JSON.stringify({...localStorage}).includes('Token')
    );
  }, MARK);

test('check 12: deleting the account erases the server and the device', async ({
  page,
  product,
  email,
  account,
  openApp,
}) => {
  const clientId = await account.addClient({name: MARK});
  const imageId = await account.addImage({clientId}, await jpeg());
  await openApp();
  await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  expect(await deviceHoldsData(page)).toBe(true);

  await page.getByRole('tab', {name: 'Settings'}).click();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete account').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await deviceHoldsData(page)).toBe(false);

  await openApp();
  await expect(
    shown(page, 'No clients yet. Capture a hand to start.'),
  ).toBeVisible();
  const fresh = await openAccount(product, email);
  await expect(fresh.call('GET', `/files/${imageId}`)).rejects.toThrow(/404/);
});

test('the display name, timeline defaults and theme survive a restart', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await field(page, 'Display name').fill(' Pandit Sharma ');
  await field(page, 'Maximum age of the scale').fill('८०');
  await button(page, 'Lower interval').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await radio(page, 'Dark').click();
  await page.reload();
  await expect(field(page, 'Maximum age of the scale')).toHaveValue('80');
  await expect(radio(page, 'Dark')).toBeChecked();
  await expect
    .poll(() => account.call('GET', '/me'))
    .toMatchObject({
      displayName: 'Pandit Sharma',
      defaultMaxAge: 80,
      defaultInterval: 9,
    });
});
