import { createValidator, type Schema } from '@stylist/domain/validation/validate';
import type { KeyValueStorage } from '../services';

const USER_KEY_PREFIX = 'user:';

export type UserStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** Returns null if nothing is stored, or if another version of the app stored another shape. */
export function readStoredJson<Value>(
  storage: UserStorage,
  key: string,
  schema: Schema<Value>,
): Value | null {
  const result = createValidator(schema)(JSON.parse(storage.getString(key) ?? 'null'));
  return result.isValid ? result.value : null;
}

/** Returns the part of `storage` that belongs to `userId` and is wiped when their access ends. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  isWiped: () => boolean,
): UserStorage {
  const prefix = `${USER_KEY_PREFIX}${userId}:`;
  return {
    getString: (key) => storage.getString(prefix + key),
    remove: (key) => storage.remove(prefix + key),
    set(key, value) {
      // A throttled or delayed write must not restore data after the wipe.
      if (!isWiped()) storage.set(prefix + key, value);
    },
  };
}

export function clearUserStorage(storage: KeyValueStorage): void {
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(USER_KEY_PREFIX)) storage.remove(key);
  }
}
