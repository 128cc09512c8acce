import { RenderErrorScreen } from '../features/navigation/fallback-screens';
import { RootLayout } from '../features/navigation/root-layout';

export const ErrorBoundary = RenderErrorScreen;

export default RootLayout;
