import { enqueueJob } from '../../core/jobs/job';
import { definePdfJobs } from '../files/pdf-jobs';
import { buildInvoiceDocument } from './invoice-document';
import { sendInvoiceMailJob } from './send-invoice-mail';

export const invoicePdf = definePdfJobs({
  table: 'invoices',
  dueColumn: 'issuedAt',
  buildDocument: (db, id) =>
    db
      .selectFrom('invoices')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
      .then(buildInvoiceDocument),
  onStored: (tx, invoiceId) => enqueueJob(tx, sendInvoiceMailJob, { invoiceId }),
});
