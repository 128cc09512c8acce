import { updateDocumentTitle } from '../core/document-title.web';
import type { PushService } from '../core/push';

/** Expo's push service does not deliver to browsers. */
export const push: PushService | null = null;

export function setBadgeCount(count: number): void {
  updateDocumentTitle({ badgeCount: count });
}
