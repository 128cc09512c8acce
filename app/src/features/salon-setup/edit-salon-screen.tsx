import type { Salon, SalonInput } from '@stylist/domain/salons/schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { FormSkeleton } from '../../ui/feedback/skeleton';
import { showToast } from '../../ui/feedback/toast';
import { OwnSalon } from './own-salon';
import { useBookingsOutsideHours, useUpdateSalon } from './queries';
import { SalonEditor } from './salon-editor';
import { toSalonValues } from './salon-form';
import { useSalonSetupTranslation } from './translations';

export function EditSalonScreen(): ReactNode {
  const t = useSalonSetupTranslation();
  return (
    <OwnSalon title={t('edit.title')} skeleton={<FormSkeleton />}>
      {(salon) => <ExistingSalonEditor salon={salon} />}
    </OwnSalon>
  );
}

function ExistingSalonEditor({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const tCommon = useCommonTranslation();
  const updateSalon = useUpdateSalon(salon.id);
  const bookingsOutsideHours = useBookingsOutsideHours(salon.id);

  async function saveSalon(input: SalonInput): Promise<void> {
    await updateSalon.mutateAsync(input);
    const { data } = await bookingsOutsideHours.refetch();
    const count = data?.items.length ?? 0;
    showToast(count === 0 ? tCommon('saved') : t('edit.savedWithBookings', { count }));
    // The Salon tab lists those bookings, so it opens even if the editor was reached by a link.
    router.dismissTo('/salon');
  }

  return (
    <SalonEditor
      title={t('edit.title')}
      subtitle={t('edit.subtitle')}
      defaultValues={toSalonValues(salon)}
      submitLabel={tCommon('save')}
      onSubmit={saveSalon}
    />
  );
}
