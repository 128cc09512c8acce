import type { Role } from '@stylist/domain/auth/schema';
import { Tabs } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { TabBar } from '../../ui/navigation/tab-bar';
import { useIsWideLayout } from '../../ui/theme';
import { useNavigationTranslation } from './translations';

const TAB_ICONS = {
  search: Search,
  bookings: CalendarCheck,
  applications: FileText,
  schedule: CalendarDays,
  applicants: Users,
  profile: User,
  salon: Store,
};
type TabName = keyof typeof TAB_ICONS;

const TABS_BY_ROLE: Record<Role, TabName[]> = {
  hairdresser: ['search', 'bookings', 'applications', 'profile'],
  salon_staff: ['schedule', 'applicants', 'salon'],
};

export function TabsLayout(): ReactNode {
  const t = useNavigationTranslation();
  const { role } = useCurrentUser();
  const isWide = useIsWideLayout();
  const items = TABS_BY_ROLE[role].map((routeName) => ({
    routeName,
    label: t(`tabs.${routeName}`),
    icon: TAB_ICONS[routeName],
  }));

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} items={items} railTitle={t('appName')} />}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Protected key={name} guard={items.some(({ routeName }) => routeName === name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
