import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeRanges, overlapsRange, subtractRanges, type TimeRange } from './ranges';

const SEEDED = { seed: 1 };
const POINTS = Array.from({ length: 30 }, (_point, index) => index);

const rangeArbitrary = fc
  .tuple(fc.nat(20), fc.integer({ min: 1, max: 8 }))
  .map(([start, length]) => ({ start, end: start + length }));
const rangesArbitrary = fc.array(rangeArbitrary, { maxLength: 5 });

function listCoveredPoints(ranges: TimeRange[]) {
  return POINTS.filter((point) => ranges.some(({ start, end }) => start <= point && point < end));
}

test('two ranges overlap exactly if they share a point', () => {
  const property = fc.property(rangeArbitrary, rangeArbitrary, (left, right) => {
    const rightPoints = listCoveredPoints([right]);
    const hasSharedPoint = listCoveredPoints([left]).some((point) => rightPoints.includes(point));
    expect(overlapsRange(left, right)).toBe(hasSharedPoint);
  });
  fc.assert(property, SEEDED);
});

test('mergeRanges covers the same points', () => {
  const property = fc.property(rangesArbitrary, (ranges) => {
    expect(listCoveredPoints(mergeRanges(ranges))).toEqual(listCoveredPoints(ranges));
  });
  fc.assert(property, SEEDED);
});

test('mergeRanges joins ranges that touch', () => {
  const ranges = [
    { start: 2, end: 3 },
    { start: 0, end: 2 },
  ];

  expect(mergeRanges(ranges)).toEqual([{ start: 0, end: 3 }]);
});

test('subtractRanges is the set difference', () => {
  const property = fc.property(rangesArbitrary, rangesArbitrary, (ranges, excluded) => {
    const excludedPoints = listCoveredPoints(excluded);
    const expected = listCoveredPoints(ranges).filter((point) => !excludedPoints.includes(point));
    expect(listCoveredPoints(subtractRanges(ranges, excluded))).toEqual(expected);
  });
  fc.assert(property, SEEDED);
});
