import { expect } from '@playwright/test';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/picker-fixture';
import { getCell, getConfirmButton } from './support/seat-grid';

test('the picker says "That time was just taken" before confirming', async ({
  server,
  openPicker,
}) => {
  const { page, salon } = await openPicker({ params: { start: '10:00', slots: '5' } });
  await expect(getConfirmButton(page)).toBeEnabled();

  await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 11:00`);

  await expect(page.getByRole('alert')).toHaveText('That time was just taken');
  await expect(getConfirmButton(page)).toBeDisabled();
});

test('the picker is live again after a server restart', async ({ server, openPicker }) => {
  const { page, salon } = await openPicker();
  const otherRenter = await createRenter(server, salon);
  await expect(getCell(page, 'A', '10:00')).toBeVisible();
  await server.stopListening();
  await server.resumeListening();

  // The catch-up may deliver the first booking, but only an event can deliver the second.
  for (const start of ['10:00', '11:00']) {
    await createBooking(otherRenter, salon.seatId, `${TOMORROW} ${start}`, 1);
    await expect(getCell(page, 'A', start)).toHaveAccessibleName(/Taken/);
  }
});

test("a new booking appears on the staff's schedule", async ({ server, openAppAs }) => {
  const salon = await createSalon(server);
  const page = await openAppAs(salon.staff, `/schedule?date=${TOMORROW}`);
  await expect(getCell(page, 'A', '10:00')).toBeVisible();
  const renter = await createRenter(server, salon, { name: '見本 太郎' });

  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  await expect(getCell(page, 'A', '10:00')).toContainText('見本 太郎');
});
