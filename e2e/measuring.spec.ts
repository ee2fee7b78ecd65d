import {
  canvases,
  centreOf,
  drag,
  marker,
  markers,
  openCanvas,
  pinch,
  tapPhoto,
  toggle,
  wholePhotoMap,
} from './support/canvas';
import {
  addPalm,
  colorAt,
  creasedPhoto,
  places,
  portrait,
  savedLines,
  upright,
} from './support/palms';
import {
  button,
  expect,
  field,
  goBack,
  radio,
  shown,
  test,
} from './support/test';

const pixels = ([a, b], {width, height}) =>
  Math.hypot((a.x - b.x) * width, (a.y - b.y) * height);

const labelsOf = elements =>
  elements.evaluateAll(all => all.map(each => each.getAttribute('aria-label')));

test('check 5: markers 0 to 80 stand evenly on a saved 2-point line', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(account, {}, {points: upright});
  await openPalm(imageId);
  await button(page, 'Edit life line').click();
  await toggle(page, 'Age timeline').click();
  await field(page, 'Maximum age').fill('80');
  await field(page, 'Interval').fill('20');
  await button(page, 'Save').click();

  await expect(shown(page, 'Ages 0–80 by 20')).toBeVisible();
  expect(await labelsOf(markers(page))).toEqual(
    [0, 20, 40, 60, 80].map(
      age => `Age ${age}, ${age * 1.25}% along the life line`,
    ),
  );
  const onScreen = await wholePhotoMap(page, portrait);
  for (const age of [0, 20, 40, 60, 80]) {
    const {x, y} = onScreen({x: 0.5, y: 0.2 + (0.6 * age) / 80});
    expect((await centreOf(marker(page, age))).y).toBeCloseTo(y, 0);
    await expect.poll(() => colorAt(page, {x: x + 4, y})).toBe('life line');
  }
});

test('check 6: interval 30 with maximum age 25 blocks Save and shows an error', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(account, {}, {points: upright});
  await openPalm(imageId);
  await button(page, 'Edit life line').click();
  await toggle(page, 'Age timeline').click();
  await field(page, 'Maximum age').fill('25');
  await field(page, 'Interval').fill('30');
  await radio(page, 'Line').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Interval must be at most 25.',
  );
  await expect(field(page, 'Interval')).toHaveValue('30');
  expect(await savedLines(account)).toMatchObject([
    {timelineEnabled: false, interval: 10},
  ]);
});

for (const size of [
  {width: 3000, height: 4000},
  {width: 4000, height: 3000},
]) {
  test(`a length is within 0.5% of pixel arithmetic on ${size.width} × ${size.height}`, async ({
    page,
    account,
    openPalm,
    product,
  }) => {
    const width = places([0.2, 0.55], [0.8, 0.45]);
    const line = places([0.3, 0.2], [0.45, 0.8]);
    const clientId = await account.addClient();
    const imageId = await account.addImage(
      {clientId},
      await creasedPhoto(size, line),
    );
    await openPalm(imageId);
    await button(page, 'Measure').click();
    await expect(shown(page, /^1 of 2/)).toBeVisible();
    await tapPhoto(page, size, [...width, line[0]]);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(
      'A line needs at least 2 points.',
    );
    await tapPhoto(page, size, [line[1]]);
    const live = await shown(page, /% of palm width$/).innerText();
    const expected = (100 * pixels(line, size)) / pixels(width, size);
    expect(Math.abs(parseFloat(live) / expected - 1)).toBeLessThan(0.005);

    await button(page, 'Save').click();
    await expect.poll(() => savedLines(account)).toHaveLength(1);
    await product.stop();
    await product.resume();
    await openCanvas(page, `palm/${imageId}`);
    await expect(shown(page, live)).toBeVisible();
    await button(page, 'Measure').click();
    await expect(radio(page, 'Line')).toBeChecked();
    await expect(radio(page, 'Head')).toBeChecked();
  });
}

