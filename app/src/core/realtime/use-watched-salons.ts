import { MAX_WATCHED_SALONS } from '@stylist/domain/realtime/frames';
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { GetPath } from '../api/create-api';
import { invalidateQueries } from '../query/topics';
import { useUserScope } from '../session/user-scope';
import { useStore } from '../store';

/**
 * Receives the changes of `salonIds` while the screen is focused. The queries whose path starts
 * with `pathPrefix` are refetched once the server confirms, because earlier changes were not sent.
 */
export function useWatchedSalons(salonIds: string[], pathPrefix: GetPath): void {
  const { socket, watchSalons } = useUserScope();
  const queryClient = useQueryClient();
  const isConnected = useStore(socket.isConnected);
  const isFocused = useIsFocused();
  // A string, so that an equal list in a new array does not run the effect again.
  const joinedIds = salonIds.slice(0, MAX_WATCHED_SALONS).join();

  useEffect(() => {
    if (!isConnected || !isFocused || joinedIds === '') return undefined;
    return watchSalons(joinedIds.split(','), () => {
      void invalidateQueries(queryClient, ({ queryKey }) =>
        String(queryKey[1]).startsWith(pathPrefix),
      );
    });
  }, [isConnected, isFocused, joinedIds, pathPrefix, queryClient, watchSalons]);
}
