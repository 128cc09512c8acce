export interface PdfColumn {
  /** The column's share of the page width; the shares of a table sum to 1. */
  widthRatio: number;
  align?: 'left' | 'right';
  isShaded?: boolean;
}

export interface PdfTable {
  type: 'table';
  columns: PdfColumn[];
  /** Repeated at the top of each page that the table continues on. */
  header?: string[];
  rows: string[][];
}

export interface PdfParty {
  name: string;
  details: string[];
}

/** The reference lines at the top right, above the recipient on the left and the sender on the right. */
export interface PdfLetterhead {
  type: 'letterhead';
  references: string[];
  recipient: PdfParty;
  sender: PdfParty;
}

/** The most prominent figure of a document. */
export interface PdfAmount {
  type: 'amount';
  label: string;
  amount: string;
}

/** Sums under a table, kept on one page. */
export interface PdfTotals {
  type: 'totals';
  rows: { label: string; amount: string; isBold?: boolean }[];
}

export type PdfBlock =
  | { type: 'heading' | 'subheading' | 'paragraph'; text: string }
  | PdfTable
  | PdfLetterhead
  | PdfAmount
  | PdfTotals;

/** A document as plain data, so that it can be passed to a worker thread. */
export interface PdfDocument {
  title: string;
  subtitle?: string;
  /** Printed beside the page number on every page. */
  footer: string;
  blocks: PdfBlock[];
}

export interface PdfRenderer {
  render: (document: PdfDocument) => Promise<Buffer>;
}

export function createFieldTable(rows: [label: string, value: string][]): PdfTable {
  return {
    type: 'table',
    columns: [{ widthRatio: 0.28, isShaded: true }, { widthRatio: 0.72 }],
    rows,
  };
}
