import { PUSH_CHANNEL_ID } from '@stylist/domain/notifications/schema';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { Logger } from 'pino';
import { Agent } from 'undici';
import type { PushFailure, PushMessage, PushSender, PushTicket } from '../core/push';

// undici's defaults are 5 minutes, which would occupy a job worker for that long.
const TIMEOUT_MS = 15_000;

function toExpoMessage({ pushToken, title, body, badgeCount, data }: PushMessage): ExpoPushMessage {
  return {
    to: pushToken,
    title,
    body,
    data,
    badge: badgeCount,
    sound: 'default',
    priority: 'high',
    channelId: PUSH_CHANNEL_ID,
  };
}

export function createExpoPushSender(log: Logger, accessToken?: string): PushSender {
  const httpAgent = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS });
  const expo = new Expo({ accessToken, httpAgent });

  // Expo's error messages quote push tokens, so only codes are logged.
  function classifyError({ details }: ExpoPushErrorReceipt): PushFailure {
    if (details?.error === 'DeviceNotRegistered') return 'unregistered';
    log.warn({ code: details?.error }, 'push notification failed');
    return details?.error === 'MessageRateExceeded' ? 'retryable' : 'rejected';
  }

  async function sendChunk(chunk: ExpoPushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(chunk);
      return tickets.map((ticket) =>
        ticket.status === 'ok'
          ? { status: 'accepted', receiptId: ticket.id }
          : { status: classifyError(ticket) },
      );
    } catch (error) {
      // The SDK has retried a 429 already; the job queue retries everything else.
      const { code, statusCode } = error as { code?: string; statusCode?: number };
      log.warn({ code, statusCode }, 'push request failed');
      return chunk.map(() => ({ status: 'retryable' }));
    }
  }

  return {
    async send(messages) {
      const tickets: PushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(toExpoMessage))) {
        tickets.push(...(await sendChunk(chunk)));
      }
      return tickets;
    },
    async getReceipts(receiptIds) {
      const outcomes = new Map<string, 'delivered' | PushFailure>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        for (const [id, receipt] of Object.entries(
          await expo.getPushNotificationReceiptsAsync(chunk),
        )) {
          outcomes.set(id, receipt.status === 'ok' ? 'delivered' : classifyError(receipt));
        }
      }
      return outcomes;
    },
  };
}
