import { findFutureDateErrors } from '@stylist/domain/profiles/rules';
import { INTRO_MAX_LENGTH, ProfileInput } from '@stylist/domain/profiles/schema';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useRuntime } from '../../core/runtime';
import { FieldRow } from '../../ui/forms/field-row';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { UnsavedChangesGuard } from '../../ui/forms/unsaved-changes-guard';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { usePhotoUpload } from '../files/queries';
import { ContractDetailsSection } from './contract-details-section';
import { HistoryFields } from './history-fields';
import { PhotoField } from './photo-field';
import { toProfileInput, toProfileValues } from './profile-form';
import { useSaveProfile, type CachedProfile } from './queries';
import { SpecialtiesField } from './specialties';
import { useProfilesTranslation } from './translations';

interface ProfileEditorProps extends ScreenHeaderProps {
  profile: CachedProfile | null;
  onSaved: () => void;
}

export function ProfileEditor({ profile, onSaved, ...headerProps }: ProfileEditorProps): ReactNode {
  const t = useProfilesTranslation();
  const tCommon = useCommonTranslation();
  const { clock } = useRuntime();
  const saveProfile = useSaveProfile();
  const form = useSchemaForm({
    schema: ProfileInput,
    defaultValues: toProfileValues(profile),
    toInput: toProfileInput,
    findErrors: (input) => findFutureDateErrors(input, clock.now()),
    onSubmit: (input) => saveProfile.mutateAsync(input).then(onSaved),
  });
  const { control } = form;
  const upload = usePhotoUpload('resume_photo');
  const disabledReason = upload.isPending ? t('photo.uploading') : undefined;

  return (
    <FormProvider {...form}>
      <Screen
        {...headerProps}
        footer={
          <SubmitButton form={form} label={tCommon('save')} disabledReason={disabledReason} />
        }
      >
        <PhotoField control={control} upload={upload} />
        <TextField control={control} name="name" label={t('name')} autoComplete="name" />
        <TextField control={control} name="nameKana" label={t('nameKana')} autoComplete="off" />
        <FieldRow>
          <TextField
            control={control}
            name="birthDate"
            label={t('birthDate')}
            placeholder="YYYY/MM/DD"
            autoComplete="birthdate-full"
            keyboardType="numbers-and-punctuation"
          />
          <TextField
            control={control}
            name="yearsExperience"
            label={t('yearsExperience')}
            suffix={t('yearsUnit')}
            inputMode="numeric"
          />
        </FieldRow>
        <TextField
          control={control}
          name="licenceNo"
          label={t('licenceNo')}
          inputMode="numeric"
          autoComplete="off"
        />
        <SpecialtiesField control={control} />
        <HistoryFields control={control} />
        <TextField
          control={control}
          name="intro"
          label={t('intro')}
          isOptional
          multiline
          characterLimit={INTRO_MAX_LENGTH}
        />
        <ContractDetailsSection control={control} />
      </Screen>
      <UnsavedChangesGuard form={form} />
    </FormProvider>
  );
}
