import { devices, expect, type Page } from '@playwright/test';
import { PASSWORD, SAMPLE_PROFILE } from '@stylist/server/test/support/sample-inputs';
import { confirmWithPassword, getSignInStatus, waitForMailedCode } from './support/account-screens';
import { downloadFile } from './support/download';
import { interceptOpenedUrls } from './support/external-apps';
import { test } from './support/party-fixtures';

async function submitEmailCode(page: Page, code: string) {
  await page.getByLabel('Confirmation code').fill(code);
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click();
}

test('the language can be changed before sign-in', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: '日本語' }).click();

  await expect(page.getByRole('heading', { name: 'ログイン' })).toBeVisible();
});

for (const path of ['/sign-up', '/settings']) {
  test(`${path} links to the terms of service`, async ({
    server,
    hairdresser,
    openApp,
    openAppAs,
  }) => {
    const page = await (path === '/settings' ? openAppAs(hairdresser, path) : openApp(path));
    const listOpenedUrls = await interceptOpenedUrls(page);

    await page.getByRole('button', { name: 'Terms of service' }).click();

    await expect.poll(listOpenedUrls).toEqual([server.deps.config.legalLinks.termsUrl]);
  });
}

test('changing the password requires the current one', async ({
  server,
  hairdresser,
  openAppAs,
}) => {
  const newPassword = 'another sample passphrase';
  const page = await openAppAs(hairdresser, '/settings');
  const changeButton = page.getByRole('button', { name: 'Change password' });
  await changeButton.click();
  await page.getByLabel('New password').fill(newPassword);

  await page.getByLabel('Current password').fill('incorrect passphrase');
  await changeButton.click();
  await expect(page.getByRole('alert')).toHaveText('That password is incorrect');
  await page.getByLabel('Current password').fill(PASSWORD);
  await changeButton.click();

  await expect(page).toHaveURL('/settings');
  expect(await getSignInStatus(server, hairdresser.email, newPassword)).toBe(200);
});

test('the email is confirmed from the prompt on the Profile tab', async ({
  server,
  hairdresser,
  openAppAs,
}) => {
  const page = await openAppAs(hairdresser, '/profile');

  await page.getByRole('button', { name: 'Confirm your email' }).click();
  await submitEmailCode(page, await waitForMailedCode(server, hairdresser.email));

  await expect(page.getByText('Confirm your email')).toHaveCount(0);
  expect((await hairdresser.get('/me')).body.isEmailConfirmed).toBe(true);
});

test('the email changes with the code sent to the new address', async ({
  server,
  hairdresser,
  openAppAs,
}) => {
  const page = await openAppAs(hairdresser, '/settings');
  await page.getByRole('button', { name: 'Change email' }).click();
  await page.getByLabel('New email').fill('Mihon@Example.com');
  await page.getByLabel('Current password').fill(PASSWORD);

  await page.getByRole('button', { name: 'Send code' }).click();
  await submitEmailCode(page, await waitForMailedCode(server, 'mihon@example.com'));

  await expect(page.getByRole('button', { name: 'Change email' })).toContainText(
    'mihon@example.com',
  );
});

test('a device whose session is ended returns to sign-in', async ({ hairdresser, openAppAs }) => {
  const { userAgent } = devices['iPhone 15'];
  const otherDevice = await openAppAs(hairdresser, '/bookings', { userAgent });
  const page = await openAppAs(hairdresser, '/settings/devices');

  await page.getByRole('button', { name: 'Sign out Safari on iPhone' }).click();
  await confirmWithPassword(page, 'Sign out');

  await expect(otherDevice).toHaveURL('/sign-in');
  await expect(otherDevice.getByText('You were signed out')).toBeVisible();
  await expect(page.getByText('Safari on iPhone')).toHaveCount(0);
});

test('all other sessions can be ended at once', async ({ hairdresser, openAppAs }) => {
  const page = await openAppAs(hairdresser, '/settings');
  await page.getByRole('button', { name: 'Signed-in devices' }).click();

  await page.getByRole('button', { name: 'Sign out all other devices' }).click();
  await confirmWithPassword(page, 'Sign out');

  await expect(page.getByText('You aren’t signed in anywhere else.')).toBeVisible();
  expect((await hairdresser.get('/me')).status).toBe(401);
});

test('the downloaded data contains the résumé', async ({ hairdresser, openAppAs }) => {
  const page = await openAppAs(hairdresser, '/settings');

  const { content } = await downloadFile(page, /^Download my data/);

  expect(JSON.parse(content.toString()).profile.name).toBe(SAMPLE_PROFILE.name);
});
