import type { Transaction } from '../../core/db/database';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';

/** Refreshes the salon on its staff's screens and in every open picker. */
export function publishSalonChange(tx: Transaction, salonId: string): Promise<void> {
  return publishEvents(tx, createChangeEvent([`staff:${salonId}`, `watchers:${salonId}`], 'salon'));
}
