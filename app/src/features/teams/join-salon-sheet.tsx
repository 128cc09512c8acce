import { JoinSalonInput } from '@stylist/domain/teams/schema';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { showToast } from '../../ui/feedback/toast';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import { DisplayNameField } from './display-name';
import { useJoinSalon } from './queries';
import { useTeamsTranslation } from './translations';

export function JoinSalonSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTeamsTranslation();
  const joinSalon = useJoinSalon();
  const form = useSchemaForm({
    schema: JoinSalonInput,
    defaultValues: { code: '', displayName: '' },
    onSubmit: (input) => joinSalon.mutateAsync(input).then(() => showToast(t('join.done'))),
  });
  return (
    <Sheet
      title={t('join.title')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('join.submit')} />}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('invitation.code')}
        hint={t('join.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <DisplayNameField control={form.control} name="displayName" />
    </Sheet>
  );
}
