import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The platform refused to write text to the clipboard');
}
