import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, RefreshTokenStore } from '../core/services';

const REFRESH_TOKEN_ITEM = 'refreshToken';
const ENCRYPTION_KEY_ITEM = 'storageEncryptionKey';

// Readable when iOS launches the app in the background of a locked phone; never in a backup.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const refreshTokenStore: RefreshTokenStore | null = {
  read: () => SecureStore.getItemAsync(REFRESH_TOKEN_ITEM, SECURE_STORE_OPTIONS),
  write: (token) => SecureStore.setItemAsync(REFRESH_TOKEN_ITEM, token, SECURE_STORE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_ITEM, SECURE_STORE_OPTIONS),
};

function getEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_ITEM, SECURE_STORE_OPTIONS);
  if (storedKey) return storedKey;
  // 24 bytes are 32 base64 characters, the longest key that MMKV accepts.
  const key = btoa(String.fromCharCode(...getRandomBytes(24)));
  SecureStore.setItem(ENCRYPTION_KEY_ITEM, key, SECURE_STORE_OPTIONS);
  return key;
}

export function createStorage(): KeyValueStorage {
  return createMMKV({ id: 'app', encryptionKey: getEncryptionKey(), encryptionType: 'AES-256' });
}
