import { Refusal } from '@stylist/domain/refusals';
import {
  DEFAULT_CANCEL_CUTOFF_HOURS,
  type Salon,
  type SalonInput,
} from '@stylist/domain/salons/schema';
import { toInstant } from '@stylist/domain/time/jst';
import type { Actor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { publishEvents } from '../../core/realtime/publish';
import { getUser } from '../auth/get-user';
import { getSalon } from './get-salon';
import { assertSalonPrintable, resolvePhotoIds } from './salon-input';

export async function addStaffToSalon(
  tx: Transaction,
  userId: string,
  salonId: string,
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set({ salonId })
    .where('id', '=', userId)
    .where('salonId', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('already_in_salon');
  // A socket subscribes to its salon's events when it authenticates.
  await publishEvents(tx, { channels: [`user:${userId}`], frame: 'disconnect' });
}

export function createSalon(
  deps: Deps,
  actor: Actor,
  input: SalonInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Salon> {
  const { photos = [], cancelCutoffHours = DEFAULT_CANCEL_CUTOFF_HOURS, ...fields } = input;
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const salonId = request.rowId;
    if (!request.isRepeat) {
      assertSalonPrintable(input);
      await tx
        .insertInto('salons')
        .values({
          ...fields,
          id: salonId,
          cancelCutoffHours,
          hours: JSON.stringify(fields.hours),
          photoIds: await resolvePhotoIds(tx, actor, photos, []),
          ownerId: actor.userId,
          createdAt: toInstant(now),
        })
        .execute();
      await addStaffToSalon(tx, actor.userId, salonId);
    }
    const user = await getUser(tx, actor.userId);
    return getSalon(tx, { ...actor, salonId: user.salonId }, salonId, now);
  });
}
