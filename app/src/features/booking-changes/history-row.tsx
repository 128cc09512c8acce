import type { BookingEvent } from '@stylist/domain/bookings/change-schema';
import type { Booking } from '@stylist/domain/bookings/schema';
import { formatDateTime, formatDateTimeRange, formatYen } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { QueryView } from '../../ui/feedback/query-view';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { useBookingHistory } from './queries';
import { useBookingChangesTranslation } from './translations';

export function HistoryRow({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingChangesTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={RotateCcwClock} label={t('history.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('history.title')} onClose={() => setIsOpen(false)}>
          <EventList booking={booking} />
        </Sheet>
      )}
    </>
  );
}

function EventList({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingChangesTranslation();
  const language = useLanguage();
  const query = useBookingHistory(booking.id);

  function formatAuthor({ side, staffName }: BookingEvent): string {
    if (side === 'hairdresser') return booking.hairdresserName;
    return staffName ? t('history.namedStaff', { name: staffName }) : t('history.salon');
  }

  function renderEvent(event: BookingEvent): ReactNode {
    return (
      <Column key={event.version} padding="md">
        <Text variant="caption" color="muted">
          {formatDateTime(Date.parse(event.createdAt), language)}
        </Text>
        <Text bold>{t(`history.${event.kind}`, { author: formatAuthor(event) })}</Text>
        <Text variant="support">
          {t('history.state', {
            range: formatDateTimeRange(parseRange(event), language),
            seat: event.seatLabel,
            total: formatYen(event.priceYen),
          })}
        </Text>
      </Column>
    );
  }

  return (
    <QueryView query={query} skeleton={<CardSkeleton cardCount={1} />}>
      {({ items }) => <CardList>{items.map(renderEvent)}</CardList>}
    </QueryView>
  );
}
