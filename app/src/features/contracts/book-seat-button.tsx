import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { useContractsTranslation } from './translations';

/** The next step for a hairdresser whose contract with the salon is signed. */
export function BookSeatButton({ salonId }: { salonId: string }): ReactNode {
  const t = useContractsTranslation();
  return (
    <Button
      variant="filled"
      label={t('book')}
      onPress={() => router.push(`/salons/${salonId}/book`)}
    />
  );
}
