import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useSalonSetupTranslation } from './translations';

interface SalonRequiredProps {
  /** The title of the screen that `children` renders. */
  title: string;
  children: (salonId: string) => ReactNode;
}

/** Renders a staff screen, or leads staff who have no salon to the Salon tab. */
export function SalonRequired({ title, children }: SalonRequiredProps): ReactNode {
  const t = useSalonSetupTranslation();
  const { salonId } = useCurrentUser();
  if (salonId) return children(salonId);
  return (
    <Screen title={title} isRoot>
      <EmptyState
        icon={Store}
        title={t('required.title')}
        body={t('required.body')}
        action={{ label: t('required.action'), onPress: () => router.navigate('/salon') }}
      />
    </Screen>
  );
}
