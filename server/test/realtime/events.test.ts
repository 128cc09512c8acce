import { CLOSE_CODES } from '@stylist/domain/realtime/frames';
import { expect } from 'vitest';
import { createChangeEvent, publishEvents } from '../../src/core/realtime/publish';
import { createBooking, createRenter, createSalon, signUpUser } from '../support/builders';
import { test } from '../support/fixtures';
import { connectSocket } from '../support/socket-client';
import { TOMORROW } from '../support/test-clock';

async function connectWatcher(server, salonIds: string[]) {
  const user = await signUpUser(server, 'hairdresser');
  const client = await connectSocket(server, user);
  await client.sendRequest('watch_salons', { salonIds });
  const channels = [`user:${user.id}` as const];

  /** Events arrive in commit order, so none of the earlier ones can follow the sentinel. */
  async function listReceivedEvents() {
    await publishEvents(server.deps.db, createChangeEvent(channels));
    const sentinel = await client.waitForFrame(({ topics }) => topics?.length === 0);
    return client.frames.filter((frame) => frame.type !== 'result' && frame !== sentinel);
  }
  return { ...client, channels, listReceivedEvents };
}

function terminateListener(server) {
  return server.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen realtime'`);
}

test('a watcher learns only that availability has changed', async ({ server }) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const watcher = await connectWatcher(server, [salon.id]);

  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  expect(await watcher.listReceivedEvents()).toEqual([
    { type: 'changed', topics: ['availability'] },
  ]);
});

test('a new list of watched salons replaces the previous one', async ({ server }) => {
  const salon = await createSalon(server);
  const renter = await createRenter(server, salon);
  const watcher = await connectWatcher(server, [salon.id]);
  await watcher.sendRequest('watch_salons', { salonIds: [] });

  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  expect(await watcher.listReceivedEvents()).toEqual([]);
});

test('a transaction that rolls back publishes nothing', async ({ server }) => {
  const watcher = await connectWatcher(server, []);
  const tx = await server.deps.db.startTransaction().execute();

  await publishEvents(tx, createChangeEvent(watcher.channels, 'bookings'));
  await tx.rollback().execute();

  expect(await watcher.listReceivedEvents()).toEqual([]);
});

test('losing the PostgreSQL listener makes its clients reconnect', async ({ server }) => {
  const watcher = await connectWatcher(server, []);

  await terminateListener(server);

  expect(await watcher.closeCode).toBe(CLOSE_CODES.serviceRestart);
});

test('the next connection restores a lost listener', async ({ server }) => {
  const { closeCode } = await connectWatcher(server, []);
  await terminateListener(server);
  await closeCode;

  const watcher = await connectWatcher(server, []);
  await publishEvents(server.deps.db, createChangeEvent(watcher.channels, 'bookings'));

  expect(await watcher.listReceivedEvents()).toEqual([{ type: 'changed', topics: ['bookings'] }]);
});
