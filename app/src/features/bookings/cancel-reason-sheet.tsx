import { CancelInput } from '@stylist/domain/bookings/schema';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { Sheet } from '../../ui/sheets/sheet';
import { MAX_FONT_SCALE } from '../../ui/text';
import { useBookingsTranslation } from './translations';

const StaffCancelInput = CancelInput.pick('reason').required();
// Leaves room for the bookings above the field on a small phone.
const REASON_HEIGHT = 88;

interface CancelReasonSheetProps {
  title: string;
  confirmLabel: string;
  /** Shown above the confirm button. */
  warning?: string;
  /** The sheet shows the error if the promise rejects. Closing it is left to the caller. */
  onConfirm: (reason: string) => Promise<void>;
  onClose: () => void;
  /** Describes what is cancelled. */
  children: ReactNode;
}

/** Takes the reason that staff must give for cancelling. */
export function CancelReasonSheet({
  title,
  confirmLabel,
  warning,
  onConfirm,
  onClose,
  children,
}: CancelReasonSheetProps): ReactNode {
  const t = useBookingsTranslation();
  const tCommon = useCommonTranslation();
  const { fontScale } = useWindowDimensions();
  const form = useSchemaForm({
    schema: StaffCancelInput,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onConfirm(reason),
  });
  return (
    <Sheet
      title={title}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {warning !== undefined && <Notice tone="warn" message={warning} />}
          <SubmitButton form={form} variant="danger" label={confirmLabel} />
          <Button variant="text" label={tCommon('back')} onPress={onClose} />
        </>
      }
    >
      {children}
      <TextField
        control={form.control}
        name="reason"
        label={t('cancel.reason')}
        hint={t('cancel.reasonHint')}
        placeholder={t('cancel.reasonPlaceholder')}
        multiline
        style={{ height: REASON_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) }}
      />
    </Sheet>
  );
}
