import {
  calculatePriceYen,
  getCancelDeadline,
  hasCancelDeadlinePassed,
} from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import {
  formatDateTime,
  formatDuration,
  formatTimeOnDate,
  formatTimeRange,
  formatYen,
} from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import { createSlotRange, SLOT_MINUTES } from '@stylist/domain/time/slots';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { Stepper } from '../../ui/controls/stepper';
import { ErrorNotice, Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { Column, Row } from '../../ui/layout/flex';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useAvailability } from '../picker/queries';
import { useSalon } from '../salons/queries';
import { toSeatTimeInput, type ExtensionLimit, type Selection } from '../seat-grid/selection';
import { useSeatGridTranslation } from '../seat-grid/translations';
import { findExtensionLimit } from './extension';
import { useBookingChange } from './queries';
import { StaffNote } from './staff-note';
import { useBookingChangesTranslation } from './translations';

interface ExtendButtonProps {
  booking: Booking;
  isContractEnded: boolean;
  fill?: boolean;
}

export function ExtendButton({ booking, isContractEnded, fill }: ExtendButtonProps): ReactNode {
  const t = useBookingChangesTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={Plus}
        label={t('extend.action')}
        fill={fill}
        disabledReason={isContractEnded ? t('contractEnded.cannotExtend') : undefined}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExtendSheet booking={booking} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Null while the day loads, so that confirming never waits for it. The server checks again. */
function useExtensionLimit(booking: Booking, target: Selection): ExtensionLimit | null {
  const now = useNow();
  const side = useCurrentUser().role === 'salon_staff' ? 'salon' : 'hairdresser';
  const calendar = useSalon(booking.salonId).data;
  const availability = useAvailability(booking.salonId, getJstDate(Date.parse(booking.endAt))).data;
  if (!calendar || !availability) return null;
  return findExtensionLimit(booking, target, availability.seats, { side, calendar, now });
}

function ExtendSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useBookingChangesTranslation();
  const tGrid = useSeatGridTranslation();
  const language = useLanguage();
  const isStaff = useCurrentUser().role === 'salon_staff';
  const { original, mutation } = useBookingChange(booking);
  const [addedSlots, setAddedSlots] = useState(1);

  const range = createSlotRange(Date.parse(original.startAt), original.slots + addedSlots);
  const target = { seatId: original.seatId, range };
  const limit = useExtensionLimit(original, target);
  const end = formatTimeOnDate(range.end, getJstDate(range.start), language);
  const addedPriceYen = calculatePriceYen(addedSlots, original.pricePerSlotYen);
  const expectedPriceYen = original.priceYen + addedPriceYen;

  function changeAddedSlots(slots: number): void {
    if (mutation.isPending) return;
    mutation.reset();
    setAddedSlots(slots);
  }

  function finishExtension(): void {
    showToast(t('extend.done', { end }));
    onClose();
  }

  return (
    <Sheet
      title={t('extend.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            variant="filled"
            label={t('extend.confirm', { end })}
            // After the request is sent, the extension itself can appear as taken time.
            disabledReason={limit && mutation.isIdle ? tGrid(`limits.${limit}`) : undefined}
            isLoading={mutation.isPending}
            requiresConnection
            onPress={() =>
              mutation.mutate(
                { ...toSeatTimeInput(target), expectedPriceYen },
                { onSuccess: finishExtension },
              )
            }
          />
        </>
      }
    >
      <Column>
        <Text variant="title">{formatTimeRange(range, language)}</Text>
        <Text color="muted">
          {t('extend.price', {
            addedPrice: formatYen(addedPriceYen),
            total: formatYen(expectedPriceYen),
          })}
        </Text>
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="support" bold>
          {t('extend.addedTime')}
        </Text>
        <Stepper
          valueText={formatDuration(addedSlots * SLOT_MINUTES, language)}
          decrement={{
            label: tGrid('summary.shorten'),
            disabled: addedSlots === 1,
            onPress: () => changeAddedSlots(addedSlots - 1),
          }}
          increment={{
            label: tGrid('summary.extend'),
            disabled: limit !== null,
            onPress: () => changeAddedSlots(addedSlots + 1),
          }}
        />
      </Row>
      {isStaff ? <StaffNote /> : <CutoffWarning booking={original} />}
    </Sheet>
  );
}

/** An extension by the hairdresser ends the waiver of the cutoff that a change by staff grants. */
function CutoffWarning({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingChangesTranslation();
  const language = useLanguage();
  const now = useNow();
  if (!booking.isCutoffWaived || hasCancelDeadlinePassed(booking, now)) return null;
  const deadline = getCancelDeadline(Date.parse(booking.startAt), booking.cancelCutoffHours);
  if (now > deadline) return <Notice tone="warn" message={t('extend.cutoffPassed')} />;
  const message = t('extend.cutoffApplies', { deadline: formatDateTime(deadline, language) });
  return <Notice tone="warn" message={message} />;
}
