import { randomUUID } from 'node:crypto';
import type {
  EmailChallenge,
  EmailChangeInput,
  EmailCodeInput,
} from '@stylist/domain/auth/recovery-schema';
import type { User } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import type { Actor } from '../../core/actor';
import { isConstraintViolation } from '../../core/db/errors';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { logSecurityEvent } from '../../core/security-log';
import { confirmPassword } from './confirm-password';
import { consumeChallenge, startChallenge, verifyChallenge } from './email-challenges';
import { getUser } from './get-user';
import { enqueueSecurityAlert } from './send-security-alert';

/** Mails a code to `newEmail`, or to the current address if it is omitted. */
export function requestEmailConfirmation(
  deps: Deps,
  actor: Actor,
  newEmail?: string,
): Promise<EmailChallenge> {
  const { userId } = actor;
  return runTransaction(deps, actor, async (tx, now) => {
    const email = newEmail ?? (await getUser(tx, userId)).email;
    const id = randomUUID();
    await startChallenge(tx, { id, userId, purpose: 'email_confirmation', email }, now);
    return { challengeId: id };
  });
}

export async function requestEmailChange(
  deps: Deps,
  actor: Actor,
  { email, password }: EmailChangeInput,
): Promise<EmailChallenge> {
  await confirmPassword(deps, actor, password);
  return requestEmailConfirmation(deps, actor, email);
}

/** Makes the address that received the code the user's confirmed email. */
export async function confirmEmail(deps: Deps, actor: Actor, input: EmailCodeInput): Promise<User> {
  const { userId } = actor;
  const challenge = await verifyChallenge(deps, input, { purpose: 'email_confirmation', userId });
  await runTransaction(deps, actor, async (tx, now) => {
    await consumeChallenge(tx, challenge);
    const user = await getUser(tx, userId);
    if (user.email !== challenge.email) await enqueueSecurityAlert(tx, userId, 'email_changed');
    await tx
      .updateTable('users')
      .set({ email: challenge.email, emailConfirmedAt: toInstant(now) })
      .where('id', '=', userId)
      .execute()
      .catch((error: unknown) => {
        throw isConstraintViolation(error, 'users_email') ? new Refusal('email_taken') : error;
      });
    await publishEvents(tx, createChangeEvent([`user:${userId}`], 'account'));
  });
  logSecurityEvent(deps.log, 'email_confirmed', { userId });
  return getUser(deps.db, userId);
}
