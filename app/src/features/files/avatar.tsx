import { Image } from 'expo-image';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { useResumePhotoUri } from './queries';

/** A hairdresser's résumé photo, or a neutral figure if there is none. */
export function Avatar({
  photoUrl,
  size = 48,
}: {
  photoUrl: string | null;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Icon icon={User} color="primary" size={size / 2} />
      {photoUrl !== null && <ResumePhoto photoUrl={photoUrl} />}
    </View>
  );
}

function ResumePhoto({ photoUrl }: { photoUrl: string }): ReactNode {
  const { data: uri } = useResumePhotoUri(photoUrl);
  // The device never stores other people's résumés, so the disk cache is bypassed.
  return (
    uri !== undefined && (
      <Image
        source={{ uri }}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
