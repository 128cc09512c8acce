import './configure-platform';
import type { Services } from '../core/services';
import { getApiOrigin } from './api-origin';
import { exportFile } from './export-file';
import { PdfView } from './pdf-view';
import { pickPhoto } from './pick-photo';
import { createStorage, refreshTokenStore } from './storage';
import { deleteTemporaryFiles } from './temporary-files';

export function createServices(apiOrigin = getApiOrigin()): Services {
  return {
    apiOrigin,
    storage: createStorage(),
    refreshTokenStore,
    pickPhoto,
    exportFile,
    deleteTemporaryFiles,
    PdfView,
  };
}
