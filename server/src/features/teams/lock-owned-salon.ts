import { Refusal } from '@stylist/domain/refusals';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { lockSalon } from '../salons/lock-salon';

/** Locks the salon of `actor`, and refuses unless `actor` is its owner. */
export async function lockOwnedSalon(tx: Transaction, actor: SalonActor): Promise<void> {
  const { ownerId } = await lockSalon(tx, actor.salonId);
  if (ownerId !== actor.userId) throw new Refusal('owner_required');
}
