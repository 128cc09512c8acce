import { requireFound } from '@stylist/domain/refusals';
import type { RosterEntry, RosterRecordInput } from '@stylist/domain/roster/schema';
import { toInstant } from '@stylist/domain/time/jst';
import { sql, type NotNull } from 'kysely';
import type { SalonActor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';

/** Lists present renters first. */
export function listRoster({ db, clock }: Deps, { salonId }: SalonActor): Promise<RosterEntry[]> {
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
          and status = 'confirmed' and start_at > ${toInstant(clock.now())})`.as('nextBookingAt'),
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
