import { Refusal } from '@stylist/domain/refusals';
import type { Actor } from '../../core/actor';
import { batchQuery } from '../../core/db/batch-query';
import type { Placeholders } from '../../core/db/precompile-query';
import type { Deps } from '../../core/deps';

const selectActor = batchQuery(
  { sessionId: 'uuid', authId: 'uuid' },
  (db, { sessionId, authId }: Placeholders<{ sessionId: string; authId: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['userId', 'sessions.id as sessionId', 'role', 'salonId'])
      .where('sessions.id', '=', sessionId)
      .where('authId', '=', authId),
);

/** Reads the session on every call, without a cache, so that revocation is immediate. */
export async function authenticateToken(deps: Deps, accessToken: string): Promise<Actor> {
  const claims = deps.tokens.verify('access', accessToken, deps.clock.now());
  if (!claims) throw new Refusal('unauthenticated');
  const [actor] = await selectActor(deps.db, { sessionId: claims.sid, authId: claims.sub });
  if (!actor) throw new Refusal('unauthenticated');
  return actor;
}
