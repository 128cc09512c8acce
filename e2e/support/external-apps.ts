import type { Page } from '@playwright/test';

export const CLIPBOARD_ACCESS = { permissions: ['clipboard-read', 'clipboard-write'] };

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Makes sharing use the clipboard. Chromium has the Web Share API on some operating systems only. */
export function removeWebShareApi(page: Page) {
  return page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
}

/** Keeps the page from opening links, and returns a function that lists their URLs. */
export async function interceptOpenedUrls(page: Page) {
  const openedUrls = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => {
      urls.push(String(url));
      return null;
    };
    return urls;
  });
  return () => openedUrls.jsonValue();
}
