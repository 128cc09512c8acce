import { getEarliestStaffStart } from '@stylist/domain/bookings/rules';
import { requireFound } from '@stylist/domain/refusals';
import type { OpeningCalendar } from '@stylist/domain/salons/opening-hours';
import type { Salon } from '@stylist/domain/salons/schema';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import type { TimeRange } from '@stylist/domain/time/ranges';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Actor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import {
  IS_SALON_LISTED,
  SALON_SUMMARY_COLUMNS,
  selectExceptions,
  selectOpenApplication,
  selectOpeningCalendar,
  selectSeats,
} from './salon-columns';

/** The salons at which `userId` has a signed contract or an upcoming booking. */
function selectRentedSalonIds(userId: string, now: EpochMs): RawBuilder<string> {
  return sql`(
    select salon_id from contracts where hairdresser_id = ${userId} and status = 'signed'
    union
    select salon_id from seat_times
    where hairdresser_id = ${userId} and status = 'confirmed' and end_at > ${toInstant(now)}
      and start_at > ${toInstant(now)}::timestamptz - interval '24 hours')`;
}

async function listSalons(
  db: Database,
  actor: Actor,
  filter: Expression<boolean>,
  now: EpochMs,
): Promise<Salon[]> {
  // Staff can move past bookings, whose price depends on the hours that applied then.
  const earliestStart = actor.role === 'salon_staff' ? getEarliestStaffStart(now) : now;
  const rows = await db
    .selectFrom('salons')
    .select(SALON_SUMMARY_COLUMNS)
    .select(['addressText', 'hours', 'rules', 'contractTerms', 'cancelCutoffHours'])
    .select(['phone', 'entryInstructions'])
    .select([
      IS_SALON_LISTED.as('active'),
      selectSeats().as('seats'),
      selectExceptions(toInstant(earliestStart), 'infinity').as('exceptions'),
      selectOpenApplication(actor.userId).as('application'),
      sql<boolean>`id in ${selectRentedSalonIds(actor.userId, now)}`.as('isRenter'),
    ])
    .where(filter)
    .orderBy('sortOrder')
    .execute();

  return rows.map(({ isRenter, ...salon }) => {
    if (actor.salonId === salon.id) return salon;
    const renterView = {
      ...salon,
      contractTerms: null,
      seats: salon.seats.filter((seat) => seat.active),
    };
    return isRenter ? renterView : { ...renterView, phone: null, entryInstructions: null };
  });
}

export async function getSalon(
  db: Database,
  actor: Actor,
  salonId: string,
  now: EpochMs,
): Promise<Salon> {
  const [salon] = await listSalons(db, actor, sql`id = ${salonId}`, now);
  return requireFound(salon);
}

export function listRentedSalons(db: Database, actor: Actor, now: EpochMs): Promise<Salon[]> {
  return listSalons(db, actor, sql`id in ${selectRentedSalonIds(actor.userId, now)}`, now);
}

/** Returns a calendar that is valid for `range`. */
export async function getOpeningCalendar(
  db: Database,
  salonId: string,
  { start, end }: TimeRange,
): Promise<OpeningCalendar> {
  const { calendar } = await db
    .selectFrom('salons')
    .select(selectOpeningCalendar(toInstant(start), toInstant(end)).as('calendar'))
    .where('id', '=', salonId)
    .executeTakeFirstOrThrow();
  return calendar;
}
