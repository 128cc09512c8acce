import { SECOND_MS, type EpochMs } from '@stylist/domain/time/jst';
import { useEffect, useState } from 'react';
import { useRuntime } from '../runtime';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the server's time, and re-renders periodically as it advances. */
export function useNow(): EpochMs {
  const { clock } = useRuntime();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return now;
}
