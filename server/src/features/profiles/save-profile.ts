import { getPhotoId } from '@stylist/domain/files/schema';
import type { ContractDetails } from '@stylist/domain/profiles/contract-details';
import { findFutureDateErrors } from '@stylist/domain/profiles/rules';
import type { Profile, ProfileInput } from '@stylist/domain/profiles/schema';
import { assertNoFieldErrors } from '@stylist/domain/refusals';
import type { HairdresserActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { assertPrintable } from '../../core/pdf/font';
import { createChangeEvent, publishEvents } from '../../core/realtime/publish';
import { assertOwnPhotos } from '../files/assert-own-photos';
import { getProfile } from './get-profile';

export function saveProfile(
  deps: Deps,
  actor: HairdresserActor,
  input: ProfileInput,
): Promise<Profile> {
  return runTransaction(deps, actor, async (tx, now) => {
    assertNoFieldErrors(findFutureDateErrors(input, now));
    assertPrintable(input.contractDetails ?? {}, 'contractDetails.');

    const { photoUrl, ...fields } = input;
    const photoId = photoUrl && getPhotoId(photoUrl);
    if (photoId) {
      await assertOwnPhotos(tx, actor, {
        kind: 'resume_photo',
        photoIds: [photoId],
        field: 'photoUrl',
      });
    }

    const columns = {
      ...fields,
      photoId,
      specialties: [...new Set(fields.specialties)],
      history: JSON.stringify(fields.history),
    };
    await tx
      .insertInto('profiles')
      .values({ ...columns, userId: actor.userId })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((eb) => ({
          ...columns,
          resumeVersion: eb('profiles.resumeVersion', '+', 1),
        })),
      )
      .execute();
    await publishEvents(tx, createChangeEvent([`user:${actor.userId}`], 'profile'));
    return getProfile(tx, actor.userId);
  });
}

/** Contract details are not part of the résumé, so `resumeVersion` is unchanged. */
export async function saveContractDetails(
  tx: Transaction,
  userId: string,
  contractDetails: ContractDetails,
): Promise<void> {
  await tx.updateTable('profiles').set({ contractDetails }).where('userId', '=', userId).execute();
  await publishEvents(tx, createChangeEvent([`user:${userId}`], 'profile'));
}
