import type { Role } from '@stylist/domain/auth/schema';
import { useQuery } from '@tanstack/react-query';
import { Tabs } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useRuntime } from '../../core/runtime';
import { useCurrentUser } from '../../core/session/user-scope';
import { RootActionsContext } from '../../ui/layout/screen-header';
import { TabBar } from '../../ui/navigation/tab-bar';
import { useIsWideLayout } from '../../ui/theme';
import { NotificationsButton } from '../notifications/notifications-button';
import { useBadges } from '../notifications/queries';
import { RoleGuard } from './role-guard';
import { useNavigationTranslation } from './translations';

const TAB_ICONS = {
  search: Search,
  bookings: CalendarCheck,
  applications: FileText,
  schedule: CalendarDays,
  applicants: Users,
  chat: MessageCircle,
  profile: User,
  salon: Store,
};
type TabName = keyof typeof TAB_ICONS;

const TABS_BY_ROLE: Record<Role, TabName[]> = {
  hairdresser: ['search', 'bookings', 'applications', 'chat', 'profile'],
  salon_staff: ['schedule', 'applicants', 'chat', 'salon'],
};

const ROOT_ACTIONS = <NotificationsButton />;

function useBadgeCounts(): Partial<Record<TabName, number>> {
  const { data: badges } = useBadges();
  return {
    applications: badges?.pendingApplicationCount,
    applicants: badges?.pendingApplicationCount,
    chat: badges?.unreadMessageCount,
  };
}

function useOwnSalonName(): string | undefined {
  const { api } = useRuntime();
  const { salonId } = useCurrentUser();
  const { data: salon } = useQuery({
    ...api.queryOptions('get', '/salons/{id}', { params: { path: { id: salonId ?? '' } } }),
    enabled: salonId !== null,
  });
  return salon?.name;
}

export function TabsLayout(): ReactNode {
  const t = useNavigationTranslation();
  const { role } = useCurrentUser();
  const isWide = useIsWideLayout();
  const badgeCounts = useBadgeCounts();
  const railTitle = useOwnSalonName() ?? t('appName');
  const items = TABS_BY_ROLE[role].map((routeName) => ({
    routeName,
    label: t(`tabs.${routeName}`),
    icon: TAB_ICONS[routeName],
    badgeCount: badgeCounts[routeName],
  }));

  return (
    <RootActionsContext value={ROOT_ACTIONS}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} items={items} railTitle={railTitle} />}
        screenLayout={({ route, children }) => (
          <RoleGuard routeName={route.name}>{children}</RoleGuard>
        )}
      />
    </RootActionsContext>
  );
}
