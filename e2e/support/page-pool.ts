import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** A document without the app. `about:blank` has another origin, so it would end the renderer process. */
export const EMPTY_PAGE_PATH = '/healthz';

const ANIMATION_PLAYBACK_RATE = 100;

/** Opens `EMPTY_PAGE_PATH` in a new browser context. */
export async function createPage(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext(options);
  const page = await context.newPage();
  // Every frame of an animation is composited in software.
  const devTools = await context.newCDPSession(page);
  await devTools.send('Animation.setPlaybackRate', { playbackRate: ANIMATION_PLAYBACK_RATE });
  await page.goto(EMPTY_PAGE_PATH);
  return page;
}

async function resetPage(page: Page) {
  const context = page.context();
  await context.setOffline(false);
  await page.goto(EMPTY_PAGE_PATH);
  await Promise.all([
    page.unrouteAll({ behavior: 'ignoreErrors' }),
    page.emulateMedia({ colorScheme: 'light' }),
    page.mouse.move(0, 0),
    page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear())),
    context.clearCookies(),
    context.clearPermissions(),
  ]);
}

/**
 * Keeps pages open between tests, each in a context of its own. A page that has run the app keeps
 * its compiled code, and starts it again in half the CPU time.
 */
export function createPagePool(browser: Browser) {
  const idlePages: Page[] = [];
  return {
    acquirePage: async () => idlePages.pop() ?? createPage(browser),
    async releasePage(page: Page) {
      await resetPage(page);
      idlePages.push(page);
    },
  };
}

export type PagePool = ReturnType<typeof createPagePool>;
