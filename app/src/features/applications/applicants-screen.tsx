import type { ApplicationStage } from '@stylist/domain/applications/schema';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListDetail, type ListDetailControls } from '../../ui/layout/list-detail';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { SalonRequired } from '../salon-setup/salon-required';
import { ApplicantScreen } from './applicant-screen';
import { ApplicantCard, ApplicationCardSkeleton } from './application-cards';
import { useApplications } from './queries';
import { useApplicationsTranslation } from './translations';

const STAGES: ApplicationStage[] = ['pending', 'contracted', 'closed'];

/** The staff's Applicants tab. */
export function ApplicantsScreen(): ReactNode {
  const t = useApplicationsTranslation();
  return (
    <SalonRequired title={t('applicants.title')}>
      {() => (
        <ListDetail
          getDetailPath={(id) => `/applications/${id}`}
          renderDetail={(id) => <ApplicantScreen applicationId={id} />}
        >
          {(controls) => <ApplicantList {...controls} />}
        </ListDetail>
      )}
    </SalonRequired>
  );
}

function ApplicantList({ selectedId, openItem }: ListDetailControls): ReactNode {
  const t = useApplicationsTranslation();
  const [stage, setStage] = useState<ApplicationStage>('pending');
  const query = useApplications(stage);
  const listingAction = {
    label: t('applicants.checkListing'),
    onPress: () => router.navigate('/salon'),
  };
  return (
    <Screen title={t('applicants.title')} isRoot layout="fixed">
      <PagedList
        query={query}
        header={
          <SegmentedControl
            label={t('applicants.stageLabel')}
            options={STAGES.map((value) => ({ value, label: t(`applicants.stages.${value}`) }))}
            value={stage}
            onChange={setStage}
          />
        }
        skeleton={<ApplicationCardSkeleton />}
        renderItem={(application) => (
          <ApplicantCard
            application={application}
            highlighted={application.id === selectedId}
            onPress={() => openItem(application.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Users}
            title={t(`applicants.empty.${stage}.title`)}
            body={t(`applicants.empty.${stage}.body`)}
            action={stage === 'pending' ? listingAction : undefined}
          />
        }
      />
    </Screen>
  );
}
