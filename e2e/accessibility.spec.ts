import {drawPalm, palmWidth, tracedPoints} from '../demo/drawnPalm';
import {audit} from './support/audit';
import {addIntakeLink} from './support/seed';
import {button, expect, field, radio, test} from './support/test';

const longName =
  'திருவேங்கடசுப்பிரமணியன் वेंकटनरसिंहराजुवारिपेटा Wolfeschlegelsteinhausen';
const longNote = 'हस्तरेखा पर चर्चा हुई। கைரேகை பற்றி பேசினோம். '.repeat(12);
const drawing = {hand: 'right', skin: '#b57a55', cloth: '#26414f', fate: 1};

/** A record that is as hard on layouts as real ones get. */
async function awkwardRecord(product, account) {
  const photo = await drawPalm(drawing);
  await account.call('PUT', '/me', {displayName: longName});
  await account.addClient();
  const clientId = await account.addClient({
    name: longName,
    phone: '+91 98765 43210 123',
    contextNotes: longNote,
    birthDate: '1980',
    dominantHand: 'right',
  });
  const imageIds = [];
  for (const [year, hand] of [
    [2018, 'right'],
    [2024, 'right'],
    [2024, 'unknown'],
  ]) {
    const palmImageId = await account.addImage(
      {
        clientId,
        hand,
        takenAt: `${year}-09-28T10:00:00Z`,
        notes: longNote,
        reference: palmWidth(drawing),
      },
      photo,
    );
    await account.addLine({
      palmImageId,
      lineType: 'life',
      points: tracedPoints('life', drawing),
      timelineEnabled: true,
    });
    await account.addLine({
      palmImageId,
      label: longName.slice(0, 40),
      points: tracedPoints('fate', drawing),
    });
    imageIds.push(palmImageId);
  }
  const eventId = await account.addEvent({
    clientId,
    type: 'birth_of_child',
    title: longName,
    note: longNote,
    date: '2019-09-01',
    datePrecision: 'month',
    ageAtEvent: 39,
  });
  await account.call('PUT', `/clients/${clientId}/contribute`, {enabled: true});

  const link = await addIntakeLink(account, clientId, 6);
  const upload = new FormData();
  upload.set('hand', 'left');
  upload.set('file', new Blob([photo]), 'hand.jpg');
  expect(
    (
      await fetch(`${product.url}/i/${link.token}/images`, {
        method: 'POST',
        body: upload,
      })
    ).ok,
  ).toBe(true);
  return {clientId, eventId, imageId: imageIds[1], link};
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`at 320 px, ${colorScheme}`, () => {
    test.use({colorScheme, viewport: {width: 320, height: 640}});

    test('every screen is accessible, fits, and has targets for a thumb', async ({
      page,
      product,
      account,
      openApp,
    }, info) => {
      test.slow();
      const {clientId, eventId, imageId, link} = await awkwardRecord(
        product,
        account,
      );
      async function check(screen, sign) {
        await expect(sign.filter({visible: true}).first()).toBeVisible();
        await audit(page, screen);
        await page.screenshot({path: info.outputPath(`${screen}.png`)});
      }
      async function visit(screen, path, sign) {
        await page.goto(`${product.url}/?/${path}`);
        await check(screen, sign);
      }

      await visit('Sign In', 'sign-in', field(page, 'E-mail'));
      await field(page, 'E-mail').fill(
        'a-rather-long-address-for-a-small-screen@example.com',
      );
      await button(page, 'Send code').click();
      await check('Code', field(page, 'Code'));
      await openApp();
      await check('Client List', page.getByText('1 new in inbox'));

      await visit(
        'Timeline',
        `client/${clientId}`,
        button(page, 'Jump to latest'),
      );
      await button(page, 'Jump to latest').click();
      await check('Timeline entries', button(page, /^Unknown hand/));
      await visit('Images', `client/${clientId}/images`, button(page, 'Left'));
      await button(page, 'Add palm image').click();
      await check('Add palm image', page.getByRole('dialog'));
      await visit(
        'Client Edit',
        `edit-client/${clientId}`,
        field(page, 'Name'),
      );
      await visit(
        'Life Event Edit',
        `event/${clientId}/${eventId}`,
        field(page, 'Title'),
      );
      await button(page, 'Pick date').click();
      await check('Date wheels', page.getByRole('dialog'));
      await visit('Camera', 'capture', button(page, 'Take photo'));
      await visit('Viewer', `palm/${imageId}`, button(page, 'Edit life line'));
      await button(page, 'Edit life line').click();
      await check('Measure', radio(page, 'Ages'));
      await radio(page, 'Ages').click();
      await check('Ages', field(page, 'Interval'));
      await visit(
        'Compare',
        `compare/${clientId}`,
        page.getByText('Line lengths'),
      );
      await visit('Move', `move/${imageId}`, page.getByText('Details needed'));
      await visit(
        'Intake links',
        `links/${clientId}`,
        page.getByRole('button', {name: /Revoke/}),
      );
      await visit(
        'Inbox',
        `inbox/${clientId}`,
        page.getByRole('button', {name: /Accept/}),
      );
      await visit('Community', 'community', button(page, /hand.*line/i));
      await button(page, /hand.*line/i)
        .first()
        .click();
      await check('Pool item', page.getByText(/of palm width/));
      await visit('Settings', 'settings', field(page, 'Display name'));
      await visit('Uploads', 'uploads', button(page, 'Retry all'));
      await visit(
        'Recovered',
        'recovered',
        page.getByRole('heading', {name: /Recovered/}),
      );
      await visit(
        'Delete account',
        'delete-account',
        page.getByRole('textbox'),
      );
      await page.goto(link.url);
      await check('Intake page', page.getByText(longName));
    });
  });
}
