import { type, type Out, type Type } from 'arktype';
import { countCharacters, removeSpaces, toHalfWidth } from '../text/normalize';
import { rejectField, type FieldErrorCode, type Violation } from './field-errors';

/** A schema that accepts text as it was typed and outputs its normalized value. */
export type TextField<Output = string> = Type<(input: string) => Out<Output>>;

interface TextOptions {
  maxLength: number;
  allowEmpty?: boolean;
  multiline?: boolean;
}

// `\p{Cs}` matches lone surrogates, which PostgreSQL cannot store, like U+0000.
const CONTROL_CHARACTER = /[\p{Cc}\p{Cs}]/u;

function findTextViolation(text: string, options: TextOptions): Violation | null {
  const { maxLength, allowEmpty = false, multiline = false } = options;
  if (!allowEmpty && removeSpaces(text) === '') return { code: 'required' };
  if (CONTROL_CHARACTER.test(multiline ? text.replace(/[\n\t]/g, '') : text)) {
    return { code: 'control_character' };
  }
  return countCharacters(text) > maxLength ? { code: 'too_long', max: maxLength } : null;
}

/** Free text. It is stored as typed, apart from trimming and line endings. */
export function defineText(options: TextOptions): TextField {
  return type.string.pipe((input, traversal) => {
    const text = input.trim().replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
    const violation = findTextViolation(text, options);
    return violation ? rejectField(traversal, violation) : text;
  });
}

interface PatternOptions {
  normalize: (input: string) => string;
  /** Tested against the normalized text. A pattern that matches '' makes the field optional. */
  pattern: RegExp;
  errorCode: FieldErrorCode;
}

/** Text with a fixed format, such as a licence number. */
export function definePatternText({ normalize, pattern, errorCode }: PatternOptions): TextField {
  return type.string.pipe((input, traversal) => {
    const text = normalize(input);
    if (pattern.test(text)) return text;
    return rejectField(traversal, { code: input.trim() === '' ? 'required' : errorCode });
  });
}

interface IntegerOptions {
  min: number;
  max: number;
  /** Matches the unit that may be typed with the number, such as `円`. */
  unit: RegExp;
}

export const YEN_UNIT = /[¥\\]|円$/g;

/** An integer given as a JSON number or as typed text, such as `¥1,000`. */
export function defineInteger({
  min,
  max,
  unit,
}: IntegerOptions): Type<(input: string | number) => Out<number>> {
  return type('string | number').pipe((input, traversal) => {
    // Japanese bookkeeping marks a negative amount with a triangle.
    const text = toHalfWidth(String(input)).replace(unit, '').replace(/^[△▲]/, '-').trim();
    if (text === '') return rejectField(traversal, { code: 'required' });
    // A comma is accepted only as a thousands separator: `1,5` is ambiguous.
    if (!/^-?(\d+|\d{1,3}([,、]\d{3})+)$/.test(text)) {
      return rejectField(traversal, { code: 'integer_format' });
    }
    const value = Number(text.replace(/[,、]/g, ''));
    if (value < min || value > max) {
      return rejectField(traversal, { code: 'out_of_range', min, max });
    }
    return value;
  });
}
