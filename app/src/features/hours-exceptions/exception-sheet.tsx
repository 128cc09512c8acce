import { ExceptionInput } from '@stylist/domain/salons/exception-schema';
import type { IsoDate } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { DateSelect } from '../../ui/dates/date-select';
import { showToast } from '../../ui/feedback/toast';
import { FieldRow } from '../../ui/forms/field-row';
import { usePickerBinding } from '../../ui/forms/select';
import { SubmitButton } from '../../ui/forms/submit-button';
import { Sheet } from '../../ui/sheets/sheet';
import { DailyHoursFields } from '../salon-setup/daily-hours-fields';
import type { ExceptionPeriod } from '../salons/exception-periods';
import { ConflictSheet } from '../schedule/conflict-sheet';
import { useBookingConflict } from '../schedule/use-booking-conflict';
import { useSetExceptions } from './queries';
import { useHoursExceptionsTranslation } from './translations';

interface ExceptionSheetProps {
  salonId: string;
  today: IsoDate;
  onClose: () => void;
}

/** Closes the salon, or sets other hours, on a range of dates. */
export function ExceptionSheet({ salonId, today, onClose }: ExceptionSheetProps): ReactNode {
  const t = useHoursExceptionsTranslation();
  const tCommon = useCommonTranslation();
  const update = useSetExceptions(salonId);
  const conflict = useBookingConflict(saveException);
  const defaultValues: ExceptionPeriod = { firstDate: today, lastDate: today, hours: null };
  const form = useSchemaForm({ schema: ExceptionInput, defaultValues, onSubmit: conflict.submit });
  const { control } = form;
  const firstDate = usePickerBinding({ control, name: 'firstDate' });
  const lastDate = usePickerBinding({ control, name: 'lastDate' });
  const { field: hours } = useController({ control, name: 'hours' });

  async function saveException(input: ExceptionInput): Promise<void> {
    await update.mutateAsync(input);
    showToast(tCommon('saved'));
    onClose();
  }

  function changeFirstDate(date: IsoDate): void {
    const isSingleDate = firstDate.value === lastDate.value;
    firstDate.onChange(date);
    if (isSingleDate || lastDate.value < date) lastDate.onChange(date);
  }

  return (
    <Sheet
      title={t('add')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={tCommon('save')} />}
    >
      <FieldRow>
        <DateSelect
          {...firstDate}
          label={t('firstDate')}
          minDate={today}
          onChange={changeFirstDate}
        />
        <DateSelect {...lastDate} label={t('lastDate')} minDate={firstDate.value} />
      </FieldRow>
      <DailyHoursFields
        initialHours={defaultValues.hours}
        closedLabel={t('closed')}
        error={form.formState.errors.hours?.close?.message}
        onChange={hours.onChange}
      />
      {conflict.sheetProps && (
        <ConflictSheet {...conflict.sheetProps} confirmLabel={t('cancelAndClose')} />
      )}
    </Sheet>
  );
}
