import { BlockInput, type Booking } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { getProblem, isRefusal } from '../../core/api/errors';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { DateSelect } from '../../ui/dates/date-select';
import { EndTimeSelect, StartTimeSelect } from '../../ui/dates/time-select';
import { showToast } from '../../ui/feedback/toast';
import { FieldRow } from '../../ui/forms/field-row';
import { Select, usePickerBinding } from '../../ui/forms/select';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import type { Selection } from '../seat-grid/selection';
import { countSlotsUntil, getEndTime, toBlockFormValues, toBlockInput } from './block-form';
import { ConflictSheet } from './conflict-sheet';
import { useCreateBlock } from './queries';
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
    defaultValues: toBlockFormValues(initialSelection),
    toInput: toBlockInput,
    onSubmit: submitBlock,
  });
  const { control } = form;
  const seat = usePickerBinding({ control, name: 'seatId' });
  const date = usePickerBinding({ control, name: 'date' });
  const start = usePickerBinding({ control, name: 'start' });
  const { field: slots } = useController({ control, name: 'slots' });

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
        form.setError('start', { message: t('block.overlapsBlock') });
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
      <FieldRow>
        <Select
          {...seat}
          label={t('block.seat')}
          options={seats.map(({ id, label }) => ({ value: id, label }))}
        />
        <DateSelect {...date} label={t('block.date')} />
      </FieldRow>
      <FieldRow>
        <StartTimeSelect {...start} label={t('block.start')} />
        <EndTimeSelect
          label={t('block.end')}
          start={start.value}
          value={getEndTime(date.value, start.value, slots.value)}
          onChange={(end) => slots.onChange(countSlotsUntil(date.value, start.value, end))}
        />
      </FieldRow>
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
