import { useCallback, type ReactNode } from 'react';
import type { PdfViewProps } from '../core/services';

export function PdfView({ content, title }: PdfViewProps): ReactNode {
  const loadContent = useCallback(
    (frame: HTMLIFrameElement) => {
      const url = URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
      frame.src = `${url}#navpanes=0&view=FitH`;
      return () => URL.revokeObjectURL(url);
    },
    [content],
  );
  return <iframe ref={loadContent} title={title} style={{ flex: 1, border: 0, width: '100%' }} />;
}
