import type { Salon, SalonPatch } from '@stylist/domain/salons/schema';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { assertOwnSalon } from '../../core/http/access';
import { enqueueWatchCheck } from '../bookings/notify-watchers';
import { getSalon } from '../salons/get-salon';
import { lockSalon } from '../salons/lock-salon';
import { publishSalonChange } from '../salons/publish-salon-change';
import { assertSalonPrintable, resolvePhotoIds } from '../salons/salon-input';

/**
 * Belongs to this feature because new hours can free watched time. Existing bookings keep their
 * price and cutoff, and stay valid outside the new hours.
 */
export function updateSalon(
  deps: Deps,
  actor: SalonActor,
  salonId: string,
  patch: SalonPatch,
): Promise<Salon> {
  const { photos, hours, ...fields } = patch;
  return runTransaction(deps, actor, async (tx, now) => {
    assertOwnSalon(actor, salonId);
    assertSalonPrintable(patch);
    const { photoIds } = await lockSalon(tx, salonId);
    await tx
      .updateTable('salons')
      .set({
        ...fields,
        hours: hours && JSON.stringify(hours),
        photoIds: photos ? await resolvePhotoIds(tx, actor, photos, photoIds) : photoIds,
      })
      .where('id', '=', salonId)
      .execute();
    if (hours) await enqueueWatchCheck(tx, salonId);
    await publishSalonChange(tx, salonId);
    return getSalon(tx, actor, salonId, now);
  });
}
