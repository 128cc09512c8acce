import { describe, expect, test } from 'vitest';
import {
  formatSearchArea,
  dropPastTime,
  formatSearchTime,
  NO_FILTERS,
  getDefaultStart,
  getFirstSearchDate,
  isSearchableTime,
} from './filters';

const DATE = '2027-01-08';

function toTime(timeOfDay: string) {
  return Date.parse(`${DATE}T${timeOfDay}+09:00`);
}

describe('getFirstSearchDate', () => {
  test.each([
    ['23:30:00', DATE],
    ['23:30:01', '2027-01-09'],
  ])('at %s is %s', (timeOfDay, expected) => {
    expect(getFirstSearchDate(toTime(timeOfDay))).toBe(expected);
  });
});

describe('getDefaultStart', () => {
  test('is 10:00 on a later date', () => {
    expect(getDefaultStart('2027-01-09', toTime('13:50'))).toBe('10:00');
  });

  test('is the earliest bookable start once 10:00 is too soon', () => {
    expect(getDefaultStart(DATE, toTime('13:50'))).toBe('14:15');
  });
});

describe('isSearchableTime', () => {
  test.each([
    ['09:00', false],
    ['09:15', true],
    [undefined, true],
  ])('at 08:50, for start %s, is %s', (start, expected) => {
    expect(isSearchableTime({ date: DATE, start }, toTime('08:50'))).toBe(expected);
  });
});

describe('formatSearchArea', () => {
  test('names only the city if one is set', () => {
    expect(formatSearchArea({ prefecture: '東京都', city: '渋谷区' }, 'ja')).toBe('渋谷区');
  });

  test('translates the prefecture', () => {
    expect(formatSearchArea({ prefecture: '東京都' }, 'en')).toBe('Tokyo');
  });
});

describe('formatSearchTime', () => {
  test.each([
    [{}, '1/8(金)'],
    [{ start: '09:30' }, '1/8(金) 9:30'],
    [{ slots: 8 }, '1/8(金)・2時間'],
    [{ start: '10:00', slots: 5 }, '1/8(金) 10:00・75分'],
  ])('formats %o as %s', (fields, expected) => {
    expect(formatSearchTime({ date: DATE, ...fields }, 'ja')).toBe(expected);
  });
});

test.each([{ date: '2027-01-07' }, { date: '2027-01-08', start: '10:00' }])(
  'the past time %o is dropped and the other filters stay',
  (time) => {
    const filters = { area: { prefecture: '東京都' }, time, isContractedOnly: true };

    expect(dropPastTime(filters, Date.parse('2027-01-08T10:00+09:00'))).toEqual({
      ...filters,
      time: null,
    });
  },
);

test('a search for any time today is kept', () => {
  const filters = { ...NO_FILTERS, time: { date: '2027-01-08' } };

  expect(dropPastTime(filters, Date.parse('2027-01-08T10:00+09:00'))).toBe(filters);
});
