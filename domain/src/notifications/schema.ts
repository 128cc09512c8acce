import { type } from 'arktype';

export const NotificationKind = type.enumerated(
  'application_received',
  'application_declined',
  'application_withdrawn',
  'contract_offered',
  'contract_signed',
  'contract_voided',
  'booking_created',
  'booking_cancelled_by_hairdresser',
  'booking_cancelled_by_salon',
  'interview_scheduled',
  'interview_moved',
  'interview_cancelled',
  'interview_room_opened',
  'booking_entered_by_salon',
  'booking_repeated',
  'booking_extended',
  'booking_shortened',
  'booking_moved',
  'booking_deadline_near',
  'seat_freed',
  'invoice_issued',
  'invoice_cancelled',
  'message_received',
);
export type NotificationKind = typeof NotificationKind.infer;

export const Notification = type({
  id: 'string',
  kind: NotificationKind,
  /** The id of the entity that `NOTIFICATION_TYPES` names for `kind`. */
  subjectId: 'string',
  salonId: 'string',
  hairdresserId: 'string',
  /** The salon's name for a hairdresser, and the hairdresser's name, if any, for staff. */
  counterpartName: 'string | null',
  /** The time that the event concerned when it happened, for a booking or an interview. */
  startAt: 'string | null',
  endAt: 'string | null',
  messagePreview: 'string | null',
  createdAt: 'string',
  readAt: 'string | null',
});
export type Notification = typeof Notification.infer;

/** `includeOlder` also marks every earlier notification, but none that has arrived since. */
export const NotificationReadInput = type({ 'includeOlder?': 'boolean' });
export type NotificationReadInput = typeof NotificationReadInput.infer;

export const Badges = type({
  unreadMessageCount: 'number.integer',
  /** Counted up to 100. */
  unreadNotificationCount: 'number.integer',
  /** Applications that await the user: offers for a hairdresser, new applications for staff. */
  pendingApplicationCount: 'number.integer',
});
export type Badges = typeof Badges.infer;

/** Android shows nothing on a channel that the app has not created under this id. */
export const PUSH_CHANNEL_ID = 'default';

export const DeviceInput = type({
  pushToken: /^Expo(nent)?PushToken\[[\w-]{1,100}\]$/,
  platform: "'ios' | 'android'",
});
export type DeviceInput = typeof DeviceInput.infer;

/** The data of a push notification. The app ignores one whose `userId` is not signed in. */
export const PushData = type({ notificationId: 'string', userId: 'string', path: 'string' });
export type PushData = typeof PushData.infer;

export const NotificationQuery = type({
  'cursor?': type.string.matching(/^\d{1,15}$/).describe('a nextCursor'),
});
export type NotificationQuery = typeof NotificationQuery.infer;
