import { randomUUID } from 'node:crypto';
import { Refusal } from '@stylist/domain/refusals';
import { MAX_SEATS, type Seat, type SeatInput } from '@stylist/domain/salons/schema';
import type { SalonActor } from '../../core/actor';
import { createOnce, type IdempotencyKey } from '../../core/db/idempotency';
import { runTransaction } from '../../core/db/transaction';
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
  return runTransaction(deps, actor, async (tx) => {
    assertOwnSalon(actor, salonId);
    const [seatId] = await createOnce(tx, idempotencyKey, async () => {
      await lockSalon(tx, salonId);
      const seats = await tx
        .selectFrom('seats')
        .select('id')
        .where('salonId', '=', salonId)
        .execute();
      if (seats.length >= MAX_SEATS) throw new Refusal('seat_limit_reached');
      const id = randomUUID();
      await saveSeat(tx, { id, salonId, label, active: true });
      return [id];
    });
    return lockSeat(tx, salonId, seatId);
  });
}
