import type { RequestData } from '@stylist/domain/realtime/frames';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import { getPartyFilter, getSide, type PartyActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { publishEvents, type RealtimeEvent } from '../../core/realtime/publish';
import { hasLeaseExpired } from './presence-lease';
import { assertAdmission, getParticipants } from './room-admission';
import { createPeerEvent } from './room-presence';

function createReplacedEvent(
  roomName: string,
  { connectionId, peerId }: { connectionId: string; peerId: string },
): RealtimeEvent {
  return {
    channels: [`connection:${connectionId}`],
    frame: { type: 'room_replaced', roomName, peerId },
  };
}

/** Admits `connectionId` to the room and tells each participant about the other. */
export function joinRoom(
  deps: Deps,
  actor: PartyActor,
  connectionId: string,
  { roomName, roomToken, peerId, isResuming }: RequestData<'join_room'>,
): Promise<void> {
  const { userId } = actor;
  const party = getPartyFilter(actor);
  return runTransaction(deps, actor, async (tx, now) => {
    const claims = deps.tokens.verify('room', roomToken, now);
    // The lock makes the second of two simultaneous joins see the first.
    const interview = await tx
      .selectFrom('interviews')
      .selectAll()
      .where('roomName', '=', roomName)
      .where(party.column, '=', party.id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!interview || claims?.sub !== userId || claims.roomName !== roomName)
      throw new Refusal('room_not_open');

    const { occupant, peer } = await getParticipants(tx, actor, interview.id);
    const isCallUnderWay = occupant?.userId === userId && occupant.peerId === peerId;
    if (!isCallUnderWay) assertAdmission(actor, interview, occupant, now);
    // A call that was replaced while its socket was down must not displace its replacement.
    if (isResuming && occupant && !isCallUnderWay) {
      await publishEvents(tx, createReplacedEvent(roomName, { connectionId, peerId }));
      return;
    }

    const participant = { userId, peerId, connectionId, isConnected: true, seenAt: toInstant(now) };
    await tx
      .insertInto('roomParticipants')
      .values({ ...participant, interviewId: interview.id, side: getSide(actor) })
      .onConflict((conflict) => conflict.columns(['interviewId', 'side']).doUpdateSet(participant))
      .execute();

    if (occupant && !isCallUnderWay) {
      await publishEvents(tx, createReplacedEvent(roomName, occupant));
    }
    const peerState = peer
      ? { peerId: peer.peerId, isConnected: peer.isConnected && !hasLeaseExpired(peer, now) }
      : null;
    await publishEvents(tx, createPeerEvent(connectionId, roomName, peerState));
    if (peer) {
      await publishEvents(
        tx,
        createPeerEvent(peer.connectionId, roomName, { peerId, isConnected: true }),
      );
    }
    if (peerState?.isConnected && !interview.metAt) {
      await tx
        .updateTable('interviews')
        .set({ metAt: toInstant(now) })
        .where('id', '=', interview.id)
        .execute();
    }
  });
}
