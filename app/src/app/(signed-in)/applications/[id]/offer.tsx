import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OfferScreen } from '../../../../features/applications/offer-screen';

export default function OfferRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferScreen applicationId={id} />;
}
