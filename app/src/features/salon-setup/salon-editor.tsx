import { SalonInput } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Column } from '../../ui/layout/flex';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { Section } from '../../ui/layout/section';
import { usePhotoUpload } from '../files/queries';
import { AddressFields } from './address-fields';
import { useSalonFormTranslation } from './form-translations';
import { HoursField } from './hours-field';
import { PhotosField } from './photos-field';
import { RenterInformationFields } from './renter-information-fields';
import type { SalonValues } from './salon-form';
import { TermsFields } from './terms-fields';

interface SalonEditorProps extends ScreenHeaderProps {
  defaultValues: SalonValues;
  submitLabel: string;
  onSubmit: (input: SalonInput) => Promise<unknown>;
}

export function SalonEditor({
  defaultValues,
  submitLabel,
  onSubmit,
  ...headerProps
}: SalonEditorProps): ReactNode {
  const t = useSalonFormTranslation();
  const form = useSchemaForm({ schema: SalonInput, defaultValues, onSubmit });
  const { control } = form;
  const upload = usePhotoUpload('salon_photo');
  const disabledReason = upload.isPending ? t('photos.uploading') : undefined;

  return (
    <>
      <Screen
        {...headerProps}
        footer={<SubmitButton form={form} label={submitLabel} disabledReason={disabledReason} />}
      >
        <Column gap="xxl">
          <Column gap="lg">
            <TextField
              control={control}
              name="name"
              label={t('name')}
              autoComplete="organization"
            />
            <AddressFields form={form} />
          </Column>
          <PhotosField form={form} upload={upload} />
          <HoursField form={form} />
          <Section title={t('pricing.title')}>
            <TextField
              control={control}
              name="pricePerSlotYen"
              label={t('pricing.price')}
              hint={t('pricing.priceHint')}
              suffix={t('pricing.priceUnit')}
              inputMode="numeric"
            />
            <TextField
              control={control}
              name="cancelCutoffHours"
              label={t('pricing.cutoff')}
              hint={t('pricing.cutoffHint')}
              suffix={t('pricing.cutoffUnit')}
              inputMode="numeric"
            />
          </Section>
          <RenterInformationFields form={form} />
          <TermsFields form={form} />
        </Column>
      </Screen>
      <UnsavedChangesGuard form={form} />
    </>
  );
}
