import type { Application } from '@stylist/domain/applications/schema';
import { canTransition } from '@stylist/domain/applications/status';
import { canScheduleInterview } from '@stylist/domain/interviews/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ButtonRow } from '../../ui/controls/button-row';
import { CardList } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { SPACE } from '../../ui/theme';
import { ChatRow } from '../chat/chat-links';
import { ContractPdfRow, ContractRow } from '../contracts/contract-rows';
import { VoidContractRow } from '../contracts/void-contract-row';
import { InterviewCard } from '../interviews/interview-card';
import { ScheduleInterviewButton } from '../interviews/schedule-interview-button';
import { ApplicationStatusBadge } from './application-status-badge';
import { DeclineRow } from './decline-row';
import { useApplication } from './queries';
import { ResumeSnapshot } from './resume-snapshot';
import { Timeline } from './timeline';
import { useApplicationsTranslation } from './translations';

/** An application as the staff of the salon that received it see it. */
export function ApplicantScreen({ applicationId }: { applicationId: string }): ReactNode {
  const t = useApplicationsTranslation();
  const query = useApplication(applicationId);
  return (
    <QueryScreen title={t('applicants.title')} query={query}>
      {(application) => (
        <Screen
          title={application.resumeSnapshot?.name ?? t('applicants.deletedName')}
          actions={
            <Row style={{ paddingHorizontal: SPACE.md }}>
              <ApplicationStatusBadge application={application} />
            </Row>
          }
          onRefresh={query.refetch}
          footer={
            canTransition(application.status, 'offered') && (
              <ButtonRow>
                {canScheduleInterview(application.status, application.interview) && (
                  <ScheduleInterviewButton applicationId={applicationId} />
                )}
                <Button
                  variant="filled"
                  label={t('offer.title')}
                  onPress={() => router.push(`/applications/${applicationId}/offer`)}
                />
              </ButtonRow>
            )
          }
        >
          <ApplicantDetails application={application} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function ApplicantDetails({ application }: { application: Application }): ReactNode {
  const { contract, interview } = application;
  return (
    <>
      {interview?.status === 'scheduled' && <InterviewCard interview={interview} />}
      <CardList>
        <ChatRow parties={application} />
        {contract && <ContractRow contract={contract} />}
        {contract && contract.signedAt !== null && <ContractPdfRow contractId={contract.id} />}
      </CardList>
      <ResumeSnapshot application={application} />
      <Timeline application={application} />
      {application.stage !== 'closed' && (
        <CardList>
          {contract && contract.status !== 'void' && (
            <VoidContractRow contractId={contract.id} status={contract.status} />
          )}
          <DeclineRow application={application} />
        </CardList>
      )}
    </>
  );
}
