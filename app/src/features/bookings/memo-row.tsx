import { MEMO_MAX_LENGTH, MemoInput } from '@stylist/domain/bookings/change-schema';
import type { Booking } from '@stylist/domain/bookings/schema';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { useSaveMemo } from './queries';
import { useBookingsTranslation } from './translations';

export function MemoRow({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const memo = booking.memo ?? '';
  return (
    <>
      <ListRow
        icon={NotebookPen}
        label={memo || t('memo.add')}
        description={t('memo.privacy')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <MemoSheet bookingId={booking.id} memo={memo} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

interface MemoSheetProps {
  bookingId: string;
  memo: string;
  onClose: () => void;
}

function MemoSheet({ bookingId, memo, onClose }: MemoSheetProps): ReactNode {
  const t = useBookingsTranslation();
  const tCommon = useCommonTranslation();
  const saveMemo = useSaveMemo(bookingId);
  const form = useSchemaForm({
    schema: MemoInput,
    defaultValues: { memo },
    onSubmit: (input) => saveMemo.mutateAsync(input.memo).then(onClose),
  });
  return (
    <Sheet
      title={t('memo.title')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={tCommon('save')} />}
    >
      <TextField
        control={form.control}
        name="memo"
        label={t('memo.label')}
        hint={t('memo.privacy')}
        placeholder={t('memo.placeholder')}
        characterLimit={MEMO_MAX_LENGTH}
        autoFocus
        multiline
      />
    </Sheet>
  );
}
