import { ENTRY_INSTRUCTIONS_MAX_LENGTH } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { TextField } from '../../ui/forms/text-field';
import { Section } from '../../ui/layout/section';
import { useSalonFormTranslation } from './form-translations';
import type { SalonForm } from './salon-form';

export function RenterInformationFields({ form }: { form: SalonForm }): ReactNode {
  const t = useSalonFormTranslation();
  return (
    <Section title={t('renters.title')} description={t('renters.description')}>
      <TextField
        control={form.control}
        name="phone"
        label={t('renters.phone')}
        inputMode="tel"
        autoComplete="tel"
        isOptional
      />
      <TextField
        control={form.control}
        name="entryInstructions"
        label={t('renters.entryInstructions')}
        placeholder={t('renters.entryPlaceholder')}
        characterLimit={ENTRY_INSTRUCTIONS_MAX_LENGTH}
        multiline
        isOptional
      />
    </Section>
  );
}
