import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../core/services';
import { getTemporaryFileUri, writeTemporaryFile } from './temporary-files';

/** The file is kept until sign-out or the next start, because an Android app may read it later. */
export async function exportFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const uri = getTemporaryFileUri(name);
  writeTemporaryFile(uri, content);
  await shareAsync(uri, { mimeType });
}
