import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { batchQuery } from '../../src/core/db/batch-query';
import { authenticateToken } from '../../src/features/auth/authenticate';
import { getAvailability } from '../../src/features/bookings/get-availability';
import { listBookings } from '../../src/features/bookings/list-bookings';
import { listThreads } from '../../src/features/chat/list-threads';
import { sendMessage } from '../../src/features/chat/send-message';
import { createBooking, createRenter } from '../support/builders';
import { test as rentalTest } from '../support/rental-fixtures';
import { TOMORROW } from '../support/test-clock';

const selectSeries = batchQuery({ first: 'integer', last: 'integer' }, (db, { first, last }) =>
  db
    .selectFrom(sql`generate_series(${first ?? sql.lit(1)}::integer, ${last})`.as('value'))
    .selectAll(),
);

const toValues = (results) => results.map((rows) => rows.map(({ value }) => value));

const test = rentalTest.extend({
  /** Two renters, each with two bookings and a message, and the salon's owner. */
  async actors({ server, salon, renter }, use) {
    const users = [renter, await createRenter(server, salon), salon.staff];
    const actors = [];
    for (const user of users)
      actors.push(await authenticateToken(server.deps, await user.getAccessToken()));
    for (const [index, user] of users.slice(0, 2).entries()) {
      await createBooking(user, salon.seatIds[index], `${TOMORROW} 15:00`);
      await createBooking(user, salon.seatIds[index], `${TOMORROW} 10:00`);
      const message = { id: crypto.randomUUID(), threadId: `${salon.id}:${user.id}`, text: '見本' };
      await sendMessage(server.deps, actors[index], message);
    }
    await use(actors);
  },
});

test('returns its own rows to each simultaneous call', async ({ server }) => {
  const results = await Promise.all(
    [2, 0, 3].map((last) => selectSeries(server.deps.db, { last })),
  );

  expect(toValues(results)).toEqual([[1, 2], [], [1, 2, 3]]);
});

test('sends one statement for simultaneous calls', async ({ server }) => {
  const executeQuery = vi.spyOn(server.deps.db, 'executeQuery');

  await Promise.all([1, 2, 3].map((last) => selectSeries(server.deps.db, { last })));

  expect(executeQuery).toHaveBeenCalledOnce();
});

test('separates calls that define different values', async ({ server }) => {
  const calls = [{ last: 2 }, { first: 5, last: 6 }, { last: 1 }, { first: 7, last: 7 }];

  const results = await Promise.all(calls.map((values) => selectSeries(server.deps.db, values)));

  expect(toValues(results)).toEqual([[1, 2], [5, 6], [1], [7]]);
});

test.for([
  ['grid', (deps, actor, salonId) => getAvailability(deps, actor, salonId, TOMORROW)],
  ['booking list', (deps, actor) => listBookings(deps, actor, {})],
  ['chat list', (deps, actor) => listThreads(deps.db, actor)],
])('the %s is the same in a batch as alone', async ([, read], { server, salon, actors }) => {
  const expectedResults = [];
  for (const actor of actors) expectedResults.push(await read(server.deps, actor, salon.id));

  const results = await Promise.all(actors.map((actor) => read(server.deps, actor, salon.id)));

  expect(results).toEqual(expectedResults);
});

test('an ended session is refused alone in its batch', async ({ server, salon, renter }) => {
  await server.deps.db.deleteFrom('sessions').where('userId', '=', renter.id).execute();

  const outcomes = await Promise.allSettled(
    [renter, salon.staff].map(async (user) =>
      authenticateToken(server.deps, await user.getAccessToken()),
    ),
  );

  expect(outcomes).toMatchObject([
    { reason: { problem: { code: 'unauthenticated' } } },
    { value: { userId: salon.staff.id } },
  ]);
});
