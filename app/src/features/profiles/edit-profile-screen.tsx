import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { FormSkeleton } from '../../ui/feedback/skeleton';
import { showToast } from '../../ui/feedback/toast';
import { QueryScreen } from '../../ui/layout/query-screen';
import { goBack } from '../../ui/layout/screen-header';
import { ProfileEditor } from './profile-editor';
import { useProfile } from './queries';
import { useProfilesTranslation } from './translations';

export function EditProfileScreen(): ReactNode {
  const t = useProfilesTranslation();
  const tCommon = useCommonTranslation();
  return (
    <QueryScreen title={t('editor.editTitle')} query={useProfile()} skeleton={<FormSkeleton />}>
      {(profile) => (
        <ProfileEditor
          profile={profile}
          title={t(profile ? 'editor.editTitle' : 'editor.createTitle')}
          subtitle={
            profile
              ? t('editor.editSubtitle', { version: profile.resumeVersion })
              : t('editor.createSubtitle')
          }
          onSaved={() => {
            showToast(tCommon('saved'));
            goBack();
          }}
        />
      )}
    </QueryScreen>
  );
}
