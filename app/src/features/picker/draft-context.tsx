import { createContext, use, type ReactNode } from 'react';
import { useBookingDraft, type BookingDraft, type BookingDraftOptions } from './use-booking-draft';

const DraftContext = createContext<BookingDraft | null>(null);

interface DraftProviderProps extends BookingDraftOptions {
  children: ReactNode;
}

/** Holds the selection, so that a tap renders only the components that call `useDraft`. */
export function DraftProvider({ children, ...options }: DraftProviderProps): ReactNode {
  return <DraftContext value={useBookingDraft(options)}>{children}</DraftContext>;
}

export function useDraft(): BookingDraft {
  const draft = use(DraftContext);
  if (!draft) throw new Error('useDraft was called outside DraftProvider');
  return draft;
}
