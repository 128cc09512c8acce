import { randomInt } from 'node:crypto';
import { requireFound } from '@stylist/domain/refusals';
import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  type NewInvitation,
} from '@stylist/domain/teams/schema';
import { DAY_MS, toInstant } from '@stylist/domain/time/jst';
import type { SalonActor } from '../../core/actor';
import { hashSha256 } from '../../core/crypto';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { logSecurityEvent } from '../../core/security-log';
import { lockOwnedSalon } from './lock-owned-salon';

const INVITATION_LIFETIME_MS = 3 * DAY_MS;

function generateCode(): string {
  return Array.from({ length: INVITATION_CODE_LENGTH }, () =>
    INVITATION_CODE_ALPHABET.charAt(randomInt(INVITATION_CODE_ALPHABET.length)),
  ).join('');
}

export async function createInvitation(deps: Deps, actor: SalonActor): Promise<NewInvitation> {
  const { userId, salonId } = actor;
  const code = generateCode();
  const invitation = await runTransaction(deps, actor, async (tx, now) => {
    await lockOwnedSalon(tx, actor);
    return tx
      .insertInto('invitations')
      .values({
        salonId,
        codeHash: hashSha256(code),
        expiresAt: toInstant(now + INVITATION_LIFETIME_MS),
      })
      .returning(['id', 'expiresAt'])
      .executeTakeFirstOrThrow();
  });
  logSecurityEvent(deps.log, 'invitation_created', { userId, salonId });
  return { ...invitation, code: code.replace(/(.{4})(?=.)/g, '$1-') };
}

export function revokeInvitation(
  deps: Deps,
  actor: SalonActor,
  invitationId: string,
): Promise<void> {
  return runTransaction(deps, actor, async (tx) => {
    await lockOwnedSalon(tx, actor);
    await tx
      .deleteFrom('invitations')
      .where((eb) => eb.and({ id: invitationId, salonId: actor.salonId }))
      .returning('id')
      .executeTakeFirst()
      .then(requireFound);
  });
}
