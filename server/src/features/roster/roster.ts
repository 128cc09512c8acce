import { requireFound } from '@stylist/domain/refusals';
import type { RosterEntry, RosterRecordInput } from '@stylist/domain/roster/schema';
import { getJstDate, getMonth, toInstant } from '@stylist/domain/time/jst';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { isInBusinessMonths } from '../billing/completed-bookings';

/** Lists present renters first. */
export function listRoster({ db, clock }: Deps, { salonId }: SalonActor): Promise<RosterEntry[]> {
  const now = clock.now();
  const month = getMonth(getJstDate(now));
  const latestContracts = db
    .selectFrom('contracts')
    .distinctOn('hairdresserId')
    .selectAll()
    .where('salonId', '=', salonId)
    .where('signedAt', 'is not', null)
    .orderBy('hairdresserId')
    .orderBy('sortOrder', 'desc');
  return db
    .selectFrom(latestContracts.as('contract'))
    .innerJoin('applications', 'applications.id', 'contract.applicationId')
    .leftJoin('rosterRecords as record', (join) =>
      join
        .onRef('record.salonId', '=', 'contract.salonId')
        .onRef('record.hairdresserId', '=', 'contract.hairdresserId'),
    )
    .select([
      'contract.hairdresserId as id',
      'contract.id as contractId',
      'signedAt as contractSignedAt',
      'voidedAt as contractEndedAt',
      'licenceSeenOn',
      'noticeFiledOn',
      sql<string>`details_snapshot ->> 'legalName'`.as('legalName'),
      sql<string | null>`resume_snapshot ->> 'name'`.as('name'),
      sql<string | null>`resume_snapshot ->> 'licenceNo'`.as('licenceNo'),
      sql<string | null>`(
        select min(start_at) from seat_times
        where hairdresser_id = contract.hairdresser_id and salon_id = contract.salon_id
          and status = 'confirmed' and start_at > ${toInstant(now)})`.as('nextBookingAt'),
      sql<number>`(
        select count(*) from seat_times
        where hairdresser_id = contract.hairdresser_id and salon_id = contract.salon_id
          and ${isInBusinessMonths({ firstMonth: month, lastMonth: month })}
          and status = 'confirmed')`.as('monthBookingCount'),
    ])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('contracts as signed')
          .select(['signed.id', 'signed.signedAt', 'signed.voidedAt as endedAt'])
          .whereRef('signed.salonId', '=', 'contract.salonId')
          .whereRef('signed.hairdresserId', '=', 'contract.hairdresserId')
          .where('signed.signedAt', 'is not', null)
          .orderBy('signed.sortOrder', 'desc')
          .$narrowType<{ signedAt: NotNull }>(),
      ).as('contracts'),
    )
    .orderBy('voidedAt', 'desc')
    .orderBy('contract.sortOrder')
    .$narrowType<{ contractSignedAt: NotNull }>()
    .execute();
}

export function saveRosterRecord(
  deps: Deps,
  actor: SalonActor,
  hairdresserId: string,
  dates: RosterRecordInput,
): Promise<void> {
  const parties = { salonId: actor.salonId, hairdresserId };
  return runTransaction(deps, actor, async (tx) => {
    await tx
      .selectFrom('contracts')
      .select('id')
      .where((eb) => eb.and(parties))
      .where('signedAt', 'is not', null)
      .executeTakeFirst()
      .then(requireFound);
    await tx
      .insertInto('rosterRecords')
      .values({ ...parties, ...dates })
      .onConflict((conflict) => conflict.columns(['salonId', 'hairdresserId']).doUpdateSet(dates))
      .execute();
    await publishEvents(tx, createChangeEvent([`staff:${actor.salonId}`], 'billing'));
  });
}
