import {
  createHairdresser,
  createSalon,
  type TestSalon,
  type TestUser,
} from '@stylist/server/test/support/builders';
import { test as baseTest } from './fixtures';

/** Adds a hairdresser and a salon that have no application between them yet. */
export const test = baseTest.extend<{ hairdresser: TestUser; salon: TestSalon }>({
  hairdresser: async ({ server }, use) => use(await createHairdresser(server)),
  salon: async ({ server }, use) => use(await createSalon(server)),
});
