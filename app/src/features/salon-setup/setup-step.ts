import type { Salon } from '@stylist/domain/salons/schema';

export type SetupStep = 'seats' | 'hours' | 'photos';

/** Returns the most important part that the listing lacks. Seats and hours prevent any booking. */
export function findSetupStep(salon: Pick<Salon, SetupStep>): SetupStep | null {
  if (!salon.seats.some((seat) => seat.active)) return 'seats';
  if (salon.hours.length === 0) return 'hours';
  return salon.photos.length === 0 ? 'photos' : null;
}
