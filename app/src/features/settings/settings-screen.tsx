import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { useDeletionTranslation } from '../account/deletion-translations';
import { CalendarFeedRow } from '../calendar-feed/calendar-feed-row';
import { PushSettings } from '../notifications/push-settings';
import { AccountSection } from './account-section';
import { LanguageSection } from './language-controls';
import { PrivacySection } from './privacy-section';
import { SignOutRow } from './sign-out-row';
import { useSettingsTranslation } from './translations';

export function SettingsScreen(): ReactNode {
  const t = useSettingsTranslation();
  const { role } = useCurrentUser();
  const tDeletion = useDeletionTranslation();
  return (
    <Screen title={t('title')}>
      <AccountSection />
      <PushSettings />
      {role === 'hairdresser' && (
        <CardList>
          <CalendarFeedRow />
        </CardList>
      )}
      <LanguageSection />
      <PrivacySection />
      <CardList>
        <SignOutRow />
        <ListRow
          icon={Trash}
          label={tDeletion('title')}
          destructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </CardList>
    </Screen>
  );
}
