import type { Application } from '@stylist/domain/applications/schema';
import type { Interview } from '@stylist/domain/interviews/schema';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { useStore } from '../../core/store';
import type { VideoRoom } from '../../core/video/video-room';
import { Row } from '../../ui/layout/flex';
import { goBack } from '../../ui/layout/screen-header';
import { ScrollArea } from '../../ui/layout/scroll-area';
import { useDocumentTitle } from '../../ui/layout/use-document-title';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACE, useIsWideLayout } from '../../ui/theme';
import { ResumeSnapshot } from '../applications/resume-snapshot';
import { CallButton } from './call-button';
import { formatInterviewTime } from './format-interview';
import { useRoomTranslation } from './room-translations';
import { VideoTiles } from './video-tiles';

const RESUME_PANEL_WIDTH = 400;

interface CallScreenProps {
  interview: Interview;
  application: Application;
  room: VideoRoom;
  isAudioOnly: boolean;
}

export function CallScreen({
  interview,
  application,
  room,
  isAudioOnly,
}: CallScreenProps): ReactNode {
  // A browser may refuse the wake lock, after which releasing it would reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const t = useRoomTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const isStaff = useCurrentUser().role === 'salon_staff';
  const state = useStore(room.state);
  const [isResumeOpen, setIsResumeOpen] = useState(isStaff && isWide);
  const { isMuted, isCameraOn } = state.local;
  const peerName = isStaff
    ? (application.resumeSnapshot?.name ?? t('applicant'))
    : application.salon.name;
  useDocumentTitle(peerName);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {peerName}
        </Text>
        <Text variant="support" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {formatInterviewTime(interview, language)}
        </Text>
      </View>
      <View style={[styles.body, isWide && styles.wideBody]}>
        <VideoTiles state={state} peerName={peerName} isCompact={isResumeOpen && !isWide} />
        {isResumeOpen && (
          <View style={isWide ? styles.sidePanel : styles.bottomPanel}>
            <ScrollArea tabIndex={0}>
              <ResumeSnapshot application={application} />
            </ScrollArea>
          </View>
        )}
      </View>
      <Row align="flex-start" justify="center" padding="md">
        <CallButton
          icon={isMuted ? MicOff : Mic}
          label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
          variant={isMuted ? 'active' : 'normal'}
          onPress={() => room.setMuted(!isMuted)}
        />
        {!isAudioOnly && (
          <CallButton
            icon={isCameraOn ? Video : VideoOff}
            label={t(isCameraOn ? 'controls.stopVideo' : 'controls.startVideo')}
            variant={isCameraOn ? 'normal' : 'active'}
            onPress={() => room.setCameraOn(!isCameraOn)}
          />
        )}
        {isStaff && (
          <CallButton
            icon={FileText}
            label={t('controls.resume')}
            variant={isResumeOpen ? 'active' : 'normal'}
            isExpanded={isResumeOpen}
            onPress={() => setIsResumeOpen(!isResumeOpen)}
          />
        )}
        <CallButton icon={PhoneOff} label={t('controls.leave')} variant="danger" onPress={goBack} />
      </Row>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.canvas, flex: 1 },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  body: { flex: 1, rowGap: SPACE.sm },
  wideBody: { flexDirection: 'row' },
  sidePanel: { width: RESUME_PANEL_WIDTH },
  bottomPanel: { flex: 1.4 },
}));
