import type { ExportedFile } from '../core/services';

// Safari reads the URL only after the user has confirmed the download.
const URL_LIFETIME_MS = 60_000;

export function exportFile({ name, mimeType, content }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
  return Promise.resolve();
}
