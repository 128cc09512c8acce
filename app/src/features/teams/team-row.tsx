import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { ListRow } from '../../ui/layout/list-row';
import { useTeamsTranslation } from './translations';

export function TeamRow(): ReactNode {
  const t = useTeamsTranslation();
  const { displayName } = useCurrentUser();
  return (
    <ListRow
      icon={Users}
      label={t('title')}
      description={t(displayName === null ? 'summary.withoutName' : 'summary.withName')}
      onPress={() => router.push('/salon/team')}
    />
  );
}
