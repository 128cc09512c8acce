import { getRoomPhase } from '@stylist/domain/interviews/rules';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Selectable } from 'kysely';
import { getSide, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { RoomParticipants } from '../../core/db/db-types.gen';
import type { InterviewRow } from './get-interview';
import { hasLeaseExpired } from './presence-lease';

type Participant = Selectable<RoomParticipants>;

/** Returns who is in the room on the side of `actor`, and who is on the other side. */
export async function getParticipants(
  db: Database,
  actor: PartyActor,
  interviewId: string,
): Promise<{ occupant?: Participant; peer?: Participant }> {
  const rows = await db
    .selectFrom('roomParticipants')
    .selectAll()
    .where('interviewId', '=', interviewId)
    .execute();
  return {
    occupant: rows.find(({ side }) => side === getSide(actor)),
    peer: rows.find(({ side }) => side !== getSide(actor)),
  };
}

export function assertAdmission(
  actor: PartyActor,
  interview: InterviewRow,
  occupant: Participant | undefined,
  now: EpochMs,
): void {
  const phase = getRoomPhase(interview, now);
  if (phase !== 'open') throw new Refusal(`room_${phase}`);
  if (!occupant || occupant.userId === actor.userId) return;
  if (!hasLeaseExpired(occupant, now)) throw new Refusal('room_occupied');
}
