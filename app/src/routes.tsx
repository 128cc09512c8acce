import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';

const routeModules = require.context('./app');

// Separate from `startApp`, because Fast Refresh re-runs this module whenever a route changes.
// Memoized, because rendering `ExpoRoot` again resets the state of the open screens.
export const Routes = memo(function Routes(): ReactNode {
  return <ExpoRoot context={routeModules} />;
});
