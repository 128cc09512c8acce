import type { Booking } from '@stylist/domain/bookings/schema';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '../../ui/feedback/badge';
import { Row } from '../../ui/layout/flex';
import { SPACE } from '../../ui/theme';
import { useBookingsTranslation } from './translations';

/** Marks a booking that staff entered or changed, or that repeats. Otherwise renders nothing. */
export function BookingMarks({ booking }: { booking: Booking }): ReactNode {
  const t = useBookingsTranslation();
  const isSetBySalon = booking.isCutoffWaived || booking.staffAddedSlots > 0;
  const isWeekly = booking.seriesId !== null;
  if (!isSetBySalon && !isWeekly) return null;

  const salonMark = booking.staffAddedSlots === booking.slots ? 'enteredBySalon' : 'changedBySalon';
  return (
    <Row gap="xs" wrap style={styles.marks}>
      {isSetBySalon && <StatusBadge tone="warn" label={t(`marks.${salonMark}`)} />}
      {isWeekly && <StatusBadge tone="primary" label={t('marks.weekly')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { paddingTop: SPACE.xs } });
