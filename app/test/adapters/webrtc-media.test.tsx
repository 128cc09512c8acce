import { expect, jest, test } from '@jest/globals';
import { Refusal } from '@stylist/domain/refusals';
import { device, emitConnectionState, webRtcModule } from '../native-mocks/webrtc';
import { ANSWERING_PEER_ID, setUpTestRoom } from '../support/test-room';

const room = setUpTestRoom();

const getEnabledKinds = () =>
  device.tracks.filter(({ enabled }) => enabled).map(({ kind }) => kind);

test('joining captures the microphone and the camera', async () => {
  await room.joinAndFlush();

  expect(getEnabledKinds()).toEqual(['audio', 'video']);
});

test('joining starts the audio session that uses the loudspeaker', async () => {
  await room.joinAndFlush();

  expect(device.audioSession).toBe('video');
});

test.each([
  { camera: false, microphone: true },
  { camera: true, microphone: false },
  { camera: false, microphone: false },
])('permissions %j end the call with permission_denied', async (permissions) => {
  device.permissions = permissions;

  await room.joinAndFlush();

  expect(room.getState().endReason).toBe('permission_denied');
  expect(device.tracks).toEqual([]);
});

test('a missing camera ends the call with device_unavailable', async () => {
  device.hasCamera = false;

  await room.joinAndFlush();

  expect(room.getState().endReason).toBe('device_unavailable');
});

test.each(['room_not_open', 'room_closed', 'room_occupied'] as const)(
  'a grant refused with %s ends the call with that reason',
  async (code) => {
    room.fetchGrant.mockRejectedValue(new Refusal(code));

    await room.joinAndFlush();

    expect(room.getState().endReason).toBe(code);
  },
);

test('muting disables only the audio track', async () => {
  await room.joinAndFlush();

  room.setMuted(true);

  expect(getEnabledKinds()).toEqual(['video']);
});

test('turning the camera off while joining disables the track once it is captured', async () => {
  const joined = room.joinAndFlush();

  room.setCameraOn(false);
  await joined;

  expect(getEnabledKinds()).toEqual(['audio']);
});

test('leaving releases the tracks, the connection, the audio session and every timer', async () => {
  await room.joinAndFlush();
  await room.receivePeer(ANSWERING_PEER_ID);

  room.leave();

  expect(device).toMatchObject({
    tracks: [],
    connections: [{ isClosed: true }],
    audioSession: null,
  });
  expect(jest.getTimerCount()).toBe(0);
});

test('leaving twice sends one leave_room request', async () => {
  await room.joinAndFlush();

  room.leave();
  room.leave();

  expect(room.getRequests('leave_room')).toHaveLength(1);
});

test('tracks that are captured after leaving are released', async () => {
  const { getUserMedia } = webRtcModule;
  jest.spyOn(webRtcModule, 'getUserMedia').mockImplementationOnce((...args) => {
    room.leave();
    getUserMedia(...args);
  });

  await room.joinAndFlush();

  expect(device.tracks).toEqual([]);
  expect(room.getRequests('join_room')).toEqual([]);
});

test('a long round-trip time lowers the limits of the native encoder', async () => {
  await room.joinAndFlush();
  await room.receivePeer(ANSWERING_PEER_ID);
  const [connection] = device.connections;
  emitConnectionState(connection, 'connected');
  connection.stats = [
    { type: 'transport', selectedCandidatePairId: 'pair' },
    { type: 'candidate-pair', id: 'pair', currentRoundTripTime: 2 },
  ];

  await jest.advanceTimersToNextTimerAsync(2);

  expect(connection.encodings).toMatchObject([{ maxBitrate: 500_000, scaleResolutionDownBy: 1.5 }]);
});
