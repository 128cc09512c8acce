import type { Role } from '@stylist/domain/auth/schema';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { useNavigationTranslation } from './translations';

/** The routes that only one role can use. The server enforces access by itself. */
const RESERVED_ROUTES: Record<Role, { tabNames: string[]; stackPrefixes: string[] }> = {
  hairdresser: {
    tabNames: ['search', 'bookings', 'applications', 'profile'],
    stackPrefixes: ['profile/', 'salons/[id]/book', 'seat-watches', 'settings/calendar'],
  },
  salon_staff: {
    tabNames: ['schedule', 'applicants', 'salon'],
    stackPrefixes: ['salon/', 'applications/[id]/offer', 'invoices/issue', 'invoices/[id]/correct'],
  },
};

interface RoleGuardProps {
  routeName: string;
  children: ReactNode;
}

function isReservedFor(role: Role, routeName: string): boolean {
  const { tabNames, stackPrefixes } = RESERVED_ROUTES[role];
  return (
    tabNames.includes(routeName) || stackPrefixes.some((prefix) => routeName.startsWith(prefix))
  );
}

/** Renders `children`, or explains that the route is for the other role. */
export function RoleGuard({ routeName, children }: RoleGuardProps): ReactNode {
  const t = useNavigationTranslation();
  const otherRole = useCurrentUser().role === 'hairdresser' ? 'salon_staff' : 'hairdresser';
  if (!isReservedFor(otherRole, routeName)) return children;

  return (
    <Screen title={t('otherRole.title')}>
      <EmptyState
        icon={Lock}
        title={t(`otherRole.${otherRole}`)}
        body={t('otherRole.body')}
        action={{ label: t('notFound.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
