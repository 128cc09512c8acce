import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../../../core/session/user-scope';
import { ApplicantScreen } from '../../../../features/applications/applicant-screen';
import { ApplicationScreen } from '../../../../features/applications/application-screen';

export default function ApplicationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCurrentUser().role === 'hairdresser' ? (
    <ApplicationScreen applicationId={id} />
  ) : (
    <ApplicantScreen applicationId={id} />
  );
}
