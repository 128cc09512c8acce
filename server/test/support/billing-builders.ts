import { requireSuccess } from './api-client';
import { requestStaffEntry } from './booking-requests';
import type { TestSalon, TestUser } from './builders';

/** The last finished month at `TEST_START`. */
export const LAST_MONTH = '2026-12';

export const SAMPLE_BILLING_DETAILS = {
  legalName: '株式会社見本美容',
  registrationNo: 'T1234567890123',
  bankAccount: {
    bankName: 'みずほ銀行',
    branch: '青山支店',
    accountType: 'ordinary',
    accountNo: '1234567',
  },
  accountHolder: 'カ）ミホンビヨウ',
  dueDay: 25,
};

export function saveBillingDetails({ staff }: TestSalon, overrides = {}) {
  return requireSuccess(staff.put('/billing-details', { ...SAMPLE_BILLING_DETAILS, ...overrides }));
}

/** Has staff enter a booking on the first seat. `start` may be up to 60 days in the past. */
export function enterBooking(salon: TestSalon, renter: TestUser, start: string, slots = 4) {
  return requireSuccess(requestStaffEntry(salon, renter, start, slots));
}

/** Issues `LAST_MONTH`, unless `fields` differ. Returns the response. */
export function requestInvoices({ staff }: TestSalon, fields = {}) {
  return staff.post('/invoices', { month: LAST_MONTH, ...fields });
}

/** Like `requestInvoices`, but returns the invoices and throws on a refusal. */
export async function issueInvoices(salon: TestSalon, fields = {}) {
  return (await requireSuccess(requestInvoices(salon, fields))).items;
}

/** Issues an invoice for one booking in `LAST_MONTH`: ¥2,000, due on 2027-01-25. */
export async function createInvoice(salon: TestSalon, renter: TestUser) {
  await saveBillingDetails(salon);
  const booking = await enterBooking(salon, renter, '2026-12-10 10:00');
  const [invoice] = await issueInvoices(salon);
  return { ...invoice, bookingId: booking.id };
}

export function setInvoicePaid({ staff }: TestSalon, invoiceId: string, isPaid = true) {
  return requireSuccess(staff.put(`/invoices/${invoiceId}/payment`, { isPaid }));
}

export function cancelInvoice({ staff }: TestSalon, invoiceId: string) {
  return requireSuccess(staff.post(`/invoices/${invoiceId}/cancel`));
}
