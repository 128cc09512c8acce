import { type } from 'arktype';
import { Id } from '../api';
import { PairId } from '../parties';
import { defineText } from '../validation/text-fields';

export const MESSAGE_MAX_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;

const Sequence = type('0 <= number.integer <= 2000000000');
const SequenceParameter = type('string.integer.parse').to(Sequence);

export const MessageText = defineText({ maxLength: MESSAGE_MAX_LENGTH, multiline: true });

/** The sender generates `id`. Sending it again returns the stored message. */
export const MessageInput = type({
  id: Id,
  threadId: PairId,
  text: MessageText,
});
export type MessageInput = typeof MessageInput.infer;

export const Message = type({
  id: 'string',
  threadId: 'string',
  /** Counts from 1 without gaps, so a client can detect that it missed a message. */
  sequence: 'number.integer',
  senderId: 'string',
  /** The display name of a staff member. Null for the hairdresser, or if none is set. */
  senderName: 'string | null',
  text: 'string',
  sentAt: 'string',
});
export type Message = typeof Message.infer;

/**
 * Each page is ordered oldest first. By default paging starts at the newest page and `nextCursor`
 * is the next `cursor`; with `after`, it moves forward and `nextCursor` is the next `after`.
 */
export const MessageQuery = type({ 'cursor?': SequenceParameter, 'after?': SequenceParameter });
export type MessageQuery = typeof MessageQuery.infer;

export const ReadMarkInput = type({ sequence: Sequence });

export const ThreadQuery = type({ 'cursor?': PairId });

export const Thread = type({
  id: 'string',
  salonId: 'string',
  hairdresserId: 'string',
  salonName: 'string',
  salonPhotoUrl: 'string | null',
  /** Null for a hairdresser without a résumé, which includes a deleted account. */
  hairdresserName: 'string | null',
  /** The `sequence` of the last message, or 0. */
  lastSequence: 'number.integer',
  lastMessageAt: 'string | null',
  lastMessageText: 'string | null',
  unreadCount: 'number.integer',
});
export type Thread = typeof Thread.infer;

export const ThreadDetail = Thread.merge({
  /** `unavailable` does not say whether the other side has blocked, left or been suspended. */
  contactStatus: "'open' | 'blocked_by_you' | 'unavailable'",
});
export type ThreadDetail = typeof ThreadDetail.infer;
