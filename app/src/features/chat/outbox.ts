import { MessageInput, type Message } from '@stylist/domain/chat/schema';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type { RealtimeSocket } from '../../core/realtime/realtime-socket';
import { readStoredJson, type UserStorage } from '../../core/session/user-storage';
import { createStore, type ReadonlyStore } from '../../core/store';

const STORAGE_KEY = 'unsentMessages';
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export interface UnsentMessage extends MessageInput {
  status: 'sending' | 'failed';
  /** Why the last attempt failed. It does not survive a restart. */
  error?: unknown;
}

/** The messages that the server has not acknowledged. Only the user retries a failed one. */
export interface Outbox {
  messages: ReadonlyStore<UnsentMessage[]>;
  /** Also retries: the server stores each `id` once. Never rejects. */
  sendMessage: (input: MessageInput) => Promise<void>;
  removeMessage: (messageId: string) => void;
}

/** Covers the moment after a launch or a return to the foreground. Also resolves on timeout. */
function waitForConnection({ isConnected }: RealtimeSocket): Promise<void> {
  if (isConnected.getState()) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, CONNECTION_TIMEOUT_MS);
    const unsubscribe = isConnected.subscribe(stopWaiting);
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

function toInput({ id, threadId, text }: MessageInput): MessageInput {
  return { id, threadId, text };
}

/** A message leaves the outbox after `onSent` has resolved, so that its bubble never disappears. */
export function createOutbox(
  socket: RealtimeSocket,
  storage: UserStorage,
  onSent: (message: Message) => Promise<void>,
): Outbox {
  const storedInputs = readStoredJson(storage, STORAGE_KEY, MessageInput.array()) ?? [];
  const messages = createStore(
    storedInputs.map((input): UnsentMessage => ({ ...input, status: 'failed' })),
  );

  function saveMessages(nextMessages: UnsentMessage[]): void {
    storage.set(STORAGE_KEY, JSON.stringify(nextMessages.map(toInput)));
    messages.setState(nextMessages);
  }

  function listOtherMessages(messageId: string): UnsentMessage[] {
    return messages.getState().filter(({ id }) => id !== messageId);
  }

  function markAsFailed(messageId: string, error: unknown): void {
    saveMessages(
      messages
        .getState()
        .map((message) =>
          message.id === messageId ? { ...message, status: 'failed', error } : message,
        ),
    );
  }

  function removeMessage(messageId: string): void {
    saveMessages(listOtherMessages(messageId));
  }

  return {
    messages,
    removeMessage,
    async sendMessage(message) {
      const input = toInput(message);
      saveMessages([...listOtherMessages(input.id), { ...input, status: 'sending' }]);
      try {
        await waitForConnection(socket);
        await onSent(await socket.sendRequest('send_message', input));
        removeMessage(input.id);
      } catch (error) {
        markAsFailed(input.id, error);
      }
    },
  };
}
