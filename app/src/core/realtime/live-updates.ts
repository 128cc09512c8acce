import type { Topic } from '@stylist/domain/realtime/topics';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { invalidateQueries, invalidateTopics } from '../query/topics';
import type { RealtimeSocket } from './realtime-socket';

const MIN_REFETCH_INTERVAL_MS = 500;

/** The first change is refetched at once. Those that arrive meanwhile share the next refetch. */
function createTopicRefetcher(queryClient: QueryClient): (topics: Topic[]) => Promise<void> {
  const pendingTopics = new Set<Topic>();
  let isRefetching = false;

  return async (topics) => {
    for (const topic of topics) pendingTopics.add(topic);
    if (isRefetching) return;
    isRefetching = true;
    while (pendingTopics.size > 0) {
      const batch = [...pendingTopics];
      pendingTopics.clear();
      await invalidateTopics(queryClient, batch);
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    isRefetching = false;
  };
}

/** Connects `socket` and keeps `queryClient` current through it, until the returned function is called. */
export function startLiveUpdates(socket: RealtimeSocket, queryClient: QueryClient): () => void {
  const refetchTopics = createTopicRefetcher(queryClient);

  function followNetworkState(): void {
    if (onlineManager.isOnline()) socket.ensureConnected();
    else socket.disconnect();
  }

  const unsubscribers = [
    socket.isConnected.subscribe(() => {
      if (socket.isConnected.getState()) void invalidateQueries(queryClient, () => true);
    }),
    socket.subscribeToEvents((frame) => {
      if (frame.type === 'changed') void refetchTopics(frame.topics);
    }),
    onlineManager.subscribe(followNetworkState),
    // TanStack Query itself refetches on a return to the foreground.
    focusManager.subscribe((isFocused) => {
      if (isFocused) followNetworkState();
    }),
  ];
  followNetworkState();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    socket.disconnect();
  };
}
