import { ConflictCancellation, type Booking } from '@stylist/domain/bookings/schema';
import { formatDateTimeRange } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import { useState, type ReactNode } from 'react';
import { getProblem } from '../../core/api/errors';
import { useSchemaForm } from '../../core/forms/use-schema-form';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { SubmitButton } from '../../ui/forms/submit-button';
import { TextField } from '../../ui/forms/text-field';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useScheduleTranslation } from './translations';

interface ConflictSheetProps {
  /** The `bookings` of a `conflicting_bookings` refusal. */
  bookings: Booking[];
  confirmLabel: string;
  /** Repeats the refused request. The sheet closes when the promise resolves. */
  onConfirm: (cancellation: ConflictCancellation) => Promise<unknown>;
  onClose: () => void;
}

/** Lists the bookings that prevent a change, and takes one reason for cancelling them all. */
export function ConflictSheet({
  bookings: initialBookings,
  confirmLabel,
  onConfirm,
  onClose,
}: ConflictSheetProps): ReactNode {
  const t = useScheduleTranslation();
  const tCommon = useCommonTranslation();
  const language = useLanguage();
  const [changedBookings, setChangedBookings] = useState<Booking[] | null>(null);
  const bookings = changedBookings ?? initialBookings;

  const form = useSchemaForm({
    schema: ConflictCancellation,
    defaultValues: { reason: '' },
    toInput: ({ reason }) => ({ reason, bookingIds: bookings.map(({ id }) => id) }),
    async onSubmit(cancellation) {
      try {
        await onConfirm(cancellation);
        onClose();
      } catch (error) {
        const currentBookings = getProblem(error)?.bookings;
        if (!currentBookings) throw error;
        setChangedBookings(currentBookings);
      }
    },
  });

  return (
    <Sheet
      title={t('conflict.title', { count: bookings.length })}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {changedBookings && <Notice tone="warn" message={t('conflict.changed')} />}
          <SubmitButton form={form} variant="danger" label={confirmLabel} />
          <Button variant="text" label={tCommon('back')} onPress={onClose} />
        </>
      }
    >
      <Text>{t('conflict.body')}</Text>
      <CardList>
        {bookings.map((booking) => (
          <ListRow
            key={booking.id}
            label={formatDateTimeRange(parseRange(booking), language)}
            description={t('conflict.booking', {
              name: booking.hairdresserName,
              seat: booking.seatLabel,
            })}
          />
        ))}
      </CardList>
      <TextField control={form.control} name="reason" label={t('conflict.reason')} multiline />
    </Sheet>
  );
}
