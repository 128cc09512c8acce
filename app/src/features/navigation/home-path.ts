import type { User } from '@stylist/domain/auth/schema';

/** A user who has not finished setting up starts on the tab where that is done. */
export function getHomePath(user: User): string {
  if (user.role === 'hairdresser') return user.hasProfile ? '/search' : '/profile';
  return user.salonId ? '/schedule' : '/salon';
}
