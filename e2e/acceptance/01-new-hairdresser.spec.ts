import { expect } from '@playwright/test';
import { createSalon } from '@stylist/server/test/support/builders';
import { PASSWORD } from '@stylist/server/test/support/sample-inputs';
import { test } from '../support/fixtures';

test('a new hairdresser lands in an empty editor, and Search shows no applications', async ({
  server,
  openApp,
}) => {
  const salon = await createSalon(server);
  const page = await openApp();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: 'Hairdresser' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('mihon@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);

  await page.getByRole('button', { name: 'Sign up' }).click();

  await expect(page).toHaveURL('/profile');
  await expect(page.getByLabel('Name', { exact: true })).toBeEmpty();
  await expect(page.getByLabel('Beautician licence number')).toBeEmpty();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('button', { name: salon.name })).toContainText('Not applied');
  await expect(page.getByRole('button', { name: 'Start with your résumé' })).toBeVisible();
});
