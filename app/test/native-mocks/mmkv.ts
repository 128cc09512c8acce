// The library's own mock ignores the encryption key, and loses its data when it is opened again.
import type { Configuration } from 'react-native-mmkv';

export const mmkvFiles = new Map<string, Configuration & { values: Map<string, string> }>();

export function createMMKV(configuration: Configuration) {
  const file = mmkvFiles.get(configuration.id) ?? { ...configuration, values: new Map() };
  if (file.encryptionKey !== configuration.encryptionKey) {
    throw new Error(`MMKV file "${file.id}" was written with another encryptionKey`);
  }
  mmkvFiles.set(file.id, file);
  return {
    getString: (key: string) => file.values.get(key),
    set: (key: string, value: string) => void file.values.set(key, value),
    remove: (key: string) => file.values.delete(key),
    getAllKeys: () => [...file.values.keys()],
  };
}

export const deleteMMKV = (id: string) => mmkvFiles.delete(id);
