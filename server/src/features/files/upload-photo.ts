import {
  MAX_PHOTO_EDGE,
  toPhotoUrl,
  type PhotoKind,
  type UploadedPhoto,
} from '@stylist/domain/files/schema';
import type { Actor } from '../../core/actor';
import { runTransaction } from '../../core/db/transaction';
import type { Deps } from '../../core/deps';
import { processPhoto } from './process-photo';
import { storeFile } from './store-file';

export async function uploadPhoto(
  deps: Deps,
  actor: Actor,
  kind: PhotoKind,
  upload: Buffer,
): Promise<UploadedPhoto> {
  const content = await processPhoto(upload, MAX_PHOTO_EDGE[kind]);
  const fileId = await runTransaction(deps, actor, (tx) =>
    storeFile(deps, tx, { kind, uploaderId: actor.userId, content }),
  );
  return { url: toPhotoUrl(kind, fileId) };
}
