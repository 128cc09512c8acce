import { expect, vi } from 'vitest';
import { requestBooking } from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { waitForBlockedQueries, runWithWritesBlocked } from '../support/interleave-requests';
import { test } from '../support/rental-fixtures';
import { matchRefusal } from '../support/responses';

const START = '2027-01-08 10:00';
const UNAVAILABLE = matchRefusal(503, 'service_unavailable');

test.beforeEach(({ server }) => {
  vi.spyOn(server.deps.log, 'error').mockReturnValue();
});

test('a lock timeout gives 503 and rolls the booking back', async ({ server, salon, renter }) => {
  const tablesBefore = await snapshotTables(server);

  const response = await runWithWritesBlocked(server, 'notifications', () =>
    requestBooking(renter, salon.seatId, START),
  );

  expect(response).toMatchObject(UNAVAILABLE);
  expect(response.headers.get('retry-after')).toBe('1');
  expect(await snapshotTables(server)).toEqual(tablesBefore);
});

test('a connection lost inside a transaction gives 503, and the retry succeeds', async ({
  server,
  salon,
  renter,
}) => {
  const response = await runWithWritesBlocked(server, 'notifications', async () => {
    const request = requestBooking(renter, salon.seatId, START);
    await waitForBlockedQueries(server, 1);
    await server.pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return request;
  });

  expect(response).toMatchObject(UNAVAILABLE);
  expect((await requestBooking(renter, salon.seatId, START)).status).toBe(201);
});
