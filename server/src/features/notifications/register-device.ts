import type { DeviceInput } from '@stylist/domain/notifications/schema';
import type { Actor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';

/** The token moves to `actor`, so the phone's previous user receives nothing more on it. */
export function registerDevice(
  deps: Deps,
  actor: Actor,
  { pushToken, platform }: DeviceInput,
): Promise<void> {
  const { userId, sessionId } = actor;
  return runTransaction(deps, actor, async (tx) => {
    await tx
      .deleteFrom('devices')
      .where('sessionId', '=', sessionId)
      .where('pushToken', '<>', pushToken)
      .execute();
    await tx
      .insertInto('devices')
      .values({ pushToken, platform, userId, sessionId })
      .onConflict((conflict) =>
        conflict.column('pushToken').doUpdateSet({ platform, userId, sessionId }),
      )
      .execute();
  });
}
