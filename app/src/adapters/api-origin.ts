export function getApiOrigin(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set for this build');
  return new URL(apiUrl).origin;
}
