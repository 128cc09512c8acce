import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeModules = require.context('./app');

// Separate from `startApp`, because Fast Refresh re-runs this module whenever a route changes.
export function Routes(): ReactNode {
  return <ExpoRoot context={routeModules} />;
}
