import { requireSuccess } from './api-client';
import {
  createColleague,
  createHairdresser,
  createRenter,
  createSalon,
  type TestSalon,
  type TestUser,
} from './builders';
import { discardPendingJobs } from './database-state';
import { test as serverTest } from './fixtures';
import { toJst } from './test-clock';

/** Adds the usual parties to the server fixtures. Each is created only for a test that names it. */
export const test = serverTest.extend<{
  /** Open 09:00–21:00 daily, with two seats, ¥500 a slot and a 24-hour cutoff. */
  salon: TestSalon;
  /** Has a signed contract with `salon`. */
  renter: Awaited<ReturnType<typeof createRenter>>;
  /** Has a résumé and no application. */
  hairdresser: TestUser;
  /** Staff of `salon` who is not its owner. */
  colleague: TestUser;
  /** Discards the jobs that earlier tests of the file have left. */
  emptyJobQueue: void;
}>({
  emptyJobQueue: [async ({ server }, use) => use(await discardPendingJobs(server)), { auto: true }],
  salon: async ({ server }, use) => use(await createSalon(server)),
  renter: async ({ server, salon }, use) => use(await createRenter(server, salon)),
  hairdresser: async ({ server }, use) => use(await createHairdresser(server)),
  colleague: async ({ server, salon }, use) => use(await createColleague(server, salon)),
});

/** Blocks one hour of the first seat from `start`, unless `fields` differ. Returns the response. */
export function requestBlock({ staff, seatId }: TestSalon, start: string, fields = {}) {
  return staff.post('/blocks', { seatId, startAt: toJst(start), slots: 4, ...fields });
}

export function updateSalon({ id, staff }: TestSalon, patch: object) {
  return requireSuccess(staff.patch(`/salons/${id}`, patch));
}
