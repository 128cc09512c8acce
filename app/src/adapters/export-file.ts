import { shareAsync } from 'expo-sharing';
import type { ExportedFile } from '../core/services';
import { writeTemporaryFile } from './temporary-files';

/** The file is deleted at the next start, because an Android app may read it after this resolves. */
export async function exportFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  await shareAsync(writeTemporaryFile(name, content).uri, { mimeType });
}
