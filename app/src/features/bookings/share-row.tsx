import type { Booking } from '@stylist/domain/bookings/schema';
import { formatAddress } from '@stylist/domain/salons/address';
import type { Salon } from '@stylist/domain/salons/schema';
import { formatDateTimeRange } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import { parseRange } from '@stylist/domain/time/ranges';
import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useErrorFormatter } from '../../core/i18n/error-translations';
import { useLanguage } from '../../core/i18n/language';
import { useRuntime } from '../../core/runtime';
import { showToast } from '../../ui/feedback/toast';
import { ListRow } from '../../ui/layout/list-row';
import { getMapUrl } from '../salons/map-url';
import { useBookingsTranslation } from './translations';

/** The text goes to the hairdresser's client, so it omits the price and the memo. */
function formatSharedText(booking: Booking, salon: Salon, language: Language): string {
  const time = formatDateTimeRange(parseRange(booking), language);
  const address = formatAddress(salon);
  return [time, salon.name, address, getMapUrl(address)].join('\n');
}

export function ShareRow({ booking, salon }: { booking: Booking; salon: Salon }): ReactNode {
  const t = useBookingsTranslation();
  const language = useLanguage();
  const formatError = useErrorFormatter();
  const { shareText } = useRuntime().services;
  const sharing = useMutation({
    mutationFn: () => shareText(formatSharedText(booking, salon, language)),
    onSuccess(destination) {
      if (destination === 'clipboard') showToast(t('share.copied'));
    },
  });
  return (
    <ListRow
      icon={Share2}
      label={t('share.action')}
      description={sharing.error ? formatError(sharing.error) : undefined}
      onPress={sharing.mutate}
    />
  );
}
