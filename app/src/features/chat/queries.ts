import type { Message, Thread, ThreadDetail } from '@stylist/domain/chat/schema';
import { noop, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { findListedItem, usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useRuntime } from '../../core/runtime';
import {
  createMessageLoader,
  dropOlderMessages,
  getCachedMessages,
  getMessagesKey,
} from './message-cache';
import { getLastSequence } from './message-sequence';

const PREFETCHED_THREAD_COUNT = 20;

export function useThreads(): PagedQuery<Thread> {
  return usePagedQuery(['/threads'], (api, cursor) =>
    api.GET('/threads', { params: { query: { cursor } } }),
  );
}

/** Starts from the copy in the cached list, so that a listed thread opens at once, also offline. */
export function useThread(threadId: string): ApiQuery<ThreadDetail> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery({
    ...api.queryOptions('get', '/threads/{id}', { params: { path: { id: threadId } } }),
    initialData() {
      const thread = findListedItem<Thread>(queryClient, '/threads', threadId);
      return thread && { ...thread, contactStatus: 'open' as const };
    },
  });
}

export interface MessageHistory {
  query: ApiQuery<Message[]>;
  /** Prepends the previous page to `query.data`. */
  olderPageRequest: ApiMutation<void, void>;
}

export function useMessageHistory(threadId: string): MessageHistory {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const loader = useMemo(
    () => createMessageLoader(api, queryClient, threadId),
    [api, queryClient, threadId],
  );
  useEffect(() => () => dropOlderMessages(queryClient, threadId), [queryClient, threadId]);
  return {
    query: useQuery({ queryKey: getMessagesKey(threadId), queryFn: loader.loadNewMessages }),
    olderPageRequest: useMutation({ mutationFn: loader.loadOlderMessages }),
  };
}

/** Fetches the newest page of each recent thread whose cached messages are behind the list. */
export function usePrefetchedMessages(): void {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const { data: threads, dataUpdatedAt } = useThreads();
  // `dataUpdatedAt` makes each refetch of an unchanged list retry a prefetch that has failed.
  useEffect(() => {
    for (const { id, lastSequence } of threads?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      const queryKey = getMessagesKey(id);
      const isOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
      if (isOpen || getLastSequence(getCachedMessages(queryClient, id)) >= lastSequence) continue;
      const queryFn = createMessageLoader(api, queryClient, id).loadNewMessages;
      queryClient.query({ queryKey, queryFn }).catch(noop);
    }
  }, [api, queryClient, threads, dataUpdatedAt]);
}

/** Takes the last sequence that was shown. The socket announces the new unread counts. */
export function useMarkThreadRead(threadId: string): ApiMutation<number, unknown> {
  return useApiMutation([], (api, sequence) =>
    api.POST('/threads/{id}/read', { params: { path: { id: threadId } }, body: { sequence } }),
  );
}
