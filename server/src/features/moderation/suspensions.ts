import { requireFound } from '@stylist/domain/refusals';
import { toInstant, type EpochMs, type Instant } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import { endUserSessions } from '../auth/end-sessions';
import { cancelFutureBookings } from '../bookings/cancel-future-bookings';
import { publishSalonChange } from '../salons/publish-salon-change';

async function setSuspendedAt(
  tx: Transaction,
  table: 'users' | 'salons',
  id: string,
  suspendedAt: Instant | null,
): Promise<void> {
  await tx
    .updateTable(table)
    .set({ suspendedAt })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst()
    .then(requireFound);
}

export async function suspendUser(tx: Transaction, userId: string, now: EpochMs): Promise<void> {
  await setSuspendedAt(tx, 'users', userId, toInstant(now));
  await endUserSessions(tx, userId);
  await cancelFutureBookings(tx, { column: 'hairdresserId', id: userId }, now);
}

/** Also signs out the salon's staff, who could otherwise go on reading résumés and contracts. */
export async function suspendSalon(tx: Transaction, salonId: string, now: EpochMs): Promise<void> {
  await setSuspendedAt(tx, 'salons', salonId, toInstant(now));
  await tx.deleteFrom('invitations').where('salonId', '=', salonId).execute();
  // The lock waits for sign-ins in progress, whose sessions are then ended too.
  const staff = await tx
    .selectFrom('users')
    .select('id')
    .where('salonId', '=', salonId)
    .forNoKeyUpdate()
    .execute();
  for (const { id } of staff) await endUserSessions(tx, id);
  await cancelFutureBookings(tx, { column: 'salonId', id: salonId }, now);
  await publishSalonChange(tx, salonId);
}

/** Bookings that the suspension cancelled stay cancelled. */
export function restoreUser(tx: Transaction, userId: string): Promise<void> {
  return setSuspendedAt(tx, 'users', userId, null);
}

export function restoreSalon(tx: Transaction, salonId: string): Promise<void> {
  return setSuspendedAt(tx, 'salons', salonId, null);
}
