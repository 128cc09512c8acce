import { IdParams } from '@stylist/domain/api';
import { MAX_PHOTO_BYTES, UploadedPhoto } from '@stylist/domain/files/schema';
import { defineRoute, type BinaryContent, type Route } from '../../core/http/route';
import { readResumePhoto, readSalonPhoto } from './read-photo';
import { uploadPhoto } from './upload-photo';

const PHOTO_BODY: BinaryContent = {
  contentType: 'application/octet-stream',
  maxBytes: MAX_PHOTO_BYTES,
};

export const fileRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/resume-photos',
    summary: 'Upload a résumé photo as JPEG, PNG or WebP bytes',
    access: 'hairdresser',
    rateLimits: ['uploadPerUser'],
    binaryBody: PHOTO_BODY,
    status: 201,
    response: UploadedPhoto,
    handle: ({ deps, actor, body }) => uploadPhoto(deps, actor, 'resume_photo', body),
  }),
  defineRoute({
    method: 'GET',
    path: '/resume-photos/:id',
    summary: 'Get a résumé photo',
    access: 'party',
    params: IdParams,
    binaryResponse: { contentType: 'image/jpeg' },
    handle: ({ deps, actor, params }) => readResumePhoto(deps, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/salon-photos',
    summary: 'Upload a salon photo as JPEG, PNG or WebP bytes',
    access: 'staff',
    rateLimits: ['uploadPerUser'],
    binaryBody: PHOTO_BODY,
    status: 201,
    response: UploadedPhoto,
    handle: ({ deps, actor, body }) => uploadPhoto(deps, actor, 'salon_photo', body),
  }),
  defineRoute({
    method: 'GET',
    path: '/salon-photos/:id',
    summary: 'Get a salon photo',
    access: 'public',
    params: IdParams,
    binaryResponse: { contentType: 'image/jpeg', cacheControl: 'max-age=31536000, immutable' },
    handle: ({ deps, params }) => readSalonPhoto(deps, params.id),
  }),
];
