import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Actor, PartyFilter } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { logSecurityEvent } from '../../core/security-log';
import { closeApplication } from '../applications/close-application';
import { confirmPassword } from '../auth/confirm-password';
import { endUserSessions } from '../auth/end-sessions';
import { findUser } from '../auth/get-user';
import { cancelFutureBookings } from '../bookings/cancel-future-bookings';
import { endContract } from '../contracts/void-contract';
import { lockSalon } from '../salons/lock-salon';
import { closeSalon } from './close-salon';
import { eraseUser } from './erase-user';
import { getDeletionScope } from './preview-deletion';

async function closeOpenApplications(
  tx: Transaction,
  party: PartyFilter,
  now: EpochMs,
): Promise<void> {
  const isSalon = party.column === 'salonId';
  const applications = await tx
    .selectFrom('applications')
    .select(['id', 'salonId', 'hairdresserId', 'status'])
    .where(party.column, '=', party.id)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const application of applications) {
    if (application.status === 'contracted') {
      await endContract(tx, application, isSalon ? 'hairdresser' : 'salon', now);
    } else {
      await closeApplication(tx, application, isSalon ? 'declined' : 'withdrawn', now);
    }
  }
}

type LockedUser = Pick<Actor, 'userId' | 'salonId'>;

/** Waits for the user's writes in progress, refuses any later ones, and locks the user's salon. */
export async function lockUserForDeletion(tx: Transaction, userId: string): Promise<LockedUser> {
  await endUserSessions(tx, userId);
  const salonId = (await findUser(tx, userId))?.salonId ?? null;
  if (salonId) await lockSalon(tx, salonId);
  return { userId, salonId };
}

/** Ends the user's applications, contracts and future bookings, then erases the account. */
export async function deleteUser(
  deps: Pick<Deps, 'files'>,
  tx: Transaction,
  { userId, salonId }: LockedUser,
  now: EpochMs,
): Promise<void> {
  const { requiresHandover, party } = await getDeletionScope(tx, userId);
  if (requiresHandover) throw new Refusal('handover_required');

  if (party) {
    await closeOpenApplications(tx, party, now);
    await cancelFutureBookings(tx, party, now);
  }
  if (party?.column === 'salonId') await closeSalon(deps, tx, party.id, now);
  await eraseUser(deps, tx, userId, now);
  // A sign-in may have committed before the user's row was updated.
  await endUserSessions(tx, userId);
  if (salonId) await publishEvents(tx, createChangeEvent([`staff:${salonId}`], 'account'));
}

export async function deleteAccount(deps: Deps, actor: Actor, password: string): Promise<void> {
  await confirmPassword(deps, actor, password);
  await deps.db.transaction().execute(async (tx) => {
    const user = await lockUserForDeletion(tx, actor.userId);
    await deleteUser(deps, tx, user, deps.clock.now());
  });
  logSecurityEvent(deps.log, 'account_deleted', { userId: actor.userId });
}
