import { type } from 'arktype';

/** The prefix of a kind names the entity that the notification's `subjectId` refers to. */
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
);
export type NotificationKind = typeof NotificationKind.infer;
