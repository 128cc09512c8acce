import { expect, type Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@stylist/domain/time/jst';
import { PASSWORD, SAMPLE_PROFILE } from '@stylist/server/test/support/sample-inputs';
import { storeSession, submitSignIn } from './support/fixtures';
import { test } from './support/party-fixtures';

async function submitSignUp(page: Page, role: string, email: string) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign up' }).click();
}

/** Returns everything that a script on the page can read from the browser's storage. */
function readScriptStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
}

test.describe('sign-up', () => {
  test('new staff start at the Salon tab', async ({ openApp }) => {
    const page = await openApp();

    await submitSignUp(page, 'Salon staff', 'mihon@example.com');

    await expect(page).toHaveURL('/salon');
  });

  test('an email that has an account is refused', async ({ hairdresser, openApp }) => {
    const page = await openApp();

    await submitSignUp(page, 'Hairdresser', hairdresser.email.toUpperCase());

    await expect(page.getByRole('alert')).toContainText('This email already has an account.');
  });
});

test.describe('sign-in', () => {
  test('a wrong password is refused', async ({ hairdresser, openApp }) => {
    const page = await openApp();

    await submitSignIn(page, hairdresser.email, 'incorrect passphrase');

    await expect(page.getByRole('alert')).toContainText('The email or password is incorrect.');
  });

  test('an unreachable server is reported, and a retry succeeds', async ({
    server,
    hairdresser,
    openApp,
  }) => {
    const page = await openApp('/profile');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await server.stopListening();

    await submitSignIn(page, hairdresser.email);
    await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");

    await server.resumeListening();
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByText(SAMPLE_PROFILE.intro)).toBeVisible();
  });

  test('a deep link opens afterwards, with its query', async ({ hairdresser, openApp }) => {
    const page = await openApp('/profile/edit?source=link');

    await submitSignIn(page, hairdresser.email);

    await expect(page.getByRole('heading', { name: 'Edit résumé' })).toBeVisible();
    await expect(page).toHaveURL('/profile/edit?source=link');
  });
});

test.describe('session', () => {
  test('it persists across a reload', async ({ hairdresser, openApp }) => {
    const page = await openApp('/applications');
    await submitSignIn(page, hairdresser.email);
    await expect(page).toHaveURL('/applications');

    await page.reload();

    await expect(page.getByText('No applications yet')).toBeVisible();
  });

  test('an expired access token is replaced without losing a write', async ({
    server,
    hairdresser,
    openAppAs,
  }) => {
    const page = await openAppAs(hairdresser, '/profile');
    await page.getByRole('button', { name: 'Edit résumé' }).click();
    await page.getByLabel('Experience').fill('9');

    server.clock.advanceBy(HOUR_MS);
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('9 years')).toBeVisible();
  });

  test('its idle timeout leads to sign-in', async ({ server, hairdresser, openAppAs }) => {
    const page = await openAppAs(hairdresser, '/profile');

    server.clock.advanceBy(91 * DAY_MS);
    await page.reload();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  test('scripts can read neither token', async ({ hairdresser, openApp }) => {
    const page = await openApp('/profile');
    const response = page.waitForResponse('**/auth/sign-in');
    await submitSignIn(page, hairdresser.email);
    const grant = await (await response).json();
    await expect(page.getByText(SAMPLE_PROFILE.intro)).toBeVisible();

    const [refreshCookie] = await page.context().cookies();
    const storage = await readScriptStorage(page);

    expect(grant).not.toHaveProperty('refreshToken');
    expect(storage).not.toContain(refreshCookie.value);
    expect(storage).not.toContain(grant.accessToken);
  });

  test('sign-out wipes the user from the browser', async ({ hairdresser, openApp }) => {
    const page = await openApp('/profile');
    await submitSignIn(page, hairdresser.email);
    await expect(page.getByText(SAMPLE_PROFILE.intro)).toBeVisible();
    expect(await readScriptStorage(page)).toContain(hairdresser.id);

    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page).toHaveURL('/sign-in');
    const storage = await readScriptStorage(page);
    for (const value of [hairdresser.id, hairdresser.email, SAMPLE_PROFILE.name]) {
      expect(storage).not.toContain(value);
    }
    expect(await page.context().cookies()).toEqual([]);
  });
});

test('an unknown route leads back to the home screen', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();

  await page.getByRole('button', { name: 'Go to the home screen' }).click();

  await expect(page).toHaveURL('/sign-in');
});

test('a link opened with an expired session is shown after signing in again', async ({
  server,
  hairdresser,
  openPage,
}) => {
  const page = await openPage();
  await storeSession(page, hairdresser.email);
  await server.pool.query('delete from sessions');

  await page.goto('/settings');
  await submitSignIn(page, hairdresser.email);

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
