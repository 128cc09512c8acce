import type { BrowserContextOptions, Page } from '@playwright/test';
import {
  createRenter,
  createSalon,
  type TestSalon,
  type TestUser,
} from '@stylist/server/test/support/builders';
import { test as baseTest } from './fixtures';
import { getPickerPath } from './seat-grid';

type OpenPicker = (options?: {
  salonFields?: Parameters<typeof createSalon>[1];
  params?: Record<string, string>;
  context?: BrowserContextOptions;
}) => Promise<{ page: Page; salon: TestSalon; renter: TestUser & { contractId: string } }>;

/** `openPicker` creates a salon and a renter, and opens the renter's picker on tomorrow. */
export const test = baseTest.extend<{ openPicker: OpenPicker }>({
  openPicker: ({ server, openAppAs }, use) =>
    use(async ({ salonFields, params, context } = {}) => {
      const salon = await createSalon(server, salonFields);
      const renter = await createRenter(server, salon);
      const page = await openAppAs(renter, getPickerPath(salon, params), context);
      return { page, salon, renter };
    }),
});
