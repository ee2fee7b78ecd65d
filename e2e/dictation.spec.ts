import {sentenceFile} from '../__tests__/support/speech';
import {launchOptions} from '../scripts/support/browser';
import {button, expect, field, shown, test} from './support/test';

test.use({
  launchOptions: launchOptions([
    `--use-file-for-fake-audio-capture=${sentenceFile}`,
  ]),
});

// The file repeats, so this holds the whole sentence wherever recording starts.
const SPEAKING_MILLISECONDS = 9000;
const heard = 'started a new job';

async function speak(page) {
  await button(page, 'Dictate in English').click();
  await expect(shown(page, /^Recording/)).toBeVisible();
  await page.waitForTimeout(SPEAKING_MILLISECONDS);
}

test.beforeEach(async ({page, openApp}) => {
  await openApp();
  await button(page, 'New client').click();
});

test('check 11: speech goes in at the cursor, and typing meanwhile is kept', async ({
  page,
}) => {
  const notes = field(page, 'Context notes');
  await notes.fill('Before. After.');
  await speak(page);
  await notes.press('End');
  await notes.pressSequentially(' Typed.');
  await notes.press('Home');
  for (let step = 0; step < 'Before.'.length; step++) {
    await notes.press('ArrowRight');
  }
  await button(page, 'Stop dictation').click();
  await expect(notes).toHaveValue(
    new RegExp(`^Before\\. .*${heard}.* After\\. Typed\\.$`, 'i'),
  );
});

test('a failure keeps the note and the recording, for another try', async ({
  page,
}) => {
  const notes = field(page, 'Context notes');
  await notes.fill('Kept.');
  await speak(page);
  await page.context().setOffline(true);
  await button(page, 'Stop dictation').click();
  await expect(shown(page, "Couldn't transcribe, try again")).toBeVisible();
  await expect(notes).toHaveValue('Kept.');
  await expect(page.getByRole('tooltip')).toHaveText(
    'Dictation needs a connection.',
  );
  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(notes).toHaveValue(new RegExp(`^Kept\\. .*${heard}`, 'i'));
});

test('saving while recording waits for the words', async ({page, account}) => {
  await speak(page);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await account.rows('client'))[0]?.fields.contextNotes)
    .toMatch(new RegExp(heard, 'i'));
});

test('with access denied the mic is disabled and says why', async ({page}) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await expect(page.getByRole('tooltip')).toContainText(
    'Microphone access is off',
  );
  await expect(button(page, /^Dictate/)).toBeDisabled();
});
