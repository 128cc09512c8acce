import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { showToast } from '../../ui/feedback/toast';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { ConfirmEmailPrompt } from '../account/confirm-email-prompt';
import { SettingsButton } from '../settings/settings-button';
import { ContractDetailsView } from './contract-details-view';
import { ProfileEditor } from './profile-editor';
import { useProfile } from './queries';
import { ResumeSkeleton, ResumeView } from './resume-view';
import { useProfilesTranslation } from './translations';

/** The Profile tab. It is the editor until a résumé exists, so that the other tabs stay reachable. */
export function ProfileScreen(): ReactNode {
  const t = useProfilesTranslation();
  const query = useProfile();
  const headerProps = { title: t('title'), isRoot: true, actions: <SettingsButton /> };

  function continueToSearch(): void {
    showToast(t('editor.created'));
    router.navigate('/search');
  }

  return (
    <QueryScreen {...headerProps} query={query} skeleton={<ResumeSkeleton />}>
      {(profile) =>
        profile ? (
          <Screen {...headerProps} onRefresh={query.refetch}>
            <ConfirmEmailPrompt />
            <ResumeView resume={profile} version={profile.resumeVersion} />
            <Button
              icon={Pencil}
              label={t('editor.editTitle')}
              onPress={() => router.push('/profile/edit')}
            />
            {profile.contractDetails !== undefined && (
              <Section title={t('details.title')} description={t('details.description')}>
                {profile.contractDetails ? (
                  <ContractDetailsView details={profile.contractDetails} />
                ) : (
                  <Notice message={t('details.empty')} />
                )}
              </Section>
            )}
          </Screen>
        ) : (
          <ProfileEditor
            {...headerProps}
            title={t('editor.createTitle')}
            subtitle={t('editor.createSubtitle')}
            profile={null}
            onSaved={continueToSearch}
          />
        )
      }
    </QueryScreen>
  );
}
