import { Refusal } from '@stylist/domain/refusals';
import { MAX_SEATS, type Seat, type SeatInput } from '@stylist/domain/salons/schema';
import type { SalonActor } from '../../core/actor';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { assertOwnSalon } from '../../core/http/access';
import { lockSalon } from './lock-salon';
import { lockSeat, saveSeat } from './seats';

export function addSeat(
  deps: Deps,
  actor: SalonActor,
  salonId: string,
  { label }: SeatInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Seat> {
  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, _now, request) => {
    assertOwnSalon(actor, salonId);
    if (request.isRepeat) return lockSeat(tx, salonId, request.rowId);

    await lockSalon(tx, salonId);
    const seats = await tx
      .selectFrom('seats')
      .select('id')
      .where('salonId', '=', salonId)
      .execute();
    if (seats.length >= MAX_SEATS) throw new Refusal('seat_limit_reached');
    const seat = { id: request.rowId, salonId, label, active: true };
    await saveSeat(tx, seat);
    return seat;
  });
}
