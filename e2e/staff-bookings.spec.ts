import { expect } from '@playwright/test';
import { requireSuccess } from '@stylist/server/test/support/api-client';
import { enterBooking } from '@stylist/server/test/support/billing-builders';
import { createBooking } from '@stylist/server/test/support/builders';
import { SAMPLE_CONTRACT_DETAILS } from '@stylist/server/test/support/sample-inputs';
import { TODAY, toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { countTaps, tapButton } from './support/count-taps';
import { test } from './support/rental-fixture';
import { getCell } from './support/seat-grid';
import { selectOption } from './support/select-option';
import { DESKTOP } from './support/viewports';

test('staff enter a renter’s past time in six taps, and the renter sees who entered it', async ({
  server,
  salon,
  renter,
  openAppAs,
}) => {
  server.clock.setTime(toJst(`${TODAY} 11:00`));
  const page = await openAppAs(salon.staff, '/schedule');

  const tapCount = await countTaps(page, async () => {
    await getCell(page, 'B', '10:00').click();
    await getCell(page, 'B', '10:30').click();
    await tapButton(page, 'Add booking');
    await selectOption(page, 'Hairdresser', '見本 花子');
    await tapButton(page, 'Add for ¥1,500');
    await expect(getCell(page, 'B', '10:00')).toHaveAccessibleName('B, 10:00–10:45, 見本 花子');
  });

  expect(tapCount).toBe(6);
  const renterPage = await openAppAs(renter, '/bookings');
  await renterPage.getByRole('radio', { name: 'History' }).click();
  await expect(renterPage.getByRole('button', { name: '10:00–10:45' })).toContainText(
    'Entered by salon',
  );
});

test('a renter cancels a booking that staff entered in two taps, despite the cutoff', async ({
  salon,
  renter,
  openAppAs,
}) => {
  const time = { seatId: salon.seatId, startAt: toJst(`${TODAY} 12:00`), slots: 4 };
  const booking = await requireSuccess(
    salon.staff.post('/bookings', { ...time, hairdresserId: renter.id }),
  );
  const page = await openAppAs(renter, `/bookings/${booking.id}`);

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, /^Cancel$/);
    await tapButton(page, 'Cancel booking');
    await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  });

  expect(tapCount).toBe(2);
});

for (const [date, expected] of [
  [TOMORROW, 'If you extend it, the usual cancellation deadline applies: Thu, Jan 7 15:00.'],
  [TODAY, 'The usual deadline has passed. If you extend it, you can no longer cancel it.'],
]) {
  test(`a renter is warned that extending a staff entry on ${date} restores the cutoff`, async ({
    salon,
    renter,
    openAppAs,
  }) => {
    const booking = await enterBooking(salon, renter, `${date} 15:00`);
    const page = await openAppAs(renter, `/bookings/${booking.id}`);

    await tapButton(page, 'Add 15 min');

    await expect(page.getByText(expected)).toBeVisible();
  });
}

test('staff add an overrun past closing in two taps, and the history lists it', async ({
  server,
  salon,
  renter,
  openAppAs,
}) => {
  const booking = await createBooking(renter, salon.seatId, `${TODAY} 20:00`);
  server.clock.setTime(toJst(`${TODAY} 21:20`));
  const page = await openAppAs(salon.staff, `/bookings/${booking.id}`);

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Add 15 min');
    await tapButton(page, 'Extend until 21:15');
    await expect(page.getByText('Changed by salon')).toBeVisible();
  });

  expect(tapCount).toBe(2);
  await tapButton(page, 'History');
  await expect(page.getByRole('dialog')).toContainText(
    /9:00Booked by 見本 花子.*21:20Extended by the salon.*20:00–21:15 · A · ¥2,500/,
  );
});

test('staff move a booking to another seat from its pane in four taps', async ({
  salon,
  renter,
  openAppAs,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  const page = await openAppAs(salon.staff, `/schedule?date=${TOMORROW}`, { viewport: DESKTOP });
  await getCell(page, 'A', '10:00').click();

  const tapCount = await countTaps(page, async () => {
    await tapButton(page, 'Change time or seat');
    await selectOption(page, 'Seat', 'B');
    await tapButton(page, 'Change for ¥2,000');
    await expect(getCell(page, 'B', '10:00')).toHaveAccessibleName('B, 10:00–11:00, 見本 花子');
  });

  expect(tapCount).toBe(4);
});

test('an invoiced booking offers its invoice instead of changes', async ({
  server,
  salon,
  renter,
  openAppAs,
}) => {
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  server.clock.setTime(toJst('2027-02-01 09:00'));
  const bankAccount = SAMPLE_CONTRACT_DETAILS;
  await requireSuccess(
    salon.staff.put('/billing-details', { legalName: '株式会社見本', bankAccount, dueDay: 25 }),
  );
  await requireSuccess(salon.staff.post('/invoices', { month: '2027-01' }));
  const { invoiceId } = (await renter.get(`/bookings/${booking.id}`)).body;

  const page = await openAppAs(salon.staff, `/bookings/${booking.id}`);

  await expect(page.getByText('This booking has been invoiced')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add 15 min|Change|Cancel)/ })).toHaveCount(0);
  await tapButton(page, 'View the invoice');
  await expect(page).toHaveURL(`/invoices/${invoiceId}`);
});
