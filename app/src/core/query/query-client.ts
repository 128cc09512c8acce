import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../api/errors';

const MAX_RETRIES = 2;

function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRIES && isTransientError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetry },
      // There is no offline write queue: a booking sent hours later could be for the wrong day.
      mutations: { networkMode: 'always' },
    },
  });
}
