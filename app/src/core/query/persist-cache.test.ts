import { QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildMessages } from '../../../test/support/chat-builders';
import { createMemoryStorage } from '../../../test/support/memory-storage';
import { NetworkError } from '../api/errors';
import { persistCache, restoreCache } from './persist-cache';

const MESSAGES_KEY = ['get', '/threads/{id}/messages'];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function setUpCache(queryKey: string[], data: unknown) {
  const storage = createMemoryStorage();
  const queryClient = new QueryClient();
  persistCache(queryClient, storage);
  queryClient.setQueryData(queryKey, data);

  async function readAfterRestart() {
    await vi.advanceTimersByTimeAsync(5000);
    const restartedClient = new QueryClient();
    restoreCache(restartedClient, storage);
    return { data: restartedClient.getQueryData(queryKey), json: storage.getString('queryCache') };
  }
  return { queryClient, readAfterRestart };
}

test('the newest page of a thread is restored', async () => {
  const { readAfterRestart } = setUpCache(MESSAGES_KEY, buildMessages(1, 80));

  expect((await readAfterRestart()).data).toEqual(buildMessages(31, 80));
});

test('data whose refetch has failed is restored', async () => {
  const { queryClient, readAfterRestart } = setUpCache(MESSAGES_KEY, buildMessages(1, 2));

  const queryFn = () => Promise.reject(new NetworkError());
  await queryClient.prefetchQuery({ queryKey: MESSAGES_KEY, queryFn });

  expect((await readAfterRestart()).data).toEqual(buildMessages(1, 2));
});

test('data in the shape of another app version is dropped', async () => {
  const { readAfterRestart } = setUpCache(MESSAGES_KEY, [{ body: 'Hello' }]);

  expect((await readAfterRestart()).data).toBeUndefined();
});

test('the profile is stored without contract details', async () => {
  const profile = { name: '見本 花子', contractDetails: { accountNo: '7654321' } };

  const { json } = await setUpCache(['get', '/me/profile'], profile).readAfterRestart();

  expect(JSON.parse(json)[0].state.data).toEqual({ name: '見本 花子' });
});

test.each(['/contracts/{id}', '/applications', '/applications/{id}', '/resume-photos/{id}'])(
  '%s is not stored',
  async (path) => {
    const { json } = await setUpCache(['get', path], 'private').readAfterRestart();

    expect(json).toBe('[]');
  },
);
