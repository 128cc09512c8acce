import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@stylist/domain/time/jst';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { signUpUser } from '../support/builders';
import { createChatPair, sendMessages } from '../support/chat';
import { retryFailedJobs } from '../support/database-state';
import { test } from '../support/push-fixtures';

function buildPushMessages(count: number) {
  return Array.from({ length: count }, (_message, index) => ({
    pushToken: `ExpoPushToken[${index}]`,
    title: 'Title',
  }));
}

/** Creates staff with a registered phone. `pushMessage` sends them a chat message and runs its job. */
async function createRecipient(server) {
  const { staff, hairdresser, threadId } = await createChatPair(server);
  const device = { pushToken: `ExponentPushToken[${randomUUID()}]`, platform: 'ios' };
  await requireSuccess(staff.put('/me/device', device));
  return {
    staff,
    threadId,
    device,
    async pushMessage(text = 'こんにちは') {
      await sendMessages(server, hairdresser, threadId, [text]);
      await server.runJobs();
    },
  };
}

async function checkReceiptsAfter(server, minutes: number) {
  server.clock.advanceBy(minutes * MINUTE_MS);
  await server.runCronJobs();
}

describe('adapter', () => {
  test('250 messages are sent in batches of at most 100', async ({ push, expo }) => {
    await push.send(buildPushMessages(250));

    expect(expo.batchSizes).toEqual([100, 100, 50]);
  });

  test('each ticket of a 200 response has its own outcome', async ({ push, expo }) => {
    expo.ticketErrors.set('ExpoPushToken[1]', 'DeviceNotRegistered');
    expo.ticketErrors.set('ExpoPushToken[2]', 'MessageRateExceeded');
    expo.ticketErrors.set('ExpoPushToken[3]', 'InvalidCredentials');

    const statuses = (await push.send(buildPushMessages(4))).map(({ status }) => status);

    expect(statuses).toEqual(['accepted', 'unregistered', 'retryable', 'rejected']);
  });

  test('a 429 is retried', async ({ push, expo }) => {
    expo.nextStatuses.push(429);

    expect(await push.send(buildPushMessages(1))).toMatchObject([{ status: 'accepted' }]);
    expect(expo.batchSizes).toEqual([1, 1]);
  });

  test('a 5xx fails only its own batch', async ({ push, expo }) => {
    expo.nextStatuses.push(503);

    const tickets = await push.send(buildPushMessages(101));

    expect(tickets.slice(99)).toMatchObject([{ status: 'retryable' }, { status: 'accepted' }]);
  });

  test('more receipts than one request allows are all read', async ({ push, expo }) => {
    await push.send(buildPushMessages(1001));

    const outcomes = await push.getReceipts([...expo.tokensByReceiptId.keys()]);

    expect([...outcomes.values()]).toEqual(Array(1001).fill('delivered'));
  });
});

describe('delivery', () => {
  test.for([
    ['ja', '新着メッセージ'],
    ['en', 'New message'],
  ])('a recipient whose language is %s gets "%s"', async ([language, title], { server, expo }) => {
    const { staff, threadId, device, pushMessage } = await createRecipient(server);
    await staff.patch('/me', { language });

    await pushMessage();

    const data = { userId: staff.id, path: `/threads/${threadId}` };
    expect(expo.acceptedMessages).toMatchObject([
      { to: device.pushToken, title, badge: 1, channelId: 'default', data },
    ]);
  });

  test('the longest chat message fits the payload limit', async ({ server, expo }) => {
    const { pushMessage } = await createRecipient(server);

    await pushMessage('𠮷'.repeat(2000));

    expect(expo.acceptedMessages).toHaveLength(1);
  });

  test('after a 5xx, the retried job pushes once', async ({ server, expo }) => {
    const { pushMessage } = await createRecipient(server);
    expo.nextStatuses.push(500);
    await pushMessage();

    await retryFailedJobs(server);
    await retryFailedJobs(server);

    expect(expo.batchSizes).toEqual([1, 1]);
    expect(expo.acceptedMessages).toHaveLength(1);
  });

  test('switching push off keeps the badge', async ({ server, expo }) => {
    const { staff, pushMessage } = await createRecipient(server);
    await staff.patch('/me', { pushEnabled: false });

    await pushMessage();

    expect(expo.batchSizes).toEqual([]);
    expect((await staff.get('/me/badges')).body.unreadNotificationCount).toBe(1);
  });

  test('a phone gets nothing after its user has signed out', async ({ server, expo }) => {
    const { staff, pushMessage } = await createRecipient(server);
    await staff.post('/auth/sign-out');

    await pushMessage();

    expect(expo.batchSizes).toEqual([]);
  });

  test('a token belongs only to the user who registered it last', async ({ server, expo }) => {
    const { device, pushMessage } = await createRecipient(server);
    await (await signUpUser(server, 'hairdresser')).put('/me/device', device);

    await pushMessage();

    expect(expo.batchSizes).toEqual([]);
  });
});

describe('DeviceNotRegistered', () => {
  test('in a ticket retires the token', async ({ server, expo }) => {
    const { device, pushMessage } = await createRecipient(server);
    expo.ticketErrors.set(device.pushToken, 'DeviceNotRegistered');

    await pushMessage();
    await pushMessage();

    expect(expo.batchSizes).toEqual([1]);
  });

  test.for([
    ['is not read', 14, 2],
    ['retires the token', 15, 1],
  ])('in a receipt %s after %i minutes', async ([, minutes, pushCount], { server, expo }) => {
    const { device, pushMessage } = await createRecipient(server);
    expo.receiptErrors.set(device.pushToken, 'DeviceNotRegistered');
    await pushMessage();

    await checkReceiptsAfter(server, minutes);
    await pushMessage();

    expect(expo.acceptedMessages).toHaveLength(pushCount);
  });

  test('in a late receipt retires the token at the next check', async ({ server, expo }) => {
    const { device, pushMessage } = await createRecipient(server);
    expo.receiptErrors.set(device.pushToken, 'DeviceNotRegistered');
    expo.areReceiptsReady = false;
    await pushMessage();
    await checkReceiptsAfter(server, 15);

    expo.areReceiptsReady = true;
    await checkReceiptsAfter(server, 5);
    await pushMessage();

    expect(expo.acceptedMessages).toHaveLength(1);
  });
});
