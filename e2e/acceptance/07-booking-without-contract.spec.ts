import { expect } from '@playwright/test';
import { createHairdresser, createSalon } from '@stylist/server/test/support/builders';
import { test } from '../support/fixtures';

test('without a contract, a salon offers Apply and not Book', async ({ server, openAppAs }) => {
  const salon = await createSalon(server);
  const page = await openAppAs(await createHairdresser(server));

  await page.getByRole('button', { name: salon.name }).click();

  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toHaveCount(0);
});
