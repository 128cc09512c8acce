import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, RefreshTokenStore } from '../core/services';

/** The browser holds the refresh token as an HttpOnly cookie, which scripts cannot read. */
export const refreshTokenStore: RefreshTokenStore | null = null;

/** Backed by `localStorage`. MMKV throws if it is given an encryption key on the web. */
export function createStorage(): KeyValueStorage {
  return createMMKV({ id: 'app' });
}
