import { expect } from '@playwright/test';
import { applyToSalon } from '@stylist/server/test/support/builders';
import { test } from '../support/party-fixtures';
import { selectOption } from '../support/select-option';

test('staff schedule an interview, and the hairdresser is notified of it', async ({
  hairdresser,
  salon,
  openAppAs,
}) => {
  const applicationId = await applyToSalon(hairdresser, salon);
  const hairdresserPage = await openAppAs(hairdresser, '/applications');
  const staffPage = await openAppAs(salon.staff, `/applications/${applicationId}`);

  await staffPage.getByRole('button', { name: 'Schedule interview' }).click();
  await selectOption(staffPage, 'Hour', '14');
  await selectOption(staffPage, 'Minute', '07');
  await staffPage.getByRole('radio', { name: '45 min' }).click();
  await staffPage.getByRole('button', { name: 'Send invitation' }).click();

  await expect(staffPage.getByText('Interview scheduled', { exact: true })).toBeVisible();
  const card = hairdresserPage.getByRole('button', { name: /Interview scheduled/ });
  await expect(card).toContainText('Fri, Jan 8 14:07–14:52');

  await hairdresserPage.goto('/notifications');
  await hairdresserPage.getByRole('button', { name: 'Video interview scheduled' }).click();
  await expect(hairdresserPage).toHaveURL(`/applications/${applicationId}`);
});
