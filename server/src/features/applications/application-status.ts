import { SOURCE_STATUSES, type ApplicationStatus } from '@stylist/domain/applications/status';
import type { Parties } from '@stylist/domain/parties';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';

export interface LockedApplication extends Parties {
  id: string;
  status: ApplicationStatus;
}

/** Every change to an application, its contracts or its interviews takes this lock first. */
export function lockApplication(
  tx: Transaction,
  actor: PartyActor,
  applicationId: string,
): Promise<LockedApplication> {
  const party = getPartyFilter(actor);
  return tx
    .selectFrom('applications')
    .select(['id', 'salonId', 'hairdresserId', 'status'])
    .where('id', '=', applicationId)
    .where(party.column, '=', party.id)
    .forNoKeyUpdate()
    .executeTakeFirst()
    .then(requireFound);
}

export async function transitionApplication(
  tx: Transaction,
  applicationId: string,
  status: ApplicationStatus,
  now: EpochMs,
): Promise<void> {
  const isFinal = status === 'declined' || status === 'withdrawn';
  const { numUpdatedRows } = await tx
    .updateTable('applications')
    .set({ status, closedAt: isFinal ? toInstant(now) : null })
    .where('id', '=', applicationId)
    .where('closedAt', 'is', null)
    .where(isAnyOf('status', SOURCE_STATUSES[status]))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('application_status_conflict');
}

/** Closes an application whose signed contract was voided, so that the pair may start again. */
export async function closeContractedApplication(
  tx: Transaction,
  applicationId: string,
  now: EpochMs,
): Promise<void> {
  await tx
    .updateTable('applications')
    .set({ closedAt: toInstant(now) })
    .where('id', '=', applicationId)
    .execute();
}
