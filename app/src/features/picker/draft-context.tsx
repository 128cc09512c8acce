import { createContext, use, type ReactNode } from 'react';
import { useSelection } from '../seat-grid/use-selection';
import { findSearchedSelection, type SearchedTime } from './searched-time';
import { useBookingDraft, type BookingDraft, type BookingDraftOptions } from './use-booking-draft';

const DraftContext = createContext<BookingDraft | null>(null);

interface DraftProviderProps extends Omit<BookingDraftOptions, 'controls'> {
  preselectedTime: SearchedTime;
  children: ReactNode;
}

/** Holds the selection, so that a tap renders only the components that call `useDraft`. */
export function DraftProvider({
  preselectedTime,
  children,
  ...options
}: DraftProviderProps): ReactNode {
  const controls = useSelection(options.day, (day) => findSearchedSelection(day, preselectedTime));
  const draft = useBookingDraft({ controls, ...options });
  return <DraftContext value={draft}>{children}</DraftContext>;
}

export function useDraft(): BookingDraft {
  const draft = use(DraftContext);
  if (!draft) throw new Error('useDraft was called outside DraftProvider');
  return draft;
}
