import type { Booking } from '@stylist/domain/bookings/schema';
import type { Seat } from '@stylist/domain/salons/schema';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getProblem, isRefusal } from '../../core/api/errors';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { useIsOnline } from '../../core/query/use-is-online';
import { IconButton } from '../../ui/controls/icon-button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { ErrorNotice } from '../../ui/feedback/notice';
import { Column, Row } from '../../ui/layout/flex';
import { SPACE } from '../../ui/theme';
import { ConflictSheet } from '../schedule/conflict-sheet';
import { useUpdateSeat } from './queries';
import { SeatLabelSheet } from './seat-label-sheet';
import { useSalonSetupTranslation } from './translations';

/** A row that renames, deactivates or reactivates `seat`. */
export function SeatRow({ seat }: { seat: Seat }): ReactNode {
  const t = useSalonSetupTranslation();
  const tCommon = useCommonTranslation();
  const isOnline = useIsOnline();
  const renameSeat = useUpdateSeat(seat.id);
  const toggleSeat = useUpdateSeat(seat.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const [conflictingBookings, setConflictingBookings] = useState<Booking[]>();

  function setSeatActive(active: boolean): void {
    if (toggleSeat.isPending) return;
    toggleSeat.mutate(
      { active },
      { onError: (error) => setConflictingBookings(getProblem(error)?.bookings) },
    );
  }

  return (
    <>
      <Row style={styles.row}>
        <Column fill>
          <SwitchRow
            label={seat.label}
            description={t(seat.active ? 'seats.active' : 'seats.inactive')}
            value={toggleSeat.isPending ? Boolean(toggleSeat.variables.active) : seat.active}
            disabled={!isOnline}
            onChange={setSeatActive}
          />
        </Column>
        <IconButton
          icon={Pencil}
          label={t('seats.rename', { label: seat.label })}
          onPress={() => setIsRenaming(true)}
        />
      </Row>
      {toggleSeat.isError && !isRefusal(toggleSeat.error, 'conflicting_bookings') && (
        <Column padding="sm">
          <ErrorNotice error={toggleSeat.error} />
        </Column>
      )}
      {isRenaming && (
        <SeatLabelSheet
          title={t('seats.renameTitle')}
          defaultLabel={seat.label}
          submitLabel={tCommon('save')}
          onSubmit={renameSeat.mutateAsync}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {conflictingBookings && (
        <ConflictSheet
          bookings={conflictingBookings}
          confirmLabel={t('seats.cancelAndDeactivate')}
          onConfirm={(cancelBookings) => toggleSeat.mutateAsync({ active: false, cancelBookings })}
          onClose={() => setConflictingBookings(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACE.xs } });
