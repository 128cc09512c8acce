import type { Booking } from '@stylist/domain/bookings/schema';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { Column } from '../../ui/layout/flex';
import { useBookingsTranslation } from './translations';

/** Renders nothing for a booking that is on no invoice. */
export function InvoicedNotice({ booking: { invoiceId } }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const { role } = useCurrentUser();
  if (invoiceId === null) return null;
  return (
    <Column gap="sm">
      <Notice tone="neutral" icon={Lock} message={t(`invoiced.${role}`)} />
      <Button label={t('invoiced.open')} onPress={() => router.push(`/invoices/${invoiceId}`)} />
    </Column>
  );
}
