import type { DeletionPreview } from '@stylist/domain/account/schema';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Actor, PartyFilter } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { getUser } from '../auth/get-user';
import { getOpenBalance } from '../billing/get-open-balance';
import { listFutureBookings } from '../bookings/cancel-future-bookings';

interface DeletionScope {
  requiresHandover: boolean;
  /** The party that ends with the account: the hairdresser, or the salon of its last staff member. */
  party: PartyFilter | null;
}

export async function getDeletionScope(db: Database, userId: string): Promise<DeletionScope> {
  const { role, salonId, isOwner } = await getUser(db, userId);
  if (role === 'hairdresser')
    return { requiresHandover: false, party: { column: 'hairdresserId', id: userId } };
  if (!salonId || !isOwner) return { requiresHandover: false, party: null };

  const staff = await db.selectFrom('users').select('id').where('salonId', '=', salonId).execute();
  return staff.length > 1
    ? { requiresHandover: true, party: null }
    : { requiresHandover: false, party: { column: 'salonId', id: salonId } };
}

export async function previewDeletion(
  db: Database,
  actor: Pick<Actor, 'userId'>,
  now: EpochMs,
): Promise<DeletionPreview> {
  const { requiresHandover, party } = await getDeletionScope(db, actor.userId);
  const bookings = party ? await listFutureBookings(db, party, now) : [];
  const applications = party
    ? await db
        .selectFrom('applications')
        .select('status')
        .where(party.column, '=', party.id)
        .where('closedAt', 'is', null)
        .execute()
    : [];
  const signedContractCount = applications.filter(({ status }) => status === 'contracted').length;
  return {
    requiresHandover,
    closesSalon: party?.column === 'salonId',
    futureBookingCount: bookings.length,
    pendingApplicationCount: applications.length - signedContractCount,
    signedContractCount,
    ...(party ? await getOpenBalance(db, party, now) : { unbilledYen: 0, unpaidYen: 0 }),
  };
}
