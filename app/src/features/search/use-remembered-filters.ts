import { useState } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useUserScope } from '../../core/session/user-scope';
import { readStoredJson } from '../../core/session/user-storage';
import { dropPastTime, NO_FILTERS, SearchFilters } from './filters';

const STORAGE_KEY = 'searchFilters';

/** Holds the user's filters across launches. Their time is dropped once it has passed. */
export function useRememberedFilters(): [SearchFilters, (filters: SearchFilters) => void] {
  const { storage } = useUserScope();
  const now = useNow();
  const [filters, setFilters] = useState(
    () => readStoredJson(storage, STORAGE_KEY, SearchFilters) ?? NO_FILTERS,
  );

  function saveFilters(nextFilters: SearchFilters): void {
    storage.set(STORAGE_KEY, JSON.stringify(nextFilters));
    setFilters(nextFilters);
  }

  return [dropPastTime(filters, now), saveFilters];
}
