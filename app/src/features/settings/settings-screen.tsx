import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { chooseLanguage, useLanguage } from '../../core/i18n/language';
import { useRuntime } from '../../core/runtime';
import { useCurrentUser } from '../../core/session/user-scope';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { PushSettings } from '../notifications/push-settings';
import { useSettingsTranslation } from './translations';

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen(): ReactNode {
  const t = useSettingsTranslation();
  const language = useLanguage();
  const user = useCurrentUser();
  const { api, services, session } = useRuntime();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={t('title')}>
      <PushSettings />
      <Section title={t('language')}>
        <SegmentedControl
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(choice) => chooseLanguage(services.storage, choice)}
        />
      </Section>
      <Section title={t('account')} description={user.email}>
        <CardList>
          <ListRow
            icon={LogOut}
            label={t('signOut.action')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </CardList>
      </Section>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.confirm')}
          onConfirm={() => api.POST('/auth/sign-out').then(session.end)}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
