import type { Parties } from '@stylist/domain/parties';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { OpeningCalendar } from '@stylist/domain/salons/opening-hours';
import { sql } from 'kysely';
import type { Transaction } from '../../core/db/database';
import { isPairActive } from '../salons/pair-status';
import { selectOpeningCalendar } from '../salons/salon-columns';
import { lockSeat } from '../salons/seats';

/** A hairdresser's right to book one seat, with the salon's current conditions. */
export interface Rental extends Parties {
  seatId: string;
  contractId: string;
  calendar: OpeningCalendar;
  pricePerSlotYen: number;
  cancelCutoffHours: number;
}

/** Locks the contract against a void and the seat against other writes, until `tx` ends. */
export async function lockRental(
  tx: Transaction,
  hairdresserId: string,
  seatId: string,
): Promise<Rental> {
  const { salonId, contractId } = await tx
    .selectFrom('seats')
    .select((eb) => [
      'salonId',
      eb
        .selectFrom('contracts')
        .select('contracts.id')
        .whereRef('contracts.salonId', '=', 'seats.salonId')
        .where('hairdresserId', '=', hairdresserId)
        .where('status', '=', sql.lit('signed' as const))
        // A plain read and FOR KEY SHARE both miss a void that has not committed yet.
        .forShare()
        .as('contractId'),
    ])
    .where('id', '=', seatId)
    .executeTakeFirst()
    .then(requireFound);
  if (!contractId) throw new Refusal('contract_required');

  const seat = await lockSeat(tx, salonId, seatId);
  if (!seat.active) throw new Refusal('seat_inactive');

  // A separate statement, so that it sees what committed while the locks were awaited.
  const { isActive, ...conditions } = await tx
    .selectFrom('salons')
    .select(isPairActive(hairdresserId).as('isActive'))
    .select(['pricePerSlotYen', 'cancelCutoffHours', selectOpeningCalendar().as('calendar')])
    .where('id', '=', salonId)
    .executeTakeFirstOrThrow();
  if (!isActive) throw new Refusal('party_unavailable');
  return { ...conditions, salonId, hairdresserId, seatId, contractId };
}
