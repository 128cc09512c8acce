import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { showToast } from '../../ui/feedback/toast';
import { useCreateSalon } from './queries';
import { SalonEditor } from './salon-editor';
import { getNewSalonValues } from './salon-form';
import { useSalonSetupTranslation } from './translations';

export function CreateSalonScreen(): ReactNode {
  const t = useSalonSetupTranslation();
  const language = useLanguage();
  const createSalon = useCreateSalon();
  return (
    <SalonEditor
      title={t('create.title')}
      subtitle={t('create.subtitle')}
      defaultValues={getNewSalonValues(language)}
      submitLabel={t('create.submit')}
      onSubmit={async (input) => {
        await createSalon.mutateAsync(input);
        showToast(t('create.done'));
        router.dismissTo('/salon');
      }}
    />
  );
}
