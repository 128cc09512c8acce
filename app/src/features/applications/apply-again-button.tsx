import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { useSalon } from '../salons/queries';
import { useApplicationsTranslation } from './translations';

/** Leads to the open application instead, if the hairdresser has already applied again. */
export function ApplyAgainButton({ salonId }: { salonId: string }): ReactNode {
  const t = useApplicationsTranslation();
  const { data: salon } = useSalon(salonId);
  const openApplication = salon?.application;

  if (openApplication) {
    return (
      <Button
        variant="filled"
        label={t('detail.openCurrent')}
        onPress={() => router.push(`/applications/${openApplication.id}`)}
      />
    );
  }
  return (
    <Button
      variant="filled"
      label={t('detail.applyAgain')}
      disabledReason={salon?.active === false ? t('detail.salonUnavailable') : undefined}
      onPress={() => router.push(`/salons/${salonId}`)}
    />
  );
}
