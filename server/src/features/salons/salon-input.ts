import { getPhotoId } from '@stylist/domain/files/schema';
import type { SalonPatch } from '@stylist/domain/salons/schema';
import type { Actor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { assertPrintable } from '../../core/pdf/font';
import { assertOwnPhotos } from '../files/assert-own-photos';

/** Refuses the salon fields that a contract PDF could not print. */
export function assertSalonPrintable({ name, city, addressText, contractTerms }: SalonPatch): void {
  assertPrintable({ name, city, addressText, contractTerms });
}

/** Converts `photoUrls` to ids. Those not in `currentIds` must be uploads of `actor`. */
export async function resolvePhotoIds(
  tx: Transaction,
  actor: Actor,
  photoUrls: string[],
  currentIds: string[],
): Promise<string[]> {
  const photoIds = [...new Set(photoUrls.map(getPhotoId))];
  const addedIds = photoIds.filter((id) => !currentIds.includes(id));
  await assertOwnPhotos(tx, actor, { kind: 'salon_photo', photoIds: addedIds, field: 'photos' });
  return photoIds;
}
