import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  enterBooking,
  issueInvoices,
  LAST_MONTH,
  requestInvoices,
} from '../support/billing-builders';
import { createBooking, createRenter } from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { updateSalon } from '../support/rental-fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst, TOMORROW } from '../support/test-clock';
import { buildAdjustments, test } from './fixtures';

test('tax is rounded down once an invoice: three lines of ¥500 carry ¥136', async ({
  salon,
  renter,
}) => {
  for (const day of [10, 11, 12]) await enterBooking(salon, renter, `2026-12-${day} 10:00`, 1);

  expect(await issueInvoices(salon)).toMatchObject([{ totalYen: 1500, taxYen: 136 }]);
});

test('each renter gets one invoice with their own adjustments', async ({
  server,
  salon,
  renter,
}) => {
  const otherRenter = await createRenter(server, salon);
  await enterBooking(salon, renter, '2026-12-10 10:00');
  await enterBooking(salon, otherRenter, '2026-12-11 10:00');

  expect(await issueInvoices(salon, buildAdjustments(otherRenter, 800))).toMatchObject([
    { number: 1, hairdresserId: renter.id, totalYen: 2000 },
    { number: 2, hairdresserId: otherRenter.id, totalYen: 2800 },
  ]);
});

test('a month can be issued from midnight JST after its last day', async ({
  server,
  salon,
  renter,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  server.clock.setTime(toJst('2027-01-31 23:59:59'));
  expect(await requestInvoices(salon, { month: '2027-01' })).toMatchObject(
    matchRefusal(409, 'month_not_finished'),
  );
  server.clock.setTime(toJst('2027-02-01 00:00'));
  expect(await issueInvoices(salon, { month: '2027-01' })).toHaveLength(1);
});

test('a total that differs from the preview is refused', async ({ salon, renter }) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');

  expect(await requestInvoices(salon, { expectedTotalYen: 1500 })).toMatchObject(
    matchRefusal(409, 'invoice_preview_outdated'),
  );
});

test('a deduction larger than the invoice is refused', async ({ salon, renter }) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');

  expect(await requestInvoices(salon, buildAdjustments(renter, -2001))).toMatchObject(
    matchRefusal(422, 'invoice_total_negative'),
  );
});

test('a description that the PDF cannot print is refused', async ({ salon, renter }) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');

  expect(await requestInvoices(salon, buildAdjustments(renter, 100, '材料😀'))).toMatchObject(
    matchFieldError('adjustments.0.description', 'unprintable_character'),
  );
});

test('a refused run leaves no gap in the numbers', async ({ salon, renter, invoice }) => {
  await enterBooking(salon, renter, '2026-11-20 10:00');
  await requestInvoices(salon, { month: '2026-11', ...buildAdjustments(renter, -9999) });

  expect(await issueInvoices(salon, { month: '2026-11' })).toMatchObject([
    { number: invoice.number + 1 },
  ]);
});

test('a booking entered late goes on the next invoice', async ({
  server,
  salon,
  renter,
  invoice,
}) => {
  await enterBooking(salon, renter, '2026-12-20 10:00', 1);
  expect(await requestInvoices(salon, { month: invoice.month })).toMatchObject(
    matchRefusal(409, 'nothing_to_invoice'),
  );

  server.clock.setTime(toJst('2027-02-01 09:00'));

  expect(await issueInvoices(salon, { month: '2027-01' })).toMatchObject([{ totalYen: 500 }]);
});

test('a booking that is still running goes on the next invoice', async ({
  server,
  salon,
  renter,
}) => {
  await updateSalon(salon, { hours: buildDailyHours('18:00', '02:00') });
  await createBooking(renter, salon.seatId, '2027-01-31 18:00', 1);
  await createBooking(renter, salon.seatId, '2027-01-31 23:00', 8);

  server.clock.setTime(toJst('2027-02-01 00:30'));
  expect(await issueInvoices(salon, { month: '2027-01' })).toMatchObject([{ totalYen: 500 }]);
  server.clock.setTime(toJst('2027-03-01 09:00'));
  expect(await issueInvoices(salon, { month: '2027-02' })).toMatchObject([{ totalYen: 4000 }]);
});

test('a repeat with the same idempotency key returns the first invoices', async ({
  salon,
  renter,
}) => {
  await enterBooking(salon, renter, '2026-12-10 10:00');
  const headers = { 'idempotency-key': crypto.randomUUID() };
  const sendRequest = () =>
    requireSuccess(salon.staff.post('/invoices', { month: LAST_MONTH }, headers));

  expect(await sendRequest()).toEqual(await sendRequest());
});

test('the renter is sent a notification and a link to the PDF', async ({
  server,
  renter,
  invoice,
}) => {
  await server.runJobs();

  expect(await listNotificationKinds(server, renter, invoice.id)).toEqual(['invoice_issued']);
  expect(
    server.sentMails.filter(({ text }) => text.includes(`/invoices/${invoice.id}/pdf`)),
  ).toMatchObject([{ to: renter.email }]);
});
