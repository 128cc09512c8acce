import { expect } from '@playwright/test';
import { test } from './support/party-fixtures';

const DARK_INK_COLOR = 'rgb(241, 239, 234)';

test('typed text survives a switch to dark mode', async ({ salon, openAppAs }) => {
  const page = await openAppAs(salon.staff, '/salon/edit');
  const nameField = page.getByLabel('Salon name');
  await nameField.fill('見本サロン');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(nameField).toHaveCSS('color', DARK_INK_COLOR);
  await expect(nameField).toHaveValue('見本サロン');
});
