import type { Salon } from '@stylist/domain/salons/schema';
import { isSampleTerms } from './sample-terms';

export type SetupStep = 'seats' | 'hours' | 'photos' | 'terms';

/** Returns the most important part that the listing lacks. Seats and hours prevent any booking. */
export function findSetupStep(
  salon: Pick<Salon, 'seats' | 'hours' | 'photos' | 'contractTerms'>,
): SetupStep | null {
  if (!salon.seats.some((seat) => seat.active)) return 'seats';
  if (salon.hours.length === 0) return 'hours';
  if (salon.photos.length === 0) return 'photos';
  // Last, so that a salon that keeps the sample still sees the other steps.
  return isSampleTerms(salon.contractTerms ?? '') ? 'terms' : null;
}
