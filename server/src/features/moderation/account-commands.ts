import type { DeletionPreview } from '@stylist/domain/account/schema';
import type { User } from '@stylist/domain/auth/schema';
import { requireFound } from '@stylist/domain/refusals';
import type { Team } from '@stylist/domain/teams/schema';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { SetupError } from '../../core/setup-error';
import { deleteUser, lockUserForDeletion } from '../account/delete-account';
import { previewDeletion } from '../account/preview-deletion';
import { endUserSessions } from '../auth/end-sessions';
import { findUser } from '../auth/get-user';
import { lockSalon } from '../salons/lock-salon';
import { getTeam } from '../teams/get-team';
import { setSalonOwner } from '../teams/transfer-ownership';

interface UserSummary extends Pick<
  User,
  'id' | 'role' | 'salonId' | 'createdAt' | 'isEmailConfirmed'
> {
  colleagues: Team['members'];
  deletion: DeletionPreview;
}

export async function getUserSummary(
  deps: Pick<Deps, 'db' | 'clock'>,
  email: string,
): Promise<UserSummary> {
  const { db, clock } = deps;
  const { id, role, salonId, createdAt, emailConfirmedAt } = await db
    .selectFrom('users')
    .select(['id', 'role', 'salonId', 'createdAt', 'emailConfirmedAt'])
    .where('email', '=', email)
    .executeTakeFirst()
    .then(requireFound);
  const members = salonId ? (await getTeam(deps, { salonId })).members : [];
  return {
    id,
    role,
    salonId,
    createdAt,
    isEmailConfirmed: emailConfirmedAt !== null,
    colleagues: members.filter((member) => member.id !== id),
    deletion: await previewDeletion(db, { userId: id }, clock.now()),
  };
}

export async function signOutUser(tx: Transaction, userId: string): Promise<void> {
  requireFound(await findUser(tx, userId));
  await endUserSessions(tx, userId);
}

export async function makeSalonOwner(tx: Transaction, userId: string): Promise<void> {
  const { salonId } = requireFound(await findUser(tx, userId));
  if (!salonId) throw new SetupError(`User ${userId} belongs to no salon.`);
  await lockSalon(tx, salonId);
  await setSalonOwner(tx, salonId, userId);
}

/** Frees an email address that someone signed up with and never proved to be theirs. */
export async function deleteUnconfirmedUser(
  deps: Pick<Deps, 'files'>,
  tx: Transaction,
  userId: string,
  now: EpochMs,
): Promise<void> {
  // Sessions come before users in the lock order. A refusal below restores them.
  const user = await lockUserForDeletion(tx, userId);
  // The lock waits for a confirmation in progress, and holds back any later one.
  const { salonId, emailConfirmedAt } = await tx
    .selectFrom('users')
    .select(['salonId', 'emailConfirmedAt'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst()
    .then(requireFound);
  if (emailConfirmedAt) {
    throw new SetupError(
      `User ${userId} was not deleted: the email was confirmed at ${emailConfirmedAt}.`,
    );
  }
  if (salonId && salonId !== user.salonId) {
    throw new SetupError(`User ${userId} has just joined salon ${salonId}: run the command again.`);
  }
  await deleteUser(deps, tx, user, now);
}
