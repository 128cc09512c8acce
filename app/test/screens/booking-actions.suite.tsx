import { expect, jest, test } from '@jest/globals';
import { voidContract } from '@stylist/server/test/support/booking-requests';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { launchAppAs } from '../support/launch-app';
import { server } from '../support/shared-server';
import { pressButton } from '../support/user-actions';

async function openBooking() {
  const salon = await createSalon(server, { phone: '03-0000-0000' });
  const renter = await createRenter(server, salon);
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await launchAppAs(server, renter, `/bookings/${booking.id}`);
}

test('a hairdresser extends a booking by one slot', async () => {
  await openBooking();

  await pressButton('Add 15 min');
  await pressButton('Extend until 11:15');

  expect(await screen.findByText('5 slots · 75 min')).toBeOnTheScreen();
});

test('sharing a booking passes its time to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await openBooking();

  await pressButton('Share time and place');

  const message = expect.stringContaining('Fri, Jan 8 10:00–11:00');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});

test('a device without a dialer says that it cannot call the salon', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
  await openBooking();

  await pressButton(/Call the salon/);

  expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
  expect(openUrl).toHaveBeenCalledWith('tel:03-0000-0000');
});

test.each(['renter', 'staff'])('after a void, the %s is offered only shortening', async (role) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await voidContract(salon, renter);

  await launchAppAs(server, role === 'renter' ? renter : salon.staff, `/bookings/${booking.id}`);

  expect(await screen.findByText(/has ended, so this booking can’t be extended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 15 min' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Shorten booking' })).toBeEnabled();
});
