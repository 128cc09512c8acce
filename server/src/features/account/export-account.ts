import { toInstant } from '@stylist/domain/time/jst';
import type { Actor } from '../../core/actor';
import type { Database } from '../../core/db/database';
import type { Deps } from '../../core/deps';
import { logSecurityEvent } from '../../core/security-log';
import { listSessions } from '../auth/list-sessions';
import { selectMessages } from '../chat/list-messages';
import { findProfile } from '../profiles/get-profile';
import { getSalon } from '../salons/get-salon';

/** Tables whose rows with the user's `hairdresserId` are exported whole. */
const HAIRDRESSER_TABLES = [
  'applications',
  'contracts',
  'interviews',
  'invoices',
  'seatTimes',
  'seatWatches',
  'threads',
] as const;

async function exportHairdresserRecords(db: Database, userId: string): Promise<object> {
  const threadIds = db.selectFrom('threads').select('id').where('hairdresserId', '=', userId);
  const records: Record<string, unknown> = {
    profile: await findProfile(db, userId),
    messages: await selectMessages(db)
      .where('threadId', 'in', threadIds)
      .orderBy('threadId')
      .orderBy('sequence')
      .execute(),
  };
  for (const table of HAIRDRESSER_TABLES) {
    records[table] = await db
      .selectFrom(table)
      .selectAll()
      .where('hairdresserId', '=', userId)
      .execute();
  }
  return records;
}

/** A salon's applicants and contracts are other people's data, so staff get only their own part. */
async function exportStaffRecords({ db, clock }: Deps, actor: Actor): Promise<object> {
  return {
    salon: actor.salonId && (await getSalon(db, actor, actor.salonId, clock.now())),
    messages: await selectMessages(db)
      .where('senderId', '=', actor.userId)
      .orderBy('sentAt')
      .execute(),
  };
}

async function exportPhotos({ db, files }: Deps, userId: string): Promise<object[]> {
  const photos = [];
  for (const { id } of await db
    .selectFrom('files')
    .select('id')
    .where('uploaderId', '=', userId)
    .execute()) {
    photos.push({ id, jpegBase64: (await files.read(db, id))?.toString('base64') });
  }
  return photos;
}

/** Returns the personal data of `actor` as a JSON file. */
export async function exportAccount(deps: Deps, actor: Actor): Promise<Buffer> {
  const { db } = deps;
  const { userId } = actor;
  const data = {
    exportedAt: toInstant(deps.clock.now()),
    user: await db
      .selectFrom('users')
      .select(['id', 'role', 'email', 'emailConfirmedAt', 'displayName', 'language', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    sessions: await listSessions(deps, actor),
    ...(actor.role === 'hairdresser'
      ? await exportHairdresserRecords(db, userId)
      : await exportStaffRecords(deps, actor)),
    reports: await db.selectFrom('reports').selectAll().where('reporterId', '=', userId).execute(),
    photos: await exportPhotos(deps, userId),
  };
  logSecurityEvent(deps.log, 'account_exported', { userId });
  return Buffer.from(JSON.stringify(data, null, 2));
}
