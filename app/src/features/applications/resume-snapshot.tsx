import type { Application } from '@stylist/domain/applications/schema';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/feedback/notice';
import { ResumeView } from '../profiles/resume-view';
import { useApplicationsTranslation } from './translations';

export function ResumeSnapshot({ application }: { application: Application }): ReactNode {
  const t = useApplicationsTranslation();
  return application.resumeSnapshot ? (
    <ResumeView resume={application.resumeSnapshot} version={application.resumeVersion} />
  ) : (
    <Notice tone="neutral" message={t('applicants.deletedNote')} />
  );
}
