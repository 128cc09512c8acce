import { describe, expect, test } from 'vitest';
import { defineInteger, defineText, YEN_UNIT } from './text-fields';
import { createValidator } from './validate';

describe('an amount of yen', () => {
  const validate = createValidator(defineInteger({ min: 0, max: 100_000, unit: YEN_UNIT }));

  test.each([
    1000,
    '1000',
    '¥1,000',
    '￥１，０００',
    '１０００円',
    ' 1,000 円 ',
    '\\1000',
    '１、０００',
  ])('reads %j as 1000', (input) => {
    expect(validate(input)).toEqual({ isValid: true, value: 1000 });
  });

  test.each([
    ['', 'required'],
    ['¥', 'required'],
    ['1,5', 'integer_format'],
    ['1.000', 'integer_format'],
    ['1e3', 'integer_format'],
    ['千円', 'integer_format'],
    [500.5, 'integer_format'],
    ['-1', 'out_of_range'],
    [100_001, 'out_of_range'],
  ])('refuses %j as %s', (input, code) => {
    expect(validate(input)).toMatchObject({ errors: [{ code }] });
  });
});

describe('single-line text', () => {
  const validate = createValidator(defineText({ maxLength: 3 }));

  test.each(['\uFA19', 'ﾐﾎﾝ', 'Ａ①', '𠮷𠮷𠮷'])('only trims %s', (text) => {
    expect(validate(`　${text}\n`)).toEqual({ isValid: true, value: text });
  });

  test.each([
    ['　\u200B', 'required'],
    ['あいうえ', 'too_long'],
    ['a\nb', 'control_character'],
    ['a\u0000', 'control_character'],
  ])('refuses %j as %s', (input, code) => {
    expect(validate(input)).toMatchObject({ errors: [{ code }] });
  });
});

test.each(['\r\n', '\r', '\v', '\f', '\u2028'])(
  'multiline text converts the pasted break %j',
  (lineBreak) => {
    const validate = createValidator(defineText({ maxLength: 10, multiline: true }));

    expect(validate(`第1条${lineBreak}\t本文`)).toEqual({ isValid: true, value: '第1条\n\t本文' });
  },
);
