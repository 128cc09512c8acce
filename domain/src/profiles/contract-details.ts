import { type } from 'arktype';
import { normalizeIdentifier } from '../text/normalize';
import { rejectField } from '../validation/field-errors';
import { definePatternText, defineText } from '../validation/text-fields';

const ACCOUNT_NO_LENGTH = 7;

export const ACCOUNT_TYPES = ['ordinary', 'checking', 'savings'] as const;
export const AccountType = type.enumerated(...ACCOUNT_TYPES);
export type AccountType = typeof AccountType.infer;

const AccountNo = definePatternText({
  normalize: normalizeIdentifier,
  pattern: new RegExp(`^\\d{1,${ACCOUNT_NO_LENGTH}}$`),
  errorCode: 'account_no_format',
}).pipe((digits, traversal) =>
  // Zero-padding is left to the user, because a dropped digit would pass unnoticed otherwise.
  digits.length < ACCOUNT_NO_LENGTH
    ? rejectField(traversal, { code: 'account_no_too_short' })
    : digits,
);

/** A qualified invoice issuer's registration number. Blank text and null both output null. */
export const OptionalInvoiceNo = type('string | null').pipe((input, traversal) => {
  const invoiceNo = normalizeIdentifier(input ?? '');
  if (invoiceNo === '') return null;
  return /^T\d{13}$/.test(invoiceNo)
    ? invoiceNo
    : rejectField(traversal, { code: 'invoice_no_format' });
});

export const LegalName = defineText({ maxLength: 100 });

export const BankAccountInput = type({
  bankName: defineText({ maxLength: 50 }),
  branch: defineText({ maxLength: 50 }),
  accountType: AccountType,
  accountNo: AccountNo,
});

export const ContractDetailsInput = BankAccountInput.merge({
  legalName: LegalName,
  address: defineText({ maxLength: 200 }),
  'invoiceNo?': OptionalInvoiceNo,
});

export const BankAccount = type({
  bankName: 'string',
  branch: 'string',
  accountType: AccountType,
  accountNo: 'string',
});
export type BankAccount = typeof BankAccount.infer;

export const ContractDetails = BankAccount.merge({
  legalName: 'string',
  address: 'string',
  'invoiceNo?': 'string | null',
});
export type ContractDetails = typeof ContractDetails.infer;
