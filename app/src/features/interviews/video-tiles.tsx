import MicOff from 'lucide-react-native/icons/mic-off';
import User from 'lucide-react-native/icons/user';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../core/runtime';
import type { VideoRoomState, VideoViewProps } from '../../core/video/video-room';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout/flex';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE, useColors, useIsWideLayout } from '../../ui/theme';
import { useRoomTranslation } from './room-translations';

const LOCAL_TILE_HEIGHT = 144;

interface VideoTilesProps {
  state: VideoRoomState;
  peerName: string;
  /** Set while the tiles share a narrow screen with the résumé. */
  isCompact: boolean;
}

/** The remote tile, with the call's status and the local tile on top of it. */
export function VideoTiles({ state, peerName, isCompact }: VideoTilesProps): ReactNode {
  const t = useRoomTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isWide = useIsWideLayout();
  const { status, local, remote } = state;
  const isInCall = status === 'connected' || status === 'reconnecting';
  const hasRemoteVideo = isInCall && remote.stream !== null && remote.isCameraOn;

  function describeMissingVideo(): string {
    if (status === 'waiting') return t('status.waiting', { name: peerName });
    if (!isInCall) return t('status.connecting');
    return remote.isCameraOn ? peerName : t('status.peerCameraOff');
  }

  return (
    <View style={styles.remoteTile}>
      {/* It stays mounted while the camera is off, because in a browser it also plays the sound. */}
      {remote.stream && (
        <LabelledVideo
          label={t('remoteVideo')}
          stream={remote.stream}
          isLocal={false}
          fit={isWide || isCompact ? 'contain' : 'cover'}
        />
      )}
      {!hasRemoteVideo && (
        <Column
          gap="lg"
          style={[StyleSheet.absoluteFill, styles.cover, !isCompact && styles.aboveLocalTile]}
        >
          {!isCompact && (
            <View style={styles.avatar}>
              <Icon icon={User} color="primary" size={48} />
            </View>
          )}
          <Text role="status" aria-live="polite" align="center">
            {describeMissingVideo()}
          </Text>
        </Column>
      )}
      <Column align="flex-start" gap="sm" padding="md">
        {status === 'reconnecting' && (
          <Row role="status" aria-live="polite" gap="sm" style={[styles.badge, styles.warning]}>
            <ActivityIndicator aria-hidden color={colors.warn} />
            <Text variant="support" color="warn" bold>
              {t('status.reconnecting')}
            </Text>
          </Row>
        )}
        {isInCall && remote.isMuted && (
          <Row role="status" gap="sm" style={styles.badge}>
            <Icon icon={MicOff} size={16} />
            <Text variant="support">{t('status.peerMuted')}</Text>
          </Row>
        )}
      </Column>
      <View style={[styles.localTile, isWide && styles.wideTile, isCompact && styles.compactTile]}>
        {local.stream && local.isCameraOn ? (
          <LabelledVideo label={t('localVideo')} stream={local.stream} isLocal fit="cover" />
        ) : (
          <Icon icon={VideoOff} color="muted" size={24} />
        )}
      </View>
    </View>
  );
}

function LabelledVideo({ label, ...props }: VideoViewProps & { label: string }): ReactNode {
  const { VideoView } = useRuntime().services.video;
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <VideoView {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  remoteTile: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.sheet,
    flex: 1,
    marginHorizontal: SPACE.sm,
    overflow: 'hidden',
  },
  cover: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    justifyContent: 'center',
    padding: SPACE.xl,
  },
  aboveLocalTile: { paddingBottom: LOCAL_TILE_HEIGHT },
  avatar: { backgroundColor: colors.primarySoft, borderRadius: RADIUS.pill, padding: SPACE.xl },
  badge: {
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  warning: { backgroundColor: colors.warnSoft },
  localTile: {
    alignItems: 'center',
    backgroundColor: colors.sunken,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    bottom: SPACE.md,
    height: LOCAL_TILE_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    position: 'absolute',
    right: SPACE.md,
    width: 104,
  },
  wideTile: { height: 135, width: 240 },
  compactTile: { height: 80, width: 60 },
}));
