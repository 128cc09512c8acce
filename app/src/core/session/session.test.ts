import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { createSession } from './session';
import { createUserStorage } from './user-storage';

test.each([
  ['leaving a salon wipes', 'first', null, undefined],
  ['moving to another salon wipes', 'first', 'second', undefined],
  ['joining a salon keeps', null, 'first', 'stored'],
  ['staying at a salon keeps', 'first', 'first', 'stored'],
])('%s the stored data', async (_name, previousSalonId, nextSalonId, expected) => {
  const storage = createMemoryStorage();
  const session = createSession({ storage }, {});
  await session.start({ accessToken: 'token', user: { id: 'staff', salonId: previousSalonId } });
  const userStorage = createUserStorage(storage, 'staff', () => false);
  userStorage.set('key', 'stored');

  session.updateUser({ id: 'staff', salonId: nextSalonId });

  expect(userStorage.getString('key')).toBe(expected);
});
