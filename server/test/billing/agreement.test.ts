import type { Invoice } from '@stylist/domain/billing/invoice-schema';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { TestUser } from '../support/builders';
import {
  applyBookings,
  createParties,
  issueEveryMonth,
  MONTHS,
  scenarioArbitrary,
  type Charge,
} from './agreement-scenario';
import { fetchCsvRows, test } from './fixtures';

// Set PROPERTY_RUNS for a longer search after changing a billing rule.
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 10);
const AMOUNT_COLUMN = '金額（税込）';

function sumBy<Row>(rows: Row[], key: keyof Row) {
  return rows.reduce((sum, row) => sum + Number(row[key]), 0);
}

async function checkStatements(user: TestUser, charges: Charge[]) {
  for (const month of MONTHS) {
    const totalYen = sumBy(
      charges.filter((charge) => charge.month === month),
      'amountYen',
    );

    expect((await user.get(`/statements?month=${month}`)).body).toMatchObject({
      totalYen,
      yearTotalYen: sumBy(charges, 'amountYen'),
    });
    expect(sumBy(await fetchCsvRows(user, 'bookings', month), AMOUNT_COLUMN)).toBe(totalYen);
  }
}

async function checkCharts(staff: TestUser, charges: Charge[]) {
  for (const month of MONTHS) {
    const monthCharges = charges.filter((charge) => charge.month === month);
    const { body } = await staff.get(`/usage-report?month=${month}`);

    expect(body.revenueByMonth.at(-1)).toEqual({
      month,
      totalYen: sumBy(monthCharges, 'amountYen'),
    });
    expect(sumBy<{ bookedSlots: number }>(body.seatUse, 'bookedSlots')).toBe(
      sumBy(monthCharges, 'slots'),
    );
  }
}

async function checkInvoices(user: TestUser, charges: Charge[], adjustmentYen: number) {
  const invoices: Invoice[] = [];
  for (const { id, cancelledAt } of (await user.get('/invoices')).body.items) {
    if (!cancelledAt) invoices.push((await user.get(`/invoices/${id}`)).body);
  }
  const lines = invoices.flatMap((invoice) => invoice.lines);
  const csvRows = await fetchCsvRows(user, 'invoices', '2027-01', '2027-12');
  const expectedTotalYen = sumBy(charges, 'amountYen') + invoices.length * adjustmentYen;

  expect(lines).toHaveLength(charges.length);
  expect(new Set(lines.map(({ bookingId }) => bookingId)).size).toBe(charges.length);
  expect(sumBy(invoices, 'totalYen')).toBe(expectedTotalYen);
  expect(sumBy(csvRows, AMOUNT_COLUMN)).toBe(expectedTotalYen);
  expect(sumBy(csvRows, 'うち消費税')).toBe(sumBy(invoices, 'taxYen'));
  for (const { totalYen, taxYen } of invoices) expect(taxYen).toBe(Number(BigInt(totalYen) / 11n));
}

test('statements, invoices, CSV and charts agree to the yen', async ({ server }) => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const parties = await createParties(server);
    const charges = await applyBookings(parties, scenario);
    await issueEveryMonth(server, parties, scenario);

    const { staff } = parties.salon;
    await checkCharts(staff, charges);
    for (const user of [staff, ...parties.renters]) {
      const visibleCharges = charges.filter(
        ({ renterId }) => user === staff || renterId === user.id,
      );
      await checkStatements(user, visibleCharges);
      await checkInvoices(user, visibleCharges, scenario.adjustmentYen);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
});
