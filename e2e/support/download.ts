import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Presses the button named `buttonName`, and returns the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
