import { expect, type Page } from '@playwright/test';

export function readLocalStorage(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join());
}

/** Waits until the device has stored each of `storedTexts`, then loads `path` without a network. */
export async function restartOffline(page: Page, path: string, ...storedTexts: string[]) {
  for (const text of storedTexts) await expect.poll(() => readLocalStorage(page)).toContain(text);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  await page.context().setOffline(true);
  await page.goto(path);
}
