import { Directory, File, Paths } from 'expo-file-system';

// Native viewers read only unencrypted files, so these exist no longer than necessary.
const directory = new Directory(Paths.cache, 'documents');

export function writeTemporaryFile(name: string, content: ArrayBuffer): File {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(content));
  return file;
}

export function deleteTemporaryFiles(): void {
  if (directory.exists) directory.delete();
}
