import type { SessionGrant } from '@stylist/domain/auth/schema';
import { DAY_MS, MINUTE_MS, toInstant } from '@stylist/domain/time/jst';
import { generateSecret, hashSha256 } from '../../core/crypto';
import type { Database, Transaction } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { getUser } from './get-user';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export type SessionTokens = Required<SessionGrant>;

export async function issueTokens(
  deps: Deps,
  db: Database,
  session: { id: string; userId: string },
  refreshToken: string,
): Promise<SessionTokens> {
  const user = await getUser(db, session.userId);
  const expiry = deps.clock.now() + ACCESS_TOKEN_LIFETIME_MS;
  const accessToken = deps.tokens.sign('access', { sub: user.authId, sid: session.id }, expiry);
  return { accessToken, refreshToken, user };
}

export async function startSession(
  deps: Deps,
  tx: Transaction,
  userId: string,
  userAgent: string,
): Promise<SessionTokens> {
  const refreshToken = generateSecret();
  const createdAt = toInstant(deps.clock.now());
  const session = await tx
    .insertInto('sessions')
    .values({
      userId,
      userAgent,
      refreshTokenHash: hashSha256(refreshToken),
      createdAt,
      refreshedAt: createdAt,
    })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return issueTokens(deps, tx, session, refreshToken);
}
