import type { ThreadDetail } from '@stylist/domain/chat/schema';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { IconButton } from '../../ui/controls/icon-button';
import { Notice } from '../../ui/feedback/notice';
import { QueryFallback } from '../../ui/feedback/query-view';
import { Skeleton, SkeletonBlock } from '../../ui/feedback/skeleton';
import { Column } from '../../ui/layout/flex';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { ContactMenuButton } from '../moderation/contact-menu-button';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useMessageHistory, useThread, type MessageHistory } from './queries';
import { useChatTranslation } from './translations';
import { useCounterpartName } from './use-counterpart-name';

export function ThreadScreen({ threadId }: { threadId: string }): ReactNode {
  const t = useChatTranslation();
  const history = useMessageHistory(threadId);
  return (
    <QueryScreen title={t('title')} query={useThread(threadId)} skeleton={<MessagesSkeleton />}>
      {(thread) => <Conversation key={thread.id} thread={thread} {...history} />}
    </QueryScreen>
  );
}

function MessagesSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={66} />
      <SkeletonBlock width="55%" height={42} alignSelf="flex-end" />
      <SkeletonBlock width="45%" height={42} />
    </Skeleton>
  );
}

function Conversation({
  thread,
  query,
  olderPageRequest,
}: MessageHistory & { thread: ThreadDetail }): ReactNode {
  const t = useChatTranslation();
  const isHairdresser = useCurrentUser().role === 'hairdresser';
  const { contactStatus } = thread;
  const name = useCounterpartName(thread);
  return (
    <Screen
      layout="fixed"
      title={name}
      offlineMessage={t('offline')}
      actions={
        <>
          {isHairdresser && (
            <IconButton
              icon={Store}
              label={t('viewSalon')}
              onPress={() => router.push(`/salons/${thread.salonId}`)}
            />
          )}
          <ContactMenuButton contact={{ pairId: thread.id, name }} />
        </>
      }
      footer={
        contactStatus === 'open' ? (
          <Composer threadId={thread.id} />
        ) : (
          <Notice tone="neutral" message={t(`contactStatus.${contactStatus}`)} />
        )
      }
    >
      {query.data ? (
        <MessageList thread={thread} messages={query.data} olderPageRequest={olderPageRequest} />
      ) : (
        <Column padding="lg">
          <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
        </Column>
      )}
    </Screen>
  );
}
