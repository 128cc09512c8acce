import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { getHomePath } from '../../features/navigation/home-path';

export default function HomeRoute(): ReactNode {
  return <Redirect href={getHomePath(useCurrentUser())} />;
}
