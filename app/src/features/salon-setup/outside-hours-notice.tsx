import { formatDateTimeRange } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { ListRow } from '../../ui/layout/list-row';
import { useBookingsOutsideHours } from './queries';
import { useSalonSetupTranslation } from './translations';

const COLLAPSED_ROW_COUNT = 3;

/** Lists the upcoming bookings outside the opening hours. Renders nothing if there are none. */
export function OutsideHoursNotice({ salonId }: { salonId: string }): ReactNode {
  const t = useSalonSetupTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const bookings = useBookingsOutsideHours(salonId).data?.items ?? [];
  const count = bookings.length;
  if (count === 0) return null;

  const shownBookings = isExpanded ? bookings : bookings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Column gap="sm">
      <Notice tone="warn" message={t('outsideHours.message', { count })} />
      <CardList>
        {shownBookings.map((booking) => (
          <ListRow
            key={booking.id}
            label={formatDateTimeRange(parseRange(booking), language)}
            description={t('outsideHours.booking', {
              name: booking.hairdresserName,
              seat: booking.seatLabel,
            })}
            onPress={() => router.push(`/bookings/${booking.id}`)}
          />
        ))}
        {shownBookings.length < count && (
          <Button
            variant="text"
            label={t('outsideHours.showAll', { count })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
    </Column>
  );
}
