import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { logSecurityEvent } from '../../core/security-log';
import { lockSalon } from '../salons/lock-salon';

/** The owner removes a colleague, or a colleague leaves. The account remains, without a salon. */
export async function removeMember(deps: Deps, actor: SalonActor, userId: string): Promise<void> {
  const { salonId } = actor;
  await runTransaction(deps, actor, async (tx) => {
    const { ownerId } = await lockSalon(tx, salonId);
    if (actor.userId !== ownerId && actor.userId !== userId) throw new Refusal('owner_required');
    if (userId === ownerId) throw new Refusal('handover_required');

    await tx
      .updateTable('users')
      .set({ salonId: null })
      .where((eb) => eb.and({ id: userId, salonId }))
      .returning('id')
      .executeTakeFirst()
      .then(requireFound);
    // Notifications show the names and messages of the salon's hairdressers.
    await tx.deleteFrom('notifications').where('userId', '=', userId).execute();
    await publishEvents(
      tx,
      { channels: [`user:${userId}`], frame: 'disconnect' },
      createChangeEvent([`staff:${salonId}`], 'account'),
    );
  });
  logSecurityEvent(deps.log, 'member_removed', {
    userId: actor.userId,
    targetUserId: userId,
    salonId,
  });
}
