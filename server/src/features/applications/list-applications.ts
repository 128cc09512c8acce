import type { Page } from '@stylist/domain/api';
import type {
  Application,
  ApplicationQuery,
  ApplicationStage,
} from '@stylist/domain/applications/schema';
import { applyCurrentStatus } from '@stylist/domain/interviews/rules';
import { requireFound } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { getPartyFilter, type PartyActor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { followsCursor, PAGE_QUERY_LIMIT, toPage } from '../../core/db/pagination';
import type { Deps } from '../../core/deps';
import { SALON_SUMMARY_COLUMNS } from '../salons/salon-columns';

const STAGE = sql<ApplicationStage>`
  case
    when applications.closed_at is not null then 'closed'
    when applications.status = 'contracted' then 'contracted'
    else 'pending'
  end`;

function selectApplications(
  db: Database,
  actor: PartyActor,
): SelectQueryBuilder<DB, 'applications', Application> {
  const party = getPartyFilter(actor);
  return db
    .selectFrom('applications')
    .select(['id', 'hairdresserId', 'salonId', 'status', 'createdAt'])
    .select(['resumeVersion', 'resumeSnapshot', STAGE.as('stage')])
    .select((eb) => [
      jsonObjectFrom(
        eb
          .selectFrom('salons')
          .select(SALON_SUMMARY_COLUMNS)
          .whereRef('salons.id', '=', 'applications.salonId'),
      )
        .$notNull()
        .as('salon'),
      jsonObjectFrom(
        eb
          .selectFrom('contracts')
          .select(['contracts.id', 'contracts.status', 'offeredAt', 'signedAt', 'voidedAt'])
          .whereRef('contracts.applicationId', '=', 'applications.id')
          .orderBy('contracts.sortOrder', 'desc')
          .limit(1),
      ).as('contract'),
      jsonObjectFrom(
        eb
          .selectFrom('interviews')
          .select(['interviews.id', 'interviews.status', 'applicationId'])
          .select(['startAt', 'durationMin', 'roomName'])
          .whereRef('interviews.applicationId', '=', 'applications.id')
          .orderBy('interviews.sortOrder', 'desc')
          .limit(1),
      ).as('interview'),
    ])
    .where(party.column, '=', party.id);
}

function toApplication(row: Application, now: EpochMs): Application {
  return { ...row, interview: row.interview && applyCurrentStatus(row.interview, now) };
}

export async function getApplication(
  db: Database,
  actor: PartyActor,
  applicationId: string,
  now: EpochMs,
): Promise<Application> {
  const row = await selectApplications(db, actor)
    .where('id', '=', applicationId)
    .executeTakeFirst();
  return toApplication(requireFound(row), now);
}

export async function listApplications(
  { db, clock }: Deps,
  actor: PartyActor,
  { stage, cursor }: ApplicationQuery,
): Promise<Page<Application>> {
  let query = selectApplications(db, actor).orderBy('sortOrder', 'desc').limit(PAGE_QUERY_LIMIT);
  if (stage) query = query.where(STAGE, '=', stage);
  if (cursor) query = query.where(followsCursor('applications', cursor, 'desc'));
  const rows = await query.execute();
  return toPage(rows.map((row) => toApplication(row, clock.now())));
}
