import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  cancelInvoice,
  enterBooking,
  issueInvoices,
  LAST_MONTH,
  setInvoicePaid,
} from '../support/billing-builders';
import { requestCancellation } from '../support/booking-requests';
import { createBooking, createRenter } from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { matchRefusal } from '../support/responses';
import { toJst, TOMORROW } from '../support/test-clock';
import { buildAdjustments, test } from './fixtures';

const REASON = { reason: '入力ミス' };

test('a correction releases the bookings and keeps both invoices on record', async ({
  salon,
  renter,
  invoice,
}) => {
  await cancelInvoice(salon, invoice.id);
  await requireSuccess(salon.staff.patch(`/bookings/${invoice.bookingId}`, { slots: 2 }));
  const [replacement] = await issueInvoices(salon);

  expect((await renter.get('/invoices')).body.items).toMatchObject([
    { number: 2, status: 'unpaid', totalYen: 1000, replacesNumber: 1 },
    { number: 1, status: 'cancelled', totalYen: 2000, replacementId: replacement.id },
  ]);
});

test('the renter is notified of a cancellation', async ({ server, salon, renter, invoice }) => {
  await cancelInvoice(salon, invoice.id);

  expect(await listNotificationKinds(server, renter, invoice.id)).toEqual([
    'invoice_issued',
    'invoice_cancelled',
  ]);
});

test('a cancelled invoice can be neither paid nor cancelled again', async ({ salon, invoice }) => {
  await cancelInvoice(salon, invoice.id);
  const refusal = matchRefusal(409, 'invoice_cancelled');

  expect(await salon.staff.put(`/invoices/${invoice.id}/payment`, { isPaid: true })).toMatchObject(
    refusal,
  );
  expect(await salon.staff.post(`/invoices/${invoice.id}/cancel`)).toMatchObject(refusal);
});

test("a correction's draft has the previous adjustments", async ({ salon, renter }) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');
  const [invoice] = await issueInvoices(salon, buildAdjustments(renter, 800));
  await cancelInvoice(salon, invoice.id);

  const { body } = await salon.staff.get(`/invoice-drafts?month=${LAST_MONTH}`);

  expect(body.items).toMatchObject([
    { replacesNumber: 1, previousAdjustments: [{ description: '材料費', amountYen: 800 }] },
  ]);
});

test('reissuing for one renter invoices nobody else', async ({
  server,
  salon,
  renter,
  invoice,
}) => {
  await enterBooking(salon, await createRenter(server, salon), '2026-12-20 10:00');
  await cancelInvoice(salon, invoice.id);

  expect(await issueInvoices(salon, { hairdresserId: renter.id })).toMatchObject([
    { hairdresserId: renter.id },
  ]);
});

test('an invoice can be reissued after its only booking was cancelled', async ({
  salon,
  renter,
  invoice,
}) => {
  await cancelInvoice(salon, invoice.id);
  await requireSuccess(requestCancellation(salon.staff, { id: invoice.bookingId }, REASON));

  expect(await issueInvoices(salon, buildAdjustments(renter, 800))).toMatchObject([
    { totalYen: 800, replacesNumber: 1 },
  ]);
});

test.for([
  { adjustmentYen: 800, status: 'unpaid', unpaidYen: 800 },
  { adjustmentYen: -500, status: 'paid', unpaidYen: 0 },
])(
  'a payment carries over to a correction of $adjustmentYen yen',
  async ({ adjustmentYen, status, unpaidYen }, { salon, renter, invoice }) => {
    await setInvoicePaid(salon, invoice.id);
    await cancelInvoice(salon, invoice.id);

    const [replacement] = await issueInvoices(salon, buildAdjustments(renter, adjustmentYen));

    expect(replacement).toMatchObject({ prepaidYen: 2000, status });
    expect((await renter.get('/me/deletion-preview')).body).toMatchObject({ unpaidYen });
  },
);

test('the unbilled total during a correction includes its adjustments and its payment', async ({
  salon,
  renter,
}) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');
  const [invoice] = await issueInvoices(salon, buildAdjustments(renter, 800));
  await setInvoicePaid(salon, invoice.id);
  await cancelInvoice(salon, invoice.id);
  await enterBooking(salon, renter, '2026-12-11 10:00', 1);

  expect((await renter.get('/me/deletion-preview')).body).toMatchObject({ unbilledYen: 500 });
});

test('a payment carries through a second correction', async ({ salon, renter, invoice }) => {
  await setInvoicePaid(salon, invoice.id);
  await cancelInvoice(salon, invoice.id);
  const [second] = await issueInvoices(salon, buildAdjustments(renter, 800));
  await cancelInvoice(salon, second.id);

  expect(await issueInvoices(salon)).toMatchObject([
    { replacesNumber: 2, prepaidYen: 2000, status: 'paid' },
  ]);
});

test("the next month's invoice leaves out the bookings of an unfinished correction", async ({
  server,
  salon,
  renter,
  invoice,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`, 1);
  await cancelInvoice(salon, invoice.id);
  server.clock.setTime(toJst('2027-02-01 09:00'));

  expect(await issueInvoices(salon, { month: '2027-01' })).toMatchObject([{ totalYen: 500 }]);
  expect(await issueInvoices(salon)).toMatchObject([{ totalYen: 2000, replacesNumber: 1 }]);
});
