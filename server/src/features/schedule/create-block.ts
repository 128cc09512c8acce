import type { Block, BlockInput } from '@stylist/domain/bookings/schema';
import { toInstant } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import { createSlotRange } from '@stylist/domain/time/slots';
import type { SalonActor } from '../../core/actor';
import { runIdempotentTransaction, type IdempotencyKey } from '../../core/db/idempotency';
import type { Deps } from '../../core/deps';
import { claimSeatTime } from '../bookings/claim-seat-time';
import { occupiesRange } from '../bookings/seat-time-filters';
import { selectBookings } from '../bookings/select-bookings';
import { publishSalonChange } from '../salons/publish-salon-change';
import { lockSeat } from '../salons/seats';
import { resolveConflicts } from './resolve-conflicts';

export function createBlock(
  deps: Deps,
  actor: SalonActor,
  input: BlockInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Block> {
  const { salonId } = actor;
  const { seatId, slots, note = '' } = input;
  const { startAt, endAt } = serializeRange(createSlotRange(Date.parse(input.startAt), slots));

  return runIdempotentTransaction(deps, actor, idempotencyKey, async (tx, now, request) => {
    const block = { id: request.rowId, seatId, startAt, endAt, note };
    if (!request.isRepeat) {
      await lockSeat(tx, salonId, seatId);
      const conflicts = await selectBookings(tx)
        .where((eb) => eb.and({ salonId, seatId }))
        .where(occupiesRange(startAt, endAt))
        .orderBy('startAt')
        .execute();
      await resolveConflicts(tx, actor, conflicts, input.cancelBookings, now);
      await publishSalonChange(tx, salonId);
      await claimSeatTime(tx, { ...block, kind: 'block', salonId, createdAt: toInstant(now) });
    }
    return { ...block, slots };
  });
}
