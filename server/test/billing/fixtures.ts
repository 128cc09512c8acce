import { requireSuccess } from '../support/api-client';
import { createInvoice, saveBillingDetails } from '../support/billing-builders';
import { createSalon, type TestSalon, type TestUser } from '../support/builders';
import { test as rentalTest } from '../support/rental-fixtures';

export const test = rentalTest.extend<{
  /** Has billing details. */
  salon: TestSalon;
  /** For one ¥2,000 booking of `renter` in `LAST_MONTH`, due on 2027-01-25. */
  invoice: Awaited<ReturnType<typeof createInvoice>>;
}>({
  async salon({ server }, use) {
    const salon = await createSalon(server);
    await saveBillingDetails(salon);
    await use(salon);
  },
  invoice: async ({ salon, renter }, use) => use(await createInvoice(salon, renter)),
});

/** Returns the `adjustments` field of an issue request, with one line. */
export function buildAdjustments(renter: TestUser, amountYen: number, description = '材料費') {
  return { adjustments: [{ hairdresserId: renter.id, description, amountYen }] };
}

/** Returns the rows of a CSV export that has no quoted cells, keyed by column name. */
export async function fetchCsvRows(
  user: TestUser,
  kind: string,
  firstMonth: string,
  lastMonth = firstMonth,
) {
  const content: Buffer = await requireSuccess(
    user.get(`/exports/${kind}.csv?firstMonth=${firstMonth}&lastMonth=${lastMonth}`),
  );
  const [header, ...rows] = content
    .toString()
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(header.map((name, index) => [name, cells[index]])));
}
