import type { User, UserSettingsInput } from '@stylist/domain/auth/schema';
import type { Actor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { getUser } from './get-user';

export function updateUserSettings(
  deps: Deps,
  actor: Actor,
  input: UserSettingsInput,
): Promise<User> {
  return runTransaction(deps, actor, async (tx) => {
    if (Object.keys(input).length > 0) {
      await tx.updateTable('users').set(input).where('id', '=', actor.userId).execute();
      await publishEvents(tx, createChangeEvent([`user:${actor.userId}`], 'account'));
    }
    return getUser(tx, actor.userId);
  });
}
