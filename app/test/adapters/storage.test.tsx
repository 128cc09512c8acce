import { expect, test } from '@jest/globals';
import { createStorage } from '../../src/adapters/storage';
import { mmkvFiles } from '../native-mocks/mmkv';
import { secureItems } from '../native-mocks/secure-store';

test('the storage is encrypted with a 32-byte key from the secure store', () => {
  createStorage();

  const encryptionKey = secureItems.get('storageEncryptionKey');
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
  expect([...mmkvFiles.values()]).toMatchObject([{ encryptionKey, encryptionType: 'AES-256' }]);
});

test('a value is readable after a restart', () => {
  createStorage().set('language', 'ja');

  expect(createStorage().getString('language')).toBe('ja');
});

test('a file restored from a backup without its key is discarded', () => {
  createStorage().set('language', 'ja');
  secureItems.clear();

  expect(createStorage().getAllKeys()).toEqual([]);
});
