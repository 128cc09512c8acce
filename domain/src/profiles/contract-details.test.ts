import { expect, test } from 'vitest';
import { createValidator } from '../validation/validate';
import { ContractDetailsInput } from './contract-details';

const validateFields = createValidator(ContractDetailsInput.partial());

test.each([
  ['accountNo', '0012345', '0012345'],
  ['accountNo', '１２３ ４５６７', '1234567'],
  ['invoiceNo', 'ｔ１－２３４５－６７８９－０１２３', 'T1234567890123'],
  ['invoiceNo', 'T0000000000000', 'T0000000000000'],
  ['invoiceNo', '　', null],
])('reads %s %j as %j', (field, input, expected) => {
  expect(validateFields({ [field]: input })).toMatchObject({ value: { [field]: expected } });
});

test.each([
  ['accountNo', '', 'required'],
  ['accountNo', '12345', 'account_no_too_short'],
  ['accountNo', '123456O', 'account_no_format'],
  ['invoiceNo', 'T123456789012', 'invoice_no_format'],
  ['invoiceNo', 'T12345678901234', 'invoice_no_format'],
])('refuses %s %j as %s', (field, input, code) => {
  expect(validateFields({ [field]: input })).toMatchObject({ errors: [{ field, code }] });
});
