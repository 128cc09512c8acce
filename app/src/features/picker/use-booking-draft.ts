import type { SalonConditions } from '@stylist/domain/bookings/changes';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import { useCallback } from 'react';
import { isTransientError } from '../../core/api/errors';
import type { ApiMutation } from '../../core/query/use-api-mutation';
import type { GridDay } from '../seat-grid/grid-day';
import type { Selection, SelectionAction } from '../seat-grid/selection';
import { useSelection, type SelectionControls } from '../seat-grid/use-selection';
import { listOwnBookings } from './picker-day';
import { applyCurrentTerms, createQuote, type Quote } from './quote';
import { findSearchedSelection, type SearchedTime } from './searched-time';

export interface BookingDraft extends SelectionControls {
  /** Null without a selection. */
  quote: Quote | null;
  /** Where the user already has a booking during the selected time; otherwise null. */
  ownOverlap: 'same_seat' | 'other_seat' | null;
}

export interface BookingDraftOptions {
  /** Undefined while it loads. */
  day: GridDay | undefined;
  conditions: SalonConditions;
  /** Undefined for a new booking. */
  movedBooking: Booking | undefined;
  preselectedTime: SearchedTime;
  mutation: ApiMutation<BookingInput, Booking>;
}

function findOwnOverlap(day: GridDay, selection: Selection): BookingDraft['ownOverlap'] {
  const bookings = listOwnBookings(day, selection.range);
  if (bookings.length === 0) return null;
  return bookings.some(({ seatId }) => seatId === selection.seatId) ? 'same_seat' : 'other_seat';
}

/** Reconciles the selection with the request that books it. An unavailable selection is dropped. */
export function useBookingDraft({
  day,
  conditions,
  movedBooking,
  preselectedTime,
  mutation,
}: BookingDraftOptions): BookingDraft {
  const controls = useSelection(day, (loadedDay) =>
    findSearchedSelection(loadedDay, preselectedTime),
  );
  const { error, isPending, isSuccess, reset, variables } = mutation;
  const { dispatch: dispatchToSelection } = controls;
  const ownOverlap = day && controls.selection ? findOwnOverlap(day, controls.selection) : null;

  // A refetch can show the new booking before its response arrives, or after the response was
  // lost. The selection and its terms stay, so that a retry repeats the idempotent request.
  const isSubmitted =
    isPending || isSuccess || (isTransientError(error) && ownOverlap === 'same_seat');
  const obstacle = isSubmitted ? null : controls.obstacle;
  const selection = obstacle ? null : controls.selection;

  const movedSlots = movedBooking?.slots;
  const dispatch = useCallback(
    (action: SelectionAction) => {
      if (isPending) return;
      if (error) reset();
      // If a tap extended a moved booking, it could never start later on the same seat.
      const isMove = action.type === 'tap' && movedSlots !== undefined;
      dispatchToSelection(isMove ? { ...action, type: 'move', defaultSlots: movedSlots } : action);
    },
    [dispatchToSelection, error, isPending, movedSlots, reset],
  );

  function getQuote(): Quote | null {
    if (!selection) return null;
    const quote = createQuote(selection, conditions, 'hairdresser', movedBooking);
    return isSubmitted ? { ...quote, ...variables } : applyCurrentTerms(quote, error);
  }

  return { selection, obstacle, limit: controls.limit, dispatch, quote: getQuote(), ownOverlap };
}
