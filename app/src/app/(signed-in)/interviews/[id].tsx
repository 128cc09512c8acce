import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomScreen } from '../../../features/interviews/room-screen';

export default function InterviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomScreen key={id} interviewId={id} />;
}
