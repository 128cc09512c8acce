import { openSync, type Font } from 'fontkit';
import { expect, test } from 'vitest';
import { renderPdf } from '../../src/adapters/pdfkit-renderer';
import { createFieldTable, type PdfBlock } from '../../src/core/pdf/document';
import { PDF_FONT_PATHS } from '../../src/core/pdf/font';
import { extractPageTexts } from '../support/pdf-text';

/** Renders `blocks` below `lineCount` lines of body text. The first page holds about 39 lines. */
async function renderBelowLines(lineCount: number, blocks: PdfBlock[]) {
  const body: PdfBlock = { type: 'paragraph', text: '本文\n'.repeat(lineCount) };
  return extractPageTexts(
    await renderPdf({ title: '見本', footer: '', blocks: [body, ...blocks] }),
  );
}

test('moves a field table to the next page whole, with its heading', async () => {
  const table = createFieldTable(['A', 'B', 'C', 'D', 'E'].map((label) => [label, '値']));

  const pages = await renderBelowLines(32, [{ type: 'heading', text: '署名' }, table]);

  expect(pages[1]).toContain('署名A値B値C値D値E値');
});

test('does not leave a subheading as the last line of a page', async () => {
  const pages = await renderBelowLines(37, [
    { type: 'subheading', text: '第2条' },
    { type: 'paragraph', text: '条文' },
  ]);

  expect(pages[1]).toContain('第2条条文');
});

test('keeps a variation selector with its kanji', async () => {
  const text = '葛、葛\u{E0100}';

  const [page] = await renderBelowLines(1, [{ type: 'paragraph', text }]);

  expect(page).toContain(text);
});

test('the bold font covers every character of the regular font', () => {
  const listCodePoints = (path: string) => (openSync(path) as Font).characterSet;

  expect(listCodePoints(PDF_FONT_PATHS.bold)).toEqual(listCodePoints(PDF_FONT_PATHS.regular));
});
