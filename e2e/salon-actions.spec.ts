import { expect } from '@playwright/test';
import { applyToSalon, createSignedContract } from '@stylist/server/test/support/builders';
import { test } from './support/party-fixtures';

for (const [status, createApplication] of [
  ['sent', applyToSalon],
  ['contracted', createSignedContract],
] as const) {
  test(`a salon’s page has one link to a ${status} application`, async ({
    hairdresser,
    salon,
    openAppAs,
  }) => {
    await createApplication(hairdresser, salon);
    const page = await openAppAs(hairdresser, `/salons/${salon.id}`);

    await page.getByRole('button', { name: 'View application' }).click();

    await expect(page.getByRole('heading', { name: 'Your application' })).toBeVisible();
  });
}
