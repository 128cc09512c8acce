import {
  EMAIL_CODE_LIFETIME_MINUTES,
  type EmailCodeInput,
} from '@stylist/domain/auth/recovery-schema';
import { Refusal } from '@stylist/domain/refusals';
import { MINUTE_MS, toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { EmailChallenges } from '../../core/db/db-types.gen';
import type { Deps } from '../../core/deps';
import { enqueueJob } from '../../core/jobs/job';
import { logSecurityEvent } from '../../core/security-log';
import { verifyPassword } from './passwords';
import { sendEmailCodeJob } from './send-email-code';

const MAX_ATTEMPTS = 5;

type Challenge = Pick<Selectable<EmailChallenges>, 'id' | 'userId' | 'purpose' | 'email'>;

export async function startChallenge(
  tx: Transaction,
  challenge: Challenge,
  now: EpochMs,
): Promise<void> {
  const expiresAt = toInstant(now + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await tx
    .insertInto('emailChallenges')
    .values({ ...challenge, expiresAt })
    .execute();
  await enqueueJob(tx, sendEmailCodeJob, { challengeId: challenge.id });
}

/** Checks a code without using it up. The attempt is counted first, and stays counted on failure. */
export async function verifyChallenge(
  { db, clock, log }: Deps,
  { challengeId, code }: EmailCodeInput,
  expected: Pick<Challenge, 'purpose'> & { userId?: string },
): Promise<Challenge> {
  const challenge = await db
    .updateTable('emailChallenges')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where((eb) => eb.and({ ...expected, id: challengeId }))
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>=', toInstant(clock.now()))
    .returningAll()
    .executeTakeFirst();
  const isCodeCorrect = await verifyPassword(challenge?.codeHash ?? null, code);
  if (!challenge || !isCodeCorrect) {
    logSecurityEvent(log, 'code_check_failed', { userId: challenge?.userId ?? expected.userId });
    throw new Refusal('invalid_code');
  }
  return challenge;
}

/** Locks the user, then invalidates all of their codes. Returns the ids of those challenges. */
export async function revokeChallenges(tx: Transaction, userId: string): Promise<string[]> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const rows = await tx
    .deleteFrom('emailChallenges')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Uses up a verified challenge. Of two concurrent uses, only one succeeds. */
export async function consumeChallenge(tx: Transaction, { id, userId }: Challenge): Promise<void> {
  const revokedIds = await revokeChallenges(tx, userId);
  if (!revokedIds.includes(id)) throw new Refusal('invalid_code');
}
