import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { Refusal } from '@stylist/domain/refusals';
import { CONNECT_TIMEOUT_MS, ICE_RESTART_DELAY_MS } from '../../src/core/video/recovery';
import { device, emitConnectionState, webRtcModule } from '../native-mocks/webrtc';
import {
  ANSWERING_PEER_ID,
  flushPromises,
  GRANT,
  OFFERING_PEER_ID,
  setUpTestRoom,
} from '../support/test-room';

const OFFER = { type: 'offer', generation: 1, offerId: 1, sdp: 'remote-offer' };
const ANSWER = { type: 'answer', generation: 1, offerId: 1, sdp: 'remote-answer' };
const CANDIDATE = {
  type: 'candidate',
  generation: 1,
  candidate: { candidate: 'remote-candidate', sdpMid: '0' },
};

const room = setUpTestRoom();
beforeEach(() => room.joinAndFlush());

function reconnectSocket() {
  room.socket.isConnected.setState(false);
  room.socket.isConnected.setState(true);
  return flushPromises();
}

test('a peer connection that cannot be created ends the call with join_failed', async () => {
  jest.spyOn(webRtcModule, 'peerConnectionInit').mockReturnValueOnce(false);

  await room.receivePeer(ANSWERING_PEER_ID);

  expect(room.getState().endReason).toBe('join_failed');
});

describe('as the offerer', () => {
  beforeEach(() => room.receivePeer(ANSWERING_PEER_ID));

  function interruptConnection() {
    emitConnectionState(device.connections[0], 'connected');
    emitConnectionState(device.connections[0], 'disconnected');
  }

  test('uses the ICE servers of the grant', () => {
    expect(device.connections[0].configuration).toEqual({ iceServers: GRANT.iceServers });
  });

  test('sends the offer before its candidates', () => {
    expect(room.getSentSignals().map(({ type }) => type)).toEqual(['media', 'offer', 'candidate']);
  });

  test('reports an interruption as reconnecting', () => {
    interruptConnection();

    expect(room.getState().status).toBe('reconnecting');
  });

  test('restarts ICE after an interruption, and then rebuilds the connection', async () => {
    interruptConnection();

    await jest.advanceTimersByTimeAsync(ICE_RESTART_DELAY_MS + CONNECT_TIMEOUT_MS);

    expect(room.getSentSignals('offer').slice(1)).toMatchObject([
      { generation: 1, sdp: 'restart-offer' },
      { generation: 2, sdp: 'offer' },
    ]);
    expect(device.connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  test('does not renegotiate a connection that recovers by itself', async () => {
    interruptConnection();
    emitConnectionState(device.connections[0], 'connected');

    await jest.advanceTimersByTimeAsync(ICE_RESTART_DELAY_MS + CONNECT_TIMEOUT_MS);

    expect(room.getSentSignals('offer')).toHaveLength(1);
  });

  test('does not renegotiate a working connection when the peer rejoins', async () => {
    emitConnectionState(device.connections[0], 'connected');

    await room.receivePeer(ANSWERING_PEER_ID);

    expect(room.getSentSignals('offer')).toHaveLength(1);
  });

  test('accepts only the answer to its latest offer', async () => {
    await room.receivePeer(ANSWERING_PEER_ID);

    await room.receiveSignal(ANSWERING_PEER_ID, ANSWER);
    await room.receiveSignal(ANSWERING_PEER_ID, { ...ANSWER, offerId: 2, sdp: 'latest' });

    expect(device.connections[0].remoteSdps).toEqual(['latest']);
  });
});

describe('as the answerer', () => {
  beforeEach(() => room.receivePeer(OFFERING_PEER_ID));

  test('never sends an offer', async () => {
    await jest.advanceTimersByTimeAsync(2 * CONNECT_TIMEOUT_MS);

    expect(room.getSentSignals('offer')).toEqual([]);
  });

  test('answers an offer', async () => {
    await room.receiveSignal(OFFERING_PEER_ID, OFFER);

    expect(room.getSentSignals('answer')).toEqual([{ ...ANSWER, sdp: 'answer' }]);
  });

  test('ignores a candidate of an earlier generation', async () => {
    for (const signal of [OFFER, CANDIDATE, { ...OFFER, generation: 2 }, CANDIDATE]) {
      await room.receiveSignal(OFFERING_PEER_ID, signal);
    }

    expect(device.connections).toMatchObject([
      { candidates: ['remote-candidate'] },
      { candidates: [] },
    ]);
  });

  test('ignores a signal from another peerId', async () => {
    await room.receiveSignal('previous-peer', OFFER);

    expect(device.connections).toEqual([]);
  });

  test('ignores a malformed signal', async () => {
    await room.receiveSignal(OFFERING_PEER_ID, { ...OFFER, sdp: null });

    expect(device.connections).toEqual([]);
  });
});

describe('after the socket reconnects', () => {
  test('resumes with the same peerId', async () => {
    await reconnectSocket();

    const [first, second] = room.getRequests('join_room');
    expect(second).toEqual({ ...first, isResuming: true });
  });

  test('retries a join that the server was unable to process', async () => {
    room.socket.sendRequest.mockRejectedValueOnce(new Refusal('service_unavailable'));
    await reconnectSocket();

    await jest.advanceTimersToNextTimerAsync();

    expect(room.getRequests('join_room')).toHaveLength(3);
  });
});
