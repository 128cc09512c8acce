import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { CreateSalonScreen } from './create-salon-screen';
import { SalonHubScreen } from './salon-hub-screen';

export function SalonTabScreen(): ReactNode {
  return useCurrentUser().salonId ? <SalonHubScreen /> : <CreateSalonScreen />;
}
