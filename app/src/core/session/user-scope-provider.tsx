import type { User } from '@stylist/domain/auth/schema';
import { QueryClientProvider, useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { persistCache, restoreCache } from '../query/persist-cache';
import { createQueryClient } from '../query/query-client';
import { startLiveUpdates } from '../realtime/live-updates';
import { createRealtimeSocket } from '../realtime/realtime-socket';
import { createSalonWatcher } from '../realtime/salon-watcher';
import { useRuntime, type Runtime } from '../runtime';
import { UserScopeContext, type UserScope } from './user-scope';
import { createUserStorage } from './user-storage';

interface UserScopeProviderProps {
  initialUser: User;
  children: ReactNode;
}

function createScopeResources(
  { services, session }: Runtime,
  userId: string,
): Omit<UserScope, 'user'> & { queryClient: QueryClient } {
  const initialWipeCount = session.wipeCount.getState();
  const storage = createUserStorage(
    services.storage,
    userId,
    () => session.wipeCount.getState() !== initialWipeCount,
  );
  const queryClient = createQueryClient();
  restoreCache(queryClient, storage);
  const socket = createRealtimeSocket(services.apiOrigin, session);
  return { storage, queryClient, socket, watchSalons: createSalonWatcher(socket) };
}

/** Render it with `session.wipeCount` as `key`, so that a wipe also discards the data in memory. */
export function UserScopeProvider({ initialUser, children }: UserScopeProviderProps): ReactNode {
  const runtime = useRuntime();
  const { api, session } = runtime;
  const [resources] = useState(() => createScopeResources(runtime, initialUser.id));
  const { queryClient, socket, storage } = resources;

  useEffect(() => persistCache(queryClient, storage), [queryClient, storage]);
  useEffect(() => startLiveUpdates(socket, queryClient), [socket, queryClient]);

  const { data: user = initialUser } = useQuery(api.queryOptions('get', '/me'), queryClient);
  useEffect(() => session.updateUser(user), [session, user]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  const scope = useMemo(() => ({ ...resources, user }), [resources, user]);
  return (
    <QueryClientProvider client={queryClient}>
      <UserScopeContext value={scope}>{children}</UserScopeContext>
    </QueryClientProvider>
  );
}
