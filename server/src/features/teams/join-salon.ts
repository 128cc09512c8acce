import type { User } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { JoinSalonInput } from '@stylist/domain/teams/schema';
import { toInstant } from '@stylist/domain/time/jst';
import type { Actor } from '../../core/actor';
import { hashSha256 } from '../../core/crypto';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { logSecurityEvent } from '../../core/security-log';
import { getUser } from '../auth/get-user';
import { addStaffToSalon } from '../salons/create-salon';
import { lockSalon } from '../salons/lock-salon';

export async function joinSalon(
  deps: Deps,
  actor: Actor,
  { code, displayName }: JoinSalonInput,
): Promise<User> {
  const user = await runTransaction(deps, actor, async (tx, now) => {
    const invitation = await tx
      .selectFrom('invitations')
      .select(['id', 'salonId'])
      .where('codeHash', '=', hashSha256(code))
      .where('expiresAt', '>', toInstant(now))
      .executeTakeFirst();
    if (!invitation) throw new Refusal('invalid_code');

    // While the lock is awaited, the code may be used, revoked, or deleted with the salon.
    await lockSalon(tx, invitation.salonId);
    const { numDeletedRows } = await tx
      .deleteFrom('invitations')
      .where('id', '=', invitation.id)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new Refusal('invalid_code');

    await addStaffToSalon(tx, actor.userId, invitation.salonId);
    await tx.updateTable('users').set({ displayName }).where('id', '=', actor.userId).execute();
    await publishEvents(tx, createChangeEvent([`staff:${invitation.salonId}`], 'account'));
    return getUser(tx, actor.userId);
  });
  logSecurityEvent(deps.log, 'member_joined', { userId: user.id, salonId: user.salonId });
  return user;
}
