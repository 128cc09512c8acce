import type { PushData } from '@stylist/domain/notifications/schema';

export interface PushMessage {
  pushToken: string;
  title: string;
  body: string;
  badgeCount: number;
  data: PushData;
}

/** `retryable` may succeed later, `unregistered` retires the token, and `rejected` is final. */
export type PushFailure = 'retryable' | 'unregistered' | 'rejected';

export type PushTicket = { status: 'accepted'; receiptId: string } | { status: PushFailure };

export interface PushSender {
  /** Resolves to one ticket per message, in order, also if some requests fail. */
  send: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** A receipt that is not ready yet is missing from the result. */
  getReceipts: (receiptIds: string[]) => Promise<Map<string, 'delivered' | PushFailure>>;
}
