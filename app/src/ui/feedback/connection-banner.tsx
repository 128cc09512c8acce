import { notifyManager, useQueryClient, type QueryFilters } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';
import { isRefusal, isTransientError } from '../../core/api/errors';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { useIsOnline } from '../../core/query/use-is-online';
import { Button } from '../controls/button';
import { Notice } from './notice';

// A query without data shows its error in place of its content instead.
const FAILED_REFRESHES: QueryFilters = {
  type: 'active',
  predicate: ({ state }) =>
    state.data !== undefined &&
    (isTransientError(state.error) || isRefusal(state.error, 'internal_error')),
};

/** Says that the content may be outdated, because the device is offline or a refresh failed. */
export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }): ReactNode {
  const t = useCommonTranslation();
  const formatError = useErrorFormatter();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const cache = queryClient.getQueryCache();
  const refreshError = useSyncExternalStore(
    useCallback((listener) => cache.subscribe(notifyManager.batchCalls(listener)), [cache]),
    () => cache.findAll(FAILED_REFRESHES)[0]?.state.error,
  );

  if (!isOnline)
    return (
      <Notice isBanner tone="warn" icon={WifiOff} message={offlineMessage ?? t('offline.banner')} />
    );
  if (!refreshError) return null;
  return (
    <Notice
      isBanner
      tone="warn"
      message={formatError(refreshError)}
      action={
        <Button
          variant="text"
          label={t('retry')}
          onPress={() => void queryClient.refetchQueries(FAILED_REFRESHES)}
        />
      }
    />
  );
}
