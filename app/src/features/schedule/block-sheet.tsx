import { BlockInput } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { isRefusal } from '../../core/api/errors';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { showToast } from '../../ui/feedback/toast';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { toSeatTimeInput, type Selection } from '../seat-grid/selection';
import { ConflictSheet } from './conflict-sheet';
import { useCreateBlock } from './queries';
import { SeatTimeFields } from './seat-time-fields';
import { useScheduleTranslation } from './translations';
import { useBookingConflict } from './use-booking-conflict';

interface BlockSheetProps {
  seats: Seat[];
  initialSelection: Selection;
  onCreated: () => void;
  onClose: () => void;
}

export function BlockSheet({
  seats,
  initialSelection,
  onCreated,
  onClose,
}: BlockSheetProps): ReactNode {
  const t = useScheduleTranslation();
  const creation = useCreateBlock();
  const conflict = useBookingConflict(createBlock);
  const form = useSchemaForm({
    schema: BlockInput,
    defaultValues: { time: initialSelection, note: '' },
    toInput: ({ time, note }) => ({ ...toSeatTimeInput(time), note }),
    onSubmit: submitBlock,
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'time' });

  async function createBlock(input: BlockInput): Promise<void> {
    await creation.mutateAsync(input);
    showToast(t('block.created'));
    onCreated();
  }

  async function submitBlock(input: BlockInput): Promise<void> {
    try {
      await conflict.submit(input);
    } catch (error) {
      if (!isRefusal(error, 'slot_taken')) throw error;
      form.setError('time', { message: t('block.overlapsBlock') });
    }
  }

  return (
    <Sheet
      title={t('block.title')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('block.submit')} />}
    >
      <Text variant="support" color="muted">
        {t('block.description')}
      </Text>
      <SeatTimeFields
        seats={seats}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <TextField
        control={control}
        name="note"
        label={t('block.note')}
        hint={t('block.noteHint')}
        isOptional
      />
      {conflict.sheetProps && (
        <ConflictSheet {...conflict.sheetProps} confirmLabel={t('block.cancelAndSubmit')} />
      )}
    </Sheet>
  );
}
