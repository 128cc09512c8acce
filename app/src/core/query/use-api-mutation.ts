import type { Topic } from '@stylist/domain/realtime/topics';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { readData, type Api } from '../api/create-api';
import { useRuntime } from '../runtime';
import { invalidateTopics } from './topics';

export type ApiMutation<Input, Output> = UseMutationResult<Output, Error, Input>;

/** Pass `headers` on to a request that creates something; they hold its `Idempotency-Key`. */
type SendRequest<Input, Output> = (
  api: Api,
  input: Input,
  headers: Record<string, string>,
) => Promise<{ data?: Output }>;

/**
 * A write that refetches `topics` afterwards. The idempotency key stays the same until an input
 * succeeds or changes, so that retrying after a lost response returns the first result.
 */
export function useApiMutation<Input, Output>(
  topics: Topic[],
  sendRequest: SendRequest<Input, Output>,
): ApiMutation<Input, Output> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const unconfirmedAttempt = useRef<{ inputJson: string; key: string }>(null);

  return useMutation({
    mutationKey: topics,
    async mutationFn(input: Input) {
      const inputJson = JSON.stringify([input]);
      if (unconfirmedAttempt.current?.inputJson !== inputJson) {
        unconfirmedAttempt.current = { inputJson, key: randomUUID() };
      }
      const headers = { 'Idempotency-Key': unconfirmedAttempt.current.key };
      const output = await readData(sendRequest(api, input, headers));
      unconfirmedAttempt.current = null;
      return output;
    },
    // Awaited, so that the mutation is pending until the screen shows its result.
    onSuccess: () => invalidateTopics(queryClient, topics),
    // A refusal often means that the screen was outdated. The error is shown without waiting.
    onError: () => void invalidateTopics(queryClient, topics),
  });
}
