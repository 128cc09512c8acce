import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useUserScope } from '../../core/session/user-scope';
import { useStore } from '../../core/store';
import { receiveMessage } from './message-cache';
import { createOutbox, type Outbox, type UnsentMessage } from './outbox';

const OutboxContext = createContext<Outbox | null>(null);

/** Sends and receives messages on every screen, so that leaving a thread interrupts neither. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const { socket, storage } = useUserScope();
  const queryClient = useQueryClient();
  const [outbox] = useState(() =>
    createOutbox(socket, storage, (message) => receiveMessage(queryClient, message)),
  );
  useEffect(
    () =>
      socket.subscribeToEvents((frame) => {
        if (frame.type === 'message') void receiveMessage(queryClient, frame.message);
      }),
    [socket, queryClient],
  );
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires a ChatProvider');
  return outbox;
}

export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const messages = useStore(useOutbox().messages);
  return useMemo(
    () => messages.filter((message) => message.threadId === threadId),
    [messages, threadId],
  );
}
