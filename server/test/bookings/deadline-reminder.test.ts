import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { requestCancellation, requestChange } from '../support/booking-requests';
import { createBooking } from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { test as rentalTest } from '../support/rental-fixtures';
import { toJst } from '../support/test-clock';

const test = rentalTest.extend<{
  /** Its cancellation deadline is 2027-01-14 10:00. */
  booking: { id: string };
  /** Runs the cron jobs at `time`, and returns the number of reminders sent so far. */
  countRemindersAt: (time: string) => Promise<number>;
}>({
  booking: async ({ salon, renter }, use) =>
    use(await createBooking(renter, salon.seatId, '2027-01-15 10:00')),
  countRemindersAt: ({ server, renter, booking }, use) =>
    use(async (time) => {
      server.clock.setTime(toJst(time));
      await server.runCronJobs();
      const kinds = await listNotificationKinds(server, renter, booking.id);
      return kinds.filter((kind) => kind === 'booking_deadline_near').length;
    }),
});

test('one reminder is sent two hours before the deadline', async ({ countRemindersAt }) => {
  expect(await countRemindersAt('2027-01-14 07:59:59')).toBe(0);
  expect(await countRemindersAt('2027-01-14 08:00')).toBe(1);
  expect(await countRemindersAt('2027-01-14 08:01')).toBe(1);
});

test('no reminder is sent once the deadline has passed', async ({ countRemindersAt }) => {
  expect(await countRemindersAt('2027-01-14 10:00:01')).toBe(0);
});

test('a cancelled booking has no reminder', async ({ renter, booking, countRemindersAt }) => {
  await requireSuccess(requestCancellation(renter, booking));

  expect(await countRemindersAt('2027-01-14 08:00')).toBe(0);
});

test('a move reschedules the reminder', async ({ renter, booking, countRemindersAt }) => {
  await requireSuccess(requestChange(renter, booking, { start: '2027-01-20 15:00' }));

  expect(await countRemindersAt('2027-01-14 08:00')).toBe(0);
  expect(await countRemindersAt('2027-01-19 13:00')).toBe(1);
});
