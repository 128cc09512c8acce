import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from '../store';
import { startLiveUpdates } from './live-updates';

function observeBookings() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const queryClient = new QueryClient();
  const queryFn = vi.fn(async () => []);
  const options = { queryKey: ['get', '/bookings'], queryFn, initialData: [], staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(vi.fn());
  const socket = {
    isConnected: createStore(false),
    subscribeToEvents: vi.fn(() => vi.fn()),
    ensureConnected: vi.fn(),
    disconnect: vi.fn(),
  };
  onTestFinished(startLiveUpdates(socket, queryClient));
  return { queryFn, socket, emitEvent: socket.subscribeToEvents.mock.lastCall[0] };
}

test('a burst of 100 changes causes two refetches', async () => {
  const { queryFn, emitEvent } = observeBookings();

  for (let index = 0; index < 100; index += 1) emitEvent({ type: 'changed', topics: ['bookings'] });
  await vi.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('connecting refetches what may have changed meanwhile', async () => {
  const { queryFn, socket } = observeBookings();

  socket.isConnected.setState(true);
  await vi.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledOnce();
});
