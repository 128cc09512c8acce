import type { Availability } from '@stylist/domain/bookings/grid-schema';
import { calculatePriceYen, getCancelDeadline } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import { toInstant, type Instant } from '@stylist/domain/time/jst';
import { countSlots } from '@stylist/domain/time/slots';
import { useCallback } from 'react';
import { getProblem, isTransientError } from '../../core/api/errors';
import type { ApiMutation } from '../../core/query/use-api-mutation';
import type { GridDay } from '../seat-grid/grid-day';
import type { Selection, SelectionAction } from '../seat-grid/selection';
import type { SelectionControls } from '../seat-grid/use-selection';
import { listOwnBookings } from './picker-day';

type Conditions = Pick<Availability, 'pricePerSlotYen' | 'cancelCutoffHours'>;

/** What confirming the selection sends, and until when the booking could be cancelled. */
export interface Quote {
  input: BookingInput & { expectedPriceYen: number };
  cancelDeadlineAt: Instant;
}

export interface BookingDraft extends SelectionControls {
  /** Null without a selection. */
  quote: Quote | null;
  /** Where the user already has a booking during the selected time; otherwise null. */
  ownOverlap: 'same_seat' | 'other_seat' | null;
}

interface BookingDraftOptions {
  /** `day` and `conditions` are undefined while they load. */
  day: GridDay | undefined;
  conditions: Conditions | undefined;
  controls: SelectionControls;
  mutation: ApiMutation<BookingInput, Booking>;
}

function findOwnOverlap(day: GridDay, selection: Selection): BookingDraft['ownOverlap'] {
  const bookings = listOwnBookings(day, selection.range);
  if (bookings.length === 0) return null;
  return bookings.some(({ seatId }) => seatId === selection.seatId) ? 'same_seat' : 'other_seat';
}

function createQuote(
  { seatId, range }: Selection,
  conditions: Conditions,
  fixedPriceYen: number | undefined,
): Quote {
  const slots = countSlots(range);
  const expectedPriceYen = fixedPriceYen ?? calculatePriceYen(slots, conditions.pricePerSlotYen);
  return {
    input: { seatId, startAt: toInstant(range.start), slots, expectedPriceYen },
    cancelDeadlineAt: toInstant(getCancelDeadline(range.start, conditions.cancelCutoffHours)),
  };
}

/** Reconciles the selection with the request that books it. An unavailable selection is dropped. */
export function useBookingDraft({
  day,
  conditions,
  controls,
  mutation,
}: BookingDraftOptions): BookingDraft {
  const { error, isPending, isSuccess, reset, variables } = mutation;
  const { dispatch: dispatchToSelection } = controls;
  const ownOverlap = day && controls.selection ? findOwnOverlap(day, controls.selection) : null;

  // A refetch can show the new booking before its response arrives, or after the response was
  // lost. The selection and its total stay, so that a retry repeats the idempotent request.
  const isSubmitted =
    isPending || isSuccess || (isTransientError(error) && ownOverlap === 'same_seat');
  const obstacle = isSubmitted ? null : controls.obstacle;
  const selection = obstacle ? null : controls.selection;
  const fixedPriceYen = isSubmitted
    ? variables?.expectedPriceYen
    : getProblem(error)?.currentPriceYen;

  const dispatch = useCallback(
    (action: SelectionAction) => {
      if (isPending) return;
      if (error) reset();
      dispatchToSelection(action);
    },
    [dispatchToSelection, error, isPending, reset],
  );

  const quote = selection && conditions ? createQuote(selection, conditions, fixedPriceYen) : null;
  return { selection, obstacle, limit: controls.limit, dispatch, quote, ownOverlap };
}
