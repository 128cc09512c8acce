import type { Interview } from '@stylist/domain/interviews/schema';
import type { ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import type { EndReason, JoinOptions } from '../../core/video/video-room';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { RoomMessageScreen } from './room-message-screen';
import { useRoomTranslation } from './room-translations';

interface CallEndedScreenProps {
  interview: Interview;
  reason: EndReason;
  wasAudioOnly: boolean;
  onRejoin: (options: JoinOptions) => void;
}

export function CallEndedScreen({
  interview,
  reason,
  wasAudioOnly,
  onRejoin,
}: CallEndedScreenProps): ReactNode {
  const t = useRoomTranslation();
  const { openPermissionSettings } = useRuntime().services.video;
  const isDenied = reason === 'permission_denied';
  const canOpenSettings = isDenied && openPermissionSettings !== null;
  const canTryAudioOnly = (isDenied || reason === 'device_unavailable') && !wasAudioOnly;

  const actions = (
    <>
      {canOpenSettings && (
        <Button
          variant="filled"
          label={t('openSettings')}
          onPress={() => void openPermissionSettings()}
        />
      )}
      <Button
        variant={canOpenSettings ? 'tonal' : 'filled'}
        label={t(reason === 'replaced' ? 'joinHere' : 'rejoin')}
        requiresConnection
        onPress={() => onRejoin({ isAudioOnly: false })}
      />
      {canTryAudioOnly && (
        <Button
          variant="text"
          label={t('joinAudioOnly')}
          onPress={() => onRejoin({ isAudioOnly: true })}
        />
      )}
    </>
  );
  return (
    <RoomMessageScreen
      interview={interview}
      kind={reason}
      footer={reason !== 'room_closed' && actions}
    >
      {isDenied && <Notice message={t(canOpenSettings ? 'allowOnPhone' : 'allowInBrowser')} />}
    </RoomMessageScreen>
  );
}
