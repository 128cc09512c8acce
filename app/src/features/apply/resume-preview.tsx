import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Section } from '../../ui/layout/section';
import type { CachedProfile } from '../profiles/queries';
import { ResumeView } from '../profiles/resume-view';
import { useApplyTranslation } from './translations';

interface ResumePreviewProps {
  profile: CachedProfile | null;
  onEdit: () => void;
}

/** The résumé that an application would carry, or a prompt to write one. */
export function ResumePreview({ profile, onEdit }: ResumePreviewProps): ReactNode {
  const t = useApplyTranslation();
  const tCommon = useCommonTranslation();
  if (!profile) {
    return (
      <EmptyState
        icon={FileText}
        title={t('resumeRequired.title')}
        body={t('resumeRequired.body')}
        action={{ variant: 'filled', label: t('resumeRequired.action'), onPress: onEdit }}
      />
    );
  }
  return (
    <Section
      title={t('resume.title')}
      description={t('resume.description')}
      action={<Button variant="text" label={tCommon('edit')} onPress={onEdit} />}
    >
      <ResumeView resume={profile} version={profile.resumeVersion} />
    </Section>
  );
}
