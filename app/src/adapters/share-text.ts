import { Share } from 'react-native';
import type { ShareDestination } from '../core/services';

export async function shareText(message: string): Promise<ShareDestination> {
  await Share.share({ message });
  return 'share_sheet';
}
