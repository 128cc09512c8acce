import type { SalonSummary } from '@stylist/domain/salons/schema';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ApplySheet } from '../apply/apply-sheet';
import { useSalon } from '../salons/queries';
import { useApplicationsTranslation } from './translations';

/** Leads to the open application instead, if the hairdresser has already applied again. */
export function ApplyAgainButton({ salon }: { salon: SalonSummary }): ReactNode {
  const t = useApplicationsTranslation();
  const { data: listing } = useSalon(salon.id);
  const [isApplying, setIsApplying] = useState(false);
  const openApplication = listing?.application;
  return (
    <>
      {openApplication ? (
        <Button
          variant="filled"
          label={t('detail.openCurrent')}
          onPress={() => router.push(`/applications/${openApplication.id}`)}
        />
      ) : (
        <Button
          variant="filled"
          label={t('detail.applyAgain')}
          disabledReason={listing?.active === false ? t('detail.salonUnavailable') : undefined}
          onPress={() => setIsApplying(true)}
        />
      )}
      {isApplying && <ApplySheet salons={[salon]} onClose={() => setIsApplying(false)} />}
    </>
  );
}
