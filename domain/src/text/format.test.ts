import { expect, test } from 'vitest';
import { createSlotRange } from '../time/slots';
import {
  formatDailyHours,
  formatDate,
  formatDateTime,
  formatDuration,
  formatFullDate,
  formatMonth,
  formatRecentTime,
  formatTimeRange,
  formatYen,
} from './format';
import type { Language } from './language';

function formatInBothLanguages<Value>(
  format: (value: Value, language: Language) => string,
  value: Value,
) {
  return [format(value, 'ja'), format(value, 'en')];
}

test.each([
  [0, '¥0'],
  [500, '¥500'],
  [2500, '¥2,500'],
  [9_600_000, '¥9,600,000'],
  [-1000, '-¥1,000'],
])('formatYen(%i) is %s', (amount, expected) => {
  expect(formatYen(amount)).toBe(expected);
});

test.each([
  ['12月31日(金)', 'Fri, Dec 31', formatDate],
  ['2027年12月31日', 'Dec 31, 2027', formatFullDate],
  ['2027年12月', 'Dec 2027', formatMonth],
])('formats a date as %s and %s', (japanese, english, format) => {
  expect(formatInBothLanguages(format, '2027-12-31')).toEqual([japanese, english]);
});

test('formats an instant on its JST date', () => {
  expect(formatInBothLanguages(formatDateTime, Date.parse('2027-01-10T15:15:00Z'))).toEqual([
    '1月11日(月) 0:15',
    'Mon, Jan 11 0:15',
  ]);
});

test.each([
  ['10:00', 5, ['10:00–11:15', '10:00–11:15']],
  ['23:00', 4, ['23:00–24:00', '23:00–24:00']],
  ['23:00', 8, ['23:00–翌1:00', '23:00–1:00 (+1)']],
  ['09:00', 96, ['9:00–翌9:00', '9:00–9:00 (+1)']],
])('formats %s for %i slots as %j', (start, slots, expected) => {
  const range = createSlotRange(Date.parse(`2027-01-08T${start}+09:00`), slots);

  expect(formatInBothLanguages(formatTimeRange, range)).toEqual(expected);
});

test.each([
  ['00:00', '24:00', ['0:00–24:00', '0:00–24:00']],
  ['18:00', '02:00', ['18:00–翌2:00', '18:00–2:00 (+1)']],
])('formats the hours %s to %s as %j', (open, close, expected) => {
  expect(formatInBothLanguages(formatDailyHours, { open, close })).toEqual(expected);
});

test.each([
  [75, ['75分', '75 min']],
  [120, ['2時間', '2 h']],
  [150, ['2時間30分', '2 h 30 min']],
])('formats %i minutes as %j', (minutes, expected) => {
  expect(formatInBothLanguages(formatDuration, minutes)).toEqual(expected);
});

test.each([
  ['2027-01-07T00:00', ['0:00', '0:00']],
  ['2027-01-06T23:59', ['昨日', 'Yesterday']],
  ['2027-01-05T12:00', ['1月5日(火)', 'Tue, Jan 5']],
  ['2026-12-31T12:00', ['2026年12月31日', 'Dec 31, 2026']],
])('on 2027-01-07, formatRecentTime(%s) is %j', (time, expected) => {
  const now = Date.parse('2027-01-07T09:00+09:00');
  const format = (value: number, language: Language) => formatRecentTime(value, now, language);

  expect(formatInBothLanguages(format, Date.parse(`${time}+09:00`))).toEqual(expected);
});
