import { expect } from '@playwright/test';
import {
  createBooking,
  createHairdresser,
  createRenter,
  createSalon,
} from '@stylist/server/test/support/builders';
import { createInterview } from '@stylist/server/test/support/interview-builders';
import { TOMORROW } from '@stylist/server/test/support/test-clock';
import { test } from './support/fixtures';

const LONG_NAME = '見本アトリエ 表参道 ヘアデザイン＆オーガニックヘッドスパ InternationalFlagship';

test.use({ viewport: { width: 320, height: 568 } });

test('a booking card shows its seat after a long salon name', async ({ server, openAppAs }) => {
  const salon = await createSalon(server, { name: LONG_NAME, seatLabels: ['窓側 A'] });
  const renter = await createRenter(server, salon);
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  const page = await openAppAs(renter, '/bookings');

  await expect(page.getByText('窓側 A', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a notification shows its time after a long salon name', async ({ server, openAppAs }) => {
  const hairdresser = await createHairdresser(server);
  await createInterview(hairdresser, await createSalon(server, { name: LONG_NAME }));

  const page = await openAppAs(hairdresser, '/notifications');

  await expect(page.getByText(/^\w+, Jan \d+ [\d:]+–[\d:]+$/)).toBeInViewport({ ratio: 1 });
});
