const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

// Includes U+30FC (ー), which a Japanese keyboard produces for the hyphen key.
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;

// One user-perceived character: a flag, or a code point with its combining marks, variation
// selectors, skin tone, tag characters and zero-width-joined parts. Hermes has no
// `Intl.Segmenter`. The repetition bound keeps a length limit a limit on bytes too.
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D[^]){0,10}/gu;

export function countCharacters(text: string): number {
  return text.match(GRAPHEME)?.length ?? 0;
}

/** Removes every kind of space, zero-width ones included. */
export function removeSpaces(text: string): string {
  return text.replace(/[\s\u200B\u2060]/g, '');
}

/**
 * Converts full-width digits, letters and dashes to ASCII. Never apply it to a name: NFKC
 * rewrites kanji that are used in real names, such as U+FA19 to U+795E.
 */
export function toHalfWidth(text: string): string {
  return text.normalize('NFKC').replace(DASHES, '-').trim();
}

/** Normalizes a typed identifier, such as `１２３-４５６７`, to ASCII without separators. */
export function normalizeIdentifier(text: string): string {
  return removeSpaces(toHalfWidth(text)).replaceAll('-', '').toUpperCase();
}

/** Converts hiragana and half-width katakana to full-width katakana with single spaces. */
export function toKatakana(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[ぁ-ゖゝゞ]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/\s+/g, ' ')
    .trim();
}

const SMALL_KANA = 'ァィゥェォッャュョヮ';
const FULL_SIZE_KANA = 'アイウエオツヤユヨワ';

/**
 * Builds a key for substring search that ignores width, case, script and spaces. Small kana are
 * enlarged because bank data spells readings without them (チヨウ for チョウ).
 */
export function toSearchKey(text: string): string {
  return normalizeIdentifier(toKatakana(text)).replace(
    new RegExp(`[${SMALL_KANA}]`, 'g'),
    (character) => FULL_SIZE_KANA.charAt(SMALL_KANA.indexOf(character)),
  );
}
