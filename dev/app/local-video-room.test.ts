import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocalVideoRoom } from './local-video-room';

let room: ReturnType<typeof createLocalVideoRoom>;

beforeEach(() => {
  vi.useFakeTimers();
  room = createLocalVideoRoom();
  room.join({ isAudioOnly: false });
});
afterEach(() => vi.useRealTimers());

test('the simulated peer joins with a stream', () => {
  vi.runAllTimers();

  expect(room.state.getState()).toMatchObject({
    status: 'connected',
    remote: { stream: { id: 'remote' } },
  });
});

test('the simulated peer copies the mute state', () => {
  vi.runAllTimers();

  room.setMuted(true);

  expect(room.state.getState().remote.isMuted).toBe(true);
});

test('the simulated peer does not join after leaving', () => {
  room.leave();
  vi.runAllTimers();

  expect(room.state.getState().status).toBe('idle');
});
