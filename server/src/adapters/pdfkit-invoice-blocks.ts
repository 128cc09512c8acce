import type { PdfAmount, PdfLetterhead, PdfParty, PdfTotals } from '../core/pdf/document';
import {
  applyStyle,
  CELL_PADDING,
  COLORS,
  fitsOnPage,
  getContentWidth,
  MARGIN,
  ROW_RULE_WIDTH,
  toDrawableText,
  type Pdf,
} from './pdfkit-page';

const BLOCK_GAP = 10;
const COLUMN_GAP = 32;
const SENDER_WIDTH = 190;
const AMOUNT_BOX = { height: 56, padding: 16, radius: 6 };
const TOTALS = { width: 280, rowHeight: 23 };

/** Returns the y coordinate below the party's last line. */
function drawParty(
  pdf: Pdf,
  { name, details }: PdfParty,
  nameStyle: 'recipient' | 'subheading',
  { left, top, width }: { left: number; top: number; width: number },
): number {
  applyStyle(pdf, nameStyle).text(toDrawableText(name), left, top, { width, paragraphGap: 3 });
  applyStyle(pdf, 'cell').text(toDrawableText(details.join('\n')), { width, lineGap: 1 });
  return pdf.y;
}

export function drawLetterhead(pdf: Pdf, { references, recipient, sender }: PdfLetterhead): void {
  pdf.y += BLOCK_GAP;
  applyStyle(pdf, 'cell').text(references.join('\n'), { align: 'right' });

  const top = pdf.y + BLOCK_GAP;
  const recipientWidth = getContentWidth(pdf) - COLUMN_GAP - SENDER_WIDTH;
  const senderLeft = MARGIN + recipientWidth + COLUMN_GAP;
  const bottom = Math.max(
    drawParty(pdf, recipient, 'recipient', { left: MARGIN, top, width: recipientWidth }),
    drawParty(pdf, sender, 'subheading', { left: senderLeft, top, width: SENDER_WIDTH }),
  );
  pdf.x = MARGIN;
  pdf.y = bottom + BLOCK_GAP;
}

/** Draws one line in the current style, centered vertically in `box`. */
function drawCenteredLine(
  pdf: Pdf,
  text: string,
  align: 'left' | 'right',
  box: { left: number; top: number; width: number; height: number },
): void {
  const top = box.top + (box.height - pdf.currentLineHeight()) / 2;
  pdf.text(text, box.left, top, { width: box.width, align });
  pdf.x = MARGIN;
  pdf.y = box.top + box.height;
}

export function drawAmount(pdf: Pdf, { label, amount }: PdfAmount): void {
  const { height, padding, radius } = AMOUNT_BOX;
  const top = pdf.y + CELL_PADDING;
  const width = getContentWidth(pdf);
  pdf.roundedRect(MARGIN, top, width, height, radius).fill(COLORS.primarySoft);

  const box = { left: MARGIN + padding, top, width: width - 2 * padding, height };
  drawCenteredLine(applyStyle(pdf, 'heading'), label, 'left', box);
  drawCenteredLine(applyStyle(pdf, 'amount'), amount, 'right', box);
  pdf.y += BLOCK_GAP;
}

export function drawTotals(pdf: Pdf, { rows }: PdfTotals): void {
  if (!fitsOnPage(pdf, rows.length * TOTALS.rowHeight)) pdf.addPage();
  const right = pdf.page.width - MARGIN;
  const left = right - TOTALS.width;
  for (const { label, amount, isBold } of rows) {
    const box = {
      left: left + CELL_PADDING,
      top: pdf.y,
      width: TOTALS.width - 2 * CELL_PADDING,
      height: TOTALS.rowHeight,
    };
    if (isBold) pdf.rect(left, box.top, TOTALS.width, box.height).fill(COLORS.shade);
    applyStyle(pdf, isBold ? 'subheading' : 'cell');
    drawCenteredLine(pdf, label, 'left', box);
    drawCenteredLine(pdf, amount, 'right', box);
    pdf.moveTo(left, pdf.y).lineTo(right, pdf.y).lineWidth(ROW_RULE_WIDTH).stroke(COLORS.line);
  }
}
