import { expect, test, vi } from 'vitest';
import { memoize } from './memoize';

test('computes each key once', () => {
  const double = vi.fn((value) => value * 2);

  expect([0, 1, 0, 1].map(memoize(double))).toEqual([0, 2, 0, 2]);
  expect(double).toHaveBeenCalledTimes(2);
});

test('keeps at most 10,000 results', () => {
  const double = vi.fn((value) => value * 2);
  const memoizedDouble = memoize(double);
  for (let key = 0; key <= 10_000; key++) memoizedDouble(key);

  memoizedDouble(0);

  expect(double).toHaveBeenLastCalledWith(0);
});
