import type { ReportInput } from '@stylist/domain/moderation/schema';
import { parsePairId } from '@stylist/domain/parties';
import { requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { Selectable } from 'kysely';
import type { PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { Reports } from '../../core/db/db-types.gen';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { getContactStatus } from '../chat/thread-access';

export function createReport(
  deps: Deps,
  actor: PartyActor,
  { pairId, ...report }: ReportInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<void> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    // Refuses a pair that `actor` is not part of or has no contact with.
    await getContactStatus(tx, actor, pairId);
    if (request.isRepeat) return;
    await tx
      .insertInto('reports')
      .values({
        ...report,
        ...parsePairId(pairId),
        reporterId: actor.userId,
        createdAt: toInstant(now),
      })
      .execute();
  });
}

export function listOpenReports(
  db: Database,
): Promise<(Selectable<Reports> & { salonName: string; hairdresserName: string | null })[]> {
  return db
    .selectFrom('reports')
    .innerJoin('salons', 'salons.id', 'salonId')
    .leftJoin('profiles', 'profiles.userId', 'hairdresserId')
    .selectAll('reports')
    .select(['salons.name as salonName', 'profiles.name as hairdresserName'])
    .where('resolvedAt', 'is', null)
    .orderBy('reports.createdAt')
    .execute();
}

export async function resolveReport(db: Database, reportId: string, now: EpochMs): Promise<void> {
  await db
    .updateTable('reports')
    .set({ resolvedAt: toInstant(now) })
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirst()
    .then(requireFound);
}
