import { getRoomPhase } from '@stylist/domain/interviews/rules';
import { Refusal } from '@stylist/domain/refusals';
import { MINUTE_MS, type EpochMs } from '@stylist/domain/time/jst';
import type { Selectable } from 'kysely';
import { getSide, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { RoomParticipants } from '../../core/db/db-types.gen';
import type { InterviewRow } from './get-interview';

/** How long a staff member whose socket closed keeps a colleague out, for example over a reload. */
const RECONNECT_GRACE_MS = MINUTE_MS;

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
  const hasOccupantLeft =
    occupant.disconnectedAt && now > Date.parse(occupant.disconnectedAt) + RECONNECT_GRACE_MS;
  if (!hasOccupantLeft) throw new Refusal('room_occupied');
}
