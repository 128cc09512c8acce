import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListDetail } from '../../ui/layout/list-detail';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { ApplicationCard, ApplicationCardSkeleton } from './application-cards';
import { ApplicationScreen } from './application-screen';
import { useApplications } from './queries';
import { useApplicationsTranslation } from './translations';

/** The hairdresser's Applications tab. */
export function ApplicationsScreen(): ReactNode {
  const t = useApplicationsTranslation();
  const query = useApplications();
  return (
    <ListDetail
      getDetailPath={(id) => `/applications/${id}`}
      renderDetail={(id) => <ApplicationScreen applicationId={id} />}
    >
      {({ selectedId, openItem }) => (
        <Screen title={t('list.title')} isRoot layout="fixed">
          <PagedList
            query={query}
            skeleton={<ApplicationCardSkeleton />}
            renderItem={(application) => (
              <ApplicationCard
                application={application}
                highlighted={application.id === selectedId}
                onPress={() => openItem(application.id)}
              />
            )}
            emptyState={
              <EmptyState
                icon={FileText}
                title={t('list.emptyTitle')}
                body={t('list.emptyBody')}
                action={{
                  label: t('list.findSalons'),
                  onPress: () => router.navigate('/search'),
                }}
              />
            }
          />
        </Screen>
      )}
    </ListDetail>
  );
}
