import { expect, test } from 'vitest';
import { groupExceptions } from './exception-periods';

const TODAY = '2026-12-30';

function buildClosures(...dates) {
  return dates.map((date) => ({ date, hours: null }));
}

test('consecutive closed dates form one period across the year end', () => {
  const exceptions = buildClosures('2026-12-31', '2027-01-01', '2027-01-02');

  expect(groupExceptions(exceptions, TODAY)).toEqual([
    { firstDate: '2026-12-31', lastDate: '2027-01-02', hours: null },
  ]);
});

test('a date without an exception separates two periods', () => {
  expect(groupExceptions(buildClosures('2026-12-31', '2027-01-02'), TODAY)).toHaveLength(2);
});

test('different hours separate two periods', () => {
  const shortDay = { date: '2027-01-01', hours: { open: '12:00', close: '17:00' } };

  expect(groupExceptions([...buildClosures('2026-12-31'), shortDay], TODAY)).toHaveLength(2);
});

test('past dates are omitted', () => {
  expect(groupExceptions(buildClosures('2026-12-29', TODAY), TODAY)).toEqual([
    { firstDate: TODAY, lastDate: TODAY, hours: null },
  ]);
});
