import type { ShareDestination } from '../core/services';
import { copyText } from './copy-text';

/** Falls back to the clipboard, because several desktop browsers lack the Web Share API. */
export async function shareText(message: string): Promise<ShareDestination> {
  if (!('share' in navigator)) {
    await copyText(message);
    return 'clipboard';
  }
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
  return 'share_sheet';
}
