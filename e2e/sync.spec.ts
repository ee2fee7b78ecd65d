import type {Page} from '@playwright/test';
import {jpeg} from '../__tests__/support/photos';
import {chooseFiles} from './support/chooseFiles';
import {addFace} from './support/seed';
import {
  button,
  expect,
  field,
  goBack,
  openClient,
  shown,
  test,
} from './support/test';

/** Once the service worker has the app, it starts without a network. */
async function goOffline(page: Page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
}
const reconnect = (page: Page) => page.context().setOffline(false);

async function addEvent(page: Page, title: string) {
  await button(page, 'Add event').first().click();
  await field(page, 'Title').fill(title);
  await field(page, 'Year').fill('2015');
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`^${title},`))).toBeVisible();
}

async function writeNotes(page: Page, notes: string) {
  await button(page, 'Edit').click();
  await field(page, 'Context notes').fill(notes);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
}

const loadedPhotos = (page: Page) =>
  page.evaluate(
    () =>
      [...document.images].filter(
        ({src, naturalWidth}) => src.startsWith('blob:') && naturalWidth > 0,
      ).length,
  );

test('check 10: an image and an event saved offline survive a cold start, then sync', async ({
  page,
  account,
  openRecord,
  otherDevice,
}) => {
  await account.addClient({name: 'Asha'});
  await openRecord('Asha');
  await goOffline(page);

  await button(page, 'Add palm image').first().click();
  await chooseFiles(page, 'Library', {'palm.jpg': await jpeg()});
  await expect(shown(page, 'uploading')).toBeVisible();
  await addEvent(page, 'Wedding');

  await page.reload();
  await expect(shown(page, 'uploading')).toBeVisible();
  await expect(button(page, /^Wedding,/)).toBeVisible();
  await expect.poll(() => loadedPhotos(page)).toBeGreaterThan(0);
  expect(await account.rows('image')).toEqual([]);

  await reconnect(page);
  await expect(shown(page, /^(uploading|local)$/)).toHaveCount(0);
  expect(await account.rows('image')).toHaveLength(1);
  expect(await account.rows('event')).toHaveLength(1);

  const other = await otherDevice();
  await openClient(other, 'Asha');
  await expect(button(other, /^Wedding,/)).toHaveAccessibleName(
    /Sometime in 2015/,
  );
});

test('when two browsers change the same note, both texts survive', async ({
  page,
  account,
  openApp,
  otherDevice,
}) => {
  await account.addClient({name: 'Asha'});
  await openApp();
  const other = await otherDevice();
  await openClient(page, 'Asha');
  await openClient(other, 'Asha');
  await goOffline(other);
  const notes = async () =>
    (await account.rows('client'))[0].fields.contextNotes;

  await writeNotes(page, 'Asks about travel');
  await expect.poll(notes).toBe('Asks about travel');
  await writeNotes(other, 'Asks about work');
  await reconnect(other);
  await expect(shown(other, 'Another version')).toBeVisible();
  await expect(shown(other, 'Asks about travel')).toBeVisible();

  await button(other, 'Keep both').click();
  await expect.poll(notes).toBe('Asks about work\n\nAsks about travel');
  await page.reload();
  await expect(
    shown(page, /Asks about work\s+Asks about travel/),
  ).toBeVisible();
  await expect(shown(page, 'Another version')).toHaveCount(0);
});