test('points are dragged, inserted and removed, with undo and redo', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(
    account,
    {},
    {points: places([0.25, 0.3], [0.75, 0.3])},
  );
  await openPalm(imageId);
  await button(page, 'Edit life line').click();
  const length = async () =>
    parseFloat(await shown(page, /% of palm width$/).innerText());
  const lengthIs = percent => expect.poll(length).toBeCloseTo(percent, -0.5);
  await expect(radio(page, 'Line')).toBeChecked();

  await tapPhoto(page, portrait, places([0.5, 0.305]));
  await lengthIs(100);
  const onScreen = await wholePhotoMap(page, portrait);
  await drag(page, onScreen({x: 0.5, y: 0.3}), onScreen({x: 0.5, y: 0.55}));
  await lengthIs(166.7);
  await button(page, 'Remove point').click();
  await lengthIs(100);
  await button(page, 'Undo').click();
  await lengthIs(166.7);
  await button(page, 'Undo').click();
  await lengthIs(100);
  await button(page, 'Redo').click();
  await radio(page, 'Custom').click();
  await field(page, 'Line name').fill('सूर्य रेखा');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit सूर्य रेखा')).toBeVisible();
  await expect
    .poll(async () => (await savedLines(account))[0].points)
    .toHaveLength(3);
});

test('the line stays on its crease through wheel, pinch and pan', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(
    account,
    {},
    {points: upright, timelineEnabled: true, interval: 25},
  );
  await openPalm(imageId);
  let span = 0;
  async function expectOnCrease(growth: number) {
    const [middle, next] = [
      await centreOf(marker(page, 50)),
      await centreOf(marker(page, 75)),
    ];
    expect(next.y - middle.y).toBeGreaterThan(span * growth);
    span = next.y - middle.y;
    const halfCrease = span / 12;
    const across = [-1.6, -0.75, 0, 0.75, 1.6].map(by => ({
      x: middle.x + by * halfCrease,
      y: middle.y + 24,
    }));
    await expect
      .poll(() => Promise.all(across.map(spot => colorAt(page, spot))))
      .toEqual(['skin', 'crease', 'life line', 'crease', 'skin']);
    return middle;
  }

  const middle = await expectOnCrease(0);
  await page.mouse.move(middle.x + 20, middle.y);
  await page.mouse.wheel(0, -400);
  await expect(button(page, 'Whole photo')).toBeVisible();
  await pinch(page, await expectOnCrease(2), 100, 240);
  const before = await expectOnCrease(1.5);
  await drag(page, {x: 40, y: 300}, {x: 100, y: 260});
  expect((await expectOnCrease(0.99)).x).toBeGreaterThan(before.x + 40);

  await toggle(page, 'Contrast').click();
  await expect.poll(() => colorAt(page, {x: 20, y: 300})).toBe('grey');
});

test('unsaved tracing survives a kill, and leaving asks first', async ({
  page,
  account,
  openApp,
}) => {
  const imageId = await addPalm(account, {});
  await openApp();
  await openCanvas(page, `measure/${imageId}`);
  await tapPhoto(page, portrait, upright);
  await radio(page, 'Fate').click();
  await goBack(page);
  await button(page, 'Keep editing').click();

  await page.reload();
  await expect(shown(page, /^1(59|60)[.\d]*% of palm width$/)).toBeVisible();
  await expect(radio(page, 'Fate')).toBeChecked();
  await goBack(page);
  await button(page, 'Discard').click();
  await expect(button(page, 'Quick capture')).toBeVisible();
  await openCanvas(page, `measure/${imageId}`);
  await expect(shown(page, /^Tap along the crease/)).toBeVisible();
});

test('canvases give back their WebGL contexts', async ({
  page,
  account,
  openApp,
}) => {
  const imageId = await addPalm(account, {});
  await openApp();
  await page.addInitScript(`
    window.contexts = new Set();
    const getContext = HTMLCanvasElement.prototype.getContext;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      const context = getContext.call(this, kind, ...rest);
      if (context && kind.startsWith('webgl')) contexts.add(context);
      return context;
    };`);
  await openCanvas(page, `palm/${imageId}`);
  const alive = () =>
    page.evaluate('[...contexts].filter(each => !each.isContextLost()).length');
  for (let visit = 0; visit < 3; visit++) {
    await button(page, 'Measure').click();
    await expect(button(page, 'Save')).toBeVisible();
    await expect(canvases(page)).toBeVisible();
    await expect.poll(alive).toBe(1);
    await goBack(page);
    await expect(button(page, 'Measure')).toBeVisible();
  }
  await goBack(page);
  await expect.poll(alive).toBe(0);
});

test('a tracing on a photo that another device deletes is saved under Recovered', async ({
  page,
  account,
  openPalm,
}) => {
  const imageId = await addPalm(account, {}, {points: upright});
  await openPalm(imageId);
  await button(page, 'Edit life line').click();
  await toggle(page, 'Age timeline').click();
  await account.call('DELETE', `/images/${imageId}`);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(shown(page, /deleted on another device/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'This photo is no longer here.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, /another device deleted/)).toBeVisible();
});
