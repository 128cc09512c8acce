import { Refusal } from '@stylist/domain/refusals';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Actor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import type { Deps } from '../../core/deps';

type SessionLoader = DataLoader<string, (Actor & { authId: string }) | undefined>;

const selectSessions = precompileQuery((db, { ids }: Placeholders<{ ids: readonly string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'sessions.id as sessionId', 'role', 'salonId', 'authId'])
    // The subquery hides the length of `ids`, for which PostgreSQL would plan every call anew.
    .where(isAnyOf('sessions.id', sql`(select ${ids}::uuid[])::uuid[]`)),
);

const sessionLoaders = new WeakMap<Database, SessionLoader>();

/** Requests that arrive in the same turn of the event loop share one query, sent after them all. */
function getSessionLoader(db: Database): SessionLoader {
  let loader = sessionLoaders.get(db);
  if (!loader) {
    loader = new DataLoader(
      async (ids) => {
        const sessions = await selectSessions(db, { ids });
        return ids.map((id) => sessions.find(({ sessionId }) => sessionId === id));
      },
      { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 },
    );
    sessionLoaders.set(db, loader);
  }
  return loader;
}

/** Reads the session on every call, without a cache, so that revocation is immediate. */
export async function authenticateToken(deps: Deps, accessToken: string): Promise<Actor> {
  const claims = deps.tokens.verify('access', accessToken, deps.clock.now());
  const session = claims && (await getSessionLoader(deps.db).load(claims.sid));
  if (!session || session.authId !== claims.sub) throw new Refusal('unauthenticated');
  const { userId, sessionId, role, salonId } = session;
  return { userId, sessionId, role, salonId };
}
