import { randomUUID } from 'node:crypto';
import type { EmailChallenge, PasswordResetInput } from '@stylist/domain/auth/recovery-schema';
import { Refusal } from '@stylist/domain/refusals';
import { toSearchKey } from '@stylist/domain/text/normalize';
import { toInstant } from '@stylist/domain/time/jst';
import type { Database } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { enqueueJob } from '../../core/jobs/job';
import { logSecurityEvent } from '../../core/security-log';
import { replacePassword } from './change-password';
import { consumeChallenge, startChallenge, verifyChallenge } from './email-challenges';
import { hashNewPassword } from './passwords';
import { sendEmailCodeJob } from './send-email-code';

/** Answers alike whether or not `email` has an account. */
export function requestPasswordReset({ db, clock }: Deps, email: string): Promise<EmailChallenge> {
  return db.transaction().execute(async (tx) => {
    const challengeId = randomUUID();
    const user = await tx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .forShare()
      .executeTakeFirst();
    if (user) {
      await startChallenge(
        tx,
        { id: challengeId, userId: user.id, purpose: 'password_reset', email },
        clock.now(),
      );
    } else {
      // The job does nothing, but committing it takes as long as for an existing account.
      await enqueueJob(tx, sendEmailCodeJob, { challengeId });
    }
    return { challengeId };
  });
}

/** An unconfirmed address may be a stranger's by a typo, so receiving its mail proves too little. */
async function assertFactOnFile(
  db: Database,
  userId: string,
  input: PasswordResetInput,
): Promise<void> {
  const { emailConfirmedAt, birthDate, salonName } = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('salons', 'salons.id', 'users.salonId')
    .select(['emailConfirmedAt', 'birthDate', 'salons.name as salonName'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  if (emailConfirmedAt) return;
  if (birthDate && birthDate !== input.birthDate) {
    throw new Refusal(input.birthDate ? 'recovery_fact_mismatch' : 'birth_date_required');
  }
  if (salonName && !input.salonName) throw new Refusal('salon_name_required');
  if (salonName && input.salonName && toSearchKey(salonName) !== toSearchKey(input.salonName)) {
    throw new Refusal('recovery_fact_mismatch');
  }
}

export async function resetPassword(deps: Deps, input: PasswordResetInput): Promise<void> {
  // Hashed first, so that a refused password does not cost one of the code's attempts.
  const passwordHash = await hashNewPassword(input.newPassword, 'newPassword');
  const challenge = await verifyChallenge(deps, input, { purpose: 'password_reset' });
  await assertFactOnFile(deps.db, challenge.userId, input);
  await deps.db.transaction().execute(async (tx) => {
    await consumeChallenge(tx, challenge);
    await replacePassword(tx, challenge.userId, passwordHash);
    await tx
      .updateTable('users')
      .set({ emailConfirmedAt: toInstant(deps.clock.now()) })
      .where('id', '=', challenge.userId)
      .execute();
  });
  logSecurityEvent(deps.log, 'password_reset', { userId: challenge.userId });
}
