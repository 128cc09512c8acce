import { type, type Type } from 'arktype';
import { API_PREFIX, UUID_PATTERN } from '../api';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export type PhotoKind = 'resume_photo' | 'salon_photo';

/** The longest edge of a stored photo, in pixels. */
export const MAX_PHOTO_EDGE: Record<PhotoKind, number> = { resume_photo: 800, salon_photo: 1600 };

const PHOTO_URL_PREFIXES: Record<PhotoKind, string> = {
  resume_photo: `${API_PREFIX}/resume-photos/`,
  salon_photo: `${API_PREFIX}/salon-photos/`,
};

/** Returns a URL relative to the server's origin. */
export function toPhotoUrl(kind: PhotoKind, fileId: string): string {
  return PHOTO_URL_PREFIXES[kind] + fileId;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(photoUrl.lastIndexOf('/') + 1);
}

export function definePhotoUrl(kind: PhotoKind): Type<string> {
  return type.string
    .matching(new RegExp(`^${PHOTO_URL_PREFIXES[kind]}${UUID_PATTERN}$`))
    .describe('the URL returned by a photo upload');
}

export const UploadedPhoto = type({ url: 'string' });
export type UploadedPhoto = typeof UploadedPhoto.infer;
