import {chromium} from '@playwright/test';
import sharp from 'sharp';
import {demoEmail, seedDemo} from '../demo/seed';
import {openAccount} from './support/account';
import {launchOptions, phone, signIn} from './support/browser';
import {startProduct} from './support/product';

const SETTLE_MILLISECONDS = 2500;

/** Retakes the README's pictures from the demo's drawn hands. */
async function takeScreenshots() {
  const product = await startProduct();
  const browser = await chromium.launch(launchOptions());
  try {
    await seedDemo(await openAccount(product, demoEmail));
    const page = await browser.newPage({...phone, deviceScaleFactor: 2});
    const press = (name: string) =>
      page.getByRole('button', {name}).first().click();
    async function save(name: string) {
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      await sharp(await page.screenshot())
        .webp({quality: 88})
        .toFile(`screenshots/${name}.webp`);
    }

    await signIn(page, product, demoEmail);
    await press('Asha Rao');
    await save('record');
    await page
      .getByRole('group', {name: /^Visit/})
      .first()
      .evaluate(visit => visit.scrollIntoView());
    await page.getByTestId('timeline').evaluate(list => list.scrollBy(0, -40));
    await save('timeline');
    await press('Last photo, right hand');
    await save('age-timeline');
    await page.goBack();
    await page.emulateMedia({colorScheme: 'dark'});
    await press('Compare');
    await save('compare');
  } finally {
    await browser.close();
    await product.remove();
  }
}

void takeScreenshots();
