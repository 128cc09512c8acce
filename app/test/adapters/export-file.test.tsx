import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportFile } from '../../src/adapters/export-file';

const CONTENT = Uint8Array.of(1, 2, 255).buffer;

async function shareFile(name: string) {
  await exportFile({ name, mimeType: 'application/pdf', content: CONTENT });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { file: new File(uri), options };
}

test('the share sheet receives a file with the content and its type', async () => {
  const { file, options } = await shareFile('contract.pdf');

  expect([...(await file.bytes())]).toEqual([1, 2, 255]);
  expect(options).toEqual({ mimeType: 'application/pdf' });
});

test('a name with path or URL syntax stays one file in the documents directory', async () => {
  const { file } = await shareFile('../サロン#1 100%.pdf');

  expect(decodeURIComponent(file.uri)).toMatch(/\/documents\/\.\._サロン_1 100_\.pdf$/);
});
