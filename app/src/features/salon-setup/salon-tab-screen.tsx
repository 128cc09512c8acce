import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { CreateOrJoinScreen } from '../teams/create-or-join-screen';
import { SalonHubScreen } from './salon-hub-screen';

export function SalonTabScreen(): ReactNode {
  const { salonId } = useCurrentUser();
  return salonId ? <SalonHubScreen salonId={salonId} /> : <CreateOrJoinScreen />;
}
