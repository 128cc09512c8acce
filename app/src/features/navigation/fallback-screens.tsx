import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Column } from '../../ui/layout/flex';
import { useColors } from '../../ui/theme';
import { useNavigationTranslation } from './translations';

// `Screen` is not used, because the providers that it needs may be what failed to render.
function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Column fill justify="center" style={{ backgroundColor: colors.canvas }}>
      {children}
    </Column>
  );
}

export function NotFoundScreen(): ReactNode {
  const t = useNavigationTranslation();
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

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useNavigationTranslation();
  const tCommon = useCommonTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: tCommon('retry'), onPress: () => void retry() }}
      />
    </CenteredPage>
  );
}
