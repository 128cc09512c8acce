import { toPairId } from '../parties';
import { formatDateTimeRange } from '../text/format';
import type { Language } from '../text/language';
import { getJstDate, getJstTimeOfDay } from '../time/jst';
import { parseRange } from '../time/ranges';
import { countSlots } from '../time/slots';
import { NOTIFICATION_TYPES } from './notification-types';
import type { Notification } from './schema';

/** What both the in-app list and a push notification show. `path` is the app route to open. */
export interface NotificationDescription {
  title: string;
  /** The time or message that the notification is about; empty if it has neither. */
  detail: string;
  /** The counterpart's name followed by `detail`. */
  body: string;
  path: string;
}

function getPickerPath({ salonId, subjectId, startAt, endAt }: Notification): string {
  const path = `/salons/${salonId}/book?seatId=${subjectId}`;
  if (!startAt || !endAt) return path;
  const range = parseRange({ startAt, endAt });
  return `${path}&date=${getJstDate(range.start)}&start=${getJstTimeOfDay(range.start)}&slots=${countSlots(range)}`;
}

function getPath(notification: Notification): string {
  const { kind, subjectId } = notification;
  switch (NOTIFICATION_TYPES[kind].subject) {
    case 'application':
      return `/applications/${subjectId}`;
    case 'interview':
      return `/interviews/${subjectId}`;
    case 'contract':
      return `/contracts/${subjectId}`;
    case 'booking':
      return `/bookings/${subjectId}`;
    case 'seat':
      return getPickerPath(notification);
    case 'invoice':
      return `/invoices/${subjectId}`;
    case 'message':
      return `/threads/${toPairId(notification)}`;
  }
}

export function describeNotification(
  notification: Notification,
  language: Language,
): NotificationDescription {
  const { kind, counterpartName, startAt, endAt, messagePreview } = notification;
  const timeText =
    startAt && endAt && formatDateTimeRange(parseRange({ startAt, endAt }), language);
  const separator = language === 'ja' ? '・' : ' · ';
  const detail = [timeText, messagePreview].filter(Boolean).join(separator);
  return {
    title: NOTIFICATION_TYPES[kind][language],
    detail,
    body: [counterpartName, detail].filter(Boolean).join(separator),
    path: getPath(notification),
  };
}
