import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useCurrentUser } from '../../core/session/user-scope';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListDetail, type ListDetailControls } from '../../ui/layout/list-detail';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { SalonRequired } from '../salon-setup/salon-required';
import { useThreads } from './queries';
import { ThreadCard, ThreadCardSkeleton } from './thread-card';
import { ThreadScreen } from './thread-screen';
import { useChatTranslation } from './translations';

/** The Chat tab of both roles. */
export function ThreadsScreen(): ReactNode {
  const t = useChatTranslation();
  const { role } = useCurrentUser();
  const content = (
    <ListDetail
      getDetailPath={(id) => `/threads/${id}`}
      renderDetail={(id) => <ThreadScreen threadId={id} />}
    >
      {(controls) => <ThreadList {...controls} />}
    </ListDetail>
  );
  if (role === 'hairdresser') return content;
  return <SalonRequired title={t('title')}>{() => content}</SalonRequired>;
}

function ThreadList({ selectedId, openItem }: ListDetailControls): ReactNode {
  const t = useChatTranslation();
  const { role } = useCurrentUser();
  const now = useNow();
  return (
    <Screen isRoot layout="fixed" title={t('title')}>
      <PagedList
        query={useThreads()}
        skeleton={<ThreadCardSkeleton />}
        renderItem={(thread) => (
          <ThreadCard
            thread={thread}
            now={now}
            isSelected={thread.id === selectedId}
            onPress={() => openItem(thread.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('noThreads.title')}
            body={t(`noThreads.${role}.body`)}
            action={{
              label: t(`noThreads.${role}.action`),
              onPress: () => router.navigate(role === 'hairdresser' ? '/search' : '/applicants'),
            }}
          />
        }
      />
    </Screen>
  );
}
