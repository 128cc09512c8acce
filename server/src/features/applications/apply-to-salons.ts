import type { ApplyInput, ApplyResult } from '@stylist/domain/applications/schema';
import { getPhotoId } from '@stylist/domain/files/schema';
import { Resume } from '@stylist/domain/profiles/schema';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { HairdresserActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { notify } from '../notifications/notify';
import { findProfile } from '../profiles/get-profile';
import { selectBlockingSides } from '../salons/pair-status';
import { IS_SALON_LISTED } from '../salons/salon-columns';

// Drops everything that a profile has beyond the résumé, in particular the contract details.
const ResumeSnapshot = Resume.onUndeclaredKey('delete');

/** Returns the ids of the new applications. A salon with an open application gets none. */
async function insertApplications(
  tx: Transaction,
  hairdresserId: string,
  salonIds: string[],
  now: EpochMs,
): Promise<string[]> {
  const profile = await findProfile(tx, hairdresserId);
  if (!profile) throw new Refusal('resume_required');
  const columns = {
    hairdresserId,
    resumeVersion: profile.resumeVersion,
    resumeSnapshot: ResumeSnapshot.assert(profile),
    resumePhotoId: profile.photoUrl && getPhotoId(profile.photoUrl),
    createdAt: toInstant(now),
  };

  const applicationIds: string[] = [];
  for (const salonId of salonIds) {
    const application = await tx
      .insertInto('applications')
      .values({ ...columns, salonId })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'salonId', 'hairdresserId'])
      .executeTakeFirst();
    if (!application) continue;
    await notify(tx, {
      kind: 'application_received',
      subject: application,
      audience: 'salon',
      now,
    });
    applicationIds.push(application.id);
  }
  return applicationIds;
}

export function applyToSalons(
  deps: Deps,
  actor: HairdresserActor,
  { salonIds }: ApplyInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<ApplyResult[]> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const salons = await tx
      .selectFrom('salons')
      .select([
        'id',
        'name',
        sql<boolean>`${IS_SALON_LISTED} and ${selectBlockingSides(actor.userId)} = '{}'`.as(
          'isAvailable',
        ),
      ])
      .where(isAnyOf('id', salonIds))
      // A fixed insertion order keeps two overlapping requests from deadlocking.
      .orderBy('id')
      // Waits for a salon that is being closed, which would otherwise keep an open application.
      .forShare()
      .execute();
    const availableIds = salons.filter((salon) => salon.isAvailable).map((salon) => salon.id);

    const applicationIds = await request.createRowsOnce(() =>
      insertApplications(tx, actor.userId, availableIds, now),
    );
    const applications = await tx
      .selectFrom('applications')
      .select(['id', 'salonId'])
      .where(isAnyOf('id', applicationIds))
      .execute();

    return [...new Set(salonIds)].map((salonId): ApplyResult => {
      const { name: salonName, isAvailable } = requireFound(
        salons.find(({ id }) => id === salonId),
      );
      const applicationId = applications.find((row) => row.salonId === salonId)?.id ?? null;
      const skippedOutcome = isAvailable ? 'already_applied' : 'salon_unavailable';
      return {
        salonId,
        salonName,
        applicationId,
        outcome: applicationId ? 'sent' : skippedOutcome,
      };
    });
  });
}
