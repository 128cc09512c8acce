import type { Message } from '@stylist/domain/chat/schema';

export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

export function hasOlderMessages(messages: Message[]): boolean {
  return getLastSequence(messages) > messages.length;
}

/**
 * Extends the consecutive `messages` in both directions with `candidates`, up to the first gap.
 * An empty list stands for an empty thread, which only the message with sequence 1 can extend.
 */
export function extendMessages(messages: Message[], candidates: Message[]): Message[] {
  const messagesBySequence = new Map(
    [...candidates, ...messages].map((message) => [message.sequence, message]),
  );
  let firstSequence = messages[0]?.sequence ?? 1;
  let lastSequence = getLastSequence(messages);
  while (messagesBySequence.has(firstSequence - 1)) firstSequence -= 1;
  while (messagesBySequence.has(lastSequence + 1)) lastSequence += 1;

  return [...messagesBySequence.values()]
    .filter(({ sequence }) => firstSequence <= sequence && sequence <= lastSequence)
    .sort((first, second) => first.sequence - second.sequence);
}
