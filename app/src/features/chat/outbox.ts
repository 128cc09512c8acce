import { MessageInput, type Message } from '@stylist/domain/chat/schema';
import { SECOND_MS } from '@stylist/domain/time/jst';
import type { RealtimeSocket } from '../../core/realtime/realtime-socket';
import { readStoredJson, type UserStorage } from '../../core/session/user-storage';
import { createStore, type ReadonlyStore } from '../../core/store';

const STORAGE_KEY = 'unsentMessages';
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const StoredInputs = MessageInput.array();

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

function readStoredInputs(storage: UserStorage): MessageInput[] {
  return readStoredJson(storage, STORAGE_KEY, StoredInputs) ?? [];
}

/** A message leaves the outbox after `onSent` has resolved, so that its bubble never disappears. */
export function createOutbox(
  socket: RealtimeSocket,
  storage: UserStorage,
  onSent: (message: Message) => Promise<void>,
): Outbox {
  const messages = createStore(
    readStoredInputs(storage).map((input): UnsentMessage => ({ ...input, status: 'failed' })),
  );

  /** The stored list is read again, because other browser tabs keep their messages in it too. */
  function replaceMessage(messageId: string, replacements: UnsentMessage[]): void {
    const isOtherMessage = ({ id }: MessageInput): boolean => id !== messageId;
    const inputs = [...readStoredInputs(storage).filter(isOtherMessage), ...replacements];
    storage.set(STORAGE_KEY, JSON.stringify(inputs.map(toInput)));
    messages.setState([...messages.getState().filter(isOtherMessage), ...replacements]);
  }

  function markAsFailed(messageId: string, error: unknown): void {
    messages.setState(
      messages
        .getState()
        .map((message) =>
          message.id === messageId ? { ...message, status: 'failed', error } : message,
        ),
    );
  }

  function removeMessage(messageId: string): void {
    replaceMessage(messageId, []);
  }

  return {
    messages,
    removeMessage,
    async sendMessage(message) {
      const input = toInput(message);
      replaceMessage(input.id, [{ ...input, status: 'sending' }]);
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
