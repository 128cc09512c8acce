import type { SalonConditions } from '@stylist/domain/bookings/changes';
import type { Parties } from '@stylist/domain/parties';
import { Refusal, requireFound } from '@stylist/domain/refusals';
import { serializeRange, type InstantRange, type TimeRange } from '@stylist/domain/time/ranges';
import { sql } from 'kysely';
import type { PartyActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { isPairActive } from '../salons/pair-status';
import { selectOpeningCalendar } from '../salons/salon-columns';
import { buildSeatLock } from '../salons/seats';

/** A hairdresser's standing to take time on one seat, with the salon's current conditions. */
export interface Rental extends Parties, SalonConditions {
  seatId: string;
  contractId: string | null;
  isSeatActive: boolean;
  isPairActive: boolean;
}

interface RentalRequest {
  hairdresserId: string;
  seatId: string;
  /** The time for which `calendar` must be valid. */
  range: TimeRange;
  /** The seat that a moved booking leaves, which is locked together with `seatId`. */
  previousSeatId?: string;
}

type RentalKey = Pick<Rental, 'hairdresserId' | 'seatId'>;

type LockValues = RentalKey & { previousSeatId: string; salonId?: string };

// PostgreSQL locks a row after joining it, so the contract is locked before the seats.
const lockContractAndSeats = precompileQuery(
  (db, { hairdresserId, seatId, previousSeatId, salonId }: Placeholders<LockValues>) =>
    buildSeatLock(db)
      .leftJoinLateral(
        (eb) =>
          eb
            .selectFrom('contracts')
            .select('contracts.id as contractId')
            .whereRef('contracts.salonId', '=', 'seats.salonId')
            .where('hairdresserId', '=', hairdresserId)
            .where('status', '=', sql.lit('signed' as const))
            // A plain read and FOR KEY SHARE both miss a void that has not committed yet.
            .forShare()
            .as('contract'),
        (join) => join.onTrue(),
      )
      .select('contractId')
      .where('id', 'in', [seatId, previousSeatId])
      .where((eb) => eb.and({ salonId })),
);

const selectConditions = precompileQuery(
  (db, { hairdresserId, seatId, startAt, endAt }: Placeholders<RentalKey & InstantRange>) =>
    db
      .selectFrom('salons')
      .innerJoin('seats', 'seats.salonId', 'salons.id')
      .select([
        'pricePerSlotYen',
        'cancelCutoffHours',
        'seats.active as isSeatActive',
        isPairActive(hairdresserId).as('isPairActive'),
        selectOpeningCalendar(startAt, endAt).as('calendar'),
      ])
      .where('seats.id', '=', seatId),
);

/** Locks the contract against a void and the seat against other writes, until `tx` ends. */
export async function lockRental(
  tx: Transaction,
  actor: PartyActor,
  { hairdresserId, seatId, range, previousSeatId = seatId }: RentalRequest,
): Promise<Rental> {
  const seats = await lockContractAndSeats(tx, {
    hairdresserId,
    seatId,
    previousSeatId,
    salonId: actor.salonId ?? undefined,
  });
  const { salonId, contractId } = requireFound(seats.find(({ id }) => id === seatId));
  // A separate statement, so that it sees what committed while the locks were awaited.
  const [conditions] = await selectConditions(tx, {
    hairdresserId,
    seatId,
    ...serializeRange(range),
  });
  return { salonId, hairdresserId, seatId, contractId, ...requireFound(conditions) };
}

/** Required for every new, longer or moved booking. */
export function assertCanTakeTime(rental: Rental): void {
  if (!rental.contractId) throw new Refusal('contract_required');
  if (!rental.isSeatActive) throw new Refusal('seat_inactive');
  if (!rental.isPairActive) throw new Refusal('party_unavailable');
}
