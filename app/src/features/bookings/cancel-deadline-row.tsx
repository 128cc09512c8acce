import type { Booking } from '@stylist/domain/bookings/schema';
import { formatDateTime } from '@stylist/domain/text/format';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { ListRow } from '../../ui/layout/list-row';
import { useBookingsTranslation } from './translations';

export function CancelDeadlineRow({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  const isStaff = useCurrentUser().role === 'salon_staff';
  return (
    <ListRow
      icon={CalendarClock}
      label={formatDateTime(Date.parse(booking.cancelDeadlineAt), language)}
      description={t(isStaff ? 'detail.hairdresserDeadline' : 'detail.deadline')}
    />
  );
}
