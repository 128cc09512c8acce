import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import type { ApiQuery } from '../../core/query/api-query';
import { EmptyState } from './empty-state';
import { CardSkeleton } from './skeleton';

interface QueryFallbackProps {
  query: { error: unknown; isPaused: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({
  query,
  skeleton = <CardSkeleton />,
}: QueryFallbackProps): ReactNode {
  const t = useCommonTranslation();
  const formatError = useErrorFormatter();
  if (query.isPaused)
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('offline.title')}
        body={t('offline.body')}
      />
    );
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CloudAlert}
      tone="warn"
      title={t('loadFailed')}
      body={formatError(query.error)}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, and keeps them during refreshes and their errors. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
