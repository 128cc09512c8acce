import {
  getInterviewRange,
  ROOM_CLOSES_AFTER_MS,
  ROOM_OPENS_BEFORE_MS,
} from '@stylist/domain/interviews/rules';
import { toInstant } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import type { Job } from '../../core/jobs/job';
import { notify } from '../notifications/notify';

/** Interviews start on whole minutes, so this runs at the instant at which a room opens. */
export const remindOfInterviewsJob: Job = {
  name: 'remind_of_interviews',
  cron: '* * * * *',
  run: ({ db, clock }) =>
    db.transaction().execute(async (tx) => {
      const now = clock.now();
      const interviews = await tx
        .updateTable('interviews')
        .set({ remindedAt: toInstant(now) })
        .where('status', '=', 'scheduled')
        .where('remindedAt', 'is', null)
        .where('startAt', '<=', toInstant(now + ROOM_OPENS_BEFORE_MS))
        .where('startAt', '>=', toInstant(now - ROOM_CLOSES_AFTER_MS))
        .returningAll()
        .execute();
      for (const interview of interviews) {
        const subject = { ...interview, ...serializeRange(getInterviewRange(interview)) };
        await notify(tx, { kind: 'interview_room_opened', subject, audience: 'both', now });
      }
    }),
};
