import {firstHalf, heic, jpeg, pdf} from '../__tests__/support/photos';
import {addIntakeLink} from './support/seed';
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

const file = (name, buffer) => ({
  name,
  buffer,
  mimeType: 'application/octet-stream',
});
const results = page => page.locator('.result');

async function clientsBrowser(browser, watch, url) {
  const page = await browser.newPage();
  watch(page);
  await page.goto(url);
  return page;
}

async function createLink(page, maxImages, displayName = 'Pandit Sharma') {
  await button(page, 'Send intake link').click();
  await field(page, 'Display name').fill(displayName);
  await field(page, 'Maximum images').fill(String(maxImages));
  await button(page, 'Create link').click();
  return shown(page, /\/i\/[\w-]{21}$/).innerText();
}

test('check 7: the third upload to a link for two is refused, and the inbox shows two', async ({
  page,
  browser,
  watch,
  account,
  openRecord,
}) => {
  await account.addClient({name: 'Asha'});
  await openRecord('Asha');
  const displayName = '<img src=x onerror=alert(1)>';
  const client = await clientsBrowser(
    browser,
    watch,
    await createLink(page, 2, displayName),
  );
  await expect(client.getByRole('heading', {level: 1})).toHaveText(displayName);
  await expect(client.locator('body')).not.toContainText('Asha');
  await client
    .getByLabel('Add left hand photos')
    .setInputFiles([file('a.jpg', await jpeg()), file('b.HEIC', heic())]);
  await client
    .getByLabel('Add right hand photos')
    .setInputFiles(file('c.jpg', await jpeg()));
  await expect(client.getByText(/1 photo too many/)).toBeInViewport();
  await button(client, 'Send photos').click();
  await expect(results(client)).toHaveText([
    'Sent',
    'Sent',
    'Upload limit reached',
  ]);
  await expect(client.getByText('2 photos sent, 1 not sent.')).toBeInViewport();
  await client.reload();
  await expect(client.getByText('Upload limit reached')).toBeVisible();
  await client.close();

  await page.goto(new URL('/', page.url()).href);
  await openClient(page, '2 new in inbox');
  await button(page, 'Open inbox').click();
  await expect(button(page, 'Accept')).toHaveCount(2);
  await radio(page, 'Right').first().click();
  await button(page, 'Accept').first().click();
  await expect(button(page, 'Accept')).toHaveCount(1);
  await button(page, 'Reject').click();
  await button(page, 'Reject photo').click();
  await expect(shown(page, /No photos are waiting/)).toBeVisible();
  await goBack(page);
  await expect(button(page, /^Right hand/)).toHaveCount(1);
  expect(
    (await account.rows('image')).map(({fields}) => fields.source),
  ).toEqual(['intake']);
});

test('check 8: a revoked link shows that it has expired', async ({
  page,
  browser,
  watch,
  account,
  openRecord,
}) => {
  await account.addClient({name: 'Asha'});
  await openRecord('Asha');
  const url = await createLink(page, 6);
  await button(page, 'Revoke').click();
  await button(page, 'Revoke link').click();
  await expect(shown(page, url)).toHaveCount(0);
  const client = await clientsBrowser(browser, watch, url);
  await expect(client.getByText('This link has expired')).toBeVisible();
  await client.close();
});

test('bad files and a lost reply use no slot and stop no other photo', async ({
  page,
  account,
}) => {
  const clientId = await account.addClient();
  const {url} = await addIntakeLink(account, clientId, 2);
  const reply = await page.goto(url);
  expect((await reply.body()).length).toBeLessThan(50_000);
  const photo = await jpeg();
  await page.route(
    '**/images',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await page
    .getByLabel('Add left hand photos')
    .setInputFiles([
      file('first', photo),
      file('hand.jpg', pdf()),
      file('cut.jpg', firstHalf(photo)),
      file('last.JPG', photo),
    ]);
  await button(page, 'Send photos').click();
  await expect(results(page)).toHaveText([
    /Not sent/,
    /JPEG, PNG or HEIC/,
    /incomplete/,
    'Sent',
  ]);
  await button(page, 'Try again').click();
  await expect(results(page).first()).toHaveText('Sent');
  expect(await account.rows('submission')).toHaveLength(2);
});
