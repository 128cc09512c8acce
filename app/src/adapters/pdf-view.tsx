import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../core/services';
import { useColors } from '../ui/theme';
import { deleteTemporaryFile, getTemporaryFileUri, writeTemporaryFile } from './temporary-files';

export function PdfView({ content, onError }: PdfViewProps): ReactNode {
  const colors = useColors();
  const [uri] = useState(() => getTemporaryFileUri(`${randomUUID()}.pdf`));
  // A layout effect, so that the file exists before `Pdf` mounts its native view.
  useLayoutEffect(() => {
    writeTemporaryFile(uri, content);
    return () => deleteTemporaryFile(uri);
  }, [uri, content]);

  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.sunken }}
    />
  );
}
