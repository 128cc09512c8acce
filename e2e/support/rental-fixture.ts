import {
  createRenter,
  createSalon,
  type TestSalon,
  type TestUser,
} from '@stylist/server/test/support/builders';
import { test as baseTest } from './fixtures';

/** Adds a salon with the seats A and B, and a hairdresser who has a contract with it. */
export const test = baseTest.extend<{ salon: TestSalon; renter: TestUser }>({
  salon: async ({ server }, use) => use(await createSalon(server)),
  renter: async ({ server, salon }, use) => use(await createRenter(server, salon)),
});
