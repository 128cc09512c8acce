import type { RoomGrant } from '@stylist/domain/interviews/schema';
import { Refusal } from '@stylist/domain/refusals';
import { HOUR_MS } from '@stylist/domain/time/jst';
import type { PartyActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { findInterview } from './get-interview';
import { buildIceServers } from './ice-servers';
import { assertAdmission, getParticipants } from './room-admission';

// Outlasts the room's window, because a call under way must still be able to reconnect.
const GRANT_LIFETIME_MS = 3 * HOUR_MS;

export async function issueRoomToken(
  deps: Deps,
  actor: PartyActor,
  interviewId: string,
): Promise<RoomGrant> {
  const now = deps.clock.now();
  const interview = await findInterview(deps.db, actor, interviewId, now);
  // Another pair's interview and an unknown id get the same answer.
  if (!interview) throw new Refusal('room_not_open');
  const { occupant } = await getParticipants(deps.db, actor, interviewId);
  assertAdmission(actor, interview, occupant, now);

  const { roomName } = interview;
  const expiry = Date.parse(interview.startAt) + GRANT_LIFETIME_MS;
  return {
    roomName,
    roomToken: deps.tokens.sign('room', { sub: actor.userId, roomName }, expiry),
    iceServers: buildIceServers(deps.config, actor.userId, expiry),
  };
}
