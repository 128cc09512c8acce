import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** A document without the app. `about:blank` has another origin, so it would end the renderer process. */
export const EMPTY_PAGE_PATH = '/healthz';

/** Runs in the page. Every frame of an animation would be composited in software. */
function shortenAnimations() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('* { animation-duration: 1ms !important; }');
  document.adoptedStyleSheets = [styleSheet];
}

/** Opens `EMPTY_PAGE_PATH` in a new browser context. */
export async function createPage(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext(options);
  await context.addInitScript(shortenAnimations);
  const page = await context.newPage();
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
