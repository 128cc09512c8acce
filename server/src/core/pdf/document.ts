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

export type PdfBlock = { type: 'heading' | 'subheading' | 'paragraph'; text: string } | PdfTable;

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
