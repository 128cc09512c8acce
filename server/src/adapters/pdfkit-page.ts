import { PDF_FONT_PATHS } from '../core/pdf/font';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 56;
export const CELL_PADDING = 5;
export const ROW_RULE_WIDTH = 0.5;
export const COLORS = {
  ink: '#1C1B1F',
  muted: '#5F5B55',
  primary: '#22407A',
  line: '#CFCAC0',
  shade: '#F5F3EE',
  primarySoft: '#E7ECF6',
};

const TEXT_STYLES = {
  title: { weight: 'bold', size: 20, color: COLORS.ink },
  subtitle: { weight: 'regular', size: 10, color: COLORS.muted },
  amount: { weight: 'bold', size: 26, color: COLORS.primary },
  recipient: { weight: 'bold', size: 15, color: COLORS.ink },
  heading: { weight: 'bold', size: 12, color: COLORS.primary },
  subheading: { weight: 'bold', size: 10, color: COLORS.ink },
  paragraph: { weight: 'regular', size: 10, color: COLORS.ink },
  cell: { weight: 'regular', size: 9, color: COLORS.ink },
  footer: { weight: 'regular', size: 8, color: COLORS.muted },
} as const;

export function applyStyle(pdf: Pdf, styleName: keyof typeof TEXT_STYLES): Pdf {
  const { weight, size, color } = TEXT_STYLES[styleName];
  return pdf.font(PDF_FONT_PATHS[weight]).fontSize(size).fillColor(color);
}

/** Replaces whitespace and removes invisible characters for which the font may have no glyph. */
export function toDrawableText(text: string): string {
  return text
    .replaceAll('\t', '    ')
    .replace(/(?!\p{Variation_Selector})\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n\u3000]/g, ' ');
}

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

export function fitsOnPage(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.maxY();
}

export function drawRule(pdf: Pdf, y: number, lineWidth: number, color: string): void {
  pdf.moveTo(MARGIN, y).lineTo(pdf.page.width - MARGIN, y);
  pdf.lineWidth(lineWidth).stroke(color);
}
