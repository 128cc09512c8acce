import { sql, type Expression, type SqlBool } from 'kysely';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Deps } from '../../core/deps';

// `not in` would take quadratic time once the ids of all salon photos exceed `work_mem`.
const IS_UNUSED_PHOTO = sql<boolean>`files.kind <> 'pdf'
  and not exists (select from profiles where photo_id = files.id)
  and not exists (select from applications where resume_photo_id = files.id)
  and not exists (select from salons, unnest(photo_ids) as photo_id where photo_id = files.id)`;

/** Deletes the photos that match `filter` and that no profile, application or salon shows. */
export async function deleteUnusedPhotos(
  deps: Pick<Deps, 'files'>,
  tx: Transaction,
  filter: Expression<SqlBool>,
): Promise<void> {
  const unusedPhotos = tx.selectFrom('files').select('id').where(filter).where(IS_UNUSED_PHOTO);
  // The second statement sees a save that attached a photo while the first waited for its lock.
  await unusedPhotos.forUpdate().execute();
  const fileIds = (await unusedPhotos.execute()).map(({ id }) => id);
  await deps.files.remove(tx, fileIds);
  await tx.deleteFrom('files').where(isAnyOf('id', fileIds)).execute();
}
