import type { RoomPeer } from '@stylist/domain/interviews/schema';
import type { RequestData } from '@stylist/domain/realtime/frames';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import type { Database } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { publishEvents, type RealtimeEvent } from '../../core/realtime/publish';

export function createPeerEvent(
  connectionId: string,
  roomName: string,
  peer: RoomPeer | null,
): RealtimeEvent {
  return { channels: [`connection:${connectionId}`], frame: { type: 'room_peer', roomName, peer } };
}

function findMembership(
  db: Database,
  connectionId: string,
  roomName: string,
): Promise<{ interviewId: string; peerId: string; otherConnectionId: string | null } | undefined> {
  return db
    .selectFrom('roomParticipants as own')
    .innerJoin('interviews', 'interviews.id', 'own.interviewId')
    .leftJoin('roomParticipants as other', (join) =>
      join.onRef('other.interviewId', '=', 'own.interviewId').onRef('other.side', '<>', 'own.side'),
    )
    .select(['own.interviewId', 'own.peerId', 'other.connectionId as otherConnectionId'])
    .where('own.connectionId', '=', connectionId)
    .where('roomName', '=', roomName)
    .executeTakeFirst();
}

/** `hasLeft` is false if the socket merely closed, in which case the same call may resume. */
export function leaveRoom(
  { db, clock }: Deps,
  connectionId: string,
  { roomName, peerId, hasLeft }: RequestData<'leave_room'> & { hasLeft: boolean },
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    // The lock orders this against a join, so that the peer's last event is the current state.
    await tx
      .selectFrom('interviews')
      .select('id')
      .where('roomName', '=', roomName)
      .forNoKeyUpdate()
      .execute();
    const membership = await findMembership(tx, connectionId, roomName);
    // A newer call on the same socket may have replaced the call that is leaving.
    if (membership?.peerId !== peerId) return;

    const { interviewId, otherConnectionId } = membership;
    const key = { interviewId, connectionId };
    if (hasLeft) {
      await tx
        .deleteFrom('roomParticipants')
        .where((eb) => eb.and(key))
        .execute();
    } else {
      await tx
        .updateTable('roomParticipants')
        .set({ isConnected: false, seenAt: toInstant(clock.now()) })
        .where((eb) => eb.and(key))
        .execute();
    }
    if (otherConnectionId) {
      const peer = hasLeft ? null : { peerId, isConnected: false };
      await publishEvents(tx, createPeerEvent(otherConnectionId, roomName, peer));
    }
  });
}

/** Forwards `signal` unread to the other participant, and drops it if there is none. */
export async function relaySignal(
  { db }: Deps,
  connectionId: string,
  { roomName, signal }: RequestData<'send_signal'>,
): Promise<void> {
  const membership = await findMembership(db, connectionId, roomName);
  if (!membership) throw new Refusal('room_not_open');
  if (!membership.otherConnectionId) return;
  await publishEvents(db, {
    channels: [`connection:${membership.otherConnectionId}`],
    frame: { type: 'room_signal', roomName, peerId: membership.peerId, signal },
  });
}
