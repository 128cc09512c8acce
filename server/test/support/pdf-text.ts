import { extractText } from 'unpdf';

/** Returns the text of each page without whitespace, so that line wrapping affects no assertion. */
export async function extractPageTexts(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s/g, ''));
}
