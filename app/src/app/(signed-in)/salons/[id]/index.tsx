import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { SearchedTimeParams } from '../../../../features/salons/salon-paths';
import { SalonScreen } from '../../../../features/salons/salon-screen';

export default function SalonRoute(): ReactNode {
  const { id, date, start, slots } = useLocalSearchParams<{ id: string } & SearchedTimeParams>();
  return <SalonScreen salonId={id} searchedTime={{ date, start, slots }} />;
}
