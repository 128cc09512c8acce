import { MINUTE_MS, toInstant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../core/db/database';
import { enqueueJob, type Job } from '../../core/jobs/job';
import type { PdfDocument } from '../../core/pdf/document';
import { storeFile } from './store-file';

const SWEEP_DELAY_MS = MINUTE_MS;

interface PdfSource {
  /** A table with the columns `id` and `pdf_file_id`. */
  table: 'contracts' | 'invoices';
  /** The timestamp from which a row needs its PDF. */
  dueColumn: 'signedAt' | 'issuedAt';
  buildDocument: (db: Database, id: string) => Promise<PdfDocument>;
  /** Runs once per row, in the transaction that stores the PDF. */
  onStored: (tx: Transaction, id: string) => Promise<void>;
}

interface PdfJobs {
  renderJob: Job<{ id: string }>;
  sweepJob: Job;
  enqueueRender: (db: Database, id: string) => Promise<void>;
}

export function definePdfJobs({ table, dueColumn, buildDocument, onStored }: PdfSource): PdfJobs {
  async function lockIfUnrendered(db: Database, id: string): Promise<boolean> {
    const row = await db
      .selectFrom(table)
      .select('pdfFileId')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    return row.pdfFileId === null;
  }

  const renderJob: Job<{ id: string }> = {
    name: `render_${table}_pdf`,
    async run(deps, { id }) {
      if (!(await lockIfUnrendered(deps.db, id))) return;
      const content = await deps.pdf.render(await buildDocument(deps.db, id));
      await deps.db.transaction().execute(async (tx) => {
        // A duplicate of this job may have finished during the rendering.
        if (!(await lockIfUnrendered(tx, id))) return;
        const pdfFileId = await storeFile(deps, tx, { kind: 'pdf', uploaderId: null, content });
        await tx.updateTable(table).set({ pdfFileId }).where('id', '=', id).execute();
        await onStored(tx, id);
      });
    },
  };

  const enqueueRender: PdfJobs['enqueueRender'] = (db, id) => enqueueJob(db, renderJob, { id }, id);

  // Retries every minute, whatever the lock, back-off delay or attempt count of the first job.
  const sweepJob: Job = {
    name: `sweep_${table}_pdfs`,
    cron: '* * * * *',
    async run({ db, clock }) {
      const rows = await db
        .selectFrom(table)
        .select('id')
        .where('pdfFileId', 'is', null)
        .where(sql.ref(dueColumn), '<', toInstant(clock.now() - SWEEP_DELAY_MS))
        .execute();
      for (const { id } of rows) await enqueueRender(db, id);
    },
  };

  return { renderJob, sweepJob, enqueueRender };
}
