import { DAY_MS, MINUTE_MS, SECOND_MS } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { SAMPLE_JPEG } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import type { TestSalon, TestUser } from '../support/builders';
import { test } from '../support/rental-fixtures';
import { SAMPLE_PROFILE } from '../support/sample-inputs';
import { connectSocket } from '../support/socket-client';
import { TOMORROW, toJst } from '../support/test-clock';
import type { TestServer } from '../support/test-server';

async function countRowsAfter(server: TestServer, durationMs: number, tableName: string) {
  server.clock.advanceBy(durationMs);
  await server.runCronJobs();
  return (await server.pool.query(`select from ${tableName}`)).rows.length;
}

type CreateRow = (renter: TestUser, salon: TestSalon) => ReturnType<TestUser['send']>;

test.for<[string, number, CreateRow]>([
  ['email_challenges', 10 * MINUTE_MS, (renter) => renter.post('/me/email/code')],
  ['invitations', 3 * DAY_MS, (_renter, { staff }) => staff.post('/team/invitations')],
  ['files', 2 * DAY_MS, (renter) => renter.post('/resume-photos', SAMPLE_JPEG)],
  [
    'idempotency_keys',
    2 * DAY_MS,
    (_renter, { id, staff }) =>
      staff.post(`/salons/${id}/seats`, { label: 'C' }, { 'idempotency-key': 'key' }),
  ],
  [
    'seat_watches',
    DAY_MS,
    (renter, { seatId }) =>
      renter.post('/seat-watches', { seatId, startAt: toJst(`${TOMORROW} 09:00`), slots: 4 }),
  ],
])(
  'deletes a row of %s after %i ms',
  async ([tableName, lifetimeMs, createRow], { server, salon, renter }) => {
    await requireSuccess(createRow(renter, salon));

    const countBefore = await countRowsAfter(server, lifetimeMs - SECOND_MS, tableName);
    const countAfter = await countRowsAfter(server, 2 * SECOND_MS, tableName);

    expect(countAfter).toBe(countBefore - 1);
  },
);

test('keeps an old photo that a profile shows', async ({ server, hairdresser }) => {
  const { url: photoUrl } = await requireSuccess(hairdresser.post('/resume-photos', SAMPLE_JPEG));
  await requireSuccess(hairdresser.put('/me/profile', { ...SAMPLE_PROFILE, photoUrl }));
  server.clock.advanceBy(30 * DAY_MS);

  await server.runCronJobs();

  expect((await hairdresser.get(photoUrl)).status).toBe(200);
});

test('closes the socket of a session that has been idle for 90 days', async ({
  server,
  hairdresser,
}) => {
  const { closeCode } = await connectSocket(server, hairdresser);
  server.clock.advanceBy(90 * DAY_MS);

  await server.runCronJobs();

  expect(await closeCode).toBe(4401);
});

test('deletes expired rate limit counters only', async ({ server }) => {
  await server.pool.query("insert into rate_limits values ('expired', 1, $1), ('live', 1, $2)", [
    Date.now() - DAY_MS,
    Date.now() + DAY_MS,
  ]);

  await server.runCronJobs();

  expect((await server.pool.query('select key from rate_limits')).rows).toEqual([{ key: 'live' }]);
});

test('deletes delivered oversized events', async ({ server }) => {
  await server.pool.query(
    "insert into oversized_events (payload, created_at) values ('[]', now() - interval '1 hour')",
  );

  expect(await countRowsAfter(server, 0, 'oversized_events')).toBe(0);
});
