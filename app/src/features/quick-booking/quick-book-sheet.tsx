import type { Booking } from '@stylist/domain/bookings/schema';
import type { SalonSummary } from '@stylist/domain/salons/schema';
import type { BookableTime } from '@stylist/domain/search/schema';
import { formatDateTimeRange } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { ConfirmButton } from '../picker/confirm-button';
import { useCreateBooking } from '../picker/queries';
import { applyCurrentTerms, type Quote } from '../picker/quote';
import { toSearchedTime } from '../picker/searched-time';
import { usePickerTranslation } from '../picker/translations';
import { getPickerPath } from '../salons/salon-paths';
import { useQuickBookingTranslation } from './translations';

export interface SalonTime {
  salon: SalonSummary;
  time: BookableTime;
}

/** Render it outside the list: the refetch after a booking can remove the card that opened it. */
export function QuickBookSheet({
  salon,
  time,
  onClose,
}: SalonTime & { onClose: () => void }): ReactNode {
  const t = useQuickBookingTranslation();
  const tPicker = usePickerTranslation();
  const language = useLanguage();
  const creation = useCreateBooking();
  const [quote, setQuote] = useState<Quote>({
    seatId: time.seatId,
    startAt: time.startAt,
    slots: time.slots,
    expectedPriceYen: time.priceYen,
    expectedCancelDeadlineAt: time.cancelDeadlineAt,
  });

  function openPath(path: string): void {
    onClose();
    router.push(path);
  }

  function showBooking({ id }: Booking): void {
    showToast(tPicker('booked'));
    openPath(`/bookings/${id}`);
  }

  function showCurrentTerms(error: unknown): void {
    setQuote(applyCurrentTerms(quote, error));
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <ConfirmButton
            quote={quote}
            isLoading={creation.isPending}
            onConfirm={(input) =>
              creation.mutate(input, { onSuccess: showBooking, onError: showCurrentTerms })
            }
          />
          <Button
            variant="text"
            label={t('openPicker')}
            onPress={() => openPath(getPickerPath(salon.id, toSearchedTime(time)))}
          />
        </>
      }
    >
      <CardList>
        <ListRow icon={Clock} label={formatDateTimeRange(parseRange(time), language)} />
        <ListRow icon={Store} label={salon.name} />
        <ListRow icon={Armchair} label={time.seatLabel} />
      </CardList>
    </Sheet>
  );
}
