import { buffer } from 'node:stream/consumers';
import PDFKitDocument from 'pdfkit';
import type { PdfBlock, PdfColumn, PdfDocument, PdfTable } from '../core/pdf/document';
import { PDF_FONT_PATHS } from '../core/pdf/font';
import { drawAmount, drawLetterhead, drawTotals } from './pdfkit-invoice-blocks';
import {
  applyStyle,
  CELL_PADDING,
  COLORS,
  drawRule,
  fitsOnPage,
  getContentWidth,
  MARGIN,
  ROW_RULE_WIDTH,
  toDrawableText,
  type Pdf,
} from './pdfkit-page';

const LINE_GAP = 3;
const SPACE_ABOVE = { heading: 14, subheading: 8 };
const HEADING_HEIGHT = 21;
const MIN_HEIGHT_BELOW_HEADING = 48;

function layOutRow(
  pdf: Pdf,
  columns: PdfColumn[],
  row: string[],
): { height: number; draw: (color: string) => void } {
  const cells = columns.map(({ widthRatio, align, isShaded }, index) => ({
    isShaded,
    text: toDrawableText(row[index] ?? ''),
    options: { width: widthRatio * getContentWidth(pdf) - 2 * CELL_PADDING, align },
  }));
  const textHeights = cells.map(({ text, options }) => pdf.heightOfString(text, options));
  const height = Math.max(...textHeights) + 2 * CELL_PADDING;
  return {
    height,
    draw(color) {
      const top = pdf.y;
      let left = MARGIN;
      for (const { text, options, isShaded } of cells) {
        const width = options.width + 2 * CELL_PADDING;
        if (isShaded) pdf.rect(left, top, width, height).fill(COLORS.shade);
        pdf.fillColor(color).text(text, left + CELL_PADDING, top + CELL_PADDING, options);
        left += width;
      }
      // The top rule is drawn after the cells, whose shading would cover it.
      drawRule(pdf, top, ROW_RULE_WIDTH, COLORS.line);
      pdf.x = MARGIN;
      pdf.y = top + height;
      drawRule(pdf, pdf.y, ROW_RULE_WIDTH, COLORS.line);
    },
  };
}

// pdfkit's own tables cannot repeat a header row after a page break.
function drawTable(pdf: Pdf, { columns, header, rows }: PdfTable): void {
  applyStyle(pdf, 'cell');
  const headerLayout = header && layOutRow(pdf, columns, header);
  headerLayout?.draw(COLORS.muted);
  for (const row of rows) {
    const layout = layOutRow(pdf, columns, row);
    if (!fitsOnPage(pdf, layout.height)) {
      pdf.addPage();
      headerLayout?.draw(COLORS.muted);
    }
    layout.draw(COLORS.ink);
  }
  pdf.moveDown(0.5);
}

/** Returns how much of `block` must share a page with the heading above it. */
function getUnbreakableHeight(pdf: Pdf, block: PdfBlock | undefined): number {
  // A table with a header is a list, which may continue. One without is a single record.
  if (block?.type !== 'table' || block.header) return MIN_HEIGHT_BELOW_HEADING;
  applyStyle(pdf, 'cell');
  return block.rows.reduce((sum, row) => sum + layOutRow(pdf, block.columns, row).height, 0);
}

function drawBlock(pdf: Pdf, block: PdfBlock, nextBlock: PdfBlock | undefined): void {
  switch (block.type) {
    case 'heading':
    case 'subheading':
      pdf.y += SPACE_ABOVE[block.type];
      if (!fitsOnPage(pdf, HEADING_HEIGHT + getUnbreakableHeight(pdf, nextBlock))) pdf.addPage();
      applyStyle(pdf, block.type).text(toDrawableText(block.text), { lineGap: LINE_GAP });
      break;
    case 'paragraph':
      applyStyle(pdf, block.type).text(toDrawableText(block.text), { lineGap: LINE_GAP });
      break;
    case 'table':
      drawTable(pdf, block);
      break;
    case 'letterhead':
      drawLetterhead(pdf, block);
      break;
    case 'amount':
      drawAmount(pdf, block);
      break;
    case 'totals':
      drawTotals(pdf, block);
  }
}

function drawTitle(pdf: Pdf, title: string, subtitle: string | undefined): void {
  applyStyle(pdf, 'title').text(title, { align: 'center' });
  if (subtitle) applyStyle(pdf, 'subtitle').text(subtitle, { align: 'center' });
  pdf.y += SPACE_ABOVE.heading;
  drawRule(pdf, pdf.y, 1, COLORS.primary);
}

function drawFooters(pdf: Pdf, footer: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    // Text inside the bottom margin would otherwise start a new page.
    pdf.page.margins.bottom = 0;
    applyStyle(pdf, 'footer');
    pdf.text(`${footer}    ${index + 1} / ${pageCount}`, MARGIN, pdf.page.height - 40, {
      width: getContentWidth(pdf),
      align: 'center',
    });
  }
}

export function renderPdf({ title, subtitle, footer, blocks }: PdfDocument): Promise<Buffer> {
  const pdf = new PDFKitDocument({
    size: 'A4',
    margin: MARGIN,
    font: PDF_FONT_PATHS.regular,
    lang: 'ja',
    bufferPages: true,
    info: { Title: title },
  });
  drawTitle(pdf, title, subtitle);
  for (const [index, block] of blocks.entries()) drawBlock(pdf, block, blocks[index + 1]);
  drawFooters(pdf, footer);
  pdf.end();
  return buffer(pdf);
}
