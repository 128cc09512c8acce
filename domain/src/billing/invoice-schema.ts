import { type } from 'arktype';
import { Id, PageQuery } from '../api';
import {
  BankAccount,
  BankAccountInput,
  LegalName,
  OptionalInvoiceNo,
} from '../profiles/contract-details';
import { defineInteger, defineText, YEN_UNIT } from '../validation/text-fields';
import { YearMonthField } from '../validation/time-fields';

export const BillingDetailsInput = type({
  legalName: LegalName,
  /** With a registration number, invoices are qualified invoices (適格請求書). */
  'registrationNo?': OptionalInvoiceNo,
  bankAccount: BankAccountInput,
  'accountHolder?': defineText({ maxLength: 60, allowEmpty: true }),
  dueDay: defineInteger({ min: 1, max: 31, unit: /日$/ }),
});
export type BillingDetailsInput = typeof BillingDetailsInput.infer;

export const BillingDetails = type({
  legalName: 'string',
  registrationNo: 'string | null',
  bankAccount: BankAccount,
  /** Empty if not given. */
  accountHolder: 'string',
  dueDay: 'number.integer',
});
export type BillingDetails = typeof BillingDetails.infer;

export const InvoiceIssuer = BillingDetails.omit('dueDay').merge({
  salonName: 'string',
  address: 'string',
});
export type InvoiceIssuer = typeof InvoiceIssuer.infer;

/** Taken from the signed contract, so it outlives the hairdresser's account. */
export const InvoiceRecipient = type({ legalName: 'string', address: 'string' });
export type InvoiceRecipient = typeof InvoiceRecipient.infer;

/** A completed booking, as a statement or an invoice lists it. */
export const BillingLine = type({
  bookingId: 'string',
  businessDate: 'string',
  startAt: 'string',
  endAt: 'string',
  seatLabel: 'string',
  slots: 'number.integer',
  staffAddedSlots: 'number.integer',
  amountYen: 'number.integer',
});
export type BillingLine = typeof BillingLine.infer;

export const MAX_ADJUSTMENT_YEN = 10_000_000;

/** A charge such as materials, or with a negative amount, a deduction. Amounts include tax. */
export const AdjustmentInput = type({
  description: defineText({ maxLength: 100 }),
  amountYen: defineInteger({ min: -MAX_ADJUSTMENT_YEN, max: MAX_ADJUSTMENT_YEN, unit: YEN_UNIT }),
});

export const Adjustment = type({ description: 'string', amountYen: 'number.integer' });
export type Adjustment = typeof Adjustment.infer;

export const InvoiceDraft = type({
  hairdresserId: 'string',
  recipient: InvoiceRecipient,
  /** Includes bookings of earlier months that are on no invoice. */
  lines: BillingLine.array(),
  replacesNumber: 'number.integer | null',
  /** The adjustments of the cancelled invoice, for the form to start with. */
  previousAdjustments: Adjustment.array(),
  prepaidYen: 'number.integer',
});
export type InvoiceDraft = typeof InvoiceDraft.infer;

/** `hairdresserId` limits the drafts to one renter, as a correction does. */
export const DraftScope = type({ month: YearMonthField, 'hairdresserId?': Id });
export type DraftScope = typeof DraftScope.infer;

export const IssueInput = DraftScope.merge({
  'adjustments?': AdjustmentInput.merge({ hairdresserId: Id }).array().atMostLength(1000),
  /** The previewed sum of all lines and adjustments; a different current sum is refused. */
  'expectedTotalYen?': 'number.integer',
});
export type IssueInput = typeof IssueInput.infer;

export const PaymentInput = type({ isPaid: 'boolean' });

/** A cancelled invoice is `correcting` until its replacement is issued. */
export const InvoiceStatus = type("'unpaid' | 'overdue' | 'paid' | 'correcting' | 'cancelled'");
export type InvoiceStatus = typeof InvoiceStatus.infer;

/** `outstanding=true` lists only unpaid, overdue and correcting invoices, oldest first. */
export const InvoiceQuery = PageQuery.merge({
  'month?': YearMonthField,
  'outstanding?': "'true' | 'false'",
});
export type InvoiceQuery = typeof InvoiceQuery.infer;

export const InvoiceSummary = type({
  id: 'string',
  salonId: 'string',
  hairdresserId: 'string',
  number: 'number.integer',
  month: 'string',
  status: InvoiceStatus,
  issuer: InvoiceIssuer,
  recipient: InvoiceRecipient,
  totalYen: 'number.integer',
  taxYen: 'number.integer',
  issuedAt: 'string',
  dueDate: 'string',
  paidAt: 'string | null',
  cancelledAt: 'string | null',
  replacesNumber: 'number.integer | null',
  /** Received under the invoices that this one corrects. */
  prepaidYen: 'number.integer',
  replacementId: 'string | null',
});
export type InvoiceSummary = typeof InvoiceSummary.infer;

export const Invoice = InvoiceSummary.merge({
  lines: BillingLine.array(),
  adjustments: Adjustment.array(),
});
export type Invoice = typeof Invoice.infer;

/** An invoice without its derived properties. */
export type StoredInvoice = Omit<Invoice, 'status' | 'replacementId'>;
