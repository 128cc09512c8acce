import type { User } from '@stylist/domain/auth/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { NotNull } from 'kysely';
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
    .select((eb) => eb('profiles.userId', 'is not', null).$castTo<boolean>().as('hasProfile'))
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
