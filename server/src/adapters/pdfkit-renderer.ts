import { buffer } from 'node:stream/consumers';
import PDFKitDocument from 'pdfkit';
import type { PdfBlock, PdfColumn, PdfDocument, PdfTable } from '../core/pdf/document';
import { PDF_FONT_PATH } from '../core/pdf/font';

type Pdf = PDFKit.PDFDocument;

const MARGIN = 56;
const CELL_PADDING = 5;
const MIN_SPACE_BELOW_HEADING = 100;
const COLORS = { ink: '#1C1B1F', muted: '#5F5B55', primary: '#22407A', line: '#CFCAC0' };

/** Replaces whitespace and removes invisible characters for which the font may have no glyph. */
function toDrawableText(text: string): string {
  return text
    .replaceAll('\t', '    ')
    .replace(/(?!\p{Variation_Selector})\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n\u3000]/g, ' ');
}

function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

function layOutRow(
  pdf: Pdf,
  columns: PdfColumn[],
  row: string[],
): { height: number; draw: (color: string) => void } {
  const cells = columns.map(({ widthRatio, align }, index) => ({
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
      for (const { text, options } of cells) {
        pdf.fillColor(color).text(text, left + CELL_PADDING, top + CELL_PADDING, options);
        left += options.width + 2 * CELL_PADDING;
      }
      pdf.x = MARGIN;
      pdf.y = top + height;
      pdf.moveTo(MARGIN, pdf.y).lineTo(left, pdf.y).lineWidth(0.5).stroke(COLORS.line);
    },
  };
}

// pdfkit's own tables cannot repeat a header row after a page break.
function drawTable(pdf: Pdf, { columns, header, rows }: PdfTable): void {
  pdf.fontSize(9);
  const headerLayout = header && layOutRow(pdf, columns, header);
  headerLayout?.draw(COLORS.muted);
  for (const row of rows) {
    const layout = layOutRow(pdf, columns, row);
    if (pdf.y + layout.height > pdf.page.maxY()) {
      pdf.addPage();
      headerLayout?.draw(COLORS.muted);
    }
    layout.draw(COLORS.ink);
  }
  pdf.moveDown(0.5);
}

function drawBlock(pdf: Pdf, block: PdfBlock): void {
  switch (block.type) {
    case 'heading':
      if (pdf.y + MIN_SPACE_BELOW_HEADING > pdf.page.maxY()) pdf.addPage();
      pdf.fontSize(12).moveDown(0.6).fillColor(COLORS.primary);
      pdf.text(toDrawableText(block.text)).moveDown(0.2);
      break;
    case 'paragraph':
      pdf.fontSize(10).fillColor(COLORS.ink).text(toDrawableText(block.text), { lineGap: 3 });
      break;
    case 'table':
      drawTable(pdf, block);
  }
}

function drawFooters(pdf: Pdf, footer: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    // Text inside the bottom margin would otherwise start a new page.
    pdf.page.margins.bottom = 0;
    pdf.fontSize(8).fillColor(COLORS.muted);
    pdf.text(`${footer}    ${index + 1} / ${pageCount}`, MARGIN, pdf.page.height - 40, {
      width: getContentWidth(pdf),
      align: 'center',
    });
  }
}

export function renderPdf({ title, footer, blocks }: PdfDocument): Promise<Buffer> {
  const pdf = new PDFKitDocument({
    size: 'A4',
    margin: MARGIN,
    font: PDF_FONT_PATH,
    lang: 'ja',
    bufferPages: true,
    info: { Title: title },
  });
  pdf.fontSize(18).fillColor(COLORS.ink).text(title, { align: 'center' }).moveDown(0.3);
  for (const block of blocks) drawBlock(pdf, block);
  drawFooters(pdf, footer);
  pdf.end();
  return buffer(pdf);
}
