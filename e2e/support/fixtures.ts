import { fileURLToPath } from 'node:url';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createPool } from '@stylist/server/core/db/database';
import { startWorker } from '@stylist/server/core/jobs/worker';
import { JOBS } from '@stylist/server/server';
import { PASSWORD } from '@stylist/server/test/support/sample-inputs';
import { startTestServer, type TestServer } from '@stylist/server/test/support/test-server';

const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

/** Fills in and submits the sign-in screen, in either language. */
export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await page.getByLabel(/^(Email|メールアドレス)$/).fill(email);
  await page.getByLabel(/^(Password|パスワード)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|ログイン)$/ }).click();
}

interface Fixtures {
  /** The real server and job worker, on an empty database, serving the exported web app. */
  server: TestServer;
  /** Opens `path` in a new browser context, after signing in as `user` on the sign-in screen. */
  openAppAs: (
    user: { email: string },
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async server({}, use) {
    const server = await startTestServer({ config: { webDirectory: WEB_DIRECTORY } });
    const queuePool = createPool(server.databaseUrl, server.deps.log, 3);
    // Cron jobs run only through `server.runCronJobs`, so that real time never affects a test.
    const worker = await startWorker(
      server.deps,
      queuePool,
      JOBS.filter(({ cron }) => !cron),
    );
    await use(server);
    await worker.stop();
    await queuePool.end();
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.origin),

  async openAppAs({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (user, path = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: server.origin, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      await submitSignIn(page, user.email);
      await expect(page).not.toHaveURL(/sign-in/);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
