import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { useBookingChangesTranslation } from './translations';

/** Tells staff what follows from taking time on behalf of a renter. */
export function StaffNote(): ReactNode {
  const t = useBookingChangesTranslation();
  return (
    <Text variant="support" color="muted">
      {t('staffNote')}
    </Text>
  );
}
