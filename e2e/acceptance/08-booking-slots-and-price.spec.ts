import { expect } from '@playwright/test';
import { createRenter, createSalon } from '@stylist/server/test/support/builders';
import { toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from '../support/fixtures';
import { getCell, getPickerPath, getSummary } from '../support/seat-grid';

test('10:00 to 11:15 at ¥500 a slot is 5 slots for ¥2,500, and confirming books it', async ({
  server,
  openAppAs,
}) => {
  const salon = await createSalon(server, { pricePerSlotYen: 500 });
  const renter = await createRenter(server, salon);
  const page = await openAppAs(renter, getPickerPath(salon));

  await getCell(page, 'A', '10:00').click();
  await getCell(page, 'A', '11:00').click();

  await expect(getSummary(page)).toContainText('10:00–11:15');
  await expect(getSummary(page)).toContainText('5 slots');
  await expect(page.getByText('You can cancel until Thu, Jan 7 10:00')).toBeVisible();

  await page.getByRole('button', { name: 'Confirm for ¥2,500' }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect((await renter.get('/bookings')).body.items).toMatchObject([
    { seatId: salon.seatId, startAt: toJst(`${TOMORROW} 10:00`), slots: 5, priceYen: 2500 },
  ]);
});
