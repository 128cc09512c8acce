import { requireFound } from '@stylist/domain/refusals';
import type { OwnershipTransferInput } from '@stylist/domain/teams/schema';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { logSecurityEvent } from '../../core/security-log';
import { confirmPassword } from '../auth/confirm-password';
import { lockOwnedSalon } from './lock-owned-salon';

/** The caller has locked the salon. Refuses a `userId` that is not one of its staff. */
export async function setSalonOwner(
  tx: Transaction,
  salonId: string,
  userId: string,
): Promise<void> {
  await tx
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ id: userId, salonId }))
    .executeTakeFirst()
    .then(requireFound);
  await tx.updateTable('salons').set({ ownerId: userId }).where('id', '=', salonId).execute();
  // The previous owner knows the open codes, and could rejoin with one after being removed.
  await tx.deleteFrom('invitations').where('salonId', '=', salonId).execute();
  await publishEvents(tx, createChangeEvent([`staff:${salonId}`], 'account'));
}

export async function transferOwnership(
  deps: Deps,
  actor: SalonActor,
  { userId, password }: OwnershipTransferInput,
): Promise<void> {
  const { salonId } = actor;
  await confirmPassword(deps, actor, password);
  await runTransaction(deps, actor, async (tx) => {
    await lockOwnedSalon(tx, actor);
    await setSalonOwner(tx, salonId, userId);
  });
  logSecurityEvent(deps.log, 'ownership_transferred', {
    userId: actor.userId,
    targetUserId: userId,
    salonId,
  });
}
