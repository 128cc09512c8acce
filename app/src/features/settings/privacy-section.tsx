import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { ExportDataRow } from '../account/export-data-row';
import { LegalDocumentList } from '../auth/legal-links';
import { useModerationTranslation } from '../moderation/translations';
import { SupportButton } from '../support/support-button';
import { useSettingsTranslation } from './translations';

export function PrivacySection(): ReactNode {
  const t = useSettingsTranslation();
  const tModeration = useModerationTranslation();
  const { role, salonId } = useCurrentUser();
  const hasContacts = role === 'hairdresser' || salonId !== null;
  return (
    <Section title={t('privacy')}>
      <CardList>
        {hasContacts && (
          <ListRow
            icon={Ban}
            label={tModeration(`list.title.${role}`)}
            onPress={() => router.push('/settings/blocked')}
          />
        )}
        <ExportDataRow />
      </CardList>
      <LegalDocumentList />
      <SupportButton />
    </Section>
  );
}
