import Constants from 'expo-constants';

/** Returns the name or address at which this device reaches Metro. */
export function getBundlerHostname(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set: load the app from `npm run dev`');
  return new URL(`http://${hostUri}`).hostname;
}
