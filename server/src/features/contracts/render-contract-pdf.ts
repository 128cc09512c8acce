import { MINUTE_MS, toInstant } from '@stylist/domain/time/jst';
import type { NotNull } from 'kysely';
import type { Database } from '../../core/db/database';
import { enqueueJob, type Job } from '../../core/jobs/job';
import { storeFile } from '../files/store-file';
import { buildContractDocument } from './contract-document';
import { sendContractMailJob } from './send-contract-mail';

const SWEEP_DELAY_MS = MINUTE_MS;

type SignatureColumn =
  'detailsSnapshot' | 'signedName' | 'signerEmail' | 'signedAt' | 'contentSha256';

export const renderContractPdfJob: Job<{ contractId: string }> = {
  name: 'render_contract_pdf',
  async run(deps, { contractId }) {
    const contract = await deps.db
      .selectFrom('contracts')
      .selectAll()
      .where('id', '=', contractId)
      .$narrowType<Record<SignatureColumn, NotNull>>()
      .executeTakeFirstOrThrow();
    if (contract.pdfFileId) return;
    const content = await deps.pdf.render(buildContractDocument(contract));

    await deps.db.transaction().execute(async (tx) => {
      // A duplicate of this job may have finished during the rendering.
      const current = await tx
        .selectFrom('contracts')
        .select('pdfFileId')
        .where('id', '=', contractId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow();
      if (current.pdfFileId) return;
      const pdfFileId = await storeFile(deps, tx, { kind: 'pdf', uploaderId: null, content });
      await tx.updateTable('contracts').set({ pdfFileId }).where('id', '=', contractId).execute();

      const staff = await tx
        .selectFrom('users')
        .select('id')
        .where('salonId', '=', contract.salonId)
        .execute();
      for (const userId of [contract.hairdresserId, ...staff.map(({ id }) => id)]) {
        await enqueueJob(tx, sendContractMailJob, { contractId, userId });
      }
    });
  },
};

export function enqueueContractPdf(db: Database, contractId: string): Promise<void> {
  return enqueueJob(db, renderContractPdfJob, { contractId }, contractId);
}

/** The queue keeps the job of a killed worker locked for four hours; this enqueues it sooner. */
export const sweepContractPdfsJob: Job = {
  name: 'sweep_contract_pdfs',
  cron: '* * * * *',
  async run({ db, clock }) {
    const contracts = await db
      .selectFrom('contracts')
      .select('id')
      .where('pdfFileId', 'is', null)
      .where('signedAt', '<', toInstant(clock.now() - SWEEP_DELAY_MS))
      .execute();
    for (const { id } of contracts) await enqueueContractPdf(db, id);
  },
};
