import {test as base, expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {openAccount, type Account} from '../../scripts/support/account';
import {signIn} from '../../scripts/support/browser';
import {startProduct, type Product} from '../../scripts/support/product';
import {openCanvas} from './canvas';

type Fixtures = {
  /** The real server, on a folder of this test's own. */
  product: Product;
  email: string;
  /** The same account through the API, for seeding and checking. */
  account: Account;
  /** Signs in on the test's page. Call it after seeding. */
  openApp: () => Promise<void>;
  /** Signs in and opens the record of the client with this name. */
  openRecord: (name: string) => Promise<void>;
  /** Signs in and opens a photo in the viewer. */
  openPalm: (imageId: string) => Promise<void>;
  /** Another device, signed in to this account or another. */
  otherDevice: (email?: string) => Promise<Page>;
  /** Fails the test on a script error, or a request to any other origin, in a page given to it. */
  watch: (page: Page) => void;
};

export const test = base.extend<Fixtures>({
  product: async ({}, provide) => {
    const product = await startProduct();
    await provide(product);
    await product.remove();
  },
  email: ({}, provide) => provide(`${randomUUID().slice(0, 8)}@example.com`),
  account: async ({product, email}, provide) =>
    provide(await openAccount(product, email)),
  watch: async ({product}, provide) => {
    const faults: string[] = [];
    await provide(page => {
      page.on('pageerror', error => faults.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          faults.push(message.text());
        }
      });
      page.context().on('request', request => {
        const {origin, protocol} = new URL(request.url());
        if (protocol !== 'data:' && origin !== product.url) {
          faults.push(`Request to ${origin}`);
        }
      });
    });
    expect(faults).toEqual([]);
  },
  page: async ({page, watch}, provide) => {
    watch(page);
    await provide(page);
  },
  openApp: ({page, product, email}, provide) =>
    provide(() => signIn(page, product, email)),
  openRecord: ({page, openApp}, provide) =>
    provide(async name => {
      await openApp();
      await openClient(page, name);
    }),
  openPalm: ({page, openApp}, provide) =>
    provide(async imageId => {
      await openApp();
      await openCanvas(page, `palm/${imageId}`);
    }),
  otherDevice: async ({browser, product, email, watch}, provide) => {
    const pages: Page[] = [];
    await provide(async (as = email) => {
      const page = await browser.newPage();
      pages.push(page);
      watch(page);
      await signIn(page, product, as);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export {expect};

/** India, and zones far to either side of it, where a day is easily lost or gained. */
export const timeZones = [
  'Asia/Kolkata',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
];

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
export const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});
export const radio = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});
/** Screens further down the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});
export const goBack = (page: Page) => button(page, 'Back').click();
export const openClient = (page: Page, name: string) =>
  page.getByRole('button', {name}).first().click();
