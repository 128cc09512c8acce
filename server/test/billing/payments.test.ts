import { expect } from 'vitest';
import {
  cancelInvoice,
  enterBooking,
  issueInvoices,
  setInvoicePaid,
} from '../support/billing-builders';
import { createRenter } from '../support/builders';
import { getIds } from '../support/responses';
import { TEST_START, toJst } from '../support/test-clock';
import { buildAdjustments, test } from './fixtures';

test('an invoice is overdue from the day after its due date', async ({
  server,
  renter,
  invoice,
}) => {
  server.clock.setTime(toJst('2027-01-25 23:59:59'));
  expect((await renter.get(`/invoices/${invoice.id}`)).body.status).toBe('unpaid');
  server.clock.setTime(toJst('2027-01-26 00:00'));
  expect((await renter.get(`/invoices/${invoice.id}`)).body.status).toBe('overdue');
});

test('staff can mark an invoice as paid and undo it', async ({ salon, invoice }) => {
  expect(await setInvoicePaid(salon, invoice.id)).toMatchObject({
    status: 'paid',
    paidAt: TEST_START,
  });
  expect(await setInvoicePaid(salon, invoice.id, false)).toMatchObject({
    status: 'unpaid',
    paidAt: null,
  });
});

test('an invoice with nothing to transfer is always paid', async ({ salon, renter }) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');
  const [invoice] = await issueInvoices(salon, buildAdjustments(renter, -2000));

  expect(invoice.status).toBe('paid');
  expect((await setInvoicePaid(salon, invoice.id, false)).status).toBe('paid');
});

test('the outstanding list has unpaid and correcting invoices, oldest first', async ({
  server,
  salon,
}) => {
  for (const day of [10, 11, 12])
    await enterBooking(salon, await createRenter(server, salon), `2026-12-${day} 10:00`);
  const [unpaid, paid, correcting] = await issueInvoices(salon);
  await setInvoicePaid(salon, paid.id);
  await cancelInvoice(salon, correcting.id);

  const firstPage = await salon.staff.get('/invoices?outstanding=true');
  const laterPage = await salon.staff.get(`/invoices?outstanding=true&cursor=${unpaid.id}`);

  expect(getIds(firstPage.body.items)).toEqual([unpaid.id, correcting.id]);
  expect(getIds(laterPage.body.items)).toEqual([correcting.id]);
});
