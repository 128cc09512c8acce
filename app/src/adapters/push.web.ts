import type { PushService } from '../core/push';

const PAGE_TITLE = document.title;

/** Expo's push service does not deliver to browsers. */
export const push: PushService | null = null;

export function setBadgeCount(count: number): void {
  document.title = count > 0 ? `(${count}) ${PAGE_TITLE}` : PAGE_TITLE;
}
