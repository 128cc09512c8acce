import { type } from 'arktype';

/** A group of server data that changes together. The app refetches by topic. */
export const Topic = type.enumerated(
  'account',
  'profile',
  'salon',
  'applications',
  'bookings',
  'availability',
  'billing',
  'threads',
  'notifications',
);
export type Topic = typeof Topic.infer;
