import type { User } from '@stylist/domain/auth/schema';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { showToast } from '../../ui/feedback/toast';
import { useTeamsTranslation } from './translations';

/** Opens the Salon tab when `user` leaves or is removed from a salon, whichever screen is open. */
export function useMembershipEndRedirect(user: User | null): void {
  const t = useTeamsTranslation();
  const salonId = user?.salonId;
  const previousSalonId = useRef(salonId);
  useEffect(() => {
    if (previousSalonId.current && salonId === null) {
      showToast(t('membershipEnded'));
      router.dismissTo('/salon');
    }
    previousSalonId.current = salonId;
  }, [salonId, t]);
}
