import type { UsageReport } from '@stylist/domain/billing/statement-schema';

/** Returns a round amount that is at least `maxYen` and whose half is a whole number. */
export function getAxisMaximum(maxYen: number): number {
  const step = 2 * 10 ** Math.max(Math.floor(Math.log10(maxYen / 4)), 3);
  return Math.max(Math.ceil(maxYen / step), 1) * step;
}

/** Returns 0 to 100. Time booked outside the current hours or seats counts as fully used capacity. */
export function calculateUsePercent(hours: UsageReport['seatUse']): number {
  const bookedSlots = hours.reduce((sum, hour) => sum + hour.bookedSlots, 0);
  const capacitySlots = hours.reduce(
    (sum, hour) => sum + Math.max(hour.capacitySlots, hour.bookedSlots),
    0,
  );
  return capacitySlots === 0 ? 0 : Math.round((100 * bookedSlots) / capacitySlots);
}
