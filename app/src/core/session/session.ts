import { User, type RefreshTokenDelivery, type SessionGrant } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import { readData, type Api } from '../api/create-api';
import { isRefusal } from '../api/errors';
import type { Services } from '../services';
import { createStore, type ReadonlyStore } from '../store';
import { clearUserStorage, readStoredJson } from './user-storage';

const USER_STORAGE_KEY = 'signedInUser';
const StoredUserId = User.pick('id');

export interface Session {
  /** The signed-in user. It is persisted, so that the app starts signed in without a network. */
  user: ReadonlyStore<User | null>;
  /** Increases each time that the stored data is wiped, so that copies in memory are dropped too. */
  wipeCount: ReadonlyStore<number>;
  /** True from when the server refuses the refresh token until the next `start` or `end`. */
  wasEndedRemotely: ReadonlyStore<boolean>;
  /** False from the app's start until the server first accepts a sign-in or the stored session. */
  hasReceivedGrant: () => boolean;
  /** The value to send when signing in or up on this platform. */
  refreshTokenDelivery: RefreshTokenDelivery;
  start: (grant: SessionGrant) => Promise<void>;
  updateUser: (user: User) => void;
  /** Forgets the tokens and wipes everything that the device holds for the user. */
  end: () => Promise<void>;
  /** Runs `send`, and once more with a new access token if it is refused as unauthenticated. */
  runAuthorized: <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;
}

export function createSession(
  { storage, refreshTokenStore, deleteTemporaryFiles }: Services,
  publicApi: Api,
): Session {
  const user = createStore(readStoredJson(storage, USER_STORAGE_KEY, User));
  const wipeCount = createStore(0);
  const wasEndedRemotely = createStore(false);
  let hasReceivedGrant = false;
  // A promise, so that concurrent requests share one refresh. It is kept in memory only.
  let accessToken: Promise<string> | null = null;

  function saveUser(nextUser: User): void {
    storage.set(USER_STORAGE_KEY, JSON.stringify(nextUser));
    user.setState(nextUser);
  }

  function wipeUserData(userId?: string): void {
    clearUserStorage(storage, userId);
    wipeCount.setState(wipeCount.getState() + 1);
    deleteTemporaryFiles?.();
  }

  async function endSession({ isRemote }: { isRemote: boolean }): Promise<void> {
    const userId = user.getState()?.id;
    accessToken = null;
    // Browser tabs share the storage, and another tab may have signed in as someone else.
    if (readStoredJson(storage, USER_STORAGE_KEY, StoredUserId)?.id === userId) {
      storage.remove(USER_STORAGE_KEY);
    }
    wasEndedRemotely.setState(isRemote);
    user.setState(null);
    wipeUserData(userId);
    await refreshTokenStore?.clear();
  }

  async function refreshAccessToken(): Promise<string> {
    const userId = user.getState()?.id;
    try {
      const refreshToken = refreshTokenStore ? ((await refreshTokenStore.read()) ?? '') : undefined;
      const grant = await readData(publicApi.POST('/auth/refresh', { body: { refreshToken } }));
      // Another browser tab may have replaced the cookie by signing in as someone else.
      if (grant.user.id !== userId) throw new Refusal('unauthenticated');
      hasReceivedGrant = true;
      return grant.accessToken;
    } catch (error) {
      if (user.getState()?.id !== userId) throw error;
      accessToken = null;
      // Any other failure, such as an unreachable server, leaves the user signed in.
      if (isRefusal(error, 'unauthenticated')) await endSession({ isRemote: true });
      throw error;
    }
  }

  return {
    user,
    wipeCount,
    wasEndedRemotely,
    hasReceivedGrant: () => hasReceivedGrant,
    refreshTokenDelivery: refreshTokenStore ? 'body' : 'cookie',
    async start(grant) {
      if (grant.refreshToken) await refreshTokenStore?.write(grant.refreshToken);
      accessToken = Promise.resolve(grant.accessToken);
      hasReceivedGrant = true;
      wasEndedRemotely.setState(false);
      wipeUserData();
      saveUser(grant.user);
    },
    updateUser(nextUser) {
      const previousUser = user.getState();
      if (previousUser?.id !== nextUser.id) return;
      const hasLeftSalon =
        previousUser.salonId !== null && previousUser.salonId !== nextUser.salonId;
      if (hasLeftSalon) wipeUserData(nextUser.id);
      saveUser(nextUser);
    },
    end: () => endSession({ isRemote: false }),
    async runAuthorized(send) {
      const userId = user.getState()?.id;
      if (!userId) throw new Refusal('unauthenticated');
      const firstToken = (accessToken ??= refreshAccessToken());
      try {
        return await send(await firstToken);
      } catch (error) {
        if (!isRefusal(error, 'unauthenticated') || user.getState()?.id !== userId) throw error;
        if (accessToken === firstToken) accessToken = null;
        return send(await (accessToken ??= refreshAccessToken()));
      }
    },
  };
}
