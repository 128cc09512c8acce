import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ThreadScreen } from '../../../features/chat/thread-screen';

export default function ThreadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen threadId={id} />;
}
