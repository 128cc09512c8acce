import { expect } from 'vitest';
import {
  requestInvoices,
  SAMPLE_BILLING_DETAILS,
  saveBillingDetails,
} from '../support/billing-builders';
import { createSalon } from '../support/builders';
import { matchFieldError, matchRefusal } from '../support/responses';
import { test } from './fixtures';

test('billing details are normalized on save', async ({ salon }) => {
  await saveBillingDetails(salon, { registrationNo: 't1234-5678-9012-3', dueDay: '１０日' });

  const { body } = await salon.staff.get('/billing-details');

  expect(body).toEqual({ ...SAMPLE_BILLING_DETAILS, dueDay: 10 });
});

test('a colleague cannot change where renters send their money', async ({ colleague }) => {
  expect(await colleague.put('/billing-details', SAMPLE_BILLING_DETAILS)).toMatchObject(
    matchRefusal(403, 'owner_required'),
  );
});

test.for([
  { field: 'registrationNo', value: 'T123', code: 'invoice_no_format' },
  { field: 'dueDay', value: 32, code: 'out_of_range' },
  { field: 'legalName', value: '見本😀', code: 'unprintable_character' },
  { field: 'accountHolder', value: 'ミホン😀', code: 'unprintable_character' },
])('$field $value is refused', async ({ field, value, code }, { salon }) => {
  const response = await salon.staff.put('/billing-details', {
    ...SAMPLE_BILLING_DETAILS,
    [field]: value,
  });

  expect(response).toMatchObject(matchFieldError(field, code));
});

test('issuing requires billing details', async ({ server }) => {
  expect(await requestInvoices(await createSalon(server))).toMatchObject(
    matchRefusal(409, 'billing_details_required'),
  );
});

test('changed billing details leave an issued invoice as it was', async ({ salon, invoice }) => {
  await saveBillingDetails(salon, { legalName: '合同会社サンプル', dueDay: 10 });

  const { body } = await salon.staff.get(`/invoices/${invoice.id}`);

  expect(body).toMatchObject({ issuer: { legalName: '株式会社見本美容' }, dueDate: '2027-01-25' });
});
