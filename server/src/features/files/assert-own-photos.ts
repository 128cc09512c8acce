import type { PhotoKind } from '@stylist/domain/files/schema';
import { assertNoFieldErrors } from '@stylist/domain/refusals';
import type { Actor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';

/**
 * Refuses `field` unless `actor` uploaded every one of `photoIds`. The lock keeps the clean-up of
 * unused uploads from deleting them before `tx` commits.
 */
export async function assertOwnPhotos(
  tx: Transaction,
  actor: Actor,
  { kind, photoIds, field }: { kind: PhotoKind; photoIds: string[]; field: string },
): Promise<void> {
  const files = await tx
    .selectFrom('files')
    .select('id')
    .where(isAnyOf('id', photoIds))
    .where((eb) => eb.and({ kind, uploaderId: actor.userId }))
    .forKeyShare()
    .execute();
  if (files.length < new Set(photoIds).size) {
    assertNoFieldErrors([{ field, code: 'photo_not_found' }]);
  }
}
