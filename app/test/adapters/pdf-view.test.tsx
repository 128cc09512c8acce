import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { StrictMode } from 'react';
import Pdf from 'react-native-pdf';
import { PdfView } from '../../src/adapters/pdf-view';
import { deleteTemporaryFiles } from '../../src/adapters/temporary-files';

function renderPdfView(onError = () => {}) {
  render(
    <StrictMode>
      <PdfView title="Contract" content={Uint8Array.of(37, 80, 68, 70).buffer} onError={onError} />
    </StrictMode>,
  );
  return new File(screen.UNSAFE_getByType(Pdf).props.source.uri);
}

test('the native viewer reads the content from a local file', async () => {
  expect(await renderPdfView().text()).toBe('%PDF');
});

test('the file is deleted when the viewer closes', () => {
  const file = renderPdfView();

  screen.unmount();

  expect(file.exists).toBe(false);
});

test('the viewer closes without an error after a sign-out has deleted its file', () => {
  renderPdfView();
  deleteTemporaryFiles();

  expect(screen.unmount).not.toThrow();
});

test('a failure of the native viewer is reported', () => {
  let errorCount = 0;
  renderPdfView(() => errorCount++);

  screen.UNSAFE_getByType(Pdf).props.onError(new Error('Load pdf failed'));

  expect(errorCount).toBe(1);
});
