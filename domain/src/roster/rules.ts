import type { RosterEntry } from './schema';

/** Whether the renter is about to work at the salon without a notice to the health centre. */
export function isNoticeDue(entry: RosterEntry): entry is RosterEntry & { nextBookingAt: string } {
  return entry.nextBookingAt !== null && entry.noticeFiledOn === null;
}
