import { expect, test } from 'vitest';
import {
  countCharacters,
  normalizeIdentifier,
  removeSpaces,
  toKatakana,
  toSearchKey,
} from './normalize';

test.each([
  ['', 0],
  ['見本 花子', 5],
  ['𠮷', 1],
  ['葛\u{E0100}', 1],
  ['か\u3099', 1],
  ['✂️', 1],
  ['💇🏽‍♀️', 1],
  ['👨‍👩‍👧‍👦', 1],
  ['🇯🇵🇯🇵', 2],
  ['a\nb', 3],
])('countCharacters(%j) is %i', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('countCharacters does not count an unbounded run of combining marks as one', () => {
  expect(countCharacters(`a${'\u0301'.repeat(1000)}`)).toBeGreaterThan(50);
});

test.each([' ', '\u3000', '\t', '\u00A0', '\u2003', '\u200B', '\u2060', '\uFEFF'])(
  'removeSpaces removes space %$',
  (space) => {
    expect(removeSpaces(`${space}見本${space}花子`)).toBe('見本花子');
  },
);

test.each([
  '123-4567',
  '１２３－４５６７',
  '１２３ー４５６７',
  '123ｰ4567',
  '123−4567',
  '123‐4567',
  ' 123　4567 ',
])('normalizeIdentifier(%j) is 1234567', (text) => {
  expect(normalizeIdentifier(text)).toBe('1234567');
});

test.each([
  ['みほん　　はなこ ', 'ミホン ハナコ'],
  ['ｻﾝﾌﾟﾙ ｼﾞｮｰｼﾞ', 'サンプル ジョージ'],
  ['ゔぃくとりあ', 'ヴィクトリア'],
  ['みすゞ', 'ミスヾ'],
  ['か\u3099く', 'ガク'],
])('toKatakana(%j) is %s', (text, expected) => {
  expect(toKatakana(text)).toBe(expected);
});

test.each([
  ['ゆうちょ', 'ユウチヨ'],
  ['ＵＦＪ', 'ufj'],
  ['ｼﾌﾞﾔ ｸ', 'しぶやく'],
])('%s and %s have one search key', (left, right) => {
  expect(toSearchKey(left)).toBe(toSearchKey(right));
});
