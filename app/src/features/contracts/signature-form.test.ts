import { expect, test } from 'vitest';
import { toSignatureValues } from './signature-form';

const SAVED_DETAILS = {
  legalName: '見本 華子',
  address: '東京都渋谷区見本町1-2-3',
  bankName: 'みずほ銀行',
  branch: '渋谷支店',
  accountType: 'checking',
  accountNo: '7654321',
  invoiceNo: 'T1234567890123',
} as const;

test('the legal name defaults to the résumé name while no details are saved', () => {
  const { details } = toSignatureValues({ name: '見本 花子', contractDetails: null });
  expect(details).toMatchObject({ legalName: '見本 花子', address: '' });
});

test('saved details take precedence over the résumé name', () => {
  const { details } = toSignatureValues({ name: '見本 花子', contractDetails: SAVED_DETAILS });
  expect(details).toEqual(SAVED_DETAILS);
});

test('the agreement and the signature are never prefilled', () => {
  const values = toSignatureValues({ name: '見本 花子', contractDetails: SAVED_DETAILS });
  expect(values).toMatchObject({ agreed: false, signedName: '' });
});
