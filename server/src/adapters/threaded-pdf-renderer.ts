import { Tinypool } from 'tinypool';
import type { PdfRenderer } from '../core/pdf/document';

const IDLE_TIMEOUT_MS = 60_000;

/**
 * Renders on a worker thread, because pdfkit is synchronous and would stall every request for
 * the length of a document. `rendererUrl` is the bundle of `pdfkit-renderer.ts`.
 */
export function createThreadedPdfRenderer(rendererUrl: URL): PdfRenderer {
  const pool = new Tinypool({
    filename: rendererUrl.href,
    name: 'renderPdf',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return { render: async (document) => Buffer.from((await pool.run(document)) as Uint8Array) };
}
