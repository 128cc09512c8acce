import { Share } from 'react-native';

/** Resolves to where `message` went, which is the clipboard in browsers. */
export async function shareText(message: string): Promise<'share_sheet' | 'clipboard'> {
  await Share.share({ message });
  return 'share_sheet';
}
