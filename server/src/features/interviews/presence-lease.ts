import {
  MINUTE_MS,
  SECOND_MS,
  toInstant,
  type EpochMs,
  type Instant,
} from '@stylist/domain/time/jst';
import type { Deps } from '../../core/deps';
import type { Connection } from '../../core/realtime/connection';

/** How long a participant without a socket keeps a colleague out, for example over a reload. */
const LEASE_DURATION_MS = MINUTE_MS;
const RENEWAL_INTERVAL_MS = 20 * SECOND_MS;

export function hasLeaseExpired({ seenAt }: { seenAt: Instant }, now: EpochMs): boolean {
  return now > Date.parse(seenAt) + LEASE_DURATION_MS;
}

/**
 * Renews the lease of the participant on `connection` until it closes. A process that crashes runs
 * no close handler, so only the expiry shows that its participants are gone.
 */
export function startLeaseRenewal({ db, clock, log }: Deps, connection: Connection): void {
  if (connection.closeHandlers.has('presenceLease')) return;
  const timer = setInterval(() => {
    db.updateTable('roomParticipants')
      .set({ seenAt: toInstant(clock.now()) })
      .where('connectionId', '=', connection.id)
      .execute()
      .catch((error: unknown) => log.warn({ err: error }, 'presence lease renewal failed'));
  }, RENEWAL_INTERVAL_MS);
  connection.closeHandlers.set('presenceLease', () => clearInterval(timer));
}
