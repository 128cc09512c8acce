import type { User } from '@stylist/domain/auth/schema';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createQueryClient } from '../query/query-client';
import { startLiveUpdates } from '../realtime/live-updates';
import { createRealtimeSocket } from '../realtime/realtime-socket';
import { useRuntime } from '../runtime';
import { UserScopeContext } from './user-scope';
import { createUserStorage } from './user-storage';

interface UserScopeProviderProps {
  initialUser: User;
  children: ReactNode;
}

/** Render it with the user's id as `key`, so that no cached data passes between two users. */
export function UserScopeProvider({ initialUser, children }: UserScopeProviderProps): ReactNode {
  const { api, services, session } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [storage] = useState(() =>
    createUserStorage(
      services.storage,
      initialUser.id,
      () => session.user.getState()?.id === initialUser.id,
    ),
  );

  const [socket] = useState(() => createRealtimeSocket(services.apiOrigin, session));
  useEffect(() => startLiveUpdates(socket, queryClient), [socket, queryClient]);

  const { data: user = initialUser } = useQuery(api.queryOptions('get', '/me'), queryClient);
  useEffect(() => session.updateUser(user), [session, user]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  const scope = useMemo(() => ({ user, storage, socket }), [user, storage, socket]);
  return (
    <QueryClientProvider client={queryClient}>
      <UserScopeContext value={scope}>{children}</UserScopeContext>
    </QueryClientProvider>
  );
}
