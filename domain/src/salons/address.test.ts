import { expect, test } from 'vitest';
import { formatAddress, formatArea } from './address';

const AREA = { prefecture: '大阪府', city: '大阪市北区' } as const;

test.each(['見本町1-2', '北区見本町1-2', '大阪市北区見本町1-2', '大阪府大阪市北区見本町1-2'])(
  'formatAddress repeats no part of %s',
  (addressText) => {
    expect(formatAddress({ ...AREA, addressText })).toBe('大阪府大阪市北区見本町1-2');
  },
);

test('formatAddress keeps a full address with a postal code', () => {
  const addressText = '〒530-0000 大阪府大阪市北区見本町1-2';

  expect(formatAddress({ ...AREA, addressText })).toBe(addressText);
});

test('formatArea follows the order of each language', () => {
  expect(formatArea(AREA, 'ja')).toBe('大阪府 大阪市北区');
  expect(formatArea(AREA, 'en')).toBe('大阪市北区, Osaka');
});
