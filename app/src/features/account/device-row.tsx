import type { SessionInfo } from '@stylist/domain/auth/recovery-schema';
import { formatDateTime, formatFullDate } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { IconButton } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/layout/list-row';
import { EndSessionsSheet } from './end-sessions-sheet';
import { parseUserAgent, type Device } from './parse-user-agent';
import { useAccountTranslation } from './translations';

function useDeviceName({ platform, browser, isPhoneApp }: Device): string {
  const t = useAccountTranslation();
  if (platform && isPhoneApp) return t('devices.names.phoneApp', { platform });
  if (platform && browser) return t('devices.names.browser', { platform, browser });
  return platform ?? browser ?? t('devices.names.unknown');
}

export function DeviceRow({ session }: { session: SessionInfo }): ReactNode {
  const t = useAccountTranslation();
  const language = useLanguage();
  const [isEnding, setIsEnding] = useState(false);
  const device = parseUserAgent(session.userAgent);
  const name = useDeviceName(device);
  const icon = device.isHandheld ? Smartphone : Monitor;
  const signInText = t('devices.signedIn', {
    date: formatFullDate(getJstDate(Date.parse(session.createdAt)), language),
  });
  if (session.isCurrent) return <ListRow icon={icon} label={name} description={signInText} />;

  const lastUseText = t('devices.lastUsed', {
    time: formatDateTime(Date.parse(session.refreshedAt), language),
  });
  return (
    <>
      <ListRow
        icon={icon}
        label={name}
        description={`${lastUseText}\n${signInText}`}
        accessory={
          <IconButton
            icon={LogOut}
            tone="danger"
            label={t('devices.endOne', { name })}
            onPress={() => setIsEnding(true)}
          />
        }
      />
      {isEnding && (
        <EndSessionsSheet
          title={t('devices.endOne', { name })}
          sessionId={session.id}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}
