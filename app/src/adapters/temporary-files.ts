import { Directory, File, Paths } from 'expo-file-system';

// Native viewers read only unencrypted files, so these exist no longer than necessary.
const directory = new Directory(Paths.cache, 'documents');

const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

/** `name` may contain text that a user typed, such as the name of a salon. */
export function getTemporaryFileUri(name: string): string {
  return new File(directory, name.replace(RESERVED_CHARACTERS, '_')).uri;
}

export function writeTemporaryFile(uri: string, content: ArrayBuffer): void {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
}

export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function deleteTemporaryFiles(): void {
  if (directory.exists) directory.delete();
}
