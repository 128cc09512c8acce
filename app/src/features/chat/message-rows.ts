import type { Message } from '@stylist/domain/chat/schema';
import { getJstDate, type IsoDate } from '@stylist/domain/time/jst';
import type { UnsentMessage } from './outbox';

export interface MessageRow {
  message: Message | UnsentMessage;
  author: 'self' | 'colleague' | 'counterpart';
  /** Set on the first row of each day. */
  separatorDate: IsoDate | null;
  /** Set on the first of a day's consecutive rows from another staff member. */
  senderName: string | null;
}

interface RowContext {
  userId: string;
  hairdresserId: string;
  today: IsoDate;
}

function getAuthor(senderId: string, { userId, hairdresserId }: RowContext): MessageRow['author'] {
  if (senderId === userId) return 'self';
  return userId === hairdresserId || senderId === hairdresserId ? 'counterpart' : 'colleague';
}

function describeOrigin(
  message: Message | UnsentMessage,
  { userId, today }: RowContext,
): Pick<Message, 'senderId' | 'senderName'> & { date: IsoDate } {
  if ('status' in message) return { senderId: userId, senderName: null, date: today };
  return { ...message, date: getJstDate(Date.parse(message.sentAt)) };
}

/** An unsent message is also among `messages` if only its acknowledgement was lost. */
export function isDelivered(unsentMessage: UnsentMessage, messages: Message[]): boolean {
  return messages.some(({ id }) => id === unsentMessage.id);
}

export function buildMessageRows(
  messages: Message[],
  unsentMessages: UnsentMessage[],
  context: RowContext,
): MessageRow[] {
  const undelivered = unsentMessages.filter((message) => !isDelivered(message, messages));
  return [...messages, ...undelivered].map((message, index, allMessages) => {
    const { senderId, senderName, date } = describeOrigin(message, context);
    const previousMessage = allMessages[index - 1];
    const previous = previousMessage && describeOrigin(previousMessage, context);
    const isSameDay = previous?.date === date;
    return {
      message,
      author: getAuthor(senderId, context),
      separatorDate: isSameDay ? null : date,
      senderName: isSameDay && previous.senderId === senderId ? null : senderName,
    };
  });
}
