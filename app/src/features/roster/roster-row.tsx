import { isNoticeDue } from '@stylist/domain/roster/rules';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { StatusBadge } from '../../ui/feedback/badge';
import { ListRow } from '../../ui/layout/list-row';
import { useRoster } from './queries';
import { useRosterTranslation } from './translations';

/** Opens the roster, and shows how many notices are due. */
export function RosterRow(): ReactNode {
  const t = useRosterTranslation();
  const count = useRoster().data?.filter(isNoticeDue).length ?? 0;
  return (
    <ListRow
      icon={ClipboardList}
      label={t('title')}
      accessory={count > 0 && <StatusBadge tone="warn" label={t('noticeDueCount', { count })} />}
      onPress={() => router.push('/salon/roster')}
    />
  );
}
