import { toPhotoUrl } from '@stylist/domain/files/schema';
import type { Profile } from '@stylist/domain/profiles/schema';
import { requireFound } from '@stylist/domain/refusals';
import type { Database } from '../../core/db/database';

export async function findProfile(db: Database, userId: string): Promise<Profile | null> {
  const row = await db
    .selectFrom('profiles')
    .select(['name', 'nameKana', 'birthDate', 'licenceNo', 'yearsExperience', 'specialties'])
    .select(['history', 'intro', 'photoId', 'resumeVersion', 'contractDetails'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  const { photoId, ...profile } = row;
  return { ...profile, photoUrl: photoId && toPhotoUrl('resume_photo', photoId) };
}

export async function getProfile(db: Database, userId: string): Promise<Profile> {
  return requireFound(await findProfile(db, userId));
}
