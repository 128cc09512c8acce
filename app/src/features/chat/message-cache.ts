// The cached messages of a thread are always consecutive by `sequence`, oldest first.
import type { Page } from '@stylist/domain/api';
import { MESSAGE_PAGE_SIZE, type Message } from '@stylist/domain/chat/schema';
import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { readData, type Api } from '../../core/api/create-api';
import { invalidateQueries } from '../../core/query/topics';
import { extendMessages, getLastSequence } from './message-sequence';

export function getMessagesKey(threadId: string): QueryKey {
  return ['get', '/threads/{id}/messages', { threadId }];
}

export function getCachedMessages(queryClient: QueryClient, threadId: string): Message[] {
  return queryClient.getQueryData(getMessagesKey(threadId)) ?? [];
}

function extendCache(queryClient: QueryClient, threadId: string, candidates: Message[]): void {
  queryClient.setQueryData<Message[]>(
    getMessagesKey(threadId),
    (messages) => messages && extendMessages(messages, candidates),
  );
}

/** Keeps only the newest page, so that the next opening renders no more than the first did. */
export function dropOlderMessages(queryClient: QueryClient, threadId: string): void {
  queryClient.setQueryData<Message[]>(getMessagesKey(threadId), (messages) =>
    messages?.slice(-MESSAGE_PAGE_SIZE),
  );
}

/** Adds a message from the socket. If earlier ones are missing, an open thread fetches them. */
export async function receiveMessage(queryClient: QueryClient, message: Message): Promise<void> {
  const { threadId, sequence } = message;
  extendCache(queryClient, threadId, [message]);
  if (getLastSequence(getCachedMessages(queryClient, threadId)) >= sequence) return;
  const queryKey = getMessagesKey(threadId);
  await invalidateQueries(queryClient, (query) => matchQuery({ queryKey }, query));
}

export interface MessageLoader {
  /**
   * The query function. It fetches only the newest page at first, however old the cache is. From
   * then on it fetches everything after the cache, so that a reader's position is never dropped.
   */
  loadNewMessages: () => Promise<Message[]>;
  loadOlderMessages: () => Promise<void>;
}

/** Create one each time that a thread is opened. */
export function createMessageLoader(
  api: Api,
  queryClient: QueryClient,
  threadId: string,
): MessageLoader {
  const getMessages = (): Message[] => getCachedMessages(queryClient, threadId);
  let hasLoadedNewestPage = false;

  function fetchPage(query: { cursor?: string; after?: string }): Promise<Page<Message>> {
    const params = { path: { id: threadId }, query };
    return readData(api.GET('/threads/{id}/messages', { params }));
  }

  async function loadNewestPage(): Promise<Message[]> {
    const { items } = await fetchPage({});
    hasLoadedNewestPage = true;
    return extendMessages(items, getMessages());
  }

  async function loadMissedMessages(): Promise<Message[]> {
    let page: Page<Message>;
    do {
      page = await fetchPage({ after: String(getLastSequence(getMessages())) });
      // Each page is cached at once, so that a restarted catch-up does not fetch it again.
      queryClient.setQueryData(getMessagesKey(threadId), extendMessages(getMessages(), page.items));
    } while (page.nextCursor !== null);
    return getMessages();
  }

  return {
    loadNewMessages: () => (hasLoadedNewestPage ? loadMissedMessages() : loadNewestPage()),
    async loadOlderMessages() {
      const { items } = await fetchPage({ cursor: String(getMessages()[0]?.sequence ?? 1) });
      extendCache(queryClient, threadId, items);
    },
  };
}
