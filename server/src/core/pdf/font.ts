import { createRequire } from 'node:module';
import { assertNoFieldErrors } from '@stylist/domain/refusals';
import type { FieldError } from '@stylist/domain/validation/field-errors';
import { openSync, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

/** Both weights cover the same characters. */
export const PDF_FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'),
};

const font = openSync(PDF_FONT_PATHS.regular) as Font;

// Includes the variation selectors, which select a form of the preceding kanji.
const INVISIBLE_CHARACTER = /[\s\p{Default_Ignorable_Code_Point}]/u;

function isPrintable(character: string): boolean {
  return (
    INVISIBLE_CHARACTER.test(character) || font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
  );
}

/** Refuses text that a PDF would show as a blank box. `prefix` is prepended to field names. */
export function assertPrintable(
  fields: Record<string, string | null | undefined>,
  prefix = '',
): void {
  const errors = Object.entries(fields).flatMap(([name, text]): FieldError[] => {
    const character = Array.from(text ?? '').find((candidate) => !isPrintable(candidate));
    return character ? [{ field: prefix + name, code: 'unprintable_character', character }] : [];
  });
  assertNoFieldErrors(errors);
}
