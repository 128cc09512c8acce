import type { NotNull } from 'kysely';
import { enqueueJob } from '../../core/jobs/job';
import { definePdfJobs } from '../files/pdf-jobs';
import { buildContractDocument } from './contract-document';
import { sendContractMailJob } from './send-contract-mail';

type SignatureColumn =
  'detailsSnapshot' | 'signedName' | 'signerEmail' | 'signedAt' | 'contentSha256';

export const contractPdf = definePdfJobs({
  table: 'contracts',
  dueColumn: 'signedAt',
  buildDocument: (db, id) =>
    db
      .selectFrom('contracts')
      .selectAll()
      .where('id', '=', id)
      .$narrowType<Record<SignatureColumn, NotNull>>()
      .executeTakeFirstOrThrow()
      .then(buildContractDocument),
  async onStored(tx, contractId) {
    const { salonId, hairdresserId } = await tx
      .selectFrom('contracts')
      .select(['salonId', 'hairdresserId'])
      .where('id', '=', contractId)
      .executeTakeFirstOrThrow();
    const staff = await tx
      .selectFrom('users')
      .select('id')
      .where('salonId', '=', salonId)
      .execute();
    for (const userId of [hairdresserId, ...staff.map(({ id }) => id)]) {
      await enqueueJob(tx, sendContractMailJob, { contractId, userId });
    }
  },
});
