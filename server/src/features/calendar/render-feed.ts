import { requireFound } from '@stylist/domain/refusals';
import { formatAddress } from '@stylist/domain/salons/address';
import { DAY_MS, toInstant } from '@stylist/domain/time/jst';
import createCalendar, { type ICalEventData } from 'ical-generator';
import type { Deps } from '../../core/deps';
import { toInterviewEvent } from '../interviews/interview-event';

const HISTORY_MS = 90 * DAY_MS;
const REFRESH_INTERVAL_SECONDS = 3600;

/** Omits memos and entry instructions, because calendars are often shared. */
async function listBookingCalendarEvents(
  { db, clock, config }: Deps,
  hairdresserId: string,
): Promise<ICalEventData[]> {
  const bookings = await db
    .selectFrom('seatTimes')
    .innerJoin('seats', 'seats.id', 'seatId')
    .innerJoin('salons', 'salons.id', 'seats.salonId')
    .select(['seatTimes.id', 'version', 'startAt', 'endAt', 'label'])
    .select(['name', 'prefecture', 'city', 'addressText'])
    .where((eb) => eb.and({ hairdresserId, status: 'confirmed' }))
    .where('startAt', '>', toInstant(clock.now() - HISTORY_MS))
    .execute();
  return bookings.map((booking) => ({
    id: booking.id,
    sequence: booking.version,
    stamp: new Date(clock.now()),
    start: new Date(booking.startAt),
    end: new Date(booking.endAt),
    summary: `${booking.name} (${booking.label})`,
    location: formatAddress(booking),
    url: `${config.publicUrl}/bookings/${booking.id}`,
  }));
}

/** A cancelled booking or interview is left out, which removes it from a subscribed calendar. */
export async function renderCalendarFeed(deps: Deps, token: string): Promise<Buffer> {
  const { db, clock } = deps;
  const { id: hairdresserId, language } = await db
    .selectFrom('users')
    .select(['id', 'language'])
    .where('calendarToken', '=', token)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst()
    .then(requireFound);
  const interviews = await db
    .selectFrom('interviews')
    .innerJoin('salons', 'salons.id', 'salonId')
    .selectAll('interviews')
    .select('name as salonName')
    .where('hairdresserId', '=', hairdresserId)
    .where('status', '<>', 'cancelled')
    .where('startAt', '>', toInstant(clock.now() - HISTORY_MS))
    .execute();

  const events = [
    ...(await listBookingCalendarEvents(deps, hairdresserId)),
    ...interviews.map((interview) => toInterviewEvent(deps, interview, language)),
  ];
  return Buffer.from(
    createCalendar({ name: 'Stylist Booking', ttl: REFRESH_INTERVAL_SECONDS, events }).toString(),
  );
}
