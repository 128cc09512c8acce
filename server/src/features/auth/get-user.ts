import type { User } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../core/db/database';

/** Returns undefined for a deleted user. */
export function findUser(
  db: Database,
  userId: string,
): Promise<(User & { authId: string }) | undefined> {
  return db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'authId', 'role', 'salonId', 'email', 'createdAt'])
    .select(['language', 'pushEnabled', 'displayName'])
    .select([
      sql<boolean>`profiles.user_id is not null`.as('hasProfile'),
      sql<boolean>`email_confirmed_at is not null`.as('isEmailConfirmed'),
      sql<boolean>`exists (select from salons where id = users.salon_id and owner_id = users.id)`.as(
        'isOwner',
      ),
    ])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirst();
}

export async function getUser(db: Database, userId: string): Promise<User & { authId: string }> {
  const user = await findUser(db, userId);
  if (!user) throw new Refusal('unauthenticated');
  return user;
}
