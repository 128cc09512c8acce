import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { useCalendarFeedTranslation } from './translations';

export function CalendarFeedRow(): ReactNode {
  const t = useCalendarFeedTranslation();
  return (
    <ListRow
      icon={CalendarSync}
      label={t('title')}
      onPress={() => router.push('/settings/calendar')}
    />
  );
}
