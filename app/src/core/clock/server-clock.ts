import { SECOND_MS, type EpochMs } from '@stylist/domain/time/jst';
import type { KeyValueStorage } from '../services';
import { createStore } from '../store';

const STORAGE_KEY = 'clockOffsetMs';
// Smaller differences are network latency rather than clock drift.
const TOLERANCE_MS = 2 * SECOND_MS;

/** The server's time. Deadlines are shown by it, because the device's clock may be wrong. */
export interface ServerClock {
  now: () => EpochMs;
  synchronize: (serverTime: EpochMs) => void;
  /** Calls `listener` when the clock is corrected. */
  subscribe: (listener: () => void) => () => void;
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
  const offset = createStore(Number(storage.getString(STORAGE_KEY) ?? 0));
  return {
    now: () => Date.now() + offset.getState(),
    synchronize(serverTime) {
      const offsetMs = serverTime - Date.now();
      if (Math.abs(offsetMs - offset.getState()) < TOLERANCE_MS) return;
      storage.set(STORAGE_KEY, String(offsetMs));
      offset.setState(offsetMs);
    },
    subscribe: offset.subscribe,
  };
}
