import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { useSalonsTranslation } from '../salons/translations';
import { useHoursExceptionsTranslation } from './translations';

export function ExceptionsRow(): ReactNode {
  const t = useHoursExceptionsTranslation();
  const tSalons = useSalonsTranslation();
  return (
    <ListRow
      icon={CalendarOff}
      label={tSalons('exceptions.title')}
      description={t('menuDescription')}
      onPress={() => router.push('/salon/exceptions')}
    />
  );
}
