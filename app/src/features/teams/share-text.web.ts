/** Uses the clipboard, because several desktop browsers lack the Web Share API. */
export async function shareText(message: string): Promise<'clipboard'> {
  await navigator.clipboard.writeText(message);
  return 'clipboard';
}
