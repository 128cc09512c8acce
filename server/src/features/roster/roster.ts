import { requireFound } from '@stylist/domain/refusals';
import type { RosterEntry, RosterRecordInput } from '@stylist/domain/roster/schema';
import { getJstDate, getMonth, getStartOfDay, toInstant } from '@stylist/domain/time/jst';
import { sql, type NotNull } from 'kysely';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { isInBusinessMonths, toMonthRange } from '../billing/completed-bookings';

/** Lists present renters first. */
export function listRoster({ db, clock }: Deps, { salonId }: SalonActor): Promise<RosterEntry[]> {
  const now = clock.now();
  const month = getMonth(getJstDate(now));
  const signedContracts = db
    .selectFrom('contracts')
    .where('salonId', '=', salonId)
    .where('signedAt', 'is not', null);
  const latestContracts = signedContracts
    .distinctOn('hairdresserId')
    .selectAll()
    .orderBy('hairdresserId')
    .orderBy('sortOrder', 'desc');
  // Both aggregates read one range of the salon's index, instead of one range for each renter.
  const contractLists = signedContracts
    .select([
      'hairdresserId',
      sql<RosterEntry['contracts']>`json_agg(
        json_build_object('id', id, 'signedAt', signed_at, 'endedAt', voided_at)
        order by sort_order desc)`.as('contracts'),
    ])
    .groupBy('hairdresserId');
  const bookingSummaries = db
    .selectFrom('seatTimes')
    .select(({ fn }) => [
      'hairdresserId',
      fn.min('startAt').filterWhere('startAt', '>', toInstant(now)).as('nextBookingAt'),
      fn
        .countAll<number>()
        .filterWhere(isInBusinessMonths(toMonthRange(month)))
        .as('monthCount'),
    ])
    .where('salonId', '=', salonId)
    .where('status', '=', 'confirmed')
    .where('startAt', '>=', toInstant(getStartOfDay(`${month}-01`)))
    .groupBy('hairdresserId');

  return db
    .selectFrom(latestContracts.as('contract'))
    .innerJoin(contractLists.as('list'), 'list.hairdresserId', 'contract.hairdresserId')
    .leftJoin(bookingSummaries.as('summary'), 'summary.hairdresserId', 'contract.hairdresserId')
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
      'list.contracts',
      'nextBookingAt',
      sql<number>`coalesce(month_count, 0)`.as('monthBookingCount'),
    ])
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
