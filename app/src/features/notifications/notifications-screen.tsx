import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useNow } from '../../core/clock/use-now';
import { useIsOnline } from '../../core/query/use-is-online';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ErrorNotice } from '../../ui/feedback/notice';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { NotificationCard, NotificationCardSkeleton } from './notification-card';
import { PushPermissionNotice } from './push-permission-notice';
import { useBadges, useMarkNotificationRead, useNotifications } from './queries';
import { useNotificationsTranslation } from './translations';

export function NotificationsScreen(): ReactNode {
  const t = useNotificationsTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const query = useNotifications();
  const unreadCount = useBadges().data?.unreadNotificationCount ?? 0;
  const { mutate: markRead, error } = useMarkNotificationRead();
  const newest = query.data?.[0];

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      actions={
        newest &&
        unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('markAllRead')}
            disabled={!isOnline}
            onPress={() => markRead({ id: newest.id, includeOlder: true })}
          />
        )
      }
    >
      <PushPermissionNotice isBanner />
      <PagedList
        query={query}
        skeleton={<NotificationCardSkeleton />}
        header={error && <ErrorNotice error={error} />}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            now={now}
            onOpen={(path) => {
              if (isOnline && notification.readAt === null) markRead({ id: notification.id });
              router.push(path);
            }}
          />
        )}
        emptyState={<EmptyState icon={Bell} title={t('empty.title')} body={t('empty.body')} />}
      />
    </Screen>
  );
}
