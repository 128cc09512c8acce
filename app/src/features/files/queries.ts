import {
  getPhotoId,
  MAX_PHOTO_EDGE,
  type PhotoKind,
  type UploadedPhoto,
} from '@stylist/domain/files/schema';
import { useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

const UPLOAD_PATHS = { resume_photo: '/resume-photos', salon_photo: '/salon-photos' } as const;

/** Opens the photo picker and uploads the choice. The result is null if the user cancels. */
export function usePhotoUpload(kind: PhotoKind): ApiMutation<void, UploadedPhoto | null> {
  const { services } = useRuntime();
  return useApiMutation([], async (api): Promise<{ data?: UploadedPhoto | null }> => {
    const content = await services.pickPhoto(MAX_PHOTO_EDGE[kind]);
    if (!content) return { data: null };
    return api.POST(UPLOAD_PATHS[kind], {
      // OpenAPI types a binary body as a string, so the bytes are supplied by the serializer.
      body: '',
      bodySerializer: () => content,
      headers: { 'Content-Type': 'application/octet-stream' },
    });
  });
}

function toJpegDataUri(content: ArrayBuffer): string {
  const binary = Array.from(new Uint8Array(content), (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

/** Loads a résumé photo with the access token, as a data URI that stays in memory. */
export function useResumePhotoUri(photoUrl: string): ApiQuery<string> {
  const { api } = useRuntime();
  const params = { path: { id: getPhotoId(photoUrl) } };
  return useQuery({
    queryKey: ['get', '/resume-photos/{id}', params],
    queryFn: () =>
      readData(api.GET('/resume-photos/{id}', { params, parseAs: 'arrayBuffer' })).then(
        toJpegDataUri,
      ),
    staleTime: 'static',
  });
}
