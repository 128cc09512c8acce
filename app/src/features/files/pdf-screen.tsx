import { useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactNode } from 'react';
import { readData } from '../../core/api/create-api';
import { isRefusal } from '../../core/api/errors';
import { useRuntime } from '../../core/runtime';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { useFilesTranslation } from './translations';

const PREPARATION_POLL_INTERVAL_MS = 1500;

interface PdfScreenProps {
  title: string;
  path: '/contracts/{id}/pdf' | '/invoices/{id}/pdf';
  id: string;
  fileName: string;
}

/** Shows a PDF, and waits for it if the server is still rendering it. */
export function PdfScreen({ title, path, id, fileName }: PdfScreenProps): ReactNode {
  const t = useFilesTranslation();
  const { api, services } = useRuntime();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const query = useQuery({
    queryKey: ['get', path, { id }],
    queryFn: () => readData(api.GET(path, { params: { path: { id } }, parseAs: 'arrayBuffer' })),
    retry: (_failureCount, error) => isRefusal(error, 'pdf_not_ready'),
    retryDelay: PREPARATION_POLL_INTERVAL_MS,
    staleTime: 'static',
    gcTime: 0,
  });
  const fileExport = useMutation({
    mutationFn: (content: ArrayBuffer) =>
      services.exportFile({ name: fileName, mimeType: 'application/pdf', content }),
  });

  const skeleton = isRefusal(query.failureReason, 'pdf_not_ready') ? (
    <EmptyState icon={FileClock} title={t('preparing.title')} body={t('preparing.body')} />
  ) : (
    <CardSkeleton cardCount={1} lineCount={14} />
  );
  return (
    <QueryScreen title={title} query={query} skeleton={skeleton}>
      {(content) => (
        <Screen
          title={title}
          layout="fixed"
          footer={
            <>
              <ErrorNotice error={fileExport.error} />
              <Button
                icon={Download}
                label={t('savePdf')}
                onPress={() => fileExport.mutate(content)}
              />
            </>
          }
        >
          {hasViewerFailed && <Notice isBanner tone="danger" message={t('viewerFailed')} />}
          <services.PdfView
            content={content}
            title={title}
            onError={() => setHasViewerFailed(true)}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
