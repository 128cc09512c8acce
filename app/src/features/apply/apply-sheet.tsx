import { formatArea } from '@stylist/domain/salons/address';
import type { SalonSummary } from '@stylist/domain/salons/schema';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { QueryView } from '../../ui/feedback/query-view';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { Sheet } from '../../ui/sheets/sheet';
import { useProfile } from '../profiles/queries';
import { ApplyResults } from './apply-results';
import { useApplyToSalons } from './queries';
import { ResumePreview } from './resume-preview';
import { useApplyTranslation } from './translations';

interface ApplySheetProps {
  salons: SalonSummary[];
  /** Called when the request succeeds. The sheet stays open to show the outcomes. */
  onSent?: () => void;
  onClose: () => void;
}

/** Previews the current résumé, sends it to `salons`, and shows the outcome for each. */
export function ApplySheet({ salons, onSent, onClose }: ApplySheetProps): ReactNode {
  const t = useApplyTranslation();
  const language = useLanguage();
  const profileQuery = useProfile();
  const apply = useApplyToSalons();
  const salonIds = salons.map(({ id }) => id);

  function openResumeEditor(): void {
    // The sheet is modal, so it would cover the editor.
    onClose();
    router.push('/profile/edit');
  }

  if (apply.data) {
    return (
      <Sheet
        title={t('results.title')}
        onClose={onClose}
        footer={<Button variant="filled" label={t('results.done')} onPress={onClose} />}
      >
        <ApplyResults results={apply.data.items} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        profileQuery.data && (
          <>
            <ErrorNotice error={apply.error} />
            <Button
              variant="filled"
              label={t('send', { count: salons.length })}
              isLoading={apply.isPending}
              requiresConnection
              onPress={() => apply.mutate({ salonIds }, { onSuccess: onSent })}
            />
          </>
        )
      }
    >
      <Section title={t('recipients')}>
        <CardList>
          {salons.map((salon) => (
            <ListRow
              key={salon.id}
              icon={Store}
              label={salon.name}
              description={formatArea(salon, language)}
            />
          ))}
        </CardList>
      </Section>
      <QueryView query={profileQuery}>
        {(profile) => <ResumePreview profile={profile} onEdit={openResumeEditor} />}
      </QueryView>
    </Sheet>
  );
}
