import { expect } from 'vitest';
import {
  cancelInvoice,
  createInvoice,
  issueInvoices,
  LAST_MONTH,
} from '../support/billing-builders';
import { createRenter } from '../support/builders';
import { matchFieldError } from '../support/responses';
import { buildAdjustments, fetchCsvRows, test } from './fixtures';

const RANGE = `firstMonth=${LAST_MONTH}&lastMonth=${LAST_MONTH}`;

test.for(['bookings', 'invoices'])(
  'the %s CSV is UTF-8 with a BOM and CRLF',
  async (kind, { renter }) => {
    const { body } = await renter.get(`/exports/${kind}.csv?${RANGE}`);

    expect(body.toString()).toMatch(/^\uFEFF.*金額（税込）.*\r\n$/);
  },
);

test('a name that begins with = stays text', async ({ server, salon }) => {
  await createInvoice(salon, await createRenter(server, salon, { name: '=1+1' }));

  expect(await fetchCsvRows(salon.staff, 'bookings', LAST_MONTH)).toMatchObject([
    { 美容師: "'=1+1" },
  ]);
  expect(await fetchCsvRows(salon.staff, 'invoices', LAST_MONTH)).toMatchObject([
    { 請求先: "'=1+1" },
  ]);
});

test('a name with a comma and quotes stays in one cell', async ({ server, salon }) => {
  await createInvoice(salon, await createRenter(server, salon, { name: '見本, "花"' }));

  const { body } = await salon.staff.get(`/exports/bookings.csv?${RANGE}`);

  expect(body.toString()).toContain(',"見本, ""花""",');
});

test('a cancelled invoice is listed outside the amount column', async ({
  salon,
  renter,
  invoice,
}) => {
  await cancelInvoice(salon, invoice.id);
  await issueInvoices(salon, buildAdjustments(renter, 800));

  expect(await fetchCsvRows(renter, 'invoices', LAST_MONTH)).toMatchObject([
    { 状態: '取消済み', '金額（税込）': '0', 取消額: '2000' },
    { 状態: '未入金', '金額（税込）': '2800', 取消額: '0' },
  ]);
});

test("a renter's CSV has no other renter's rows", async ({ server, salon, invoice }) => {
  const otherRenter = await createRenter(server, salon);

  expect(await fetchCsvRows(otherRenter, 'bookings', invoice.month)).toEqual([]);
  expect(await fetchCsvRows(otherRenter, 'invoices', invoice.month)).toEqual([]);
});

test('a range of more than 12 months is refused', async ({ renter }) => {
  const response = await renter.get('/exports/bookings.csv?firstMonth=2026-01&lastMonth=2027-01');

  expect(response).toMatchObject(matchFieldError('lastMonth', 'range_too_long'));
});

test('the month of an invoice is written as text, not as a date', async ({ renter, invoice }) => {
  expect(await fetchCsvRows(renter, 'invoices', invoice.month)).toMatchObject([
    { 対象月: '2026年12月分' },
  ]);
});
