import type { SeatWatch } from '@stylist/domain/bookings/change-schema';
import { formatDateTimeRange } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { IconButton } from '../../ui/controls/icon-button';
import { ErrorNotice } from '../../ui/feedback/notice';
import { CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useBookingsTranslation } from '../bookings/translations';
import { useRemoveSeatWatch } from './queries';
import { useSeatWatchesTranslation } from './translations';

export function WatchList({ watches }: { watches: SeatWatch[] }): ReactNode {
  const t = useSeatWatchesTranslation();
  const tBookings = useBookingsTranslation();
  const language = useLanguage();
  const removal = useRemoveSeatWatch();

  function renderWatch(watch: SeatWatch): ReactNode {
    const range = formatDateTimeRange(parseRange(watch), language);
    return (
      <ListRow
        key={watch.id}
        label={range}
        description={tBookings('nameAndSeat', { name: watch.salonName, seat: watch.seatLabel })}
        accessory={
          <IconButton
            icon={BellOff}
            tone="primary"
            label={t('remove', { range })}
            disabled={removal.isPending}
            onPress={() => removal.mutate(watch.id)}
          />
        }
      />
    );
  }

  return (
    <>
      <ErrorNotice error={removal.error} />
      <CardList>{watches.map(renderWatch)}</CardList>
    </>
  );
}
