import { expect } from 'vitest';
import { assertPrintable } from '../../src/core/pdf/font';
import { requireSuccess } from '../support/api-client';
import type { TestUser } from '../support/builders';
import { test } from '../support/rental-fixtures';

async function listNames(user: TestUser, path: string): Promise<string[]> {
  const { items } = await requireSuccess(user.get(`/directory/${path}`));
  return items.map(({ name }: { name: string }) => name);
}

test('lists the 47 prefectures from north to south', async ({ hairdresser }) => {
  const names = await listNames(hairdresser, 'prefectures');

  expect(names).toHaveLength(47);
  expect([names[0], names[12], names[46]]).toEqual(['北海道', '東京都', '沖縄県']);
});

test.for([
  ['cities?prefecture=東京都', ['渋谷区', '八王子市']],
  ['cities?prefecture=大阪府', ['大阪市', '大阪市北区', '堺市北区']],
  ['cities?prefecture=静岡県', ['浜松市中央区', '浜松市浜名区']],
  ['banks', ['みずほ銀行', '三菱UFJ銀行', 'ゆうちょ銀行', '楽天銀行', 'PayPay銀行']],
  ['branches?bankName=みずほ銀行', ['渋谷支店', '本店', '東京営業部']],
] as const)('%s includes %j', async ([path, expected], { hairdresser }) => {
  expect(await listNames(hairdresser, path)).toEqual(expect.arrayContaining([...expected]));
});

test('lists no branches for a bank name that was typed freely', async ({ hairdresser }) => {
  expect(await listNames(hairdresser, 'branches?bankName=見本銀行')).toEqual([]);
});

test('lists distinct, printable cities for every prefecture', async ({ hairdresser }) => {
  for (const prefecture of await listNames(hairdresser, 'prefectures')) {
    const names = await listNames(hairdresser, `cities?prefecture=${prefecture}`);

    expect(names.length).toBeGreaterThan(10);
    expect(names).toEqual([...new Set(names)]);
    expect(() => assertPrintable({ [prefecture]: names.join() })).not.toThrow();
  }
});

test('lists distinct, printable banks', async ({ hairdresser }) => {
  const names = await listNames(hairdresser, 'banks');

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  expect(() => assertPrintable({ banks: names.join() })).not.toThrow();
});
