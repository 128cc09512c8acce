import { toPhotoUrl } from '@stylist/domain/files/schema';
import type { HoursException, OpeningCalendar } from '@stylist/domain/salons/opening-hours';
import type { SalonListing, Seat } from '@stylist/domain/salons/schema';
import { expressionBuilder, sql, type Expression, type RawBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../core/db/db-types.gen';
import type { InstantOperand } from '../../core/db/expressions';

// Every expression in this module refers to `salons` in the enclosing query.
const eb = expressionBuilder<DB, 'salons'>();

const PHOTO_URL_PREFIX = sql.lit(toPhotoUrl('salon_photo', ''));

/** The columns of a `SalonSummary`. */
export const SALON_SUMMARY_COLUMNS = [
  'salons.id',
  'salons.name',
  'salons.prefecture',
  'salons.city',
  'salons.pricePerSlotYen',
  sql<string[]>`array(select ${PHOTO_URL_PREFIX} || unnest(salons.photo_ids))`.as('photos'),
] as const;

/** Whether the salon appears in search and accepts applications. */
export const IS_SALON_LISTED = sql<boolean>`
  (salons.active and salons.closed_at is null and salons.suspended_at is null)`;

/** Selects the exceptions whose hours can affect the time from `startAt` through `endAt`. */
export function selectExceptions(
  startAt: InstantOperand,
  endAt: InstantOperand,
): RawBuilder<HoursException[]> {
  return sql`to_jsonb(array(
    select jsonb_build_object('date', date, 'hours', hours) from salon_exceptions
    where salon_id = salons.id
      and date between ${startAt}::timestamptz::date - 1 and ${endAt}::timestamptz::date
    order by date))`;
}

/** Selects a calendar that is valid from `startAt` through `endAt`. */
export function selectOpeningCalendar(
  startAt: InstantOperand,
  endAt: InstantOperand,
): RawBuilder<OpeningCalendar> {
  return sql`jsonb_build_object('hours', salons.hours, 'exceptions', ${selectExceptions(startAt, endAt)})`;
}

export function selectSeats(): RawBuilder<Seat[]> {
  return jsonArrayFrom(
    eb
      .selectFrom('seats')
      .select(['seats.id', 'seats.salonId', 'seats.label', 'seats.active'])
      .whereRef('seats.salonId', '=', 'salons.id')
      .orderBy('seats.sortOrder'),
  );
}

export function selectOpenApplication(
  hairdresserId: string | Expression<string>,
): RawBuilder<SalonListing['application']> {
  return jsonObjectFrom(
    eb
      .selectFrom('applications')
      .leftJoin('contracts', (join) =>
        join
          .onRef('contracts.applicationId', '=', 'applications.id')
          .on('contracts.voidedAt', 'is', null),
      )
      .select(['applications.id', 'applications.status', 'contracts.id as contractId'])
      .whereRef('applications.salonId', '=', 'salons.id')
      .where('applications.hairdresserId', '=', hairdresserId)
      .where('applications.closedAt', 'is', null),
  );
}
