import { expect, test } from '@jest/globals';
import { createBooking, createRenter, createSalon } from '@stylist/server/test/support/builders';
import { toJst, TOMORROW } from '@stylist/server/test/support/test-clock';
import { screen } from '@testing-library/react-native';
import { launchAppAs } from '../support/launch-app';
import { layOutSeatGrid, pressCell } from '../support/seat-grid';
import { server } from '../support/shared-server';
import { pressButton } from '../support/user-actions';

async function openPicker() {
  const salon = await createSalon(server, { pricePerSlotYen: 500 });
  const renter = await createRenter(server, salon);
  await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 10:00`);
  await launchAppAs(server, renter, `/salons/${salon.id}/book?date=${TOMORROW}`);
  await layOutSeatGrid();
  return { salon, renter };
}

test('two presses select a range in JST, and confirming books it on that seat', async () => {
  const { salon, renter } = await openPicker();

  await pressCell('B', '10:00');
  await pressCell('B', '11:00');
  await pressButton('Confirm for ¥2,500');

  await screen.findByText('Confirmed');
  expect((await renter.get('/bookings')).body.items).toMatchObject([
    { seatId: salon.seatIds[1], startAt: toJst(`${TOMORROW} 10:00`), slots: 5 },
  ]);
});

test('time that another hairdresser has booked cannot be selected', async () => {
  await openPicker();

  await pressButton('A, 10:00–11:00, Taken');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
});
