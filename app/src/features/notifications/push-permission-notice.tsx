import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { useNotificationsTranslation } from './translations';
import { usePushPermission } from './use-push-permission';

/** Shown while push notifications are switched on but the device does not allow them. */
export function PushPermissionNotice({ isBanner }: { isBanner?: boolean }): ReactNode {
  const t = useNotificationsTranslation();
  const { pushEnabled } = useCurrentUser();
  const { permission, requestPermission } = usePushPermission();
  if (!pushEnabled || permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <Notice
      isBanner={isBanner}
      icon={BellOff}
      tone={isDenied ? 'warn' : 'primary'}
      message={t(`${permission}.message`)}
      action={
        <Button
          variant="text"
          label={t(`${permission}.action`)}
          onPress={isDenied ? () => void Linking.openSettings() : requestPermission}
        />
      }
    />
  );
}
