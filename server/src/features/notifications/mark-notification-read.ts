import type { NotificationReadInput } from '@stylist/domain/notifications/schema';
import { requireFound } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import type { Actor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';

export function markNotificationRead(
  deps: Deps,
  actor: Actor,
  notificationId: string,
  { includeOlder = false }: NotificationReadInput,
): Promise<void> {
  const { userId } = actor;
  return runTransaction(deps, actor, async (tx, now) => {
    const { sortOrder } = await tx
      .selectFrom('notifications')
      .select('sortOrder')
      .where((eb) => eb.and({ id: notificationId, userId }))
      .executeTakeFirst()
      .then(requireFound);
    await tx
      .updateTable('notifications')
      .set({ readAt: toInstant(now) })
      .where('userId', '=', userId)
      .where('readAt', 'is', null)
      .where('sortOrder', includeOlder ? '<=' : '=', sortOrder)
      .execute();
    await publishEvents(tx, createChangeEvent([`user:${userId}`], 'notifications'));
  });
}
