import { expect } from 'vitest';
import { requestDeletion } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import {
  cancelInvoice,
  enterBooking,
  issueInvoices,
  requestInvoices,
} from '../support/billing-builders';
import { createRenter } from '../support/builders';
import { interleaveRequests } from '../support/interleave-requests';
import { test } from './fixtures';

const INTEGRITY_VIOLATION = { code: '23000' };

test('two colleagues issuing at once make one set', async ({
  server,
  salon,
  colleague,
  renter,
}) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');
  await enterBooking(salon, await createRenter(server, salon), '2026-12-11 10:00');

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => requestInvoices(salon),
    second: () => requestInvoices({ ...salon, staff: colleague }),
  });

  expect(outcomes).toEqual(['success', 'nothing_to_invoice']);
  expect((await colleague.get('/invoices')).body.items).toMatchObject([
    { number: 2 },
    { number: 1 },
  ]);
});

test.for([
  { first: 'issue', second: 'cancel', refusalCode: 'booking_invoiced' },
  { first: 'cancel', second: 'issue', refusalCode: 'nothing_to_invoice' },
] as const)(
  'of issuing and cancelling a booking at once, $first wins if it is first',
  async ({ first, second, refusalCode }, { server, salon, renter }) => {
    const booking = await enterBooking(salon, renter, '2026-12-10 10:00');
    const requests = {
      issue: () => requestInvoices(salon),
      cancel: () => salon.staff.post(`/bookings/${booking.id}/cancel`, { reason: '入力ミス' }),
    };

    const outcomes = await interleaveRequests(server, {
      pauseAtTable: 'notifications',
      first: requests[first],
      second: requests[second],
    });

    expect(outcomes).toEqual(['success', refusalCode]);
  },
);

test.for([
  'update invoices set total_yen = 1',
  "update invoices set lines = '[]'",
  'update invoices set number = 9',
  'delete from invoices',
])('the database refuses: %s', async (statement, { server, invoice }) => {
  await expect(server.pool.query(`${statement} where id = $1`, [invoice.id])).rejects.toMatchObject(
    INTEGRITY_VIOLATION,
  );
});

test('the database refuses to undo a cancellation', async ({ server, salon, invoice }) => {
  await cancelInvoice(salon, invoice.id);

  await expect(
    server.pool.query('update invoices set cancelled_at = null where id = $1', [invoice.id]),
  ).rejects.toMatchObject(INTEGRITY_VIOLATION);
});

test.for([
  'update seat_times set price_per_slot_yen = 1',
  "update seat_times set end_at = end_at + '15 minutes'",
  "update seat_times set status = 'cancelled_by_hairdresser'",
  'update seat_times set invoice_id = null',
  'delete from seat_times',
])('for an invoiced booking, the database refuses: %s', async (statement, { server, invoice }) => {
  await expect(
    server.pool.query(`${statement} where id = $1`, [invoice.bookingId]),
  ).rejects.toMatchObject(INTEGRITY_VIOLATION);
});

test.for([
  { deleted: 'renter', remaining: 'staff' },
  { deleted: 'staff', remaining: 'renter' },
] as const)(
  'an invoice and its PDF outlive the $deleted account',
  async ({ deleted, remaining }, { server, salon, renter, invoice }) => {
    const users = { renter, staff: salon.staff };
    const expected = await requireSuccess(users[remaining].get(`/invoices/${invoice.id}`));

    await requireSuccess(requestDeletion(users[deleted]));
    await server.runJobs();

    expect((await users[remaining].get(`/invoices/${invoice.id}`)).body).toEqual(expected);
    expect((await users[remaining].get(`/invoices/${invoice.id}/pdf`)).status).toBe(200);
  },
);

test("a deleted renter is invoiced from the contract, with the PDF mailed to the signer's address", async ({
  server,
  salon,
  renter,
}) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');
  await requireSuccess(requestDeletion(renter));

  const invoices = await issueInvoices(salon);
  await server.runJobs();

  expect(invoices).toMatchObject([{ totalYen: 2000, recipient: { legalName: '見本 花子' } }]);
  expect(server.sentMails).toContainEqual(
    expect.objectContaining({
      to: renter.email,
      attachments: [{ filename: 'invoice-1.pdf', content: expect.any(Buffer) }],
    }),
  );
});
