/** In a browser, the photo picker and the image encoder return object URLs. */
export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** Documents are held only in memory. */
export const deleteTemporaryFiles = null;
