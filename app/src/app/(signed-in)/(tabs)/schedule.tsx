import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScheduleScreen } from '../../../features/schedule/schedule-screen';

export default function ScheduleRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ScheduleScreen requestedDate={date} />;
}
