import { expect } from '@playwright/test';
import { signUpUser } from '@stylist/server/test/support/builders';
import { test } from '../support/fixtures';

test('a résumé without a licence number is not saved, and that field shows the error', async ({
  server,
  openAppAs,
}) => {
  const hairdresser = await signUpUser(server, 'hairdresser');
  const page = await openAppAs(hairdresser);
  await page.getByLabel('Name', { exact: true }).fill('見本 花子');
  await page.getByLabel('Name in katakana').fill('ミホン ハナコ');
  await page.getByLabel('Birth date').fill('1994/4/1');
  await page.getByLabel('Experience').fill('8');

  await page.getByRole('button', { name: 'Save' }).click();

  const licenceField = page.getByLabel('Beautician licence number');
  await expect(licenceField).toHaveAttribute('aria-invalid', 'true');
  await expect(licenceField).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText('This is required');
  expect((await hairdresser.get('/me/profile')).status).toBe(404);
});
