import { expect, test } from 'vitest';
import { buildDay, toRange, toTime } from '../../../test/support/grid-builders';
import { buildRows, findRowIndex, getRowSpan } from './grid-rows';

const alwaysOpenDay = buildDay({ windows: ['00:00-47:45'] });
const overnightRows = buildRows(buildDay({ windows: ['00:00-02:00', '18:00-26:00'] }));

test('a closed period inside the day is one row', () => {
  expect(overnightRows.filter(({ kind }) => kind === 'gap')).toEqual([
    { index: 8, kind: 'gap', ...toRange('02:00-18:00') },
  ]);
});

test('a time inside a closed period maps to the next slot', () => {
  expect(findRowIndex(overnightRows, toTime('12:00'))).toBe(9);
});

test('an entry on a closed day has its rows', () => {
  expect(buildRows(buildDay({ windows: [], taken: ['10:00-10:30'] }))).toMatchObject([
    toRange('10:00-10:15'),
    toRange('10:15-10:30'),
  ]);
});

test('an entry of the next date adds no rows', () => {
  expect(buildRows(buildDay({ taken: ['34:00-35:00'] }))).toHaveLength(48);
});

test('a 24-hour salon shows two hours of the next date', () => {
  expect(buildRows(alwaysOpenDay).at(-1)?.end).toBe(toTime('26:00'));
});

test('rows continue two hours beyond a selection that ends on the next date', () => {
  expect(buildRows(alwaysOpenDay, toTime('26:00')).at(-1)?.end).toBe(toTime('28:00'));
});

test('the span of a range that continues beyond the last row ends there', () => {
  expect(getRowSpan(buildRows(alwaysOpenDay), toRange('25:00-30:00'))).toEqual({
    first: 100,
    last: 103,
  });
});
