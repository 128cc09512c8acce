import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, RefreshTokenStore } from '../core/services';

const STORAGE_ID = 'app';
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

function createEncryptionKey(): string {
  // 24 bytes are 32 base64 characters, the longest key that MMKV accepts.
  const key = btoa(String.fromCharCode(...getRandomBytes(24)));
  SecureStore.setItem(ENCRYPTION_KEY_ITEM, key, SECURE_STORE_OPTIONS);
  return key;
}

export function createStorage(): KeyValueStorage {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_ITEM, SECURE_STORE_OPTIONS);
  // An iPhone restored from a backup has the file without the key that decrypts it.
  if (!storedKey) deleteMMKV(STORAGE_ID);
  return createMMKV({
    id: STORAGE_ID,
    encryptionKey: storedKey ?? createEncryptionKey(),
    encryptionType: 'AES-256',
  });
}
