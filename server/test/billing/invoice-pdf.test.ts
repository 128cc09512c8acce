import type { StoredInvoice } from '@stylist/domain/billing/invoice-schema';
import { expect } from 'vitest';
import { renderPdf } from '../../src/adapters/pdfkit-renderer';
import { buildInvoiceDocument } from '../../src/features/billing/invoice-document';
import { requireSuccess } from '../support/api-client';
import { extractPageTexts } from '../support/pdf-text';
import { test } from './fixtures';

async function renderPageTexts(invoice: StoredInvoice) {
  return extractPageTexts(await renderPdf(buildInvoiceDocument(invoice)));
}

test('a qualified invoice has every required item', async ({ server, renter, invoice }) => {
  await server.runJobs();

  const [text] = await extractPageTexts(
    await requireSuccess(renter.get(`/invoices/${invoice.id}/pdf`)),
  );

  for (const item of [
    '適格請求書',
    '株式会社見本美容',
    '登録番号T1234567890123',
    '2026年12月10日席利用料10:00–11:00',
    'Taxedat10%¥2,000',
    'Taxincluded¥181',
    '見本花子様',
  ]) {
    expect(text).toContain(item);
  }
});

test('without a registration number, it is a plain invoice', async ({ renter, invoice }) => {
  const { body } = await renter.get(`/invoices/${invoice.id}`);

  const [text] = await renderPageTexts({
    ...body,
    issuer: { ...body.issuer, registrationNo: null },
  });

  expect(text).toContain('請求書');
  expect(text).not.toMatch(/適格|登録番号/);
});

test.for([
  { prepaidYen: 1500, expected: 'Balancedue¥500お支払期限' },
  { prepaidYen: 2300, expected: 'Refunddue¥300明細' },
])(
  'after a payment of $prepaidYen yen, the prominent figure is the difference',
  async ({ prepaidYen, expected }, { renter, invoice }) => {
    const { body } = await renter.get(`/invoices/${invoice.id}`);

    const [text] = await renderPageTexts({ ...body, prepaidYen });

    expect(text).toContain(expected);
  },
);

test('a 200-line invoice has every line once, under a header on each numbered page', async ({
  renter,
  invoice,
}) => {
  const { body } = await renter.get(`/invoices/${invoice.id}`);
  const seatLabels = Array.from({ length: 200 }, (_label, index) => `[${index}]`);

  const pages = await renderPageTexts({
    ...body,
    lines: seatLabels.map((seatLabel) => ({ ...body.lines[0], seatLabel })),
  });

  expect(pages.join().match(/\[\d+\]/g)).toEqual(seatLabels);
  for (const [index, text] of pages.entries()) {
    expect(text).toContain('取引日/Date');
    expect(text).toContain(`No.000001${index + 1}/${pages.length}`);
  }
});
