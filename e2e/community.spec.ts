import {jpeg} from '../__tests__/support/photos';
import {addFace} from './support/seed';
import {button, expect, goBack, radio, shown, test} from './support/test';

const tiles = page => button(page, /hand, \d+ lines? ·/);
const openTab = (page, name) => page.getByRole('tab', {name}).click();
const toggle = page =>
  page.getByRole('switch', {name: 'Contribute palm images'});

async function clientWithThreePalms(account) {
  const photo = await jpeg();
  const clientId = await account.addClient({
    name: 'Asha Rao',
    phone: '9876543210',
  });
  await addFace(account, clientId);
  const reference = [
    {x: 0.3, y: 0.5},
    {x: 0.7, y: 0.5},
  ];
  const palmImageId = await account.addImage(
    {clientId, hand: 'left', reference},
    photo,
  );
  await account.addImage({clientId, hand: 'right'}, photo);
  await account.addImage({clientId, hand: 'right'}, photo);
  await account.addLine({
    palmImageId,
    lineType: 'life',
    points: [
      {x: 0.5, y: 0.2},
      {x: 0.5, y: 0.5},
    ],
  });
  await account.addEvent({
    clientId,
    type: 'marriage',
    title: 'Wedding in Nashik',
    date: '2015-01-01',
    ageAtEvent: 28,
  });
}

/** The pool is read again each time that its tab is opened. */
const expectPool = (page, count) =>
  expect(async () => {
    await openTab(page, 'Clients');
    await openTab(page, 'Community');
    await expect(
      count ? tiles(page) : shown(page, /No palms have been shared/),
    ).toHaveCount(count || 1, {timeout: 3000});
  }).toPass();

test('check 9: a second account sees three nameless palms, then none', async ({
  page,
  account,
  openRecord,
  otherDevice,
}) => {
  await clientWithThreePalms(account);
  await openRecord('Asha Rao');
  await button(page, 'Edit').click();
  await expect(toggle(page)).not.toBeChecked();
  await toggle(page).click();
  await expect(shown(page, '3 photos will be shared.')).toBeVisible();
  await button(page, 'Contribute').click();
  await expect(toggle(page)).toBeChecked();

  const other = await otherDevice('second@example.com');
  await expectPool(other, 3);
  await radio(other, 'Right hand').click();
  await expect(tiles(other)).toHaveCount(2);
  await radio(other, 'All hands').click();
  await radio(other, 'Life').click();
  await expect(tiles(other)).toHaveCount(1);
  await tiles(other).click();
  await expect(shown(other, '100% of palm width')).toBeVisible();
  await expect(shown(other, 'Age 25–29')).toBeVisible();
  await expect(other.locator('body')).not.toContainText(
    /Asha|Nashik|2015|98765/,
  );
  await goBack(other);
  await radio(other, 'All lines').click();

  await toggle(page).click();
  await expectPool(other, 0);
});

test('a photo can be kept out, and Settings counts and withdraws the rest', async ({
  page,
  account,
  openRecord,
}) => {
  await clientWithThreePalms(account);
  await openRecord('Asha Rao');
  await button(page, 'Edit').click();
  await toggle(page).click();
  await page.getByRole('checkbox', {name: /^Left hand/}).click();
  await button(page, 'Contribute').click();
  await expect(toggle(page)).toBeChecked();
  await goBack(page);
  await goBack(page);
  await expectPool(page, 2);

  await openTab(page, 'Settings');
  await expect(shown(page, '2 photos in the pool')).toBeVisible();
  await button(page, 'Withdraw all').click();
  await button(page, 'Withdraw').click();
  await expect(shown(page, '0 photos in the pool')).toBeVisible();
  await expectPool(page, 0);

  await page.context().setOffline(true);
  await expect(
    shown(page, 'Connect to browse the community pool.'),
  ).toBeVisible();
});
