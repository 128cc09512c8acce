import type { Salon } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../ui/layout/query-screen';
import { useSalon } from '../salons/queries';
import { SalonRequired } from './salon-required';

interface OwnSalonProps {
  title: string;
  skeleton: ReactNode;
  /** Renders the whole `Screen`. */
  children: (salon: Salon) => ReactNode;
}

/** A `QueryScreen` for the salon of the signed-in staff member. */
export function OwnSalon(props: OwnSalonProps): ReactNode {
  return (
    <SalonRequired title={props.title}>
      {(salonId) => <SalonQueryScreen {...props} salonId={salonId} />}
    </SalonRequired>
  );
}

function SalonQueryScreen({ salonId, ...props }: OwnSalonProps & { salonId: string }): ReactNode {
  return <QueryScreen {...props} query={useSalon(salonId)} />;
}
