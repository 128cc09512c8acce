import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { invalidateQueries, invalidateTopics } from '../query/topics';
import type { RealtimeSocket } from './realtime-socket';

/** Connects `socket` and keeps `queryClient` current through it, until the returned function is called. */
export function startLiveUpdates(socket: RealtimeSocket, queryClient: QueryClient): () => void {
  function followNetworkState(): void {
    if (onlineManager.isOnline()) socket.ensureConnected();
    else socket.disconnect();
  }

  function refetchIfConnected(): void {
    if (socket.isConnected.getState()) void invalidateQueries(queryClient, () => true);
  }

  const unsubscribers = [
    socket.isConnected.subscribe(refetchIfConnected),
    socket.subscribeToEvents((frame) => {
      if (frame.type === 'changed') void invalidateTopics(queryClient, frame.topics);
    }),
    onlineManager.subscribe(followNetworkState),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      followNetworkState();
      refetchIfConnected();
    }),
  ];
  followNetworkState();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    socket.disconnect();
  };
}
