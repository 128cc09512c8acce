import { addDays } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { createRenter, createSalon } from '../support/builders';
import { test } from '../support/fixtures';
import { countOutcomes } from '../support/responses';
import { startServerProcess } from '../support/server-process';
import { toJst, TOMORROW } from '../support/test-clock';

const ROUND_COUNT = 20;
const RENTER_COUNT = 5;

// The ranges differ, but each one contains 11:00–11:15.
const OVERLAPPING_RANGES = [
  { start: '10:00', slots: 5 },
  { start: '10:15', slots: 8 },
  { start: '10:30', slots: 3 },
  { start: '10:45', slots: 4 },
  { start: '11:00', slots: 1 },
];

test('20 rounds of 50 overlapping requests through two processes create 20 bookings', async ({
  server,
  onTestFinished,
}) => {
  const salon = await createSalon(server);
  const renters = await Promise.all(
    Array.from({ length: RENTER_COUNT }, () => createRenter(server, salon)),
  );
  const processes = await Promise.all([startServerProcess(server), startServerProcess(server)]);
  for (const { kill } of processes) onTestFinished(kill);
  const clients = renters.flatMap((renter) => processes.map((child) => child.createClient(renter)));

  for (let round = 0; round < ROUND_COUNT; round++) {
    const date = addDays(TOMORROW, round);
    const requests = OVERLAPPING_RANGES.flatMap(({ start, slots }) => {
      const body = { seatId: salon.seatId, startAt: toJst(`${date} ${start}`), slots };
      return clients.map((client) => client.post('/bookings', body));
    });
    expect(countOutcomes(await Promise.all(requests))).toEqual({ success: 1, slot_taken: 49 });
  }

  const bookings = await server.pool.query('select from seat_times');
  const notifications = await server.pool.query(
    "select from notifications where kind = 'booking_created' and user_id = $1",
    [salon.staff.id],
  );
  expect(bookings.rowCount).toBe(ROUND_COUNT);
  expect(notifications.rowCount).toBe(ROUND_COUNT);
});
