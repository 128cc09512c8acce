import './configure-platform';
import type { Services } from '../core/services';
import { createWebRtcRoom } from '../core/video/webrtc-room';
import { getApiOrigin } from './api-origin';
import { copyText } from './copy-text';
import { exportFile } from './export-file';
import { PdfView } from './pdf-view';
import { pickPhoto } from './pick-photo';
import { push, setBadgeCount } from './push';
import { shareText } from './share-text';
import { createStorage, refreshTokenStore } from './storage';
import { deleteTemporaryFiles } from './temporary-files';
import { VideoView } from './video-view';
import { openPermissionSettings, webRtcPlatform } from './webrtc-platform';

export function createServices(apiOrigin = getApiOrigin()): Services {
  return {
    apiOrigin,
    storage: createStorage(),
    refreshTokenStore,
    pickPhoto,
    exportFile,
    shareText,
    copyText,
    deleteTemporaryFiles,
    push,
    setBadgeCount,
    PdfView,
    video: {
      createRoom: (options) => createWebRtcRoom(webRtcPlatform, options),
      VideoView,
      openPermissionSettings,
    },
  };
}
