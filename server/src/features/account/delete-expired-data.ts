import { DAY_MS, toInstant } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { Job } from '../../core/jobs/job';
import { endIdleSessions } from '../auth/end-sessions';
import { deleteUnusedPhotos } from '../files/delete-unused-photos';

const IDEMPOTENCY_KEY_LIFETIME_MS = 2 * DAY_MS;
/** How long a photo may wait in a form that has not been saved. */
const UNUSED_PHOTO_LIFETIME_MS = 2 * DAY_MS;

export const deleteExpiredDataJob: Job = {
  name: 'delete_expired_data',
  cron: '*/10 * * * *',
  async run(deps) {
    const { db } = deps;
    const now = deps.clock.now();
    await db.deleteFrom('emailChallenges').where('expiresAt', '<', toInstant(now)).execute();
    await db.deleteFrom('invitations').where('expiresAt', '<', toInstant(now)).execute();
    await db.transaction().execute((tx) => endIdleSessions(tx, now));
    await db
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', toInstant(now - IDEMPOTENCY_KEY_LIFETIME_MS))
      .execute();
    await db.deleteFrom('seatWatches').where('startAt', '<', toInstant(now)).execute();
    // These two are stamped with the system time rather than with `deps.clock`.
    await sql`delete from oversized_events where created_at < now() - interval '1 minute'`.execute(
      db,
    );
    await sql`delete from rate_limits where to_timestamp(expire / 1000) < now()`.execute(db);

    const isAbandoned = sql<boolean>`created_at < ${toInstant(now - UNUSED_PHOTO_LIFETIME_MS)}`;
    await db.transaction().execute((tx) => deleteUnusedPhotos(deps, tx, isAbandoned));
  },
};
