import {expect, type Locator, type Page} from '@playwright/test';
import type {Size} from '../../rules/geometry';
import type {PhotoPoint} from '../../rules/records';

type Spot = {x: number; y: number};

export const canvases = (page: Page) =>
  page
    .locator('[role=img][aria-busy=false]:has(canvas)')
    .filter({visible: true});

/** Opens a screen by its address, as a reload does, and waits for its photo. */
export async function openCanvas(page: Page, route: string) {
  await page.goto(new URL(`/?/${route}`, page.url()).href);
  await expect(canvases(page).first()).toBeVisible();
}

const nextFrames = (page: Page) =>
  page.evaluate(
    'new Promise(done => requestAnimationFrame(() => setTimeout(() => requestAnimationFrame(() => setTimeout(done)))))',
  );

/** Where an element is, once the layout has come to rest. */
export async function boxOf(element: Locator) {
  let last = null;
  for (;;) {
    await nextFrames(element.page());
    const box = await element.boundingBox();
    if (box && JSON.stringify(box) === last) {
      return box;
    }
    last = JSON.stringify(box);
  }
}

export async function centreOf(element: Locator): Promise<Spot> {
  const {x, y, width, height} = await boxOf(element);
  return {x: x + width / 2, y: y + height / 2};
}

/** Maps places on the photo to the screen, while the whole photo is shown. */
export async function wholePhotoMap(page: Page, photo: Size) {
  const frame = await boxOf(canvases(page));
  const scale = Math.min(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  return Object.assign(
    ({x, y}: PhotoPoint): Spot => ({
      x: frame.x + frame.width / 2 + (x - 0.5) * photo.width * scale,
      y: frame.y + frame.height / 2 + (y - 0.5) * photo.height * scale,
    }),
    {scale},
  );
}

export async function tapPhoto(page: Page, photo: Size, points: PhotoPoint[]) {
  for (const point of points) {
    const {x, y} = (await wholePhotoMap(page, photo))(point);
    await page.touchscreen.tap(x, y);
  }
}

export async function drag(page: Page, from: Spot, to: Spot) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, {steps: 6});
  await page.mouse.up();
}

/** Spreads two fingers from `from` to `to` screen points apart. */
export async function pinch(
  page: Page,
  {x, y}: Spot,
  from: number,
  to: number,
) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', span: number) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map(side => ({
        id: side + 1,
        x: x + (side * span) / 2,
        y,
      })),
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', from + ((to - from) * step) / 10);
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export const markers = (page: Page) =>
  page.getByRole('img', {name: /^Age \d+, /});

export const marker = (page: Page, age: number, line = '') =>
  page.getByRole('img', {name: new RegExp(`^Age ${age}, .*${line}`)});

export const toggle = (page: Page, name: string) =>
  page.getByRole('switch', {name, exact: true});
