import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Deps } from '../../core/deps';
import { deleteUnusedPhotos } from '../files/delete-unused-photos';
import { lockSalon } from '../salons/lock-salon';
import { publishSalonChange } from '../salons/publish-salon-change';

/** The name, the address and received résumés stay, because hairdressers' own records show them. */
export async function closeSalon(
  deps: Pick<Deps, 'files'>,
  tx: Transaction,
  salonId: string,
  now: EpochMs,
): Promise<void> {
  const { photoIds } = await lockSalon(tx, salonId);
  await tx
    .updateTable('salons')
    .set({ closedAt: toInstant(now), photoIds: [], phone: '', entryInstructions: '' })
    .where('id', '=', salonId)
    .execute();
  await deleteUnusedPhotos(deps, tx, isAnyOf('id', photoIds));
  await tx.deleteFrom('invitations').where('salonId', '=', salonId).execute();
  await tx.deleteFrom('seatWatches').where('salonId', '=', salonId).execute();
  await tx.deleteFrom('billingDetails').where('salonId', '=', salonId).execute();
  await tx.deleteFrom('rosterRecords').where('salonId', '=', salonId).execute();
  // The note of a block can name a staff member or a client.
  await tx
    .deleteFrom('seatTimes')
    .where((eb) => eb.and({ salonId, kind: 'block' }))
    .execute();
  await publishSalonChange(tx, salonId);
}
