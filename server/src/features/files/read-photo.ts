import { requireFound } from '@stylist/domain/refusals';
import type { Actor } from '../../core/actor';
import type { Deps } from '../../core/deps';

export async function readSalonPhoto(deps: Deps, photoId: string): Promise<Buffer> {
  const file = await deps.db
    .selectFrom('files')
    .select('id')
    .where((eb) => eb.and({ id: photoId, kind: 'salon_photo' }))
    .executeTakeFirst();
  return requireFound(file && (await deps.files.read(deps.db, file.id)));
}

/** A résumé photo is visible to its owner and to salons that received it in an application. */
export async function readResumePhoto(deps: Deps, actor: Actor, photoId: string): Promise<Buffer> {
  const receivedApplications = deps.db
    .selectFrom('applications')
    .select('id')
    .where('resumePhotoId', '=', photoId)
    .where('salonId', '=', actor.salonId);
  const file = await deps.db
    .selectFrom('files')
    .select('id')
    .where((eb) => eb.and({ id: photoId, kind: 'resume_photo' }))
    .where((eb) => eb('uploaderId', '=', actor.userId).or(eb.exists(receivedApplications)))
    .executeTakeFirst();
  return requireFound(file && (await deps.files.read(deps.db, file.id)));
}
