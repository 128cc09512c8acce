import { expect, test } from 'vitest';
import { parseTypedDate } from './parse-date';

test.each([
  '1990-04-01',
  '1990/4/1',
  '1990.4.1',
  '1990 4 1',
  '19900401',
  '１９９０／４／１',
  '１９９０ー０４ー０１',
  '１９９０・４・１',
  '1990年4月1日',
  ' 1990年 4月 1日 ',
  '1990年4月1日生',
  '平成2年4月1日',
  '平成２年４月１日',
  'H2.4.1',
  'h02/04/01',
])('parses %j as 1990-04-01', (text) => {
  expect(parseTypedDate(text, 'day')).toBe('1990-04-01');
});

test.each([
  ['昭和64年1月7日', '1989-01-07'],
  ['平成元年1月8日', '1989-01-08'],
  ['平成31年4月30日', '2019-04-30'],
  ['㋿元年5月1日', '2019-05-01'],
  ['2000/2/29', '2000-02-29'],
])('parses the boundary %s as %s', (text, expected) => {
  expect(parseTypedDate(text, 'day')).toBe(expected);
});

test.each([
  ['1990/2/29', 'is not in a leap year'],
  ['1990/4/31', 'is past the end of the month'],
  ['1990/13/1', 'has no such month'],
  ['1990/4/0', 'has no such day'],
  ['0990/4/1', 'is before 1900'],
  ['昭和64年1月8日', 'is after its era'],
  ['令和元年4月30日', 'is before its era'],
  ['90/4/1', 'has an ambiguous year'],
  ['4/1/1990', 'has an ambiguous order'],
  ['1990111', 'has an ambiguous month'],
  ['199011', 'has no day'],
  ['', 'is empty'],
])('refuses %j, which %s', (text) => {
  expect(parseTypedDate(text, 'day')).toBeNull();
});

test.each([
  ['2016/4', '2016-04-01'],
  ['201604', '2016-04-01'],
  ['2016年4月', '2016-04-01'],
  ['2016/4/15', '2016-04-15'],
  ['平成元年1月', '1989-01-01'],
  ['2016', null],
])('with month precision, parses %s as %s', (text, expected) => {
  expect(parseTypedDate(text, 'month')).toBe(expected);
});
