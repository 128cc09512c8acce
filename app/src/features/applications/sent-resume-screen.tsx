import type { ReactNode } from 'react';
import { Notice } from '../../ui/feedback/notice';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { useApplication } from './queries';
import { ResumeSnapshot } from './resume-snapshot';
import { useApplicationsTranslation } from './translations';

export function SentResumeScreen({ applicationId }: { applicationId: string }): ReactNode {
  const t = useApplicationsTranslation();
  return (
    <QueryScreen title={t('detail.sentResume')} query={useApplication(applicationId)}>
      {(application) => (
        <Screen title={t('detail.sentResume')} subtitle={application.salon.name}>
          <Notice message={t('detail.snapshotNote')} />
          <ResumeSnapshot application={application} />
        </Screen>
      )}
    </QueryScreen>
  );
}
