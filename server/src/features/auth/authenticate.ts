import { Refusal } from '@stylist/domain/refusals';
import type { Actor } from '../../core/actor';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import type { Deps } from '../../core/deps';

const selectActor = precompileQuery(
  (db, { sub, sid }: Placeholders<{ sub: string; sid: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['userId', 'sessions.id as sessionId', 'role', 'salonId'])
      .where('sessions.id', '=', sid)
      .where('users.authId', '=', sub),
);

/** Reads the session on every call, without a cache, so that revocation is immediate. */
export async function authenticateToken(deps: Deps, accessToken: string): Promise<Actor> {
  const claims = deps.tokens.verify('access', accessToken, deps.clock.now());
  const [actor] = claims ? await selectActor(deps.db, claims) : [];
  if (!actor) throw new Refusal('unauthenticated');
  return actor;
}
