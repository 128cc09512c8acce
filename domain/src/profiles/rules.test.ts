import { expect, test } from 'vitest';
import { findFutureDateErrors } from './rules';

test.each([
  ['2027-01-07T23:59:59+09:00', [{ field: 'birthDate', code: 'date_in_future' }]],
  ['2027-01-08T00:00:00+09:00', []],
])('at %s, 2027-01-08 has the errors %j', (now, expected) => {
  expect(findFutureDateErrors({ birthDate: '2027-01-08', history: [] }, Date.parse(now))).toEqual(
    expected,
  );
});
