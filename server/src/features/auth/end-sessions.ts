import type { Actor } from '../../core/actor';
import type { Deps } from '../../core/deps';

export async function signOut(deps: Deps, actor: Actor): Promise<void> {
  await deps.db.deleteFrom('sessions').where('id', '=', actor.sessionId).execute();
}
