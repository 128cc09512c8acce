import { requireFound } from '@stylist/domain/refusals';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { enqueueWatchCheck } from '../bookings/notify-watchers';
import { publishSalonChange } from '../salons/publish-salon-change';
import { lockAllSeats } from '../salons/seats';

export function removeBlock(deps: Deps, actor: SalonActor, blockId: string): Promise<void> {
  return runTransaction(deps, actor, async (tx) => {
    // Waits for a watch that is being created, so that `enqueueWatchCheck` sees it.
    await lockAllSeats(tx, actor.salonId);
    await tx
      .deleteFrom('seatTimes')
      .where((eb) => eb.and({ id: blockId, kind: 'block', salonId: actor.salonId }))
      .returning('id')
      .executeTakeFirst()
      .then(requireFound);
    await enqueueWatchCheck(tx, actor.salonId);
    await publishSalonChange(tx, actor.salonId);
  });
}
