import type { Application } from '@stylist/domain/applications/schema';
import { canTransition } from '@stylist/domain/applications/status';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { ChatRow } from '../chat/chat-links';
import { BookSeatButton } from '../contracts/book-seat-button';
import { ContractRow } from '../contracts/contract-rows';
import { JoinInterviewButton } from '../interviews/join-interview-button';
import { SalonCard, SalonCardSkeleton } from '../salons/salon-card';
import { ApplicationStatusBadge } from './application-status-badge';
import { ApplyAgainButton } from './apply-again-button';
import { useApplication } from './queries';
import { Timeline } from './timeline';
import { useApplicationsTranslation } from './translations';
import { WithdrawRow } from './withdraw-row';

/** An application as the hairdresser who sent it sees it. */
export function ApplicationScreen({ applicationId }: { applicationId: string }): ReactNode {
  const t = useApplicationsTranslation();
  const query = useApplication(applicationId);

  function renderNextAction({ stage, salon, contract }: Application): ReactNode {
    if (stage === 'closed') return <ApplyAgainButton salon={salon} />;
    if (stage === 'contracted') return <BookSeatButton salonId={salon.id} />;
    if (contract?.status !== 'offered') return null;
    return (
      <Button
        variant="filled"
        label={t('detail.sign')}
        onPress={() => router.push(`/contracts/${contract.id}`)}
      />
    );
  }

  function renderFooter(application: Application): ReactNode {
    const { interview } = application;
    const nextAction = renderNextAction(application);
    if (interview?.status !== 'scheduled') return nextAction;
    return (
      <>
        <JoinInterviewButton interview={interview} variant={nextAction ? 'tonal' : 'filled'} />
        {nextAction}
      </>
    );
  }

  return (
    <QueryScreen
      title={t('detail.title')}
      query={query}
      skeleton={<SalonCardSkeleton cardCount={1} />}
    >
      {(application) => (
        <Screen
          title={t('detail.title')}
          onRefresh={query.refetch}
          footer={renderFooter(application)}
        >
          <SalonCard
            salon={application.salon}
            badge={<ApplicationStatusBadge application={application} />}
          />
          <Timeline application={application} />
          <CardList>
            <ChatRow parties={application} />
            {application.contract && <ContractRow contract={application.contract} />}
            <ListRow
              icon={FileText}
              label={t('detail.sentResume')}
              onPress={() => router.push(`/applications/${applicationId}/resume`)}
            />
            <ListRow
              icon={Store}
              label={t('detail.salon')}
              onPress={() => router.push(`/salons/${application.salonId}`)}
            />
          </CardList>
          {canTransition(application.status, 'withdrawn') && (
            <CardList>
              <WithdrawRow application={application} />
            </CardList>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
