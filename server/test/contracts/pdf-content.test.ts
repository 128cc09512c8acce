import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createOffer, createSignedContract, type TestUser } from '../support/builders';
import { extractPageTexts } from '../support/pdf-text';
import { test, updateSalon } from '../support/rental-fixtures';
import { matchRefusal } from '../support/responses';
import { toJst } from '../support/test-clock';
import type { TestServer } from '../support/test-server';

async function renderPages(server: TestServer, user: TestUser, contractId: string) {
  await server.runJobs();
  return extractPageTexts(await requireSuccess(user.get(`/contracts/${contractId}/pdf`)));
}

test('prints both parties, the terms, the details and the signature record', async ({
  server,
  salon,
  hairdresser,
}) => {
  server.clock.setTime(toJst('2027-01-08 00:15'));
  const contract = await createSignedContract(hairdresser, salon, { invoiceNo: 'T1234567890123' });

  const pages = await renderPages(server, hairdresser, contract.id);

  expect(pages).toHaveLength(1);
  for (const expected of [
    'サンプルサロン表参道',
    '東京都渋谷区見本町4-5-6',
    '乙は甲の席を予約して利用できる。',
    '見本花子',
    '東京都渋谷区見本町1-2-3',
    'みずほ銀行渋谷支店普通7654321',
    'T1234567890123',
    '2027年1月8日00:15JST',
    hairdresser.email,
    contract.id,
    contract.contentSha256,
  ]) {
    expect(pages[0]).toContain(expected);
  }
});

test.for(['髙﨑𠮷子', "<b>O'Mihon</b>(100%)\\=1+1"])(
  'prints the name %s verbatim',
  async (legalName, { server, salon, hairdresser }) => {
    const { id } = await createSignedContract(hairdresser, salon, { legalName });

    const [page] = await renderPages(server, hairdresser, id);

    expect(page).toContain(legalName);
  },
);

test('continues long terms over numbered pages without losing an article', async ({
  server,
  salon,
  hairdresser,
}) => {
  const headings = Array.from({ length: 60 }, (_heading, index) => `第${index + 1}条`);
  const sentence = '乙は、甲の設備を善良な管理者の注意をもって使用する。';
  const contractTerms = headings.map((heading) => `${heading}\n\t${sentence.repeat(3)}`).join('\n');
  await updateSalon(salon, { contractTerms });
  const { id, contentSha256 } = await createSignedContract(hairdresser, salon);

  const pages = await renderPages(server, hairdresser, id);

  expect(pages.length).toBeGreaterThan(3);
  expect(pages.join().match(/第\d+条/g)).toEqual(headings);
  expect(pages.at(-1)).toContain(contentSha256);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(`${id}${index + 1}/${pages.length}`);
  }
});

test('serves one uncached PDF to both parties, also after a void', async ({
  server,
  salon,
  renter,
}) => {
  await salon.staff.post(`/contracts/${renter.contractId}/void`);
  await server.runJobs();
  const { pdfUrl } = (await renter.get(`/contracts/${renter.contractId}`)).body;

  const { headers, body } = await renter.get(pdfUrl);

  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(body.equals((await salon.staff.get(pdfUrl)).body)).toBe(true);
});

test('has no PDF for an unsigned offer', async ({ salon, hairdresser }) => {
  const { id } = await createOffer(hairdresser, salon);

  expect(await hairdresser.get(`/contracts/${id}/pdf`)).toMatchObject(
    matchRefusal(404, 'not_found'),
  );
});
