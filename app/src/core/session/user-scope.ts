import type { User } from '@stylist/domain/auth/schema';
import { createContext, use } from 'react';
import type { RealtimeSocket } from '../realtime/realtime-socket';
import type { WatchSalons } from '../realtime/salon-watcher';
import type { UserStorage } from './user-storage';

/** What exists only while one user is signed in. */
export interface UserScope {
  user: User;
  storage: UserStorage;
  socket: RealtimeSocket;
  watchSalons: WatchSalons;
}

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  const scope = use(UserScopeContext);
  if (!scope) throw new Error('useUserScope requires a UserScopeProvider');
  return scope;
}

export function useCurrentUser(): User {
  return useUserScope().user;
}
