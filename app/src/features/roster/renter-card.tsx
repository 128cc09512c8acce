import type { Booking } from '@stylist/domain/bookings/schema';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { ChatRow } from '../chat/chat-links';
import { useRosterEntry } from './queries';
import { useRosterTranslation } from './translations';

/** Tells staff who holds `booking`, and how often that renter comes. */
export function RenterCard({ booking }: { booking: Booking }): ReactNode {
  const t = useRosterTranslation();
  const entry = useRosterEntry(booking.hairdresserId);
  const contractState = entry?.contractEndedAt ? 'ended' : 'active';
  return (
    <CardList>
      <Column padding="lg">
        <Text variant="heading">{booking.hairdresserName}</Text>
        <Text variant="support" color="muted">
          {entry
            ? t(`summary.${contractState}`, { count: entry.monthBookingCount })
            : t('hairdresser')}
        </Text>
      </Column>
      <ChatRow parties={booking} />
    </CardList>
  );
}
