import { Refusal } from '@stylist/domain/refusals';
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

const rejectAsUnauthenticated = () => Promise.reject(new Refusal('unauthenticated'));

/** Signs `userId` in against a server that refuses every refresh, and stores one value. */
async function startSession(userId, storage = createMemoryStorage()) {
  const session = createSession({ storage }, { POST: rejectAsUnauthenticated });
  await session.start({ accessToken: 'token', user: { id: userId } });
  createUserStorage(storage, userId, () => false).set('key', 'stored');
  const revokeSession = () =>
    expect(session.runAuthorized(rejectAsUnauthenticated)).rejects.toThrow(Refusal);
  return { session, storage, revokeSession };
}

test('a refused refresh is reported as a remote sign-out', async () => {
  const { session, revokeSession } = await startSession('first');

  await revokeSession();

  expect(session.wasEndedRemotely.getState()).toBe(true);
});

test('a sign-out whose response arrives after a refused refresh is not remote', async () => {
  const { session, revokeSession } = await startSession('first');
  await revokeSession();

  await session.end();

  expect(session.wasEndedRemotely.getState()).toBe(false);
});

test('a remote sign-out wipes the storage', async () => {
  const { storage, revokeSession } = await startSession('first');

  await revokeSession();

  expect(storage.getAllKeys()).toEqual([]);
});

test('a tab of the previous user keeps the stored data of the current user', async () => {
  const { storage, revokeSession } = await startSession('first');
  await startSession('second', storage);

  await revokeSession();

  expect(storage.getAllKeys()).toEqual(['signedInUser', 'user:second:key']);
});
