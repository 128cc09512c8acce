import type { Team } from '@stylist/domain/teams/schema';
import { toInstant } from '@stylist/domain/time/jst';
import { sql, type NotNull } from 'kysely';
import type { SalonActor } from '../../core/actor';
import type { Deps } from '../../core/deps';

export async function getTeam(
  { db, clock }: Pick<Deps, 'db' | 'clock'>,
  { salonId }: Pick<SalonActor, 'salonId'>,
): Promise<Team> {
  const members = await db
    .selectFrom('users')
    .innerJoin('salons', 'salons.id', 'users.salonId')
    .select(['users.id', 'email', 'displayName', sql<boolean>`users.id = owner_id`.as('isOwner')])
    .where('salonId', '=', salonId)
    .orderBy('isOwner', 'desc')
    .orderBy('users.createdAt')
    .$narrowType<{ email: NotNull }>()
    .execute();
  const invitations = await db
    .selectFrom('invitations')
    .select(['id', 'expiresAt'])
    .where('salonId', '=', salonId)
    .where('expiresAt', '>', toInstant(clock.now()))
    .orderBy('expiresAt')
    .execute();
  return { members, invitations };
}
