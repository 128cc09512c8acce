import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import { Refusal } from '@stylist/domain/refusals';
import type { Salon } from '@stylist/domain/salons/schema';
import { formatYen } from '@stylist/domain/text/format';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { Button } from '../../ui/controls/button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { QueryView } from '../../ui/feedback/query-view';
import { showToast } from '../../ui/feedback/toast';
import { Select } from '../../ui/forms/select';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useCreateBooking } from '../picker/queries';
import { createQuote } from '../picker/quote';
import { useRoster } from '../roster/queries';
import { SeatTimeFields } from '../schedule/seat-time-fields';
import type { Selection } from '../seat-grid/selection';
import { StaffNote } from './staff-note';
import { useBookingChangesTranslation } from './translations';

interface EnterBookingSheetProps {
  salon: Salon;
  initialSelection: Selection;
  onCreated: () => void;
  onClose: () => void;
}

/** Lets staff book for a renter with a contract, also in the past. */
export function EnterBookingSheet({
  salon,
  initialSelection,
  onCreated,
  onClose,
}: EnterBookingSheetProps): ReactNode {
  const t = useBookingChangesTranslation();
  const formatError = useErrorFormatter();
  const now = useNow();
  const creation = useCreateBooking();
  const roster = useRoster();
  const renters = roster.data?.filter(({ contractEndedAt }) => !contractEndedAt) ?? [];
  const [hairdresserId, setHairdresserId] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  const input = createQuote(selection, { ...salon, calendar: salon }, 'salon');

  function findDisabledReason(): string | undefined {
    const violation = findBookingTimeViolation(salon, selection.range, now, 'salon');
    if (violation) return formatError(new Refusal(violation));
    return hairdresserId === '' ? t('enter.renterRequired') : undefined;
  }

  function finishEntry(): void {
    showToast(t('enter.done'));
    onCreated();
  }

  return (
    <Sheet
      title={t('enter.action')}
      hasUnsavedInput={hairdresserId !== ''}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            variant="filled"
            label={t('enter.confirm', { total: formatYen(input.expectedPriceYen) })}
            disabledReason={findDisabledReason()}
            isLoading={creation.isPending}
            requiresConnection
            onPress={() => creation.mutate({ ...input, hairdresserId }, { onSuccess: finishEntry })}
          />
        </>
      }
    >
      <Select
        label={t('enter.renter')}
        options={renters.map(({ id, name, legalName }) => ({
          value: id,
          label: name ?? legalName,
          keywords: legalName,
        }))}
        isSearchable
        emptyState={
          <QueryView query={roster}>
            {() => <Text color="muted">{t('enter.noRenters')}</Text>}
          </QueryView>
        }
        value={hairdresserId}
        onChange={setHairdresserId}
      />
      <SeatTimeFields
        seats={salon.seats.filter(({ active }) => active)}
        value={selection}
        onChange={setSelection}
      />
      <StaffNote />
    </Sheet>
  );
}
