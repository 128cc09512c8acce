import type { PasswordChangeInput } from '@stylist/domain/auth/recovery-schema';
import type { Actor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { logSecurityEvent } from '../../core/security-log';
import { confirmPassword } from './confirm-password';
import { revokeChallenges } from './email-challenges';
import { endUserSessions } from './end-sessions';
import { hashNewPassword } from './passwords';
import { enqueueSecurityAlert } from './send-security-alert';

/** Ends every session except `keptSessionId`. */
export async function replacePassword(
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  // Updating the user first waits for a sign-in in progress, whose session is then ended too.
  await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endUserSessions(tx, userId, keptSessionId);
  await revokeChallenges(tx, userId);
  await enqueueSecurityAlert(tx, userId, 'password_changed');
}

export async function changePassword(
  deps: Deps,
  actor: Actor,
  { password, newPassword }: PasswordChangeInput,
): Promise<void> {
  await confirmPassword(deps, actor, password);
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  await runTransaction(deps, actor, (tx) =>
    replacePassword(tx, actor.userId, passwordHash, actor.sessionId),
  );
  logSecurityEvent(deps.log, 'password_changed', { userId: actor.userId });
}
