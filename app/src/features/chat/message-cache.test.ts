import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { buildMessage, buildMessages, THREAD_ID } from '../../../test/support/chat-builders';
import { createMessageLoader, getMessagesKey, receiveMessage } from './message-cache';

const QUERY_KEY = getMessagesKey(THREAD_ID);

function setUpCache(cachedMessages, ...pages) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(QUERY_KEY, cachedMessages);
  const GET = vi.fn(async () => ({ data: { nextCursor: null, ...pages.shift() } }));
  return {
    queryClient,
    loader: createMessageLoader({ GET }, queryClient, THREAD_ID),
    getState: () => queryClient.getQueryState(QUERY_KEY),
    listQueries: () => GET.mock.calls.map(([, { params }]) => params.query),
  };
}

test.each([
  ['the next message is appended', 4, buildMessages(1, 4), false],
  ['a repeated message is ignored', 2, buildMessages(1, 3), false],
  ['a message after a gap starts a catch-up', 5, buildMessages(1, 3), true],
])('%s', async (_name, sequence, data, isInvalidated) => {
  const { queryClient, getState } = setUpCache(buildMessages(1, 3));

  await receiveMessage(queryClient, buildMessage(sequence));

  expect(getState()).toMatchObject({ data, isInvalidated });
});

test('opening a thread that is 10,000 messages ahead of the cache fetches one page', async () => {
  const newestPage = { items: buildMessages(9951, 10_000), nextCursor: '9951' };
  const { loader, listQueries } = setUpCache(buildMessages(1, 3), newestPage);

  expect(await loader.loadNewMessages()).toEqual(newestPage.items);
  expect(listQueries()).toEqual([{}]);
});

test('a message that arrives during the first load is kept', async () => {
  const { queryClient, loader } = setUpCache(buildMessages(1, 3), { items: buildMessages(1, 3) });

  const loading = loader.loadNewMessages();
  await receiveMessage(queryClient, buildMessage(4));

  expect(await loading).toEqual(buildMessages(1, 4));
});

test('an open thread catches up page by page from its last message', async () => {
  const { loader, listQueries } = setUpCache(
    buildMessages(1, 3),
    { items: buildMessages(1, 3) },
    { items: buildMessages(4, 53), nextCursor: '53' },
    { items: buildMessages(54, 60) },
  );
  await loader.loadNewMessages();

  expect(await loader.loadNewMessages()).toEqual(buildMessages(1, 60));
  expect(listQueries()).toEqual([{}, { after: '3' }, { after: '53' }]);
});

test('an older page is prepended', async () => {
  const { loader, getState } = setUpCache(buildMessages(11, 60), { items: buildMessages(1, 10) });

  await loader.loadOlderMessages();

  expect(getState().data).toEqual(buildMessages(1, 60));
});
