import { API_PREFIX } from '@stylist/domain/api';
import type { CalendarFeed } from '@stylist/domain/calendar/schema';
import type { HairdresserActor } from '../../core/actor';
import { generateSecret } from '../../core/crypto';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';

function toCalendarFeed({ config }: Deps, token: string | null): CalendarFeed {
  return { url: token && `${config.publicUrl}${API_PREFIX}/calendar-feeds/${token}/bookings.ics` };
}

export async function getCalendarFeed(deps: Deps, actor: HairdresserActor): Promise<CalendarFeed> {
  const { calendarToken } = await deps.db
    .selectFrom('users')
    .select('calendarToken')
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  return toCalendarFeed(deps, calendarToken);
}

async function setCalendarToken(
  deps: Deps,
  actor: HairdresserActor,
  calendarToken: string | null,
): Promise<CalendarFeed> {
  await runTransaction(deps, actor, (tx) =>
    tx.updateTable('users').set({ calendarToken }).where('id', '=', actor.userId).execute(),
  );
  return toCalendarFeed(deps, calendarToken);
}

/** The previous address stops working. */
export function replaceCalendarFeed(deps: Deps, actor: HairdresserActor): Promise<CalendarFeed> {
  return setCalendarToken(deps, actor, generateSecret());
}

export function disableCalendarFeed(deps: Deps, actor: HairdresserActor): Promise<CalendarFeed> {
  return setCalendarToken(deps, actor, null);
}
