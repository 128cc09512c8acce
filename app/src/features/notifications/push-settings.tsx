import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../core/query/use-is-online';
import { useRuntime } from '../../core/runtime';
import { useCurrentUser } from '../../core/session/user-scope';
import { SwitchRow } from '../../ui/controls/switch-row';
import { ErrorNotice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { Section } from '../../ui/layout/section';
import { useUpdateSettings } from '../settings/queries';
import { PushPermissionNotice } from './push-permission-notice';
import { useNotificationsTranslation } from './translations';

/** The switch belongs to the account, so in a browser it controls the user's phones. */
export function PushSettings(): ReactNode {
  const t = useNotificationsTranslation();
  const { push } = useRuntime().services;
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const update = useUpdateSettings();
  const pendingValue = update.isPending ? update.variables.pushEnabled : undefined;
  return (
    <Section title={t('settings.title')}>
      <CardList>
        <SwitchRow
          icon={Bell}
          label={t('settings.push')}
          description={t(push ? 'settings.phoneHint' : 'settings.browserHint')}
          value={pendingValue ?? user.pushEnabled}
          disabled={!isOnline || update.isPending}
          onChange={(pushEnabled) => update.mutate({ pushEnabled })}
        />
      </CardList>
      <ErrorNotice error={update.error} />
      <PushPermissionNotice />
    </Section>
  );
}
