import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import { useRuntime } from '../../core/runtime';
import { SalonIllustration } from '../../ui/salon-illustration';
import { useColors } from '../../ui/theme';

/** Fills its parent's width. Shows an illustration if `photoUrl` is undefined. */
export function SalonPhoto({
  photoUrl,
  height,
}: {
  photoUrl: string | undefined;
  height: DimensionValue;
}): ReactNode {
  const { apiOrigin } = useRuntime().services;
  const colors = useColors();
  if (photoUrl === undefined) return <SalonIllustration height={height} />;
  return (
    <Image
      source={{ uri: apiOrigin + photoUrl }}
      recyclingKey={photoUrl}
      accessibilityLabel=""
      style={{ backgroundColor: colors.sunken, height }}
    />
  );
}
