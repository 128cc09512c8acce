import { expect, type Page } from '@playwright/test';
import { signUpUser } from '@stylist/server/test/support/builders';
import { getSignInStatus, waitForMailedCode } from './support/account-screens';
import { test } from './support/party-fixtures';

const NEW_PASSWORD = 'another sample passphrase';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Confirmation code').fill(code);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Reset password' }).click();
}

async function submitFact(page: Page, label: string, value: string) {
  await page.getByLabel(label).fill(value);
  await page.getByRole('button', { name: 'Reset password' }).click();
}

test('the mailed code sets a new password and opens the requested screen', async ({
  openApp,
  server,
}) => {
  const { email } = await signUpUser(server, 'hairdresser');
  const page = await openApp('/bookings');
  await requestCode(page, email);

  await submitCode(page, await waitForMailedCode(server, email));

  await expect(page).toHaveURL('/bookings');
  expect(await getSignInStatus(server, email, NEW_PASSWORD)).toBe(200);
});

test('an unconfirmed hairdresser also needs the birth date on file', async ({
  openApp,
  server,
  hairdresser,
}) => {
  const page = await openApp();
  await requestCode(page, hairdresser.email);
  await submitCode(page, await waitForMailedCode(server, hairdresser.email));

  await submitFact(page, 'Birth date', '1994/4/2');
  await expect(page.getByRole('alert')).toContainText('That doesn’t match what we have on file.');
  await submitFact(page, 'Birth date', '平成6年4月1日');

  await expect(page).toHaveURL('/search');
});

test('unconfirmed staff also need the salon name', async ({ openApp, server, salon }) => {
  const page = await openApp();
  await requestCode(page, salon.staff.email);
  await submitCode(page, await waitForMailedCode(server, salon.staff.email));

  await submitFact(page, 'Salon name', salon.name);

  await expect(page).toHaveURL('/schedule');
});

test('a resent code is accepted', async ({ openApp, server }) => {
  const { email } = await signUpUser(server, 'salon_staff');
  const page = await openApp();
  await requestCode(page, email);
  await waitForMailedCode(server, email);

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('Use the code in the newest email')).toBeVisible();
  await submitCode(page, await waitForMailedCode(server, email, 2));

  await expect(page).toHaveURL('/salon');
});

test('an address without an account leads to the same step', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, 'nobody@example.com');
  await expect(page.getByText('If nobody@example.com has an account')).toBeVisible();

  await submitCode(page, '12345678');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
});

test('a failed sign-in after the reset returns to the sign-in screen', async ({
  openApp,
  server,
}) => {
  const { email } = await signUpUser(server, 'hairdresser');
  const page = await openApp();
  await requestCode(page, email);
  await page.route('**/auth/sign-in', (route) => route.abort());

  await submitCode(page, await waitForMailedCode(server, email));

  await expect(page.getByText('Your password has been reset')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
});

test('going back from a typed code asks first, and can keep it', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, 'nobody@example.com');
  await page.getByLabel('Confirmation code').fill('12345678');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Confirmation code')).toHaveValue('12345678');
});

test('the email typed at sign-in stays out of the URL', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, 'nobody@example.com');

  await expect(page).toHaveURL('/reset-password');
});

test('going back from the birth date also asks first', async ({ openApp, server, hairdresser }) => {
  const page = await openApp();
  await requestCode(page, hairdresser.email);
  await submitCode(page, await waitForMailedCode(server, hairdresser.email));
  await page.getByLabel('Birth date').waitFor();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});
