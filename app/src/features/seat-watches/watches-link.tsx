import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useSeatWatchesTranslation } from './translations';

export function WatchesLink({ count }: { count: number }): ReactNode {
  const t = useSeatWatchesTranslation();
  return (
    <CardList>
      <ListRow
        icon={Hourglass}
        label={t('count', { count })}
        onPress={() => router.push('/seat-watches')}
      />
    </CardList>
  );
}
