import { DAY_MS, MINUTE_MS, toInstant } from '@stylist/domain/time/jst';
import type { NotNull } from 'kysely';
import { isAnyOf } from '../../core/db/expressions';
import { enqueueJob, type Job } from '../../core/jobs/job';
import { sendPushJob } from './send-push';

// Expo has a receipt ready within 15 minutes, and keeps it for 24 hours.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

export const checkPushReceiptsJob: Job = {
  name: 'check_push_receipts',
  cron: '*/5 * * * *',
  async run({ db, clock, push }) {
    const now = clock.now();
    await db
      .deleteFrom('pushDeliveries')
      .where('sentAt', '<', toInstant(now - RECEIPT_LIFETIME_MS))
      .execute();
    const deliveries = await db
      .selectFrom('pushDeliveries')
      .select(['pushToken', 'notificationId', 'receiptId'])
      .where('sentAt', '<=', toInstant(now - RECEIPT_DELAY_MS))
      .where('receiptId', 'is not', null)
      .$narrowType<{ receiptId: NotNull }>()
      .execute();

    const outcomes = await push.getReceipts(deliveries.map(({ receiptId }) => receiptId));
    const unregistered = deliveries.filter(
      ({ receiptId }) => outcomes.get(receiptId) === 'unregistered',
    );
    const retryable = deliveries.filter(({ receiptId }) => outcomes.get(receiptId) === 'retryable');

    await db.transaction().execute(async (tx) => {
      await tx
        .deleteFrom('devices')
        .where(
          isAnyOf(
            'pushToken',
            unregistered.map(({ pushToken }) => pushToken),
          ),
        )
        .execute();
      for (const { pushToken, notificationId } of retryable) {
        await tx
          .deleteFrom('pushDeliveries')
          .where((eb) => eb.and({ pushToken, notificationId }))
          .execute();
        await enqueueJob(tx, sendPushJob, { notificationIds: [notificationId] }, notificationId);
      }
      await tx
        .updateTable('pushDeliveries')
        .set({ receiptId: null })
        .where(isAnyOf('receiptId', [...outcomes.keys()]))
        .execute();
    });
  },
};
