import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { ConfirmEmailPrompt } from '../account/confirm-email-prompt';
import { useAccountTranslation } from '../account/translations';
import { DisplayNameRow } from '../teams/display-name';
import { useSettingsTranslation } from './translations';

export function AccountSection(): ReactNode {
  const t = useSettingsTranslation();
  const tAccount = useAccountTranslation();
  const { email, role } = useCurrentUser();
  return (
    <Section title={t('account')}>
      <ConfirmEmailPrompt />
      <CardList>
        {role === 'salon_staff' && <DisplayNameRow />}
        <ListRow
          icon={Mail}
          label={tAccount('changeEmail.title')}
          description={email}
          onPress={() => router.push('/settings/email')}
        />
        <ListRow
          icon={KeyRound}
          label={tAccount('changePassword.title')}
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          icon={MonitorSmartphone}
          label={tAccount('devices.title')}
          onPress={() => router.push('/settings/devices')}
        />
      </CardList>
    </Section>
  );
}
