import { SeatInput } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import { useSalonSetupTranslation } from './translations';

interface SeatLabelSheetProps {
  title: string;
  defaultLabel?: string;
  submitLabel: string;
  /** The sheet closes when the promise resolves. */
  onSubmit: (input: SeatInput) => Promise<unknown>;
  onClose: () => void;
}

/** The form that names a new seat or renames an existing one. */
export function SeatLabelSheet({
  title,
  defaultLabel = '',
  submitLabel,
  onSubmit,
  onClose,
}: SeatLabelSheetProps): ReactNode {
  const t = useSalonSetupTranslation();
  const form = useSchemaForm({
    schema: SeatInput,
    defaultValues: { label: defaultLabel },
    onSubmit: (input) => onSubmit(input).then(onClose),
  });
  return (
    <Sheet
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <TextField
        control={form.control}
        name="label"
        label={t('seats.label')}
        placeholder={t('seats.labelPlaceholder')}
        autoComplete="off"
        autoFocus
      />
    </Sheet>
  );
}
