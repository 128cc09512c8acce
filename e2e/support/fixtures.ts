import { expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { API_PREFIX } from '@stylist/domain/api';
import { PASSWORD } from '@stylist/server/test/support/sample-inputs';
import { createPage, createPagePool, type PagePool } from './page-pool';
import { test as serverTest } from './server-fixture';

/** Fills in and submits the sign-in screen. */
export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs in through the API and stores what the app would, so that its next start is signed in. */
export function storeSession(page: Page, email: string) {
  return page.evaluate(
    async ({ url, body }) => {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch(url, { method: 'POST', headers, body });
      if (!response.ok) throw new Error(`Sign-in failed with status ${response.status}`);
      const clockOffsetMs = Number(response.headers.get('server-time')) - Date.now();
      localStorage.setItem('app\\clockOffsetMs', String(clockOffsetMs));
      localStorage.setItem('app\\signedInUser', JSON.stringify((await response.json()).user));
    },
    { url: `${API_PREFIX}/auth/sign-in`, body: JSON.stringify({ email, password: PASSWORD }) },
  );
}

interface Fixtures {
  /** Set it for a test that changes a page irreversibly, as `clock.install` and `routeWebSocket` do. */
  requiresNewPages: boolean;
  /** Returns a page with empty storage and no app. An uncaught error in it fails the test. */
  openPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens `path` in a page of `openPage`, signed out. */
  openApp: (path?: string) => Promise<Page>;
  /** Opens `path` in a page of `openPage`, with a new session of `user`. */
  openAppAs: (
    user: { email: string },
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = serverTest.extend<Fixtures, { pagePool: PagePool }>({
  pagePool: [({ browser }, use) => use(createPagePool(browser)), { scope: 'worker' }],

  requiresNewPages: [false, { option: true }],

  async openPage({ browser, pagePool, requiresNewPages, serviceWorkers, viewport }, use, testInfo) {
    const teardowns: (() => Promise<void>)[] = [];
    const uncaughtErrors: Error[] = [];
    const recordError = (error: Error) => uncaughtErrors.push(error);

    await use(async (options = {}) => {
      const { permissions = [], viewport: viewportSize = viewport, ...fixedOptions } = options;
      const isPooled =
        !requiresNewPages && serviceWorkers === 'block' && Object.keys(fixedOptions).length === 0;
      const page = await (isPooled ? pagePool.acquirePage() : createPage(browser, fixedOptions));
      page.on('pageerror', recordError);
      teardowns.push(() => {
        page.off('pageerror', recordError);
        // A reset would replace the screen that the report of a failed test shows.
        const isReusable = isPooled && testInfo.status === 'passed';
        return isReusable ? pagePool.releasePage(page) : page.context().close();
      });
      await page.setViewportSize(viewportSize);
      if (permissions.length > 0) await page.context().grantPermissions(permissions);
      return page;
    });

    for (const tearDown of teardowns.reverse()) await tearDown();
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: ({ openPage }, use) =>
    use(async (path = '/') => {
      const page = await openPage();
      await page.goto(path);
      return page;
    }),

  openAppAs: ({ openPage }, use) =>
    use(async (user, path = '/', options = {}) => {
      const page = await openPage(options);
      await storeSession(page, user.email);
      await Promise.all([page.waitForResponse('**/auth/refresh'), page.goto(path)]);
      return page;
    }),
});
