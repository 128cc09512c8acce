import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  requestCancellation,
  requestChange,
  requestException,
  voidContract,
} from '../support/booking-requests';
import { createBooking, createRenter, type TestUser } from '../support/builders';
import { discardPendingJobs, listNotificationKinds } from '../support/database-state';
import { requestBlock, test as rentalTest, updateSalon } from '../support/rental-fixtures';
import { getOutcome } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';

function requestWatch(user: TestUser, seatId: string) {
  return user.post('/seat-watches', { seatId, startAt: toJst(START), slots: 4 });
}

const test = rentalTest.extend<{
  watcher: Awaited<ReturnType<typeof createRenter>>;
  /** A booking of `renter` whose time `watcher` watches. */
  booking: { id: string; endAt: string };
  runJobsAndCountNotifications: () => Promise<number>;
}>({
  watcher: async ({ server, salon }, use) => use(await createRenter(server, salon)),
  async booking({ server, salon, renter, watcher }, use) {
    await discardPendingJobs(server);
    const booking = await createBooking(renter, salon.seatId, START);
    await requireSuccess(requestWatch(watcher, salon.seatId));
    await use(booking);
  },
  runJobsAndCountNotifications: ({ server, salon, watcher }, use) =>
    use(async () => {
      await server.runJobs();
      return (await listNotificationKinds(server, watcher, salon.seatId)).length;
    }),
});

test('the notification identifies the salon, seat and time', async ({
  salon,
  renter,
  watcher,
  booking,
  runJobsAndCountNotifications,
}) => {
  await requestCancellation(renter, booking);

  expect(await runJobsAndCountNotifications()).toBe(1);
  expect((await watcher.get('/notifications')).body.items[0]).toMatchObject({
    kind: 'seat_freed',
    salonId: salon.id,
    subjectId: salon.seatId,
    startAt: toJst(START),
    endAt: booking.endAt,
  });
});

test('a time that is watched twice and freed twice notifies once', async ({
  salon,
  renter,
  watcher,
  booking,
  runJobsAndCountNotifications,
}) => {
  await requireSuccess(requestWatch(watcher, salon.seatId));
  await requestCancellation(renter, booking);
  await runJobsAndCountNotifications();

  await requestCancellation(renter, await createBooking(renter, salon.seatId, START));

  expect(await runJobsAndCountNotifications()).toBe(1);
});

test('a watch waits until all of its time is free', async ({
  renter,
  booking,
  runJobsAndCountNotifications,
}) => {
  await requestChange(renter, booking, { slots: 1 });
  expect(await runJobsAndCountNotifications()).toBe(0);

  await requestChange(renter, booking, { start: '2027-01-15 11:00' });
  expect(await runJobsAndCountNotifications()).toBe(1);
});

test('a block that replaces the booking delays the notification until its removal', async ({
  salon,
  booking,
  runJobsAndCountNotifications,
}) => {
  const cancelBookings = { bookingIds: [booking.id], reason: '点検' };
  const block = await requireSuccess(requestBlock(salon, START, { cancelBookings }));
  expect(await runJobsAndCountNotifications()).toBe(0);

  await salon.staff.delete(`/blocks/${block.id}`);
  expect(await runJobsAndCountNotifications()).toBe(1);
});

test('closing the date does not notify', async ({
  salon,
  booking,
  runJobsAndCountNotifications,
}) => {
  const cancelBookings = { bookingIds: [booking.id], reason: '臨時休業' };
  await requireSuccess(requestException(salon, '2027-01-15', { cancelBookings }));

  expect(await runJobsAndCountNotifications()).toBe(0);
});

test('free time outside the weekly hours notifies once the hours include it', async ({
  salon,
  renter,
  booking,
  runJobsAndCountNotifications,
}) => {
  await updateSalon(salon, { hours: buildDailyHours('12:00', '21:00') });
  await requireSuccess(requestCancellation(renter, booking));
  expect(await runJobsAndCountNotifications()).toBe(0);

  await updateSalon(salon, { hours: buildDailyHours('09:00', '21:00') });
  expect(await runJobsAndCountNotifications()).toBe(1);
});

test('a removed watch does not notify', async ({
  renter,
  watcher,
  booking,
  runJobsAndCountNotifications,
}) => {
  const { items } = await requireSuccess(watcher.get('/seat-watches'));
  await requireSuccess(watcher.delete(`/seat-watches/${items[0].id}`));
  await requireSuccess(requestCancellation(renter, booking));

  expect(await runJobsAndCountNotifications()).toBe(0);
});

test('a watcher whose contract is void is not notified', async ({
  salon,
  renter,
  watcher,
  booking,
  runJobsAndCountNotifications,
}) => {
  await voidContract(salon, watcher);
  await requireSuccess(requestCancellation(renter, booking));

  expect(await runJobsAndCountNotifications()).toBe(0);
});

test('time at a suspended salon does not notify', async ({
  server,
  salon,
  renter,
  booking,
  runJobsAndCountNotifications,
}) => {
  await requireSuccess(requestCancellation(renter, booking));
  await server.pool.query('update salons set suspended_at = now() where id = $1', [salon.id]);

  expect(await runJobsAndCountNotifications()).toBe(0);
});

test('watching needs a contract', async ({ salon, hairdresser }) => {
  expect(getOutcome(await requestWatch(hairdresser, salon.seatId))).toBe('contract_required');
});
