import type {Page} from '@playwright/test';
import {button} from './test';

/** Presses the button that opens the library, and picks these files by name. Their type is not given. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Record<string, Buffer>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}
