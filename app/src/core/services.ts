import type { ComponentType } from 'react';
import type { PushService } from './push';
import type { VideoService } from './video/video-room';

export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => unknown;
  getAllKeys: () => string[];
}

export interface RefreshTokenStore {
  read: () => Promise<string | null>;
  write: (refreshToken: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface PdfViewProps {
  /** Called if the native viewer cannot open the document. A browser shows its own message. */
  onError: () => void;
  content: ArrayBuffer;
  title: string;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export type ShareDestination = 'share_sheet' | 'clipboard';

/** What the app needs from its platform. An entry point passes these to `startApp`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiOrigin: string;
  /** Encrypted on phones. */
  storage: KeyValueStorage;
  /** Null in browsers, where the refresh token is an HttpOnly cookie. */
  refreshTokenStore: RefreshTokenStore | null;
  /** Resolves to a JPEG whose longest edge is at most `maxEdge`, or to null if cancelled. */
  pickPhoto: (maxEdge: number) => Promise<ArrayBuffer | null>;
  /** Opens the share sheet on phones, and downloads the file in browsers. */
  exportFile: (file: ExportedFile) => Promise<void>;
  /** Resolves to where `message` went, which is the clipboard in a browser that cannot share. */
  shareText: (message: string) => Promise<ShareDestination>;
  copyText: (text: string) => Promise<void>;
  /** Deletes the unencrypted copies of viewed and shared files. Null in browsers, which make none. */
  deleteTemporaryFiles: (() => void) | null;
  /** Null in browsers. */
  push: PushService | null;
  /** Shows the count on the app icon, or in the page title. */
  setBadgeCount: (count: number) => void;
  PdfView: ComponentType<PdfViewProps>;
  video: VideoService;
}
