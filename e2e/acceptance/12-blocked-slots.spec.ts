import { expect } from '@playwright/test';
import { createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from '../support/fixtures';
import { getCell, getConfirmButton, getPickerPath } from '../support/seat-grid';

const GREY = 'rgb(233, 230, 224)';

test('time that staff block is grey in the hairdresser’s grid and cannot be selected', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const staffPage = await openAppAs(salon.staff, `/schedule?date=${TOMORROW}`);
  await getCell(staffPage, 'A', '12:00').click();
  await getCell(staffPage, 'A', '12:45').click();
  await staffPage.getByRole('button', { name: 'Block this time' }).click();
  await staffPage.getByLabel('Note').fill('Cleaning');
  await staffPage.getByRole('button', { name: 'Block time' }).click();
  await expect(getCell(staffPage, 'A', '12:00')).toHaveAccessibleName(
    'A, 12:00–13:00, Blocked: Cleaning',
  );

  const page = await openAppAs(renter, getPickerPath(salon));
  const blockedTime = page.getByRole('button', { name: 'A, 12:00–13:00, Taken' });
  await blockedTime.click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(blockedTime.locator('> *')).toHaveCSS('background-color', GREY);
  await expect(blockedTime).toHaveText('Taken');
  await expect(getConfirmButton(page)).toBeDisabled();
  await expect(getCell(page, 'A', '13:00')).toHaveAccessibleName(/Free$/);
  await expect(getCell(page, 'B', '12:00')).toHaveAccessibleName(/Free$/);
});
