import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SentResumeScreen } from '../../../../features/applications/sent-resume-screen';

export default function SentResumeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SentResumeScreen applicationId={id} />;
}
