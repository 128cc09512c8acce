import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../core/services';
import { writeTemporaryFile } from './temporary-files';

export function PdfView({ content }: PdfViewProps): ReactNode {
  const file = useMemo(() => writeTemporaryFile(`${randomUUID()}.pdf`, content), [content]);
  useEffect(() => () => file.delete(), [file]);
  return <Pdf source={{ uri: file.uri }} trustAllCerts={false} style={{ flex: 1 }} />;
}