test('a new browser restores everything, is usable meanwhile, and resumes after a reload', async ({
  page,
  account,
  openApp,
}) => {
  for (let count = 0; count < 30; count++) {
    // Long notes make short pages.
    await account.addClient({
      name: `Early ${count}`,
      contextNotes: 'x'.repeat(100_000),
    });
  }
  await addFace(account, await account.addClient({name: 'Latest'}));

  const context = page.context();
  await context.route(/after=[1-9]/, () => {});
  await openApp();
  await expect(shown(page, /Restoring your records… \d+%/)).toBeVisible();
  await field(page, 'Search').fill('Early 17');
  await expect(page.getByRole('button', {name: /Last visit/})).toHaveCount(1);

  await context.route(/after=/, route =>
    route.request().url().endsWith('after=0')
      ? route.abort()
      : route.continue(),
  );
  await page.reload();
  await expect(shown(page, 'Latest')).toBeVisible();
  await expect(shown(page, /Restoring/)).toHaveCount(0);
  await expect.poll(() => loadedPhotos(page)).toBe(1);
});

test('a deleted client stays deleted, and the offline edit is under Recovered', async ({
  page,
  account,
  openApp,
  otherDevice,
}) => {
  await account.addClient({name: 'Asha'});
  await openApp();
  const other = await otherDevice();
  await openClient(other, 'Asha');
  await goOffline(other);
  await button(other, 'Delete client').click();
  await expect(shown(other, /Deleting needs a connection/)).toBeVisible();
  await button(other, 'OK').click();
  await writeNotes(other, 'Written on the train');
  await goBack(other);

  await openClient(page, 'Asha');
  await button(page, 'Delete client').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /No clients yet/)).toBeVisible();

  await reconnect(other);
  await button(other, 'Recovered').click();
  await expect(shown(other, 'Written on the train')).toBeVisible();
  expect(await account.rows('client')).toEqual([]);

  await button(other, 'Save as new draft').click();
  await expect
    .poll(() => account.rows('client'))
    .toMatchObject([
      {fields: {name: 'Asha', contextNotes: 'Written on the train'}},
    ]);
});

test('three offline events sync after the sign-in is refused and renewed', async ({
  page,
  product,
  email,
  account,
  openRecord,
}) => {
  await account.addClient({name: 'Asha'});
  await openRecord('Asha');
  await goOffline(page);
  for (const title of ['One', 'Two', 'Three']) {
    await addEvent(page, title);
  }
  await goBack(page);
  const {refreshToken} = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('palmistry-sign-in')),
  );
  await account.call('POST', '/auth/sign-out', {refreshToken});

  await reconnect(page);
  await button(page, 'Sign in again').click();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  const code = await product.codeFor(email, () =>
    button(page, 'Send code').click(),
  );
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Quick capture')).toBeVisible();
  await expect.poll(() => account.rows('event')).toHaveLength(3);
});

test('a second tab says why it waits, and opens once the first has closed', async ({
  page,
  product,
  account,
  openApp,
  watch,
}) => {
  await account.addClient({name: 'Asha'});
  await openApp();
  const second = await page.context().newPage();
  watch(second);
  await second.goto(product.url);
  await expect(shown(second, /open in another tab/)).toBeVisible();
  await page.close();
  await expect(shown(second, 'Asha')).toBeVisible();
});

test('signing out leaves nothing of the account in the browser', async ({
  page,
  account,
  openApp,
}) => {
  const clientId = await account.addClient({name: 'Unmistakable'});
  await account.addImage({clientId}, await jpeg());
  await openApp();
  await expect.poll(() => loadedPhotos(page)).toBe(1);
  const storedFiles = () =>
    page.evaluate(async () => {
      const texts = [JSON.stringify(localStorage)];
      for (
        const folders = [await navigator.storage.getDirectory()];
        folders.length > 0;
      ) {
        for await (const entry of folders.pop().values()) {
          if (entry.kind === 'directory') {
            folders.push(entry);
          } else {
            texts.push(entry.name + (await (await entry.getFile()).text()));
          }
        }
      }
      return ['Unmistakable', '-thumb.jpg', 'refreshToken'].filter(secret =>
        texts.join().includes(secret),
      );
    });
  await expect.poll(() => storedFiles().catch(() => [])).toHaveLength(3);

  await page.getByLabel('Settings', {exact: true}).click();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await storedFiles()).toEqual([]);
});
