import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryView } from '../../ui/feedback/query-view';
import { Screen } from '../../ui/layout/screen';
import { useBookingsTranslation } from '../bookings/translations';
import { useSeatWatches } from './queries';
import { useSeatWatchesTranslation } from './translations';
import { WatchList } from './watch-list';

export function WatchesScreen(): ReactNode {
  const t = useSeatWatchesTranslation();
  const tBookings = useBookingsTranslation();
  const query = useSeatWatches();
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <WatchList watches={items} />
          ) : (
            <EmptyState
              icon={Bell}
              title={t('empty.title')}
              body={t('empty.body')}
              action={{ label: tBookings('findSeat'), onPress: () => router.dismissTo('/search') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
