import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Column } from '../../ui/layout/flex';
import { useDocumentTitle } from '../../ui/layout/use-document-title';
import { useColors } from '../../ui/theme';
import { useNavigationTranslation } from './translations';

// `Screen` is not used, because the providers that it needs may be what failed to render.
function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Column fill justify="center" padding="lg" style={{ backgroundColor: colors.canvas }}>
      {children}
    </Column>
  );
}

export function NotFoundScreen(): ReactNode {
  const t = useNavigationTranslation();
  useDocumentTitle(t('notFound.title'));
  return (
    <CenteredPage>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={{ label: t('notFound.goHome'), onPress: () => router.replace('/') }}
      />
    </CenteredPage>
  );
}

function RenderErrorMessage({ onRetry }: { onRetry: () => Promise<void> }): ReactNode {
  const t = useNavigationTranslation();
  const tCommon = useCommonTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('crash.title')}
      body={t('crash.body')}
      action={{ label: tCommon('retry'), onPress: () => void onRetry() }}
    />
  );
}

/** Replaces the whole app, so it cannot navigate. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <CenteredPage>
      <RenderErrorMessage onRetry={retry} />
    </CenteredPage>
  );
}

/** Replaces one signed-in screen, and leaves the navigator and the other screens working. */
export function ScreenErrorFallback({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useNavigationTranslation();
  const queryClient = useQueryClient();

  // Cached data may be what failed to render. Offline, it is the only copy and must stay.
  function retryWithFreshData(): Promise<void> {
    if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
    return retry();
  }

  return (
    <CenteredPage>
      <RenderErrorMessage onRetry={retryWithFreshData} />
      <Button variant="text" label={t('notFound.goHome')} onPress={() => router.replace('/')} />
    </CenteredPage>
  );
}
