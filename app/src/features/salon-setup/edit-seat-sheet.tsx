import type { Booking } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import { useState, type ReactNode } from 'react';
import { getProblem, isRefusal } from '../../core/api/errors';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../../ui/controls/button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { FieldFrame } from '../../ui/forms/field-frame';
import { ConflictSheet } from '../schedule/conflict-sheet';
import { useUpdateSeat } from './queries';
import { SeatLabelSheet } from './seat-label-sheet';
import { useSalonSetupTranslation } from './translations';

/** Renames, deactivates or reactivates `seat`. */
export function EditSeatSheet({ seat, onClose }: { seat: Seat; onClose: () => void }): ReactNode {
  const t = useSalonSetupTranslation();
  const tCommon = useCommonTranslation();
  const renameSeat = useUpdateSeat(seat.id);
  const toggleSeat = useUpdateSeat(seat.id);
  const [conflictingBookings, setConflictingBookings] = useState<Booking[]>();
  const toggleName = seat.active ? 'deactivate' : 'reactivate';

  function finishToggle(): void {
    showToast(t(`seats.${toggleName}.done`, { label: seat.label }));
    onClose();
  }

  function requestToggle(): void {
    toggleSeat.mutate(
      { active: !seat.active },
      {
        onSuccess: finishToggle,
        onError: (error) => setConflictingBookings(getProblem(error)?.bookings),
      },
    );
  }

  return (
    <SeatLabelSheet
      title={t('seats.editTitle')}
      defaultLabel={seat.label}
      submitLabel={tCommon('save')}
      onSubmit={renameSeat.mutateAsync}
      onClose={onClose}
    >
      <FieldFrame hint={t(`seats.${toggleName}.hint`)}>
        <Button
          variant={seat.active ? 'danger' : 'tonal'}
          label={t(`seats.${toggleName}.action`)}
          isLoading={toggleSeat.isPending}
          requiresConnection
          onPress={requestToggle}
        />
      </FieldFrame>
      {!isRefusal(toggleSeat.error, 'conflicting_bookings') && (
        <ErrorNotice error={toggleSeat.error} />
      )}
      {conflictingBookings && (
        <ConflictSheet
          bookings={conflictingBookings}
          confirmLabel={t('seats.cancelAndDeactivate')}
          onConfirm={(cancelBookings) =>
            toggleSeat.mutateAsync({ active: false, cancelBookings }).then(finishToggle)
          }
          onClose={() => setConflictingBookings(undefined)}
        />
      )}
    </SeatLabelSheet>
  );
}
