import { applyCurrentStatus } from '@stylist/domain/interviews/rules';
import { requireFound } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Selectable } from 'kysely';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { Interviews } from '../../core/db/db-types.gen';

export type InterviewRow = Selectable<Interviews>;

export async function findInterview(
  db: Database,
  actor: PartyActor,
  interviewId: string,
  now: EpochMs,
): Promise<InterviewRow | undefined> {
  const party = getPartyFilter(actor);
  const row = await db
    .selectFrom('interviews')
    .selectAll()
    .where('id', '=', interviewId)
    .where(party.column, '=', party.id)
    .executeTakeFirst();
  return row && applyCurrentStatus(row, now);
}

export function getInterview(
  db: Database,
  actor: PartyActor,
  interviewId: string,
  now: EpochMs,
): Promise<InterviewRow> {
  return findInterview(db, actor, interviewId, now).then(requireFound);
}

/** Returns the interview of an application that is still ahead or under way. */
export async function findPendingInterview(
  db: Database,
  applicationId: string,
  now: EpochMs,
): Promise<InterviewRow | null> {
  const row = await db
    .selectFrom('interviews')
    .selectAll()
    .where((eb) => eb.and({ applicationId, status: 'scheduled' }))
    .executeTakeFirst();
  return row && applyCurrentStatus(row, now).status === 'scheduled' ? row : null;
}
