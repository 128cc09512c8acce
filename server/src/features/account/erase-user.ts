import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { deleteUnusedPhotos } from '../files/delete-unused-photos';

/** Tables whose rows belong to one user alone, by `userId`. */
const PRIVATE_TABLES = [
  'emailChallenges',
  'idempotencyKeys',
  'notifications',
  'profiles',
  'roomParticipants',
  'securityAlerts',
  'threadReads',
] as const;

/** Leaves a tombstone. Signed contracts, bookings, invoices and messages stay with the other party. */
export async function eraseUser(
  deps: Pick<Deps, 'files'>,
  tx: Transaction,
  userId: string,
  now: EpochMs,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({
      email: null,
      passwordHash: null,
      displayName: null,
      calendarToken: null,
      salonId: null,
      deletedAt: toInstant(now),
    })
    .where('id', '=', userId)
    .execute();
  for (const table of PRIVATE_TABLES)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  await tx
    .updateTable('applications')
    .set({ resumeSnapshot: null, resumePhotoId: null })
    .where('hairdresserId', '=', userId)
    .execute();
  await tx.updateTable('reports').set({ details: '' }).where('reporterId', '=', userId).execute();
  await tx.deleteFrom('contactBlocks').where('hairdresserId', '=', userId).execute();
  await tx.deleteFrom('seatWatches').where('hairdresserId', '=', userId).execute();
  await tx
    .updateTable('seatTimes')
    .set({ memo: null })
    .where('hairdresserId', '=', userId)
    .where('memo', 'is not', null)
    .execute();
  await deleteUnusedPhotos(deps, tx, sql`uploader_id = ${userId}`);
}
