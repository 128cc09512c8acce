import type { Thread } from '@stylist/domain/chat/schema';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsForeground } from '../../core/query/use-is-foreground';
import { useUserScope } from '../../core/session/user-scope';
import { useStore } from '../../core/store';
import { useMarkThreadRead } from './queries';

const RETRY_DELAY_MS = 3000;

/** Marks `thread` as read up to `visibleSequence`, while its screen is in front of the user. */
export function useReadMark(thread: Thread, visibleSequence: number): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isConnected = useStore(useUserScope().socket.isConnected);
  const { mutate: markRead, error } = useMarkThreadRead(thread.id);
  const readSequence = thread.lastSequence - thread.unreadCount;
  const shouldMark = isFocused && isForeground && isConnected && visibleSequence > readSequence;

  useEffect(() => {
    if (shouldMark) markRead(visibleSequence);
  }, [markRead, shouldMark, visibleSequence]);

  // The mutation's own `retry` option would keep sending after an unmount or a sign-out.
  useEffect(() => {
    if (!shouldMark || !error) return undefined;
    const timer = setTimeout(() => markRead(visibleSequence), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, markRead, shouldMark, visibleSequence]);
}
