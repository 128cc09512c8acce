import { UserSettingsInput } from '@stylist/domain/auth/schema';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useCurrentUser } from '../../core/session/user-scope';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import type { FieldBinding } from '../../ui/forms/field-binding';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { useUpdateSettings } from '../settings/queries';
import { useTeamsTranslation } from './translations';

export function DisplayNameField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output, string>,
): ReactNode {
  const t = useTeamsTranslation();
  return (
    <TextField
      {...binding}
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      placeholder={t('displayName.placeholder')}
      autoComplete="name"
    />
  );
}

function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTeamsTranslation();
  const tCommon = useCommonTranslation();
  const { displayName } = useCurrentUser();
  const updateSettings = useUpdateSettings();
  const form = useSchemaForm({
    schema: UserSettingsInput,
    defaultValues: { displayName: displayName ?? '' },
    onSubmit: (input) => updateSettings.mutateAsync(input).then(onClose),
  });
  return (
    <Sheet
      title={t('displayName.title')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={tCommon('save')} />}
    >
      <DisplayNameField control={form.control} name="displayName" />
    </Sheet>
  );
}

export function DisplayNameRow(): ReactNode {
  const t = useTeamsTranslation();
  const { displayName } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={UserPen}
        label={t('displayName.label')}
        description={displayName ?? t('displayName.missing')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Renders nothing once the user has a display name. */
export function DisplayNamePrompt(): ReactNode {
  const t = useTeamsTranslation();
  const { displayName } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  if (displayName !== null) return null;
  return (
    <>
      <NextStepCard
        icon={UserPen}
        title={t('displayName.title')}
        body={t('displayName.reason')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
