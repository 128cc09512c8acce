import {
  classifyChange,
  findChangeViolation,
  type ChangeContext,
  type SeatRange,
} from '@stylist/domain/bookings/changes';
import type { Booking } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { useBookingChangesTranslation } from './translations';

export interface ChangeConditions extends ChangeContext {
  isContractEnded: boolean;
}

/** Says why `booking` cannot be changed to `target`. Undefined if it can, or if either is absent. */
export function useChangeDisabledReason(
  booking: Booking | undefined,
  target: SeatRange | null,
  context: ChangeConditions,
): string | undefined {
  const t = useBookingChangesTranslation();
  const formatError = useErrorFormatter();
  if (!booking || !target) return undefined;
  const change = classifyChange(booking, target);
  const takesNewTime = change === 'extended' || change === 'moved';
  if (context.isContractEnded && takesNewTime) return t('contractEnded.cannotMove');
  const violation = findChangeViolation(booking, target, context);
  if (violation) return formatError(new Refusal(violation));
  return change === 'unchanged' ? t('change.unchanged') : undefined;
}
