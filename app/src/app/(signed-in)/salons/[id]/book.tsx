import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PickerScreen } from '../../../../features/picker/picker-screen';
import { parseSearchedTime } from '../../../../features/picker/searched-time';

export default function PickerRoute(): ReactNode {
  const { id, ...params } = useLocalSearchParams<{
    id: string;
    date?: string;
    start?: string;
    slots?: string;
    seatId?: string;
  }>();
  return <PickerScreen salonId={id} searchedTime={parseSearchedTime(params)} />;
}
