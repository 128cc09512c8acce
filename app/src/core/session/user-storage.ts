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

function getKeyPrefix(userId: string): string {
  return `${USER_KEY_PREFIX}${userId}:`;
}

/** Returns the part of `storage` that belongs to `userId` and is wiped when their access ends. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  isWiped: () => boolean,
): UserStorage {
  const prefix = getKeyPrefix(userId);
  return {
    getString: (key) => storage.getString(prefix + key),
    remove: (key) => storage.remove(prefix + key),
    set(key, value) {
      // A throttled or delayed write must not restore data after the wipe.
      if (!isWiped()) storage.set(prefix + key, value);
    },
  };
}

/** Omitting `userId` removes the data of every user. */
export function clearUserStorage(storage: KeyValueStorage, userId?: string): void {
  const prefix = userId === undefined ? USER_KEY_PREFIX : getKeyPrefix(userId);
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(prefix)) storage.remove(key);
  }
}
