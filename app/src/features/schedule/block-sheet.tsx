import { BlockInput, type Booking } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { getProblem, isRefusal } from '../../core/api/errors';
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
  const [conflict, setConflict] = useState<{ input: BlockInput; bookings: Booking[] } | null>(null);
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
      await createBlock(input);
    } catch (error) {
      const bookings = getProblem(error)?.bookings;
      if (bookings) setConflict({ input, bookings });
      else if (isRefusal(error, 'slot_taken'))
        form.setError('time', { message: t('block.overlapsBlock') });
      else throw error;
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
      {conflict && (
        <ConflictSheet
          bookings={conflict.bookings}
          confirmLabel={t('block.cancelAndSubmit')}
          onConfirm={(cancelBookings) => createBlock({ ...conflict.input, cancelBookings })}
          onClose={() => setConflict(null)}
        />
      )}
    </Sheet>
  );
}
