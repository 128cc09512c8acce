import { expect, test } from '@jest/globals';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { screen } from '@testing-library/react-native';
import { launchAppAs } from '../support/launch-app';
import { layOutSeatGrid, pressCell } from '../support/seat-grid';
import { server } from '../support/shared-server';
import { fillField, pressButton } from '../support/user-actions';

async function createBookedSalon() {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  return { booking, renter, staff: salon.staff };
}

async function openSchedule() {
  const { staff } = await createBookedSalon();
  await launchAppAs(server, staff, `/schedule?date=${TOMORROW}`);
  await layOutSeatGrid();
}

test('a hairdresser cancels a booking from the list', async () => {
  const { renter } = await createBookedSalon();
  await launchAppAs(server, renter, '/bookings');

  await pressButton(/10:00–11:00/);
  await pressButton('Cancel');
  await pressButton('Cancel booking');

  expect(await screen.findByText(/^Cancelled/)).toBeOnTheScreen();
});

test('a cancellation by the salon reaches the open screen through the socket', async () => {
  const { booking, renter, staff } = await createBookedSalon();
  await launchAppAs(server, renter, `/bookings/${booking.id}`);
  await screen.findByText('Confirmed');

  await staff.post(`/bookings/${booking.id}/cancel`, { reason: 'Water outage' });

  expect(await screen.findByText('Reason: Water outage')).toBeOnTheScreen();
});

test('staff cancel a booking from the schedule, with a reason', async () => {
  await openSchedule();

  await pressCell('A', '10:00');
  await pressButton('Cancel with a reason');
  await fillField('Reason for cancelling', 'Water outage');
  await pressButton('Cancel booking');

  expect(await screen.findByText('Cancelled by salon')).toBeOnTheScreen();
});

test('staff block time in the schedule', async () => {
  await openSchedule();

  await pressCell('B', '10:00');
  await pressCell('B', '10:45');
  await pressButton('Block this time');
  await fillField(/^Note/, 'Cleaning');
  await pressButton('Block time');

  expect(await screen.findByLabelText('B, 10:00–11:00, Blocked: Cleaning')).toBeOnTheScreen();
});
